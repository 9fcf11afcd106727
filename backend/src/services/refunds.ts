import { MINUTE_MS, SECOND_MS } from '@jekpas/contracts';
import { addMilliseconds } from 'date-fns';

import { PaymentGatewayError, type RefundStatus } from '../adapters/paymentGateway';
import type { Dependencies } from '../dependencies';
import { lockOrderState } from '../models/orderStates';
import {
  claimDueRefunds,
  findUnsettledRefunds,
  markRefundSettled,
  scheduleRefundAttempt,
  type ClaimedRefund,
  type UnsettledRefund,
} from '../models/refunds';
import { runTransaction, type Transaction } from '../models/transaction';
import { saveAndPublishOrder } from './orderTransitions';

const FIRST_RETRY_DELAY_MS = 10 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;
/** The attempt of a killed server instance is repeated after this time. */
const LEASE_DURATION_MS = 20 * SECOND_MS;
const BATCH_SIZE = 100;

/** Records the acquirer's confirmation. Does nothing unless the order has an unsettled refund. */
export async function settleRefund(
  transaction: Transaction,
  orderId: string,
  now: Date,
): Promise<void> {
  const order = await lockOrderState(transaction, orderId);
  if (await markRefundSettled(transaction, orderId, now)) {
    await saveAndPublishOrder(transaction, { ...order, payStatus: 'refunded' }, now);
  }
}

async function requestRefund(
  { paymentGateway }: Dependencies,
  { id, payment, attemptCount }: ClaimedRefund,
): Promise<RefundStatus> {
  // An earlier attempt may have succeeded after a timeout or an "in progress" response.
  if (attemptCount > 1) {
    const { status } = await paymentGateway.queryPayment(payment);
    if (status === 'refunded') return status;
  }
  return paymentGateway.refundPayment(payment, id);
}

async function scheduleRetry(
  { database, clock }: Dependencies,
  { id, attemptCount }: ClaimedRefund,
  lastError: string | null,
): Promise<void> {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  const nextAttemptAt = addMilliseconds(clock.getNow(), delayMs);
  await scheduleRefundAttempt(database, id, { nextAttemptAt, lastError });
}

async function attemptRefund(dependencies: Dependencies, refund: ClaimedRefund): Promise<void> {
  const { database, clock, logger } = dependencies;
  try {
    const status = await requestRefund(dependencies, refund);
    if (status === 'pending') return await scheduleRetry(dependencies, refund, null);
    await runTransaction(database, (transaction) =>
      settleRefund(transaction, refund.orderId, clock.getNow()),
    );
  } catch (error) {
    if (!(error instanceof PaymentGatewayError)) throw error;
    logger.warn({ refundId: refund.id }, `Refund attempt failed: ${error.message}`);
    await scheduleRetry(dependencies, refund, error.message);
  }
}

export async function attemptDueRefunds(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.getNow();
  const leaseEnd = addMilliseconds(now, LEASE_DURATION_MS);
  const refunds = await claimDueRefunds(database, { now, leaseEnd, limit: BATCH_SIZE });
  await Promise.all(refunds.map((refund) => attemptRefund(dependencies, refund)));
}

/** Oldest first. */
export function listUnsettledRefunds({ database }: Dependencies): Promise<UnsettledRefund[]> {
  return findUnsettledRefunds(database);
}
