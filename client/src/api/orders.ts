import type {
  FrequentTrip,
  Order,
  OrderInput,
  Rating,
  ServiceGroup,
  ShareLink,
} from '@jekpas/contracts';
import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { invalidateChildren } from './children';
import { getItems, getJson, sendJson } from './client';
import { flattenPages, usePagedList, type PagedList } from './pagedList';
import { PERSISTED_QUERY, queryClient, refetchQueries } from './queryClient';

const LISTS_KEY = ['orderLists'];
const ACTIVE_ORDERS_KEY = [...LISTS_KEY, 'active'];
const HISTORY_KEY = [...LISTS_KEY, 'history'];
const FREQUENT_TRIPS_KEY = [...LISTS_KEY, 'frequentTrips'];

function getOrderKey(orderId: string): string[] {
  return ['order', orderId];
}

/** Lets an order open at once, and offline, from any list that has it. */
function findListedOrder(orderId: string): Order | undefined {
  const activeOrders = queryClient.getQueryData<Order[]>(ACTIVE_ORDERS_KEY) ?? [];
  const pastOrders = queryClient
    .getQueriesData<PagedList<Order>>({ queryKey: HISTORY_KEY })
    .flatMap(([, history]) => (history ? flattenPages(history) : []));
  return [...activeOrders, ...pastOrders].find((order) => order.id === orderId);
}

function invalidateOrderLists(): void {
  refetchQueries(LISTS_KEY);
}

/** Refetches the order and every list that may contain it. */
export function invalidateOrder(orderId: string): void {
  invalidateOrderLists();
  refetchQueries(getOrderKey(orderId));
}

function cacheOrder(order: Order): void {
  queryClient.setQueryData(getOrderKey(order.id), order);
  invalidateOrderLists();
}

export function useOrder(orderId: string): UseQueryResult<Order> {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: getOrderKey(orderId),
    queryFn: ({ signal }) => getJson<Order>(`/orders/${orderId}`, { signal }),
    initialData: () => findListedOrder(orderId),
  });
}

export function useActiveOrders(): UseQueryResult<Order[]> {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ACTIVE_ORDERS_KEY,
    queryFn: ({ signal }) => getItems<Order>('/orders', { params: { status: 'active' }, signal }),
  });
}

export function useOrderHistory(service?: ServiceGroup): UseInfiniteQueryResult<Order[]> {
  return usePagedList([...HISTORY_KEY, { service }], '/orders', { service });
}

export function useFrequentTrips(): UseQueryResult<FrequentTrip[]> {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: FREQUENT_TRIPS_KEY,
    queryFn: ({ signal }) => getItems<FrequentTrip>('/frequent-trips', { signal }),
  });
}

export function useCreateOrder(): UseMutationResult<Order, Error, OrderInput> {
  return useMutation({
    mutationFn: (input) => sendJson<Order>('POST', '/orders', input),
    onSuccess: (order) => {
      cacheOrder(order);
      // A school order changes the child's `homePlace`.
      if (order.childId) invalidateChildren();
    },
    // If only the response was lost, the order exists and must appear on Home.
    onError: invalidateOrderLists,
  });
}

/** Takes the order's id. */
export function useCancelOrder(): UseMutationResult<Order, Error, string> {
  return useMutation({
    mutationFn: (orderId) => sendJson<Order>('POST', `/orders/${orderId}/cancel`),
    onSuccess: cacheOrder,
    onError: (_error, orderId) => invalidateOrder(orderId),
  });
}

export function useShareOrder(
  orderId: string,
  shareLink: (link: ShareLink) => Promise<void>,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => sendJson<ShareLink>('POST', `/orders/${orderId}/share`).then(shareLink),
  });
}

export function useRateOrder(orderId: string): UseMutationResult<Rating, Error, Rating> {
  return useMutation({
    mutationFn: (rating) => sendJson<Rating>('POST', `/orders/${orderId}/rating`, rating),
    onSuccess: (rating) => {
      queryClient.setQueryData<Order>(
        getOrderKey(orderId),
        (order) => order && { ...order, rating },
      );
    },
    onSettled: () => invalidateOrder(orderId),
  });
}
