import type { QueryResult, QueryResultRow } from 'pg';

/** For statements that always return one row, such as `INSERT ... RETURNING` and aggregates. */
export function getOnlyRow<Row extends QueryResultRow>(result: QueryResult<Row>): Row {
  const [row] = result.rows;
  if (!row) throw new Error(`${result.command} returned 0 rows, expected 1`);
  return row;
}
