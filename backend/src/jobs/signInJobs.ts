import type { Job } from './job';

export const SIGN_IN_JOBS: Job[] = [];
