import type { ProfileInput, User } from '@jekpas/contracts';

import type { Dependencies } from '../dependencies';
import { eraseUser } from '../models/accountDeletion';
import { countActiveOrders } from '../models/orders';
import { runTransaction } from '../models/transaction';
import { getUser, lockUser, updateUserName } from '../models/users';
import { ApiError } from '../utils/apiError';

export function getProfile({ database }: Dependencies, userId: string): Promise<User> {
  return getUser(database, userId);
}

export function updateProfile(
  { database }: Dependencies,
  userId: string,
  { name }: ProfileInput,
): Promise<User> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    return updateUserName(transaction, userId, name);
  });
}

export function deleteAccount({ database, clock }: Dependencies, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const activeOrderCount = await countActiveOrders(transaction, userId);
    if (activeOrderCount > 0) {
      const message = `activeOrderCount is ${activeOrderCount}, expected 0`;
      throw new ApiError(409, 'active_order_exists', message);
    }
    await eraseUser(transaction, userId, clock.getNow());
  });
}
