import type { Quote } from '@jekpas/contracts';

import { createBatchQuery } from './batchQuery';
import type { Queryable } from './transaction';

interface NewQuote {
  userId: string;
  quote: Quote;
}

/**
 * Stores nothing for a customer whose account was deleted while the route was being calculated.
 * It does not wait for the disk: the app recalculates a quote that a database crash has lost.
 */
export const insertQuote = createBatchQuery(async (database, inputs: readonly NewQuote[]) => {
  await database.query({
    name: 'insert_quotes',
    text: `INSERT INTO quotes (id, user_id, expires_at, content)
           SELECT (quote->>'id')::uuid, "userId", (quote->>'expiresAt')::timestamptz, quote
           FROM json_to_recordset($1) AS inputs ("userId" uuid, quote json)
           WHERE EXISTS (SELECT FROM users WHERE id = "userId" AND deleted_at IS NULL FOR SHARE)
           RETURNING set_config('synchronous_commit', 'off', true)`,
    values: [JSON.stringify(inputs)],
  });
  return inputs.map(({ quote }) => quote);
});

/** Also returns an expired quote, until `deleteQuotesExpiredBefore` removes it. */
export async function findQuote(
  database: Queryable,
  userId: string,
  quoteId: string,
): Promise<Quote | undefined> {
  const { rows } = await database.query<{ content: Quote }>(
    'SELECT content FROM quotes WHERE id = $1 AND user_id = $2',
    [quoteId, userId],
  );
  return rows[0]?.content;
}

export async function deleteQuotesExpiredBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.query('DELETE FROM quotes WHERE expires_at < $1', [cutoff]);
}
