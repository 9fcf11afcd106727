import {
  ACTIVE_STATUSES,
  RATING_WINDOW_MS,
  type FrequentTrip,
  type Order,
  type OrderStatus,
} from '@jekpas/contracts';

import { getServerTime } from '../api/serverClock';
import type { PlannedTrip } from '../navigation/routes';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export type DisplayStatus = OrderStatus | 'delivered';
export type PaymentState =
  'pending' | 'paid' | 'cashDue' | 'cash' | 'refundPending' | 'refunded' | 'notCharged';

export function isOrderActive({ status }: Order): boolean {
  return ACTIVE_STATUSES.includes(status);
}

/** True if the order ended without a trip. */
export function isOrderUnfulfilled({ status }: Order): boolean {
  return status === 'cancelled' || status === 'no_partner';
}

export function isPartnerEnRoute({ status }: Order): boolean {
  return status === 'accepted' || status === 'picked_up';
}

export function getDisplayStatus({
  status,
  service,
}: Pick<Order, 'status' | 'service'>): DisplayStatus {
  return status === 'completed' && service === 'delivery' ? 'delivered' : status;
}

export function getPaymentState(order: Order): PaymentState {
  const { status, payStatus } = order;
  if (payStatus === 'refunded') return 'refunded';
  if (isOrderUnfulfilled(order)) {
    return payStatus === 'paid' ? 'refundPending' : 'notCharged';
  }
  if (payStatus === 'cash_due') return status === 'completed' ? 'cash' : 'cashDue';
  return payStatus === 'paid' ? 'paid' : 'pending';
}

export function getRefundState(order: Order): 'refundPending' | 'refunded' | null {
  const paymentState = getPaymentState(order);
  return paymentState === 'refundPending' || paymentState === 'refunded' ? paymentState : null;
}

/** True if the order ended because its QR expired or the payment failed. */
export function hasPaymentLapsed({ status, statusEvents }: Order): boolean {
  return status === 'cancelled' && !statusEvents.some((event) => event.status === 'searching');
}

export function canRateOrder({ rating, completedAt }: Order): boolean {
  if (rating || !completedAt) return false;
  return getServerTime() <= Date.parse(completedAt) + RATING_WINDOW_MS;
}

/** A school trip of a child who has since been deleted is repeated as a ride. */
export function createRepeatTrip({
  service,
  childId,
  pickup,
  dropoff,
}: Order | FrequentTrip): PlannedTrip {
  if (childId) return { service, childId, pickup, dropoff };
  return { service: service === 'delivery' ? 'delivery' : 'ride', pickup, dropoff };
}
