import { DAY_MS, MINUTE_MS, SECOND_MS } from '@jekpas/contracts';
import { beforeEach, describe, expect, it } from 'vitest';

import { createCustomer, type Customer } from '../../../test/support/callers';
import { createUnpaidOrder, getOrderStatuses, type QrisOrder } from '../../../test/support/orders';
import { setUpServer } from '../../../test/support/setUpServer';
import { expireOverdueOrders } from './orderTimeouts';

const server = await setUpServer();
const { acquirer, clock } = server;
let customer: Customer;
let order: QrisOrder;

beforeEach(async () => {
  customer = await createCustomer(server);
  order = await createUnpaidOrder(customer);
});

describe('payment polling', () => {
  it('starts the search 10 s after a payment whose notification is lost', async () => {
    acquirer.recordPayment(order.qrContent);

    await server.runJobsAfter(10 * SECOND_MS);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['searching', 'paid']);
  });

  it('queries an unpaid QR three times in 30 s', async () => {
    for (let second = 0; second < 30; second += 1) await server.runJobsAfter(SECOND_MS);

    expect(acquirer.listRequests('query', order.qrContent)).toHaveLength(3);
  });

  it('stops after a payment notification', async () => {
    await acquirer.confirmPayment(order.qrContent);

    await server.runJobsAfter(10 * SECOND_MS);

    expect(acquirer.listRequests('query', order.qrContent)).toEqual([]);
  });

  it.each(['serverError', 'lostResponse'] as const)('continues after a %s', async (fault) => {
    acquirer.recordPayment(order.qrContent);
    acquirer.setFault('query', fault);
    await server.runJobsAfter(10 * SECOND_MS);
    acquirer.reset();

    await server.runJobsAfter(10 * SECOND_MS);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['searching', 'paid']);
  });

  it('finds a payment at 9 min 59 s, also when the timeout job runs first', async () => {
    await server.runJobsAfter(10 * MINUTE_MS - SECOND_MS);
    acquirer.recordPayment(order.qrContent);
    clock.advanceBy(SECOND_MS);

    await expireOverdueOrders(server);
    await server.runJobs();

    expect(await getOrderStatuses(customer, order.id)).toEqual(['searching', 'paid']);
  });

  it('refunds a payment that is found only after an acquirer outage of a day', async () => {
    acquirer.recordPayment(order.qrContent);
    acquirer.setFault('query', 'serverError');
    await server.runJobsAfter(DAY_MS);
    acquirer.reset();

    await server.runJobsAfter(MINUTE_MS);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['cancelled', 'refunded']);
  });

  it('refunds a payment that is found only after a server outage of 13 minutes', async () => {
    acquirer.recordPayment(order.qrContent);

    await server.runJobsAfter(13 * MINUTE_MS);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['cancelled', 'refunded']);
  });
});

describe('an expired QR', () => {
  it('is cancelled at the acquirer', async () => {
    await server.runJobsAfter(10 * MINUTE_MS);

    expect(acquirer.getTransaction(order.qrContent).status).toBe('cancelled');
  });

  it('is refunded when it is paid, unnotified, after a failed cancellation', async () => {
    acquirer.setFault('cancel', 'serverError');
    await server.runJobsAfter(10 * MINUTE_MS);
    acquirer.recordPayment(order.qrContent);

    await server.runJobsAfter(MINUTE_MS);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['cancelled', 'refunded']);
  });

  it('is no longer queried after an hour of refused cancellations', async () => {
    acquirer.setFault('cancel', 'invalidStatus');
    await server.runJobsAfter(70 * MINUTE_MS);
    acquirer.reset();

    await server.runJobsAfter(MINUTE_MS);

    expect(acquirer.listRequests('query', order.qrContent)).toEqual([]);
  });
});
