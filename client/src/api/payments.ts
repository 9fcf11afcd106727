import type { QrisPayment } from '@jekpas/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { sendJson } from './client';

/** A query despite its method: the server returns the same QR for every request of an order. */
export function useQrisPayment(orderId: string): UseQueryResult<QrisPayment> {
  return useQuery({
    queryKey: ['qrisPayment', orderId],
    queryFn: () => sendJson<QrisPayment>('POST', `/orders/${orderId}/qris`),
    staleTime: Infinity,
  });
}
