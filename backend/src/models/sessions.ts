import { generateBearerToken, hashToken } from '../utils/tokens';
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

export async function findSessionUserId(
  database: Queryable,
  token: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ userId: string }>({
    name: 'find_session_user_id',
    text: 'SELECT user_id AS "userId" FROM sessions WHERE token_hash = $1',
    values: [hashToken(token)],
  });
  return rows[0]?.userId;
}

export async function deleteSession(database: Queryable, token: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]);
}
