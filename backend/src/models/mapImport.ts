import type { Transaction } from './transaction';

/** Waits for an import in another transaction, then returns the hash of the imported input. */
export async function lockMapImport(transaction: Transaction): Promise<string | undefined> {
  await transaction.query('LOCK TABLE map_import IN EXCLUSIVE MODE');
  const { rows } = await transaction.query<{ contentHash: string }>(
    'SELECT content_hash AS "contentHash" FROM map_import',
  );
  return rows[0]?.contentHash;
}

export async function recordMapImport(
  transaction: Transaction,
  contentHash: string,
): Promise<void> {
  await transaction.query('DELETE FROM map_import');
  await transaction.query('INSERT INTO map_import (content_hash) VALUES ($1)', [contentHash]);
}
