import type { Queryable } from './transaction';

export async function pingDatabase(database: Queryable): Promise<void> {
  await database.query('SELECT 1');
}
