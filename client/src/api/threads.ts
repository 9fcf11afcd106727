import type { Message, Thread } from '@jekpas/contracts';
import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { invalidateChildren } from './children';
import { getJson, sendJson } from './client';
import { invalidateOrder } from './orders';
import { flattenPages, usePagedList, type PagedList } from './pagedList';
import { PERSISTED_QUERY, queryClient, refetchQueries } from './queryClient';

const THREADS_KEY = ['thread'];

function getMessagesKey(threadId: string): string[] {
  return [...THREADS_KEY, threadId, 'messages'];
}

/** Refetches the threads on screen and their messages. */
export function invalidateThreads(): void {
  refetchQueries(THREADS_KEY);
}

export function cacheMessage(message: Message): void {
  const queryKey = getMessagesKey(message.threadId);
  // The response to a request in progress may lack the message, and would overwrite it.
  if (queryClient.isFetching({ queryKey })) refetchQueries(queryKey);

  queryClient.setQueryData<PagedList<Message>>(queryKey, (data) => {
    if (!data || flattenPages(data).some(({ id }) => id === message.id)) return data;
    const pages = data.pages.map((page, index) =>
      index === 0 ? { ...page, items: [message, ...page.items] } : page,
    );
    return { ...data, pages };
  });
}

export function useThread(threadId: string): UseQueryResult<Thread> {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...THREADS_KEY, threadId],
    queryFn: ({ signal }) => getJson<Thread>(`/threads/${threadId}`, { signal }),
  });
}

/** Newest first. */
export function useMessages(threadId: string): UseInfiniteQueryResult<Message[]> {
  return usePagedList(getMessagesKey(threadId), `/threads/${threadId}/messages`);
}

export function useMarkThreadRead({
  id,
  orderId,
}: Thread): UseMutationResult<undefined, Error, void> {
  return useMutation({
    mutationFn: () => sendJson('POST', `/threads/${id}/read`),
    onSuccess: () => (orderId ? invalidateOrder(orderId) : invalidateChildren()),
  });
}
