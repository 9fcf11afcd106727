import type { TestProject } from 'vitest/node';

import { getMapDataDirectory, importTemporaryMap } from '../support/importedMap';

declare module 'vitest' {
  interface ProvidedContext {
    graphDirectory: string;
  }
}

/** Imports MAP_DATA_DIRECTORY once. Each test file copies the database. */
export default async function importReferenceMap(
  project: TestProject,
): Promise<() => Promise<void>> {
  const map = await importTemporaryMap(getMapDataDirectory());
  project.provide('templateDatabaseName', map.templateDatabaseName);
  project.provide('graphDirectory', map.graphDirectory);
  return map.remove;
}
