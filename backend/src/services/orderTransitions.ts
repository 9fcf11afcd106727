import {
  ACTIVE_STATUSES,
  PARTNER_SEARCH_TIMEOUT_MS,
  PAYMENT_TIMEOUT_MS,
  type Coordinates,
  type OrderStatus,
  type PayStatus,
} from '@jekpas/contracts';
import { addMilliseconds } from 'date-fns';

import {
  insertStatusEvent,
  lockOrderState,
  updateOrderState,
  type OrderState,
} from '../models/orderStates';
import { insertRefund } from '../models/refunds';
import { publishSocketEvent } from '../models/socketEvents';
import type { Transaction } from '../models/transaction';
import { ApiError } from '../utils/apiError';

const TRANSITIONS: Record<OrderStatus, OrderStatus[]> = {
  awaiting_payment: ['searching', 'cancelled'],
  searching: ['accepted', 'cancelled', 'no_partner'],
  accepted: ['picked_up', 'cancelled'],
  picked_up: ['completed'],
  completed: [],
  cancelled: [],
  no_partner: [],
};

const TIMEOUTS_MS: Partial<Record<OrderStatus, number>> = {
  awaiting_payment: PAYMENT_TIMEOUT_MS,
  searching: PARTNER_SEARCH_TIMEOUT_MS,
};

const REFUNDABLE_STATUSES: OrderStatus[] = ['cancelled', 'no_partner'];

interface Transition {
  orderId: string;
  toStatus: OrderStatus;
  now: Date;
  /** The partner's position, stored in the StatusEvent. */
  position?: Coordinates;
  /** The partner to assign; required when `toStatus` is `accepted`. */
  partnerId?: string;
}

/** Returns when an order that enters `status` at `now` times out. */
export function calculateDeadline(status: OrderStatus, now: Date): Date | null {
  const timeoutMs = TIMEOUTS_MS[status];
  return timeoutMs ? addMilliseconds(now, timeoutMs) : null;
}

function isOverdue({ deadlineAt }: OrderState, time: Date): boolean {
  return deadlineAt !== null && time >= deadlineAt;
}

export function createOrderStatusError(message: string): ApiError {
  return new ApiError(409, 'invalid_order_status', message);
}

function getNextPayStatus(order: OrderState, toStatus: OrderStatus): PayStatus {
  if (order.status !== 'awaiting_payment') return order.payStatus;
  return toStatus === 'searching' ? 'paid' : 'failed';
}

/** Stores `order` and sends `order.status` to its sockets when `transaction` commits. */
export async function saveAndPublishOrder(
  transaction: Transaction,
  order: OrderState,
  now: Date,
): Promise<void> {
  const { id: orderId, status, payStatus } = order;
  await updateOrderState(transaction, order, now);
  await publishSocketEvent(transaction, {
    topicId: orderId,
    event: { type: 'order.status', orderId, status, payStatus },
  });
}

/**
 * The only way to change an order's status.
 * @throws ApiError with code `invalid_order_status` if the order cannot enter `toStatus`.
 */
export async function transitionOrder(
  transaction: Transaction,
  { orderId, toStatus, now, position, partnerId }: Transition,
): Promise<void> {
  const order = await lockOrderState(transaction, orderId);
  if (!TRANSITIONS[order.status].includes(toStatus)) {
    throw createOrderStatusError(`status ${order.status} cannot change to ${toStatus}`);
  }
  if (toStatus === 'accepted' && isOverdue(order, now)) {
    throw createOrderStatusError(`The partner search of orderId ${orderId} has timed out`);
  }

  const nextState: OrderState = {
    ...order,
    status: toStatus,
    payStatus: getNextPayStatus(order, toStatus),
    deadlineAt: calculateDeadline(toStatus, now),
    partnerId: order.partnerId ?? partnerId ?? null,
    shareToken: ACTIVE_STATUSES.includes(toStatus) ? order.shareToken : null,
    completedAt: toStatus === 'completed' ? now : null,
  };
  await saveAndPublishOrder(transaction, nextState, now);
  await insertStatusEvent(transaction, { orderId, status: toStatus, at: now, position });
  if (order.payStatus === 'paid' && REFUNDABLE_STATUSES.includes(toStatus)) {
    await insertRefund(transaction, orderId, now);
  }
}
