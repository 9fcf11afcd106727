import { MINUTE_MS, SECOND_MS } from '@jekpas/contracts';
import { addMilliseconds, min } from 'date-fns';

import type { Dependencies } from '../dependencies';
import {
  claimDuePayments,
  schedulePaymentQuery,
  stopPaymentPolling,
  type Payment,
} from '../models/payments';
import { applyPaymentReport } from './paymentReports';

const QUERY_INTERVAL_MS = 10 * SECOND_MS;
const EXPIRED_QUERY_INTERVAL_MS = MINUTE_MS;
/** A QR that is still unpaid this long after its expiry is closed without a cancellation. */
const CANCELLATION_RETRY_PERIOD_MS = 60 * MINUTE_MS;
const BATCH_SIZE = 100;

/** A query is always due at `expiresAt`, since the order's timeout waits for that query. */
export function calculateNextQueryTime(expiresAt: Date, now: Date): Date {
  if (now >= expiresAt) return addMilliseconds(now, EXPIRED_QUERY_INTERVAL_MS);
  return min([addMilliseconds(now, QUERY_INTERVAL_MS), expiresAt]);
}

/** If the cancellation fails, polling continues: a payment may be in progress. */
async function closeExpiredQr(
  { database, paymentGateway }: Dependencies,
  payment: Payment,
  now: Date,
): Promise<void> {
  if (now < addMilliseconds(payment.expiresAt, CANCELLATION_RETRY_PERIOD_MS)) {
    await paymentGateway.cancelQr(payment);
  }
  await stopPaymentPolling(database, payment.id);
}

async function pollPayment(dependencies: Dependencies, payment: Payment, now: Date): Promise<void> {
  const { database, paymentGateway, logger } = dependencies;
  try {
    const report = await paymentGateway.queryPayment(payment);
    await applyPaymentReport(dependencies, payment, report);
    if (report.status === 'pending' && now >= payment.expiresAt) {
      await closeExpiredQr(dependencies, payment, now);
    }
  } catch (error) {
    logger.warn({ err: error, paymentId: payment.id }, 'Payment polling failed');
  }
  const nextQueryAt = calculateNextQueryTime(payment.expiresAt, now);
  await schedulePaymentQuery(database, payment.id, { lastQueryAt: now, nextQueryAt });
}

/** Finds the payments whose notification is late or lost. */
export async function pollDuePayments(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.getNow();
  const leaseEnd = addMilliseconds(now, QUERY_INTERVAL_MS);
  const payments = await claimDuePayments(database, { now, leaseEnd, limit: BATCH_SIZE });
  await Promise.all(payments.map((payment) => pollPayment(dependencies, payment, now)));
}
