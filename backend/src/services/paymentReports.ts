import { PARTNER_SEARCH_TIMEOUT_MS } from '@jekpas/contracts';
import { addMilliseconds } from 'date-fns';

import type { PaymentReport, SignedNotification } from '../adapters/paymentGateway';
import type { Dependencies } from '../dependencies';
import { lockOrderState } from '../models/orderStates';
import { findPayment, stopPaymentPolling, type Payment } from '../models/payments';
import { insertRefund } from '../models/refunds';
import { runTransaction, type Transaction } from '../models/transaction';
import { ApiError, createNotFoundError } from '../utils/apiError';
import { saveAndPublishOrder, transitionOrder } from './orderTransitions';
import { settleRefund } from './refunds';

function canStartSearch({ expiresAt }: Payment, report: PaymentReport, now: Date): boolean {
  if (report.status !== 'paid') return false;
  if (report.paidAt && report.paidAt >= expiresAt) return false;
  // After a long outage the search would already be over, and the customer no longer waits.
  return now < addMilliseconds(expiresAt, PARTNER_SEARCH_TIMEOUT_MS);
}

/** Queues the refund of a payment for an order that was cancelled as unpaid. */
async function refundIfLate(transaction: Transaction, orderId: string, now: Date): Promise<void> {
  const order = await lockOrderState(transaction, orderId);
  if (order.payStatus !== 'failed') return;
  await saveAndPublishOrder(transaction, { ...order, payStatus: 'paid' }, now);
  await insertRefund(transaction, orderId, now);
}

/** Idempotent, since notifications and query results arrive repeatedly and in any order. */
export async function applyPaymentReport(
  { database, clock }: Dependencies,
  payment: Payment,
  report: PaymentReport,
): Promise<void> {
  if (report.status === 'pending') return;

  const { orderId } = payment;
  await runTransaction(database, async (transaction) => {
    const { status } = await lockOrderState(transaction, orderId);
    const now = clock.getNow();
    if (status === 'awaiting_payment') {
      const toStatus = canStartSearch(payment, report, now) ? 'searching' : 'cancelled';
      await transitionOrder(transaction, { orderId, toStatus, now });
    }
    if (report.status === 'paid') await refundIfLate(transaction, orderId, now);
    if (report.status === 'refunded') await settleRefund(transaction, orderId, now);
    await stopPaymentPolling(transaction, payment.id);
  });
}

export async function handlePaymentNotification(
  dependencies: Dependencies,
  notification: SignedNotification,
): Promise<void> {
  const { database, clock, paymentGateway } = dependencies;
  const { paymentId, amount, status, paidAt } = paymentGateway.parseNotification(notification);
  const payment = await findPayment(database, paymentId);
  if (!payment) throw createNotFoundError('paymentId', paymentId);
  if (amount !== payment.amount) {
    throw new ApiError(400, 'invalid_request', `amount is ${amount}, expected ${payment.amount}`);
  }
  await applyPaymentReport(dependencies, payment, { status, paidAt: paidAt ?? clock.getNow() });
}
