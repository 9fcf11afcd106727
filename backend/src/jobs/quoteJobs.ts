import { deleteExpiredQuotes } from '../services/quotes';
import type { Job } from './job';

const EVERY_TEN_MINUTES = '0 */10 * * * *';

export const QUOTE_JOBS: Job[] = [{ schedule: EVERY_TEN_MINUTES, run: deleteExpiredQuotes }];
