import { randomBytes } from 'node:crypto';

import {
  ACTIVE_STATUSES,
  CANCELLABLE_STATUSES,
  getServiceGroup,
  serviceSchema,
  type Order,
  type OrderListQuery,
  type Page,
  type Service,
  type ServiceGroup,
  type ShareLink,
} from '@jekpas/contracts';

import type { Dependencies } from '../dependencies';
import { findCustomerOrders, getCustomerOrder } from '../models/orders';
import { lockOrderState, updateOrderState, type OrderState } from '../models/orderStates';
import { runTransaction, type Transaction } from '../models/transaction';
import { createNotFoundError } from '../utils/apiError';
import { createPage } from '../utils/pagination';
import { createOrderStatusError, transitionOrder } from './orderTransitions';

const PAGE_SIZE = 20;
const SHARE_TOKEN_BYTES = 16;

function listGroupServices(group: ServiceGroup): Service[] {
  return serviceSchema.options.filter((service) => getServiceGroup(service) === group);
}

export async function lockCustomerOrder(
  transaction: Transaction,
  userId: string,
  orderId: string,
): Promise<OrderState> {
  const order = await lockOrderState(transaction, orderId);
  if (order.userId !== userId) throw createNotFoundError('orderId', orderId);
  return order;
}

export function getOrder(
  { database }: Dependencies,
  userId: string,
  orderId: string,
): Promise<Order> {
  return getCustomerOrder(database, userId, orderId);
}

export async function listOrders(
  { database }: Dependencies,
  userId: string,
  query: OrderListQuery,
): Promise<Page<Order>> {
  const orders = await findCustomerOrders(database, userId, {
    services: query.service && listGroupServices(query.service),
    statuses: query.status && ACTIVE_STATUSES,
    beforeOrderId: query.cursor,
    limit: PAGE_SIZE + 1,
  });
  return createPage(orders, PAGE_SIZE);
}

/** Idempotent: an order that is already cancelled is returned unchanged. */
export function cancelOrder(
  { database, clock }: Dependencies,
  userId: string,
  orderId: string,
): Promise<Order> {
  return runTransaction(database, async (transaction) => {
    const { status } = await lockCustomerOrder(transaction, userId, orderId);
    if (CANCELLABLE_STATUSES.includes(status)) {
      await transitionOrder(transaction, { orderId, toStatus: 'cancelled', now: clock.getNow() });
    } else if (status !== 'cancelled') {
      throw createOrderStatusError(`An order with status ${status} cannot be cancelled`);
    }
    return getCustomerOrder(transaction, userId, orderId);
  });
}

/** Idempotent: an order has one link until it ends. */
export function shareOrder(
  { database, clock, settings }: Dependencies,
  userId: string,
  orderId: string,
): Promise<ShareLink> {
  return runTransaction(database, async (transaction) => {
    const order = await lockCustomerOrder(transaction, userId, orderId);
    if (!ACTIVE_STATUSES.includes(order.status)) {
      throw createOrderStatusError(`An order with status ${order.status} cannot be shared`);
    }
    const shareToken = order.shareToken ?? randomBytes(SHARE_TOKEN_BYTES).toString('hex');
    await updateOrderState(transaction, { ...order, shareToken }, clock.getNow());
    return { shareToken, url: `${settings.publicUrl}/trip/${shareToken}` };
  });
}
