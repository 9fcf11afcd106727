import type { User } from '@jekpas/contracts';

import { ApiError } from '../utils/apiError';
import { getOnlyRow } from './rows';
import type { Queryable, Transaction } from './transaction';

const USER_COLUMNS = 'id, phone, name, to_iso_timestamp(created_at) AS "createdAt"';

export async function upsertUser(database: Queryable, phone: string, now: Date): Promise<User> {
  const result = await database.query<User>(
    `INSERT INTO users (phone, created_at) VALUES ($1, $2)
     ON CONFLICT (phone) DO UPDATE SET phone = excluded.phone
     RETURNING ${USER_COLUMNS}`,
    [phone, now],
  );
  return getOnlyRow(result);
}

/**
 * Serializes one customer's writes, so that per-customer limits hold under concurrent requests
 * and nothing is written after the account's deletion.
 */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  const { rowCount } = await transaction.query(
    'SELECT FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE',
    [userId],
  );
  if (rowCount === 0) throw new ApiError(401, 'unauthorized', `userId ${userId} is deleted`);
}

export async function getUser(database: Queryable, userId: string): Promise<User> {
  return getOnlyRow(
    await database.query<User>(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]),
  );
}

export async function updateUserName(
  database: Queryable,
  userId: string,
  name: string,
): Promise<User> {
  const result = await database.query<User>(
    `UPDATE users SET name = $2 WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, name],
  );
  return getOnlyRow(result);
}
