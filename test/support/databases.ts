import { randomBytes } from 'node:crypto';

import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/jekpas';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Returns the URL of `databaseName` on the server of DATABASE_URL. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function queryMaintenanceDatabase(
  sql: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `jekpas_test_${randomBytes(6).toString('hex')}`;
  await queryMaintenanceDatabase(
    `CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await queryMaintenanceDatabase(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
