import { deleteStaleChallenges } from '../services/signIn';
import type { Job } from './job';

export const SIGN_IN_JOBS: Job[] = [{ schedule: '0 0 * * * *', run: deleteStaleChallenges }];
