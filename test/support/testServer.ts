import { createServer } from 'node:http';

import { pino } from 'pino';

import { createSnapGateway, NOTIFICATION_PATH } from '../../backend/src/adapters/snap/snapGateway';
import { createApp } from '../../backend/src/app';
import { createPool } from '../../backend/src/config/database';
import type { Dependencies } from '../../backend/src/dependencies';
import { JOBS } from '../../backend/src/jobs/scheduler';
import { startServices } from '../../backend/src/lifecycle';
import { createPreviewApp } from '../../dev/preview-server/createPreviewApp';
import { startFakeAcquirer, type FakeAcquirer } from '../stand-ins/acquirer/fakeAcquirer';
import { createFixedRoutingEngine, type FixedRoutingEngine } from '../stand-ins/fixedRoutingEngine';
import { createManualClock, type ManualClock } from '../stand-ins/manualClock';
import {
  createRecordingOperatorWebhook,
  type RecordingOperatorWebhook,
} from '../stand-ins/recordingOperatorWebhook';
import { createRecordingSmsSender, type RecordingSmsSender } from '../stand-ins/recordingSmsSender';
import { listenOnLoopback } from './loopback';

export interface TestServer extends Dependencies {
  url: string;
  clock: ManualClock;
  routingEngine: FixedRoutingEngine;
  smsSender: RecordingSmsSender;
  operatorWebhook: RecordingOperatorWebhook;
  acquirer: FakeAcquirer;
  /** Runs every job once. No job runs on a schedule in a test server. */
  runJobs(): Promise<void>;
  /** Advances the clock, then runs every job once. */
  runJobsAfter(durationMs: number): Promise<void>;
  stop(): Promise<void>;
}

/** Starts one server instance. Several instances can share `databaseUrl`. */
export async function startTestServer(databaseUrl: string): Promise<TestServer> {
  const server = createServer();
  const url = await listenOnLoopback(server);
  const logger = pino({ level: process.env.LOG_LEVEL ?? 'silent' });
  const clock = createManualClock();
  const acquirer = await startFakeAcquirer({ clock, notificationUrl: url + NOTIFICATION_PATH });
  const dependencies = {
    settings: { databaseUrl, publicUrl: url, trustedProxyCount: 1, signInSecret: 'test-secret' },
    database: createPool(databaseUrl, logger),
    clock,
    logger,
    routingEngine: createFixedRoutingEngine(),
    paymentGateway: createSnapGateway(acquirer.config, clock),
    smsSender: createRecordingSmsSender(),
    operatorWebhook: createRecordingOperatorWebhook(),
  } satisfies Dependencies;

  server.on('request', createPreviewApp(createApp(dependencies)));
  const stopServices = await startServices(dependencies, server, []);

  async function runJobs(): Promise<void> {
    for (const job of JOBS) await job.run(dependencies);
  }

  return {
    ...dependencies,
    url,
    acquirer,
    runJobs,
    runJobsAfter(durationMs) {
      clock.advanceBy(durationMs);
      return runJobs();
    },
    async stop() {
      await stopServices();
      await acquirer.stop();
      await dependencies.database.end();
    },
  };
}
