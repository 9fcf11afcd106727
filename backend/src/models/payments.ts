import type { QrisPayment } from '@jekpas/contracts';

import type { PaymentReference } from '../adapters/paymentGateway';
import { getOnlyRow } from './rows';
import type { Queryable } from './transaction';

const PAYMENT_COLUMNS = `
  id, order_id AS "orderId", acquirer_reference AS "acquirerReference", amount,
  expires_at AS "expiresAt"`;
const QRIS_COLUMNS = `
  qr_content AS "qrContent", amount, to_iso_timestamp(expires_at) AS "expiresAt"`;

export interface Payment extends PaymentReference {
  orderId: string;
  expiresAt: Date;
}

/** Returns the order's stored QR, which is that of a concurrent request if it came first. */
export async function insertPaymentIfAbsent(
  database: Queryable,
  payment: Payment & { qrContent: string; nextQueryAt: Date },
): Promise<QrisPayment> {
  const { id, orderId, acquirerReference, amount, qrContent, expiresAt, nextQueryAt } = payment;
  const result = await database.query<QrisPayment>(
    `INSERT INTO payments (
       id, order_id, acquirer_reference, amount, qr_content, expires_at, next_query_at
     ) VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (order_id) DO UPDATE SET order_id = excluded.order_id
     RETURNING ${QRIS_COLUMNS}`,
    [id, orderId, acquirerReference, amount, qrContent, expiresAt, nextQueryAt],
  );
  return getOnlyRow(result);
}

export async function findQrisPayment(
  database: Queryable,
  orderId: string,
): Promise<QrisPayment | undefined> {
  const { rows } = await database.query<QrisPayment>(
    `SELECT ${QRIS_COLUMNS} FROM payments WHERE order_id = $1`,
    [orderId],
  );
  return rows[0];
}

export async function findPayment(
  database: Queryable,
  paymentId: string,
): Promise<Payment | undefined> {
  const { rows } = await database.query<Payment>(
    `SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id = $1`,
    [paymentId],
  );
  return rows[0];
}

/** Returns the payments to query and hides them from other server instances until `leaseEnd`. */
export async function claimDuePayments(
  database: Queryable,
  { now, leaseEnd, limit }: { now: Date; leaseEnd: Date; limit: number },
): Promise<Payment[]> {
  const { rows } = await database.query<Payment>(
    `WITH due AS (
       SELECT id AS due_id FROM payments WHERE next_query_at <= $1
       ORDER BY next_query_at LIMIT $3 FOR UPDATE SKIP LOCKED
     )
     UPDATE payments SET next_query_at = $2 FROM due WHERE id = due_id
     RETURNING ${PAYMENT_COLUMNS}`,
    [now, leaseEnd, limit],
  );
  return rows;
}

/** Leaves a payment unchanged if its polling has stopped. */
export async function schedulePaymentQuery(
  database: Queryable,
  paymentId: string,
  { lastQueryAt, nextQueryAt }: { lastQueryAt: Date; nextQueryAt: Date },
): Promise<void> {
  await database.query(
    `UPDATE payments SET is_queried_after_expiry = expires_at <= $2, next_query_at = $3
     WHERE id = $1 AND next_query_at IS NOT NULL`,
    [paymentId, lastQueryAt, nextQueryAt],
  );
}

export async function stopPaymentPolling(database: Queryable, paymentId: string): Promise<void> {
  await database.query('UPDATE payments SET next_query_at = NULL WHERE id = $1', [paymentId]);
}
