import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';

import { getErrorCode, SetupError } from './setupError';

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

/** Runs `execute` on a connection of its own. @throws SetupError if PostgreSQL is unreachable. */
export async function runWithClient<Result>(
  databaseUrl: string,
  execute: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: Error) => {
    // The AggregateError of a host with several addresses has an empty message.
    const cause = error.message || getErrorCode(error);
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause}). Start it, or correct DATABASE_URL.`,
    );
  });
  try {
    return await execute(client);
  } finally {
    await client.end();
  }
}

async function assertPostgisIsAvailable(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query(
    `SELECT FROM pg_available_extensions WHERE name = 'postgis'`,
  );
  if (rowCount === 0) {
    throw new SetupError(
      `PostgreSQL at ${client.host}:${client.port} has no PostGIS. Install it (Debian: postgresql-<version>-postgis-3, Homebrew: postgis).`,
    );
  }
}

/** Migrations run forward only. */
export function runMigrations(databaseUrl: string): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    await assertPostgisIsAvailable(client);
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => undefined,
    });
  });
}
