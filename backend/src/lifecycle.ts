import type { Server } from 'node:http';
import { promisify } from 'node:util';

import type { Dependencies } from './dependencies';
import type { Job } from './jobs/job';
import { JOBS, startJobs } from './jobs/scheduler';
import { startSocketServer } from './realtime/socketServer';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

/**
 * Starts the sockets and the jobs that accompany `server`.
 * Returns a function that stops all three, once requests and jobs in progress have finished.
 */
export async function startServices(
  dependencies: Dependencies,
  server: Server,
  jobs: Job[] = JOBS,
): Promise<() => Promise<void>> {
  const stopSocketServer = await startSocketServer(dependencies, server);
  const stopJobs = startJobs(dependencies, jobs);

  return async () => {
    await Promise.all([drainHttpServer(server), stopSocketServer(), stopJobs()]);
  };
}

async function drainHttpServer(server: Server): Promise<void> {
  // `close` ends only the connections that are idle now. A busy one would be kept alive.
  const interval = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  try {
    await promisify(server.close).call(server);
  } finally {
    clearInterval(interval);
  }
}
