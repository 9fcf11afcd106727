import type { Pool } from 'pg';

import { systemClock } from '../../backend/src/adapters/clock';
import { NOTIFICATION_PATH } from '../../backend/src/adapters/snap/snapGateway';
import { createPool } from '../../backend/src/config/database';
import { createLogger } from '../../backend/src/config/logger';
import { startFakeAcquirer, type FakeAcquirer } from '../stand-ins/acquirer/fakeAcquirer';
import { startHttpRecorder, type HttpRecorder } from '../stand-ins/httpRecorder';
import type { RunningServer } from './callers';
import { createTemporaryDatabase } from './databases';
import { findFreeOrigin, spawnEntry, type EntryProcess } from './entryProcess';
import type { ImportedMap } from './importedMap';

export const SERVER_ENTRY_PATH = 'backend/src/server.ts';

export interface ServerProcess extends RunningServer, EntryProcess {
  /** Kills the process with SIGKILL, unless it has exited, and starts another at the same `url`. */
  restart(): Promise<ServerProcess>;
}

/** A database and loopback stand-ins for the production entry. Time is real. */
export interface Deployment extends Pick<RunningServer, 'database'> {
  /** The variables that each server process gets, except for HOST and PORT. */
  environment: NodeJS.ProcessEnv;
  acquirer: FakeAcquirer;
  smsGateway: HttpRecorder;
  operatorWebhook: HttpRecorder;
  /** Starts one more instance. The first one has PUBLIC_URL and gets the payment notifications. */
  startServer(): Promise<ServerProcess>;
  /** Closes the servers' connections to the database, the LISTEN ones included. */
  dropDatabaseConnections(): Promise<void>;
  stop(): Promise<void>;
}

/** The application name tells the test's own connections from those of the servers. */
function createTestPool(databaseUrl: string): Pool {
  const url = new URL(databaseUrl);
  url.searchParams.set('application_name', 'jekpas-test');
  return createPool(url.href, createLogger('silent'));
}

function getSnapVariables({ config }: FakeAcquirer): NodeJS.ProcessEnv {
  return {
    SNAP_BASE_URL: config.baseUrl,
    SNAP_CLIENT_ID: config.clientId,
    SNAP_CLIENT_SECRET: config.clientSecret,
    SNAP_PRIVATE_KEY: config.privateKey,
    SNAP_ACQUIRER_PUBLIC_KEY: config.acquirerPublicKey,
    SNAP_PARTNER_ID: config.partnerId,
    SNAP_MERCHANT_ID: config.merchantId,
    SNAP_CHANNEL_ID: config.channelId,
  };
}

export async function createDeployment(map: ImportedMap): Promise<Deployment> {
  const temporaryDatabase = await createTemporaryDatabase(map.templateDatabaseName);
  const database = createTestPool(temporaryDatabase.url);
  const publicUrl = await findFreeOrigin();
  const notificationUrl = publicUrl + NOTIFICATION_PATH;
  const acquirer = await startFakeAcquirer({ clock: systemClock, notificationUrl });
  const smsGateway = await startHttpRecorder();
  const operatorWebhook = await startHttpRecorder();
  const processes: EntryProcess[] = [];
  const environment = {
    DATABASE_URL: temporaryDatabase.url,
    PUBLIC_URL: publicUrl,
    TRUSTED_PROXY_COUNT: '1',
    SIGN_IN_SECRET: 'sign-in-secret-of-a-test-deployment',
    MAP_DATA_DIRECTORY: map.mapDataDirectory,
    GRAPH_CACHE_DIRECTORY: map.graphCacheDirectory,
    OPERATOR_WEBHOOK_URL: operatorWebhook.url,
    KANNEL_URL: smsGateway.url,
    KANNEL_USERNAME: 'kannel-user',
    KANNEL_PASSWORD: 'kannel-password',
    KANNEL_SENDER_ID: 'JEKPAS',
    ...getSnapVariables(acquirer),
  };

  async function startServerAt(url: string): Promise<ServerProcess> {
    const { hostname, port } = new URL(url);
    const entry = spawnEntry(SERVER_ENTRY_PATH, { ...environment, HOST: hostname, PORT: port });
    processes.push(entry);
    await entry.waitForOutput('Listening on port');

    async function restart(): Promise<ServerProcess> {
      await entry.kill('SIGKILL');
      return startServerAt(url);
    }
    return { ...entry, url, database, clock: systemClock, restart };
  }

  return {
    database,
    environment,
    acquirer,
    smsGateway,
    operatorWebhook,
    async startServer() {
      return startServerAt(processes.length === 0 ? publicUrl : await findFreeOrigin());
    },
    async dropDatabaseConnections() {
      await database.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND backend_type = 'client backend'
           AND application_name <> current_setting('application_name')`,
      );
    },
    async stop() {
      await Promise.all(processes.map((entry) => entry.kill('SIGKILL')));
      await Promise.all([acquirer.stop(), smsGateway.stop(), operatorWebhook.stop()]);
      await database.end();
      await temporaryDatabase.drop();
    },
  };
}
