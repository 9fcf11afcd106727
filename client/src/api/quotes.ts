import type { MinimumFares, Quote, QuoteInput } from '@jekpas/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getJson, sendJson } from './client';
import { PERSISTED_QUERY } from './queryClient';

/** Requests a new quote whenever `input` or `expiredQuoteId` changes, and at no other time. */
export function useQuote(input: QuoteInput, expiredQuoteId?: string): UseQueryResult<Quote> {
  return useQuery({
    queryKey: ['quote', input, expiredQuoteId],
    queryFn: () => sendJson<Quote>('POST', '/quote', input),
    staleTime: Infinity,
    // A quote yields one order, so the next booking of the same trip must not find it.
    gcTime: 0,
  });
}

export function useMinimumFares(): UseQueryResult<MinimumFares> {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['minimumFares'],
    queryFn: ({ signal }) => getJson<MinimumFares>('/minimum-fares', { signal }),
  });
}
