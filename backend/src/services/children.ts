import {
  ACTIVE_STATUSES,
  MAX_ACTIVE_ORDERS,
  MAX_CHILDREN,
  type Child,
  type ChildInput,
} from '@jekpas/contracts';

import type { Dependencies } from '../dependencies';
import {
  deleteChild,
  findChild,
  insertChild,
  isKnownSchool,
  selectChildren,
  updateChild,
  upsertSchoolThread,
} from '../models/children';
import { findCustomerOrders } from '../models/orders';
import { runTransaction, type Transaction } from '../models/transaction';
import { lockUser } from '../models/users';
import { ApiError, createLimitError, createNotFoundError } from '../utils/apiError';

async function getChild(transaction: Transaction, userId: string, childId: string): Promise<Child> {
  const child = await findChild(transaction, userId, childId);
  if (!child) throw createNotFoundError('childId', childId);
  return child;
}

async function assertSchoolExists(transaction: Transaction, schoolId: string): Promise<void> {
  const isKnown = await isKnownSchool(transaction, schoolId);
  if (!isKnown) throw createNotFoundError('schoolId', schoolId);
}

export function listChildren({ database }: Dependencies, userId: string): Promise<Child[]> {
  return selectChildren(database, userId);
}

export function createChild(
  { database }: Dependencies,
  userId: string,
  input: ChildInput,
): Promise<Child> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const children = await selectChildren(transaction, userId);
    if (children.length >= MAX_CHILDREN) {
      throw createLimitError('child_limit', 'Child', MAX_CHILDREN);
    }
    await assertSchoolExists(transaction, input.schoolId);

    const childId = await insertChild(transaction, userId, input);
    await upsertSchoolThread(transaction, childId);
    return getChild(transaction, userId, childId);
  });
}

export function replaceChild(
  { database }: Dependencies,
  userId: string,
  childId: string,
  input: ChildInput,
): Promise<Child> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const child = await getChild(transaction, userId, childId);
    await assertSchoolExists(transaction, input.schoolId);

    await updateChild(transaction, child.id, input);
    await upsertSchoolThread(transaction, child.id);
    return getChild(transaction, userId, child.id);
  });
}

/** Also deletes the chats about the child. Past orders remain, without the child. */
export function removeChild(
  { database }: Dependencies,
  userId: string,
  childId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const child = await getChild(transaction, userId, childId);
    const activeOrders = await findCustomerOrders(transaction, userId, {
      statuses: ACTIVE_STATUSES,
      limit: MAX_ACTIVE_ORDERS,
    });
    if (activeOrders.some((order) => order.childId === child.id)) {
      throw new ApiError(409, 'active_order_exists', `childId ${childId} has an active order`);
    }
    await deleteChild(transaction, child.id);
  });
}
