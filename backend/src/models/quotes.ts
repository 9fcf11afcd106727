import type { Quote } from '@jekpas/contracts';

import type { Queryable } from './transaction';

/** Stores nothing for a customer whose account was deleted while the route was being calculated. */
export async function insertQuote(
  database: Queryable,
  userId: string,
  quote: Quote,
): Promise<void> {
  await database.query({
    name: 'insert_quote',
    text: `INSERT INTO quotes (id, user_id, expires_at, content)
           SELECT $1, id, $3, $4 FROM users WHERE id = $2 AND deleted_at IS NULL FOR SHARE`,
    values: [quote.id, userId, quote.expiresAt, quote],
  });
}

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
