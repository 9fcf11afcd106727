import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getItems, sendJson } from './client';
import { PERSISTED_QUERY, queryClient } from './queryClient';

interface Identified {
  id: string;
}

/** Creates an item, or replaces the item `id`. */
export type SaveMutation<Item, Input> = UseMutationResult<
  Item,
  Error,
  { id?: string; input: Input }
>;
/** Takes the item's id. */
export type DeleteMutation = UseMutationResult<undefined, Error, string>;

/** Reads one of the customer's own short lists. Its query key is `[path]`. */
export function useCollection<Item>(path: string): UseQueryResult<Item[]> {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [path],
    queryFn: ({ signal }) => getItems<Item>(path, { signal }),
  });
}

function updateCollection<Item>(path: string, update: (items: Item[]) => Item[]): void {
  queryClient.setQueryData<Item[]>([path], (items) => items && update(items));
  void queryClient.invalidateQueries({ queryKey: [path] });
}

export function useSaveItem<Item extends Identified, Input>(
  path: string,
): SaveMutation<Item, Input> {
  return useMutation({
    mutationFn: ({ id, input }) =>
      id ? sendJson<Item>('PUT', `${path}/${id}`, input) : sendJson<Item>('POST', path, input),
    onSuccess: (savedItem, { id }) =>
      updateCollection<Item>(path, (items) =>
        id ? items.map((item) => (item.id === id ? savedItem : item)) : [...items, savedItem],
      ),
  });
}

export function useDeleteItem(path: string): DeleteMutation {
  return useMutation({
    mutationFn: (id) => sendJson('DELETE', `${path}/${id}`),
    onSuccess: (_result, id) =>
      updateCollection<Identified>(path, (items) => items.filter((item) => item.id !== id)),
  });
}
