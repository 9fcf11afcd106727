import type { Coordinates } from '@jekpas/contracts';

import type { Dependencies } from '../dependencies';
import { lockOrderState } from '../models/orderStates';
import { resetEtaToDropoff } from '../models/partnerLocations';
import {
  findActiveAssignedOrders,
  findNearbyOrders,
  getAssignedOrder,
  type AssignedOrder,
  type NearbyOrder,
} from '../models/partnerOrders';
import { lockPartner } from '../models/partners';
import { insertOrderThread } from '../models/threads';
import { runTransaction, type Transaction } from '../models/transaction';
import { ApiError, createNotFoundError } from '../utils/apiError';
import { transitionOrder } from './orderTransitions';
import { convertToPartnerOrder, maskNearbyOrder, type PartnerOrder } from './partnerOrderViews';

const MAX_NEARBY_ORDERS = 20;

export async function listNearbyOrders(
  { database, clock }: Dependencies,
  position: Coordinates,
  radiusMeters: number,
): Promise<NearbyOrder[]> {
  const orders = await findNearbyOrders(database, position, {
    now: clock.getNow(),
    radiusMeters,
    limit: MAX_NEARBY_ORDERS,
  });
  return orders.map(maskNearbyOrder);
}

export async function listActivePartnerOrders(
  { database }: Dependencies,
  partnerId: string,
): Promise<PartnerOrder[]> {
  const orders = await findActiveAssignedOrders(database, partnerId);
  return orders.map(convertToPartnerOrder);
}

export async function getPartnerOrder(
  { database }: Dependencies,
  partnerId: string,
  orderId: string,
): Promise<PartnerOrder> {
  return convertToPartnerOrder(await getAssignedOrder(database, partnerId, orderId));
}

export async function lockAssignedOrder(
  transaction: Transaction,
  partnerId: string,
  orderId: string,
): Promise<AssignedOrder> {
  await lockOrderState(transaction, orderId);
  return getAssignedOrder(transaction, partnerId, orderId);
}

/** Idempotent: the partner's own active order is returned unchanged. */
export function acceptOrder(
  { database, clock }: Dependencies,
  partnerId: string,
  orderId: string,
): Promise<PartnerOrder> {
  return runTransaction(database, async (transaction) => {
    await lockPartner(transaction, partnerId);
    const order = await lockOrderState(transaction, orderId);
    if (order.status === 'awaiting_payment') throw createNotFoundError('orderId', orderId);

    const [activeOrder] = await findActiveAssignedOrders(transaction, partnerId);
    if (activeOrder?.id === order.id) return convertToPartnerOrder(activeOrder);
    if (activeOrder) {
      throw new ApiError(409, 'partner_busy', `orderId ${activeOrder.id} is still active`);
    }

    const now = clock.getNow();
    await transitionOrder(transaction, { orderId, toStatus: 'accepted', now, partnerId });
    await insertOrderThread(transaction, orderId);
    return convertToPartnerOrder(await getAssignedOrder(transaction, partnerId, orderId));
  });
}

/** Idempotent: an order that is already picked up is returned unchanged. */
export function pickUpOrder(
  { database, clock }: Dependencies,
  partnerId: string,
  orderId: string,
): Promise<PartnerOrder> {
  return runTransaction(database, async (transaction) => {
    const order = await lockAssignedOrder(transaction, partnerId, orderId);
    if (order.status === 'accepted') await resetEtaToDropoff(transaction, orderId);
    return advanceOrder(transaction, order, 'picked_up', clock.getNow());
  });
}

/** Idempotent: an order that is already completed is returned unchanged. */
export function completeOrder(
  { database, clock }: Dependencies,
  partnerId: string,
  orderId: string,
): Promise<PartnerOrder> {
  return runTransaction(database, async (transaction) => {
    const order = await lockAssignedOrder(transaction, partnerId, orderId);
    if (order.service === 'delivery' && order.status === 'picked_up' && !order.hasProofPhoto) {
      throw new ApiError(409, 'proof_photo_required', `orderId ${orderId} has no proof photo`);
    }
    return advanceOrder(transaction, order, 'completed', clock.getNow());
  });
}

async function advanceOrder(
  transaction: Transaction,
  order: AssignedOrder,
  toStatus: 'picked_up' | 'completed',
  now: Date,
): Promise<PartnerOrder> {
  if (order.status !== toStatus) {
    const position = order.lastPosition ?? undefined;
    await transitionOrder(transaction, { orderId: order.id, toStatus, now, position });
  }
  return convertToPartnerOrder({ ...order, status: toStatus });
}
