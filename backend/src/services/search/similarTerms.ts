import { MINUTE_MS } from '@jekpas/contracts';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';

import { findSimilarTerms } from '../../models/placeSearch';

// Each keystroke repeats the earlier words of a query, and a lookup takes several milliseconds.
const termCache = new LRUCache<string, string[], Pool>({
  max: 5000,
  ttl: 10 * MINUTE_MS,
  ignoreFetchAbort: true,
  fetchMethod: (text, _staleTerms, { context }) => findSimilarTerms(context, text),
});

/** Returns the indexed terms that resemble any of `texts`. */
export async function listSimilarTerms(database: Pool, texts: string[]): Promise<string[]> {
  const termLists = await Promise.all(
    texts.map((text) => termCache.forceFetch(text, { context: database })),
  );
  return [...new Set(termLists.flat())];
}
