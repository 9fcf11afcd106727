import { deliverSosAlerts } from '../services/sos';
import type { Job } from './job';

const EVERY_SECOND = '* * * * * *';

export const SOS_JOBS: Job[] = [{ schedule: EVERY_SECOND, run: deliverSosAlerts }];
