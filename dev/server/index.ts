import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApp } from '../../backend/src/app';
import { runMigrations } from '../../backend/src/config/database';
import { readEnvironment } from '../../backend/src/config/environment';
import { listenOnPort, stopOnSignal } from '../../backend/src/config/process';
import { exitWithError } from '../../backend/src/config/setupError';
import { startServices } from '../../backend/src/lifecycle';
import { createPreviewApp } from '../preview-server/createPreviewApp';
import { LANDMARKS } from '../sample-town/landmarks';
import { startSimulators } from '../simulators';
import { createDatabaseIfMissing } from './database';
import { createDevDependencies } from './dependencies';
import { devEnvironmentSchema } from './environment';
import { findSeedPlaces } from './seed/findSeedPlaces';
import { seedTestCustomer, TEST_CUSTOMER } from './seed/seedTestCustomer';

async function assertPortIsFree(port: number, host?: string): Promise<void> {
  const server = createServer();
  await listenOnPort(server, port, host);
  await once(server.close(), 'close');
}

async function startDevServer(): Promise<void> {
  const environment = readEnvironment(devEnvironmentSchema);
  const { DATABASE_URL, MAP_DATA_DIRECTORY, HOST, PORT } = environment;
  const apiUrl = `http://${HOST ?? 'localhost'}:${PORT}`;
  // Checked first, so that a second start does not replace the map of a running server.
  await assertPortIsFree(PORT, HOST);

  await createDatabaseIfMissing(DATABASE_URL);
  await runMigrations(DATABASE_URL);
  const dependencies = await createDevDependencies(environment, apiUrl);
  const seedPlaces = MAP_DATA_DIRECTORY ? await findSeedPlaces(dependencies) : LANDMARKS;
  await seedTestCustomer(dependencies, seedPlaces);

  const server = createServer(createPreviewApp(createApp(dependencies)));
  const stopServices = await startServices(dependencies, server);
  await listenOnPort(server, PORT, HOST);
  const stopSimulators = await startSimulators(dependencies, apiUrl);
  stopOnSignal(async () => {
    await stopSimulators();
    await stopServices();
  });

  console.log(`
Jekpas is ready
  API         ${dependencies.settings.publicUrl}
  Preview     ${apiUrl}/preview/
  Test login  ${TEST_CUSTOMER.phone} (${TEST_CUSTOMER.name}); the code is printed here
`);
}

await startDevServer().catch(exitWithError);
