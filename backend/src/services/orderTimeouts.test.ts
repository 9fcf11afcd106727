import { MINUTE_MS } from '@jekpas/contracts';
import { beforeEach, describe, expect, it } from 'vitest';

import { createCustomer, createPartner, type Customer } from '../../../test/support/callers';
import {
  createOrder,
  createPaidOrder,
  createUnpaidOrder,
  getOrderStatuses,
  getStatusHistory,
} from '../../../test/support/orders';
import { setUpServer } from '../../../test/support/setUpServer';
import { acceptOrder } from '../../../test/support/trips';
import { lockOrderState } from '../models/orderStates';
import { runTransaction } from '../models/transaction';

const server = await setUpServer();
let customer: Customer;

beforeEach(async () => {
  customer = await createCustomer(server);
});

describe('the payment timeout', () => {
  it('cancels an order unpaid for 10 minutes without a search (acceptance check 6)', async () => {
    const order = await createUnpaidOrder(customer);

    await server.runJobsAfter(10 * MINUTE_MS);

    expect(await getStatusHistory(customer, order.id)).toEqual(['awaiting_payment', 'cancelled']);
  });

  it('keeps an order 1 ms before its deadline', async () => {
    const order = await createUnpaidOrder(customer);

    await server.runJobsAfter(10 * MINUTE_MS - 1);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['awaiting_payment', 'pending']);
  });

  it('cancels an order whose QR was never requested', async () => {
    const order = await createOrder(customer, { payMethod: 'qris' });

    await server.runJobsAfter(10 * MINUTE_MS);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['cancelled', 'failed']);
  });

  it('cancels an order while the acquirer is down', async () => {
    const order = await createUnpaidOrder(customer);
    server.acquirer.setFault('query', 'serverError');

    await server.runJobsAfter(10 * MINUTE_MS);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['cancelled', 'failed']);
  });
});

describe('the partner search timeout', () => {
  it('ends a paid order as no_partner and refunded (acceptance check 7)', async () => {
    const order = await createPaidOrder(server, customer);

    await server.runJobsAfter(3 * MINUTE_MS);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['no_partner', 'refunded']);
  });

  it('counts the 3 minutes from the payment', async () => {
    const order = await createUnpaidOrder(customer);
    server.clock.advanceBy(9 * MINUTE_MS);
    await server.acquirer.confirmPayment(order.qrContent);

    await server.runJobsAfter(3 * MINUTE_MS - 1);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['searching', 'paid']);
  });

  it('does not apply to an accepted order', async () => {
    const order = await createOrder(customer);
    await acceptOrder(await createPartner(server), order.id);

    await server.runJobsAfter(3 * MINUTE_MS);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['accepted', 'cash_due']);
  });

  it('writes one status event when three jobs run at once', async () => {
    const order = await createOrder(customer);
    server.clock.advanceBy(3 * MINUTE_MS);

    await Promise.all([server.runJobs(), server.runJobs(), server.runJobs()]);

    expect(await getStatusHistory(customer, order.id)).toEqual(['searching', 'no_partner']);
  });

  it('is not blocked by another order that is locked', async () => {
    const lockedOrder = await createOrder(customer);
    const order = await createOrder(customer);

    await runTransaction(server.database, async (transaction) => {
      await lockOrderState(transaction, lockedOrder.id);
      await server.runJobsAfter(3 * MINUTE_MS);
    });

    expect(await getOrderStatuses(customer, order.id)).toEqual(['no_partner', 'cash_due']);
  });
});
