import { randomUUID } from 'node:crypto';

import type { Order, QrisPayment } from '@jekpas/contracts';

import { PaymentGatewayError, type IssuedQr, type QrRequest } from '../adapters/paymentGateway';
import type { Dependencies } from '../dependencies';
import { getCustomerOrder } from '../models/orders';
import { findQrisPayment, insertPaymentIfAbsent } from '../models/payments';
import { ApiError } from '../utils/apiError';
import { createOrderStatusError } from './orderTransitions';
import { calculateNextQueryTime } from './paymentPolling';

function getPaymentDeadline({ status, deadlineAt }: Order, now: Date): Date {
  if (status !== 'awaiting_payment' || !deadlineAt) {
    throw createOrderStatusError(`An order with status ${status} cannot be paid`);
  }
  const deadline = new Date(deadlineAt);
  if (now >= deadline) throw createOrderStatusError(`The payment timed out at ${deadlineAt}`);
  return deadline;
}

async function generateQr(
  { paymentGateway, logger }: Dependencies,
  request: QrRequest,
): Promise<IssuedQr> {
  try {
    return await paymentGateway.generateQr(request);
  } catch (error) {
    if (!(error instanceof PaymentGatewayError)) throw error;
    logger.warn({ paymentId: request.paymentId }, `QR generation failed: ${error.message}`);
    throw new ApiError(502, 'qris_unavailable', 'The acquirer did not issue a QR');
  }
}

/** Idempotent: a customer is only ever given one QR for an order. */
export async function getOrCreateQrisPayment(
  dependencies: Dependencies,
  userId: string,
  orderId: string,
): Promise<QrisPayment> {
  const { database, clock } = dependencies;
  const order = await getCustomerOrder(database, userId, orderId);
  const expiresAt = getPaymentDeadline(order, clock.getNow());
  const storedPayment = await findQrisPayment(database, orderId);
  if (storedPayment) return storedPayment;

  // Each attempt has its own reference, because a status query does not return a lost QR's
  // content. A QR that is not stored is shown to nobody, so it expires unpaid.
  const paymentId = randomUUID();
  const amount = order.total;
  const issuedQr = await generateQr(dependencies, { paymentId, amount, expiresAt });
  return insertPaymentIfAbsent(database, {
    ...issuedQr,
    id: paymentId,
    orderId,
    amount,
    expiresAt,
    nextQueryAt: calculateNextQueryTime(expiresAt, clock.getNow()),
  });
}
