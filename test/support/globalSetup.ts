import type { TestProject } from 'vitest/node';

import { runMigrations } from '../../backend/src/config/database';
import { createTemporaryDatabase } from './databases';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database, which each test file then copies. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const template = await createTemporaryDatabase();
  await runMigrations(template.url);
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
