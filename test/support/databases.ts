import { randomBytes } from 'node:crypto';

import type { QueryResult } from 'pg';

import { runWithClient } from '../../backend/src/config/database';
import {
  DEFAULT_DATABASE_URL,
  MAINTENANCE_DATABASE_NAME,
  replaceDatabaseName,
} from '../../dev/server/database';

const DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export function queryMaintenanceDatabase(
  sql: string,
  values: unknown[] = [],
): Promise<QueryResult> {
  const maintenanceUrl = replaceDatabaseName(DATABASE_URL, MAINTENANCE_DATABASE_NAME);
  return runWithClient(maintenanceUrl, (client) => client.query(sql, values));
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
    url: replaceDatabaseName(DATABASE_URL, name),
    async drop() {
      await queryMaintenanceDatabase(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
