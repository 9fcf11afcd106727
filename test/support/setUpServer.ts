import { afterAll, beforeEach, inject } from 'vitest';

import { DEFAULT_ROUTE_METERS } from '../stand-ins/fixedRoutingEngine';
import { createTemporaryDatabase } from './databases';
import { insertServiceAreas } from './places';
import { startTestServer, type TestServer } from './testServer';

/** Gives the calling test file its own database and server: `const server = await setUpServer()`. */
export async function setUpServer(): Promise<TestServer> {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  const server = await startTestServer(database.url);
  await insertServiceAreas(server.database);

  beforeEach(() => {
    server.routingEngine.setResult(DEFAULT_ROUTE_METERS);
    server.acquirer.reset();
  });
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });
  return server;
}
