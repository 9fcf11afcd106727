import {
  MINUTE_MS,
  PARTNER_SEARCH_TIMEOUT_MS,
  PAYMENT_TIMEOUT_MS,
  SECOND_MS,
  type Order,
  type Place,
} from '@jekpas/contracts';
import { format, subBusinessDays } from 'date-fns';

import type { PaymentGateway } from '../../../backend/src/adapters/paymentGateway';
import type { Dependencies } from '../../../backend/src/dependencies';
import { createOrder } from '../../../backend/src/services/orderCreation';
import { cancelOrder } from '../../../backend/src/services/orders';
import { expireOverdueOrders } from '../../../backend/src/services/orderTimeouts';
import {
  acceptOrder,
  completeOrder,
  pickUpOrder,
} from '../../../backend/src/services/partnerOrders';
import { pollDuePayments } from '../../../backend/src/services/paymentPolling';
import { saveProofPhoto } from '../../../backend/src/services/proofPhotos';
import { getOrCreateQrisPayment } from '../../../backend/src/services/qris';
import { createQuote } from '../../../backend/src/services/quotes';
import { createRating } from '../../../backend/src/services/ratings';
import { attemptDueRefunds } from '../../../backend/src/services/refunds';
import { createManualClock, type ManualClock } from '../../../test/stand-ins/manualClock';
import { renderProofPhoto } from '../../simulators/proofPhoto';
import type { PastOrder } from './orderHistory';

const PAYMENT_DELAY_MS = 40 * SECOND_MS;
const ACCEPTANCE_DELAY_MS = 50 * SECOND_MS;
const PICKUP_DELAY_MS = 4 * MINUTE_MS;

interface PastDependencies extends Dependencies {
  clock: ManualClock;
}

export interface OrderReplay extends PastOrder {
  userId: string;
  partnerId: string;
  childId?: string;
  pickup: Place;
  dropoff: Place;
}

/** Replaces the clock with one in the past, and the acquirer with one that confirms everything. */
export function createPastDependencies(
  dependencies: Dependencies,
  { workdaysAgo, time }: Pick<PastOrder, 'workdaysAgo' | 'time'>,
): PastDependencies {
  const date = format(subBusinessDays(dependencies.clock.getNow(), workdaysAgo), 'yyyy-MM-dd');
  const paymentGateway: PaymentGateway = {
    ...dependencies.paymentGateway,
    generateQr: async ({ paymentId }) => ({ acquirerReference: paymentId, qrContent: '' }),
    queryPayment: async () => ({ status: 'paid' }),
    refundPayment: async () => 'refunded',
  };
  const clock = createManualClock(new Date(`${date}T${time}+07:00`));
  return { ...dependencies, clock, paymentGateway };
}

async function bookOrder(dependencies: Dependencies, replay: OrderReplay): Promise<Order> {
  const { userId, service, pickup, dropoff, item, childId } = replay;
  const quote = await createQuote(dependencies, userId, { service, pickup, dropoff });
  const payMethod = quote.payMethods.includes(replay.payMethod) ? replay.payMethod : 'qris';
  return createOrder(dependencies, userId, { quoteId: quote.id, payMethod, item, childId });
}

async function payOrder(dependencies: PastDependencies, order: Order): Promise<void> {
  await getOrCreateQrisPayment(dependencies, order.userId, order.id);
  dependencies.clock.advanceBy(PAYMENT_DELAY_MS);
  await pollDuePayments(dependencies);
}

async function expireOrder(dependencies: PastDependencies, timeoutMs: number): Promise<void> {
  dependencies.clock.advanceBy(timeoutMs);
  await expireOverdueOrders(dependencies);
  await attemptDueRefunds(dependencies);
}

async function completeTrip(
  dependencies: PastDependencies,
  order: Order,
  { partnerId, rating }: OrderReplay,
): Promise<void> {
  await pickUpOrder(dependencies, partnerId, order.id);
  dependencies.clock.advanceBy(order.durationSeconds * SECOND_MS);
  if (order.item) await saveProofPhoto(dependencies, partnerId, order.id, await renderProofPhoto());
  await completeOrder(dependencies, partnerId, order.id);
  if (rating) await createRating(dependencies, order.userId, order.id, rating);
}

/** Takes an order from its quote to its end through the real services, at a time in the past. */
export async function replayOrder(dependencies: Dependencies, replay: OrderReplay): Promise<void> {
  const pastDependencies = createPastDependencies(dependencies, replay);
  const { clock } = pastDependencies;

  const order = await bookOrder(pastDependencies, replay);
  if (replay.failure === 'unpaid') return expireOrder(pastDependencies, PAYMENT_TIMEOUT_MS);
  if (order.payMethod === 'qris') await payOrder(pastDependencies, order);
  if (replay.failure === 'no_partner') {
    return expireOrder(pastDependencies, PARTNER_SEARCH_TIMEOUT_MS);
  }

  clock.advanceBy(ACCEPTANCE_DELAY_MS);
  await acceptOrder(pastDependencies, replay.partnerId, order.id);
  clock.advanceBy(PICKUP_DELAY_MS);
  if (replay.failure === 'cancelled') {
    await cancelOrder(pastDependencies, order.userId, order.id);
    return attemptDueRefunds(pastDependencies);
  }
  return completeTrip(pastDependencies, order, replay);
}
