import type { Dependencies } from '../dependencies';
import { pingDatabase } from '../models/health';
import { ApiError } from '../utils/apiError';

/** The routing engine runs in this process and is loaded at start-up, so only PostgreSQL is left. */
export async function checkHealth({ database, logger }: Dependencies): Promise<void> {
  try {
    await pingDatabase(database);
  } catch (error) {
    logger.error({ err: error }, 'Health check failed');
    throw new ApiError(503, 'server_busy', 'Database is unreachable');
  }
}
