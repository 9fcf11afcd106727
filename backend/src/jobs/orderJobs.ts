import { expireOverdueOrders } from '../services/orderTimeouts';
import { pollDuePayments } from '../services/paymentPolling';
import { attemptDueRefunds } from '../services/refunds';
import type { Job } from './job';

const EVERY_SECOND = '* * * * * *';

// Separate jobs, so that a slow acquirer does not delay the partner search timeout.
export const ORDER_JOBS: Job[] = [
  { schedule: EVERY_SECOND, run: pollDuePayments },
  { schedule: EVERY_SECOND, run: expireOverdueOrders },
  { schedule: EVERY_SECOND, run: attemptDueRefunds },
];
