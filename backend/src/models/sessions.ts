import { generateBearerToken, hashToken } from '../utils/tokens';
import { createBatchQuery } from './batchQuery';
import type { Queryable } from './transaction';

/** Returns the new session's token. Only its hash is stored. */
export async function insertSession(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<string> {
  const token = generateBearerToken();
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, created_at) VALUES ($1, $2, $3)',
    [hashToken(token), userId, now],
  );
  return token;
}

export const findSessionUserId = createBatchQuery(async (database, tokens: readonly string[]) => {
  const { rows } = await database.query<{ userId: string | null }>({
    name: 'find_session_user_ids',
    text: `SELECT (SELECT user_id FROM sessions WHERE token_hash = hash) AS "userId"
           FROM unnest($1::bytea[]) WITH ORDINALITY AS tokens (hash, index) ORDER BY index`,
    values: [tokens.map(hashToken)],
  });
  return rows.map(({ userId }) => userId);
});

export async function deleteSession(database: Queryable, token: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]);
}
