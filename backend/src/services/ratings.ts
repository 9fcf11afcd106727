import { RATING_WINDOW_MS, type Rating } from '@jekpas/contracts';
import { addMilliseconds } from 'date-fns';

import type { Dependencies } from '../dependencies';
import { addPartnerStars, insertRating } from '../models/ratings';
import { runTransaction } from '../models/transaction';
import { lockUser } from '../models/users';
import { ApiError } from '../utils/apiError';
import { lockCustomerOrder } from './orders';
import { createOrderStatusError } from './orderTransitions';

export function createRating(
  { database, clock }: Dependencies,
  userId: string,
  orderId: string,
  rating: Rating,
): Promise<Rating> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const order = await lockCustomerOrder(transaction, userId, orderId);
    if (!order.completedAt || !order.partnerId) {
      throw createOrderStatusError(`An order with status ${order.status} cannot be rated`);
    }
    const windowEnd = addMilliseconds(order.completedAt, RATING_WINDOW_MS);
    if (clock.getNow() > windowEnd) {
      const message = `The rating window closed at ${windowEnd.toISOString()}`;
      throw new ApiError(409, 'rating_window_closed', message);
    }
    if (!(await insertRating(transaction, orderId, rating))) {
      throw new ApiError(409, 'already_rated', `orderId ${orderId} already has a rating`);
    }
    await addPartnerStars(transaction, order.partnerId, rating.stars);
    return rating;
  });
}
