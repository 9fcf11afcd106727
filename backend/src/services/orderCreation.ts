import {
  getServiceGroup,
  MAX_ACTIVE_ORDERS,
  type Order,
  type OrderInput,
  type PayMethod,
  type Quote,
} from '@jekpas/contracts';

import type { Dependencies } from '../dependencies';
import { incrementAddressUseCounts } from '../models/addressUsage';
import {
  countActiveOrders,
  findOrderIdByQuote,
  getCustomerOrder,
  insertOrder,
} from '../models/orders';
import { insertStatusEvent } from '../models/orderStates';
import { findQuote } from '../models/quotes';
import { runTransaction, type Transaction } from '../models/transaction';
import { lockUser } from '../models/users';
import { ApiError, createLimitError } from '../utils/apiError';
import { calculateDeadline } from './orderTransitions';
import { registerSchoolTrip } from './schoolTrips';

const INITIAL_STATES: Record<PayMethod, Pick<Order, 'status' | 'payStatus'>> = {
  qris: { status: 'awaiting_payment', payStatus: 'pending' },
  cash: { status: 'searching', payStatus: 'cash_due' },
};

async function getBookableQuote(
  transaction: Transaction,
  userId: string,
  { quoteId, payMethod }: OrderInput,
  now: Date,
): Promise<Quote> {
  const quote = await findQuote(transaction, userId, quoteId);
  if (!quote) throw new ApiError(404, 'quote_not_found', `quoteId ${quoteId} was not found`);
  if (now >= new Date(quote.expiresAt)) {
    throw new ApiError(409, 'quote_expired', `quoteId ${quoteId} expired at ${quote.expiresAt}`);
  }
  if (!quote.payMethods.includes(payMethod)) {
    throw new ApiError(
      422,
      'cash_not_allowed',
      `payMethod ${payMethod} is not offered in the service area of pickup`,
    );
  }
  return quote;
}

/** Requires `item` exactly for deliveries, and `childId` exactly for school trips. */
function checkServiceFields(input: OrderInput, { service }: Quote): void {
  const fields = [
    { path: 'item', isRequired: service === 'delivery' },
    { path: 'childId', isRequired: getServiceGroup(service) === 'school' },
  ] as const;

  for (const { path, isRequired } of fields) {
    const isPresent = input[path] !== undefined;
    if (isPresent === isRequired) continue;
    const message = isRequired ? 'required' : 'not allowed';
    throw new ApiError(400, 'invalid_request', `${path} is ${message} for service ${service}`, {
      fields: [{ path, message }],
    });
  }
}

async function checkActiveOrderLimit(transaction: Transaction, userId: string): Promise<void> {
  if ((await countActiveOrders(transaction, userId)) < MAX_ACTIVE_ORDERS) return;
  throw createLimitError('active_order_limit', 'Active order', MAX_ACTIVE_ORDERS);
}

/** Idempotent: a quote that already has an order returns that order, even after its expiry. */
export function createOrder(
  { database, clock }: Dependencies,
  userId: string,
  input: OrderInput,
): Promise<Order> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const existingOrderId = await findOrderIdByQuote(transaction, userId, input.quoteId);
    if (existingOrderId) return getCustomerOrder(transaction, userId, existingOrderId);

    const now = clock.getNow();
    const quote = await getBookableQuote(transaction, userId, input, now);
    checkServiceFields(input, quote);
    await checkActiveOrderLimit(transaction, userId);
    if (input.childId) await registerSchoolTrip(transaction, userId, input.childId, quote);

    const { status, payStatus } = INITIAL_STATES[input.payMethod];
    const orderId = await insertOrder(transaction, {
      ...input,
      userId,
      quote,
      status,
      payStatus,
      deadlineAt: calculateDeadline(status, now),
      createdAt: now,
    });
    await insertStatusEvent(transaction, { orderId, status, at: now });
    await incrementAddressUseCounts(transaction, userId, quote);
    return getCustomerOrder(transaction, userId, orderId);
  });
}
