import pg from 'pg';

import { runWithClient } from '../../backend/src/config/database';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/jekpas';
export const MAINTENANCE_DATABASE_NAME = 'postgres';

/** Returns the URL of `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { database: name = '' } = new pg.Client(databaseUrl);
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  await runWithClient(maintenanceUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 1) return;
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  });
}
