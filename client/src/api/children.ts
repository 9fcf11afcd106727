import type { Child, ChildInput } from '@jekpas/contracts';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  useCollection,
  useDeleteItem,
  useSaveItem,
  type DeleteMutation,
  type SaveMutation,
} from './collection';
import { queryClient } from './queryClient';

const CHILDREN_PATH = '/children';

export function useChildren(): UseQueryResult<Child[]> {
  return useCollection(CHILDREN_PATH);
}

export function useSaveChild(): SaveMutation<Child, ChildInput> {
  return useSaveItem(CHILDREN_PATH);
}

export function useDeleteChild(): DeleteMutation {
  return useDeleteItem(CHILDREN_PATH);
}

export function invalidateChildren(): void {
  void queryClient.invalidateQueries({ queryKey: [CHILDREN_PATH] });
}
