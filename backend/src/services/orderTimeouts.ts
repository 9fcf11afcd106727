import type { Dependencies } from '../dependencies';
import { lockOverdueOrder } from '../models/orderStates';
import { runTransaction } from '../models/transaction';
import { transitionOrder } from './orderTransitions';

/** Returns false if no order is overdue. */
function expireNextOrder({ database, clock }: Dependencies): Promise<boolean> {
  return runTransaction(database, async (transaction) => {
    const now = clock.getNow();
    const order = await lockOverdueOrder(transaction, now);
    if (!order) return false;
    const toStatus = order.status === 'searching' ? 'no_partner' : 'cancelled';
    await transitionOrder(transaction, { orderId: order.id, toStatus, now });
    return true;
  });
}

export async function expireOverdueOrders(dependencies: Dependencies): Promise<void> {
  let hasExpiredOrder = true;
  while (hasExpiredOrder) hasExpiredOrder = await expireNextOrder(dependencies);
}
