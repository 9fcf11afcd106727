import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { pino } from 'pino';

import { createPool, runMigrations } from '../../backend/src/config/database';
import { importMap } from '../../backend/src/map-import/importMap';
import { writeSampleTown } from '../../dev/sample-town/writeSampleTown';
import { createTemporaryDatabase } from './databases';

export interface ImportedMap {
  /** A database that holds the map. Pass it to `createTemporaryDatabase` for a copy. */
  templateDatabaseName: string;
  mapDataDirectory: string;
  graphCacheDirectory: string;
  graphDirectory: string;
  remove(): Promise<void>;
}

export function getMapDataDirectory(): string {
  const directory = process.env.MAP_DATA_DIRECTORY;
  if (!directory) throw new Error('MAP_DATA_DIRECTORY is not set; see docs/map-data.md');
  return resolve(directory);
}

/** Imports `mapDataDirectory` into a temporary database and a temporary graph directory. */
export async function importTemporaryMap(mapDataDirectory: string): Promise<ImportedMap> {
  const template = await createTemporaryDatabase();
  const graphCacheDirectory = await mkdtemp(join(tmpdir(), 'jekpas-graph-'));
  async function remove(): Promise<void> {
    await template.drop();
    await rm(graphCacheDirectory, { recursive: true });
  }

  const logger = pino({ level: process.env.LOG_LEVEL ?? 'silent' });
  const database = createPool(template.url, logger);
  const directories = { mapDataDirectory, graphCacheDirectory };
  try {
    await runMigrations(template.url);
    const { graphDirectory } = await importMap({ database, logger, ...directories });
    return { templateDatabaseName: template.name, ...directories, graphDirectory, remove };
  } catch (error) {
    await remove();
    throw error;
  } finally {
    await database.end();
  }
}

export async function importSampleTown(): Promise<ImportedMap> {
  const mapDataDirectory = await mkdtemp(join(tmpdir(), 'jekpas-town-'));
  await writeSampleTown(mapDataDirectory);
  const map = await importTemporaryMap(mapDataDirectory);
  return {
    ...map,
    remove: () => map.remove().then(() => rm(mapDataDirectory, { recursive: true })),
  };
}
