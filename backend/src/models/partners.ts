import { getOnlyRow } from './rows';
import type { Queryable } from './transaction';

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
