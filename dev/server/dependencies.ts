import { join } from 'node:path';

import { SECOND_MS } from '@jekpas/contracts';
import createPrettyStream from 'pino-pretty';

import { systemClock } from '../../backend/src/adapters/clock';
import { createSnapGateway, NOTIFICATION_PATH } from '../../backend/src/adapters/snap/snapGateway';
import { createValhallaEngine } from '../../backend/src/adapters/valhallaEngine';
import { createPool } from '../../backend/src/config/database';
import { createLogger } from '../../backend/src/config/logger';
import type { Dependencies } from '../../backend/src/dependencies';
import { importMap } from '../../backend/src/map-import/importMap';
import { startFakeAcquirer } from '../../test/stand-ins/acquirer/fakeAcquirer';
import { writeSampleTown } from '../sample-town/writeSampleTown';
import { consoleOperatorWebhook, consoleSmsSender } from './consoleAdapters';
import { getPublicUrl, type DevEnvironment } from './environment';

const PAYMENT_CONFIRMATION_DELAY_MS = 3 * SECOND_MS;

async function prepareMapDataDirectory(environment: DevEnvironment): Promise<string> {
  if (environment.MAP_DATA_DIRECTORY) return environment.MAP_DATA_DIRECTORY;
  const sampleTownDirectory = join(environment.GRAPH_CACHE_DIRECTORY, 'sample-town');
  await writeSampleTown(sampleTownDirectory);
  return sampleTownDirectory;
}

/** Imports the map and starts the fake acquirer, which runs until the process exits. */
export async function createDevDependencies(
  environment: DevEnvironment,
  apiUrl: string,
): Promise<Dependencies> {
  const logStream = createPrettyStream({ ignore: 'pid,hostname', singleLine: true, sync: true });
  const logger = createLogger(environment.LOG_LEVEL, logStream);
  const database = createPool(environment.DATABASE_URL, logger);
  const { graphDirectory } = await importMap({
    database,
    logger,
    mapDataDirectory: await prepareMapDataDirectory(environment),
    graphCacheDirectory: environment.GRAPH_CACHE_DIRECTORY,
  });
  const acquirer = await startFakeAcquirer({
    clock: systemClock,
    notificationUrl: apiUrl + NOTIFICATION_PATH,
    confirmationDelayMs: PAYMENT_CONFIRMATION_DELAY_MS,
  });

  return {
    settings: {
      databaseUrl: environment.DATABASE_URL,
      publicUrl: getPublicUrl(environment),
      trustedProxyCount: 0,
      signInSecret: 'development-only',
    },
    database,
    clock: systemClock,
    logger,
    routingEngine: await createValhallaEngine(graphDirectory),
    paymentGateway: createSnapGateway(acquirer.config, systemClock),
    smsSender: consoleSmsSender,
    operatorWebhook: consoleOperatorWebhook,
  };
}
