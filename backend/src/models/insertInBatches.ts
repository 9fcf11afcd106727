import type { Transaction } from './transaction';

const BATCH_ROW_COUNT = 2000;

/** Runs `statement` for each batch of `rows`, which it receives as a JSON array in $1. */
export async function insertInBatches(
  transaction: Transaction,
  statement: string,
  rows: object[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    const batch = rows.slice(start, start + BATCH_ROW_COUNT);
    await transaction.query(statement, [JSON.stringify(batch)]);
  }
}
