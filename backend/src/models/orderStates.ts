import type { Coordinates, OrderStatus, PayStatus } from '@jekpas/contracts';

import { createNotFoundError } from '../utils/apiError';
import type { Transaction } from './transaction';

/** An order's identity and the columns that change after its creation. */
export interface OrderState {
  readonly id: string;
  readonly userId: string | null;
  status: OrderStatus;
  payStatus: PayStatus;
  deadlineAt: Date | null;
  partnerId: string | null;
  shareToken: string | null;
  completedAt: Date | null;
}

/** Serializes the changes to one order until `transaction` ends. */
export async function lockOrderState(
  transaction: Transaction,
  orderId: string,
): Promise<OrderState> {
  const { rows } = await transaction.query<OrderState>(
    `SELECT id, user_id AS "userId", status, pay_status AS "payStatus",
       deadline_at AS "deadlineAt", partner_id AS "partnerId", share_token AS "shareToken",
       completed_at AS "completedAt"
     FROM orders WHERE id = $1 FOR NO KEY UPDATE`,
    [orderId],
  );
  const [order] = rows;
  if (!order) throw createNotFoundError('orderId', orderId);
  return order;
}

export async function updateOrderState(
  transaction: Transaction,
  order: OrderState,
  now: Date,
): Promise<void> {
  const { id, status, payStatus, deadlineAt, partnerId, shareToken, completedAt } = order;
  await transaction.query(
    `UPDATE orders SET status = $2, pay_status = $3, deadline_at = $4, partner_id = $5,
       share_token = $6, completed_at = $7, updated_at = $8
     WHERE id = $1`,
    [id, status, payStatus, deadlineAt, partnerId, shareToken, completedAt, now],
  );
}

export async function insertStatusEvent(
  transaction: Transaction,
  event: { orderId: string; status: OrderStatus; at: Date; position?: Coordinates },
): Promise<void> {
  await transaction.query(
    'INSERT INTO status_events (order_id, status, at, lat, lng) VALUES ($1, $2, $3, $4, $5)',
    [event.orderId, event.status, event.at, event.position?.lat, event.position?.lng],
  );
}

/**
 * Locks one order past its deadline that no other transaction has locked.
 * An unpaid order is skipped until its QR has been queried once after the deadline.
 */
export async function lockOverdueOrder(
  transaction: Transaction,
  now: Date,
): Promise<Pick<OrderState, 'id' | 'status'> | undefined> {
  const { rows } = await transaction.query<Pick<OrderState, 'id' | 'status'>>(
    `SELECT id, status FROM orders
     WHERE deadline_at <= $1 AND NOT EXISTS (
       SELECT FROM payments
       WHERE order_id = orders.id AND next_query_at IS NOT NULL AND NOT is_queried_after_expiry
     )
     ORDER BY deadline_at LIMIT 1 FOR UPDATE SKIP LOCKED`,
    [now],
  );
  return rows[0];
}
