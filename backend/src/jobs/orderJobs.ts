import type { Job } from './job';

export const ORDER_JOBS: Job[] = [];
