import type { Dependencies } from '../dependencies';

export interface Job {
  /** A cron expression with a seconds field. */
  schedule: string;
  /** Must be safe to run on several server instances at once. */
  run(dependencies: Dependencies): Promise<void>;
}
