import type { Pool, PoolClient } from 'pg';

/** A connection inside `runTransaction`. */
export type Transaction = PoolClient;

export type Queryable = Pool | Transaction;

export async function runTransaction<Result>(
  database: Pool,
  execute: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const transaction = await database.connect();
  try {
    await transaction.query('BEGIN');
    const result = await execute(transaction);
    await transaction.query('COMMIT');
    return result;
  } catch (error) {
    await transaction.query('ROLLBACK');
    throw error;
  } finally {
    transaction.release();
  }
}
