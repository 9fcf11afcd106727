import type { Server } from 'node:http';
import { promisify } from 'node:util';

import type { Dependencies } from './dependencies';
import type { Job } from './jobs/job';
import { JOBS, startJobs } from './jobs/scheduler';

/**
 * Starts the sockets and the jobs that accompany `server`.
 * Returns a function that stops all three, once requests and jobs in progress have finished.
 */
export async function startServices(
  dependencies: Dependencies,
  server: Server,
  jobs: Job[] = JOBS,
): Promise<() => Promise<void>> {
  const stopJobs = startJobs(dependencies, jobs);

  return async () => {
    await Promise.all([promisify(server.close).call(server), stopJobs()]);
  };
}
