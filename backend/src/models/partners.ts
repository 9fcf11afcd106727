import { getOnlyRow } from './rows';
import type { Queryable, Transaction } from './transaction';

export async function insertPartner(
  database: Queryable,
  name: string,
  plate: string,
): Promise<string> {
  const result = await database.query<{ id: string }>(
    'INSERT INTO partners (name, plate) VALUES ($1, $2) RETURNING id',
    [name, plate],
  );
  return getOnlyRow(result).id;
}

export async function findPartnerId(
  database: Queryable,
  name: string,
  plate: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM partners WHERE lower(name) = lower($1) AND plate = $2',
    [name, plate],
  );
  return rows[0]?.id;
}

/** Serializes one partner's accept requests, so that a partner has at most one active order. */
export async function lockPartner(transaction: Transaction, partnerId: string): Promise<void> {
  await transaction.query('SELECT FROM partners WHERE id = $1 FOR NO KEY UPDATE', [partnerId]);
}
