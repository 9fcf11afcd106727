import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, inject } from 'vitest';

import { createTemporaryDatabase } from '../support/databases';
import { getMapDataDirectory } from '../support/importedMap';
import { startTestServer, type TestServer } from '../support/testServer';

/** Like `setUpServer`, with the places and service areas of MAP_DATA_DIRECTORY. */
export async function setUpMapServer(): Promise<TestServer> {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  const server = await startTestServer(database.url);
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });
  return server;
}

/** Reads a JSON array that lies beside the map in MAP_DATA_DIRECTORY. */
export async function readReferenceFile<Item>(fileName: string): Promise<Item[]> {
  return JSON.parse(await readFile(join(getMapDataDirectory(), fileName), 'utf8'));
}
