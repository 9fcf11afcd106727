import type { Quote, QuoteInput } from '@jekpas/contracts';
import { hashKey, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useQuote } from '../../api/quotes';
import { useHasPassed } from '../../hooks/useDeadline';

interface ExpiredQuote {
  id: string;
  inputHash: string;
  /** The last total that the customer could book. */
  total: number;
  isChangeAccepted: boolean;
}

export interface LockedQuote {
  query: UseQueryResult<Quote>;
  /** The total before the quote on screen was recalculated; undefined if it was not. */
  previousTotal?: number;
  /** True while the customer has yet to accept a total that differs from `previousTotal`. */
  hasTotalChanged: boolean;
  acceptTotal: () => void;
  recalculateQuote: () => void;
}

/** Keeps a valid quote for `input`, replacing one that has expired. */
export function useLockedQuote(input: QuoteInput): LockedQuote {
  const [expiredQuote, setExpiredQuote] = useState<ExpiredQuote | null>(null);
  const query = useQuote(input, expiredQuote?.id);
  const quote = query.data;
  const inputHash = hashKey([input]);
  const isRecalculated = expiredQuote?.inputHash === inputHash && !expiredQuote.isChangeAccepted;
  const previousTotal = isRecalculated ? expiredQuote.total : undefined;

  function recalculateQuote(): void {
    if (!quote) return;
    setExpiredQuote({
      id: quote.id,
      inputHash,
      total: previousTotal ?? quote.total,
      isChangeAccepted: false,
    });
  }

  // Set during rendering, so that an expired quote is never drawn.
  if (useHasPassed(quote?.expiresAt)) recalculateQuote();

  return {
    query,
    previousTotal,
    hasTotalChanged: isRecalculated && quote !== undefined && quote.total !== previousTotal,
    acceptTotal: () => setExpiredQuote(expiredQuote && { ...expiredQuote, isChangeAccepted: true }),
    recalculateQuote,
  };
}
