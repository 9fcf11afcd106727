import type { Timestamp } from '@jekpas/contracts';

import type { PaymentReference } from '../adapters/paymentGateway';
import type { Queryable, Transaction } from './transaction';

export interface ClaimedRefund {
  id: string;
  orderId: string;
  /** Includes the attempt that the claim is for. */
  attemptCount: number;
  payment: PaymentReference;
}

export interface UnsettledRefund {
  id: string;
  orderId: string;
  amount: number;
  /** The acquirer's identifier of the payment. */
  acquirerReference: string;
  attemptCount: number;
  lastError: string | null;
  nextAttemptAt: Timestamp;
  createdAt: Timestamp;
}

export async function insertRefund(
  transaction: Transaction,
  orderId: string,
  now: Date,
): Promise<void> {
  await transaction.query(
    'INSERT INTO refunds (order_id, next_attempt_at, created_at) VALUES ($1, $2, $2)',
    [orderId, now],
  );
}

/** Returns due refunds and hides them from other server instances until `leaseEnd`. */
export async function claimDueRefunds(
  database: Queryable,
  { now, leaseEnd, limit }: { now: Date; leaseEnd: Date; limit: number },
): Promise<ClaimedRefund[]> {
  const { rows } = await database.query<ClaimedRefund>(
    `WITH due AS (
       SELECT id, order_id FROM refunds WHERE settled_at IS NULL AND next_attempt_at <= $1
       ORDER BY next_attempt_at LIMIT $3 FOR UPDATE SKIP LOCKED
     )
     UPDATE refunds SET next_attempt_at = $2, attempt_count = attempt_count + 1
     FROM due JOIN payments USING (order_id)
     WHERE refunds.id = due.id
     RETURNING refunds.id, refunds.order_id AS "orderId", attempt_count AS "attemptCount",
       json_build_object(
         'id', payments.id, 'acquirerReference', acquirer_reference, 'amount', amount
       ) AS payment`,
    [now, leaseEnd, limit],
  );
  return rows;
}

export async function scheduleRefundAttempt(
  database: Queryable,
  refundId: string,
  { nextAttemptAt, lastError }: { nextAttemptAt: Date; lastError: string | null },
): Promise<void> {
  await database.query('UPDATE refunds SET next_attempt_at = $2, last_error = $3 WHERE id = $1', [
    refundId,
    nextAttemptAt,
    lastError,
  ]);
}

/** Returns false if the order has no unsettled refund. */
export async function markRefundSettled(
  transaction: Transaction,
  orderId: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'UPDATE refunds SET settled_at = $2 WHERE order_id = $1 AND settled_at IS NULL',
    [orderId, now],
  );
  return rowCount === 1;
}

export async function findUnsettledRefunds(database: Queryable): Promise<UnsettledRefund[]> {
  const { rows } = await database.query<UnsettledRefund>(
    `SELECT refunds.id, order_id AS "orderId", amount, acquirer_reference AS "acquirerReference",
       attempt_count AS "attemptCount", last_error AS "lastError",
       to_iso_timestamp(next_attempt_at) AS "nextAttemptAt",
       to_iso_timestamp(created_at) AS "createdAt"
     FROM refunds JOIN payments USING (order_id)
     WHERE settled_at IS NULL ORDER BY created_at`,
  );
  return rows;
}
