import type { Job } from './job';

export const SOS_JOBS: Job[] = [];
