import type { Job } from './job';

export const QUOTE_JOBS: Job[] = [];
