import cron from 'node-cron';

import type { Dependencies } from '../dependencies';
import type { Job } from './job';
import { ORDER_JOBS } from './orderJobs';
import { QUOTE_JOBS } from './quoteJobs';
import { SIGN_IN_JOBS } from './signInJobs';
import { SOS_JOBS } from './sosJobs';

export const JOBS: Job[] = [...SOS_JOBS, ...ORDER_JOBS, ...QUOTE_JOBS, ...SIGN_IN_JOBS];

/** Returns a function that stops the schedule and waits for the running jobs. */
export function startJobs(dependencies: Dependencies, jobs: Job[]): () => Promise<void> {
  const activeRuns = new Set<Promise<void>>();

  async function runJob(job: Job): Promise<void> {
    const run = job.run(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ err: error }, `Job ${job.run.name} failed`);
    });
    activeRuns.add(run);
    await run;
    activeRuns.delete(run);
  }

  const tasks = jobs.map((job) =>
    cron.schedule(job.schedule, () => runJob(job), {
      noOverlap: true,
      // The next run processes whatever a missed run would have.
      suppressMissedWarning: true,
      logger: dependencies.logger.child({ job: job.run.name }),
    }),
  );

  return async () => {
    await Promise.all(tasks.map((task) => task.destroy()));
    await Promise.all(activeRuns);
  };
}
