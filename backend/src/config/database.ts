import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool listens only to idle clients.
  const logError = (error: Error): void =>
    logger.warn(`Database connection lost: ${error.message}`);
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export async function runMigrations(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => undefined,
  });
}
