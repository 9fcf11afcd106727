import { createServer } from 'node:http';

import { systemClock } from './adapters/clock';
import { createHttpOperatorWebhook } from './adapters/httpOperatorWebhook';
import { createKannelSmsSender } from './adapters/kannelSmsSender';
import { createSnapGateway } from './adapters/snap/snapGateway';
import { createValhallaEngine } from './adapters/valhallaEngine';
import { createApp } from './app';
import { createPool, runMigrations } from './config/database';
import { environmentSchema, readEnvironment, type Environment } from './config/environment';
import { createLogger } from './config/logger';
import { listenOnPort, stopOnSignal } from './config/process';
import { exitWithError } from './config/setupError';
import type { Dependencies } from './dependencies';
import { startServices } from './lifecycle';
import { importMap } from './map-import/importMap';

async function createDependencies(environment: Environment): Promise<Dependencies> {
  const logger = createLogger(environment.LOG_LEVEL);
  const database = createPool(environment.DATABASE_URL, logger);
  const { graphDirectory } = await importMap({
    database,
    logger,
    mapDataDirectory: environment.MAP_DATA_DIRECTORY,
    graphCacheDirectory: environment.GRAPH_CACHE_DIRECTORY,
  });
  const snapConfig = {
    baseUrl: environment.SNAP_BASE_URL,
    clientId: environment.SNAP_CLIENT_ID,
    clientSecret: environment.SNAP_CLIENT_SECRET,
    privateKey: environment.SNAP_PRIVATE_KEY,
    acquirerPublicKey: environment.SNAP_ACQUIRER_PUBLIC_KEY,
    partnerId: environment.SNAP_PARTNER_ID,
    merchantId: environment.SNAP_MERCHANT_ID,
    channelId: environment.SNAP_CHANNEL_ID,
  };

  return {
    settings: {
      databaseUrl: environment.DATABASE_URL,
      publicUrl: environment.PUBLIC_URL,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
      signInSecret: environment.SIGN_IN_SECRET,
    },
    database,
    clock: systemClock,
    logger,
    routingEngine: await createValhallaEngine(graphDirectory),
    paymentGateway: createSnapGateway(snapConfig, systemClock),
    smsSender: createKannelSmsSender({
      url: environment.KANNEL_URL,
      username: environment.KANNEL_USERNAME,
      password: environment.KANNEL_PASSWORD,
      senderId: environment.KANNEL_SENDER_ID,
    }),
    operatorWebhook: createHttpOperatorWebhook(environment.OPERATOR_WEBHOOK_URL),
  };
}

async function startServer(): Promise<void> {
  const environment = readEnvironment(environmentSchema);
  await runMigrations(environment.DATABASE_URL);
  const dependencies = await createDependencies(environment);

  const server = createServer(createApp(dependencies));
  const stopServices = await startServices(dependencies, server);
  await listenOnPort(server, environment.PORT, environment.HOST);
  stopOnSignal(async () => {
    dependencies.logger.info('Draining requests, sockets and jobs');
    await stopServices();
    await dependencies.database.end();
  });
  dependencies.logger.info(`Listening on port ${environment.PORT}`);
}

await startServer().catch(exitWithError);
