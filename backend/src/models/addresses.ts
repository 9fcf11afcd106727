import type { SavedAddress, SavedAddressInput } from '@jekpas/contracts';

import { getOnlyRow } from './rows';
import type { Queryable } from './transaction';

const ADDRESS_COLUMNS = 'id, name, place, use_count AS "useCount"';

export async function selectAddresses(
  database: Queryable,
  userId: string,
): Promise<SavedAddress[]> {
  const { rows } = await database.query<SavedAddress>(
    `SELECT ${ADDRESS_COLUMNS} FROM saved_addresses
     WHERE user_id = $1 ORDER BY use_count DESC, sequence_number`,
    [userId],
  );
  return rows;
}

export async function insertAddress(
  database: Queryable,
  userId: string,
  { name, place }: SavedAddressInput,
): Promise<SavedAddress> {
  const result = await database.query<SavedAddress>(
    `INSERT INTO saved_addresses (user_id, name, place) VALUES ($1, $2, $3)
     RETURNING ${ADDRESS_COLUMNS}`,
    [userId, name, place],
  );
  return getOnlyRow(result);
}

export async function updateAddress(
  database: Queryable,
  userId: string,
  addressId: string,
  { name, place }: SavedAddressInput,
): Promise<SavedAddress | undefined> {
  const { rows } = await database.query<SavedAddress>(
    `UPDATE saved_addresses SET name = $3, place = $4 WHERE user_id = $1 AND id = $2
     RETURNING ${ADDRESS_COLUMNS}`,
    [userId, addressId, name, place],
  );
  return rows[0];
}

/** Returns false if the user has no such address. */
export async function deleteAddress(
  database: Queryable,
  userId: string,
  addressId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'DELETE FROM saved_addresses WHERE user_id = $1 AND id = $2',
    [userId, addressId],
  );
  return rowCount === 1;
}
