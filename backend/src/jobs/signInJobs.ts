import { deleteStaleChallenges } from '../services/signIn';
import type { Job } from './job';

const EVERY_HOUR = '0 0 * * * *';

export const SIGN_IN_JOBS: Job[] = [{ schedule: EVERY_HOUR, run: deleteStaleChallenges }];
