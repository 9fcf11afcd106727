import { MINUTE_MS, SECOND_MS } from '@jekpas/contracts';
import { beforeEach, describe, expect, it } from 'vitest';

import { createCustomer, type Customer } from '../../../test/support/callers';
import {
  cancelOrder,
  createPaidOrder,
  getOrderStatuses,
  type QrisOrder,
} from '../../../test/support/orders';
import { setUpServer } from '../../../test/support/setUpServer';
import { openOrderSocket } from '../../../test/support/sockets';
import { listUnsettledRefunds } from './refunds';

const FAULTS = ['inProgress', 'notPermitted', 'serverError', 'lostResponse'] as const;

const server = await setUpServer();
const { acquirer } = server;
let customer: Customer;
let order: QrisOrder;

beforeEach(async () => {
  customer = await createCustomer(server);
  order = await createPaidOrder(server, customer);
});

function getRefundedAmounts() {
  return acquirer.getTransaction(order.qrContent).refunds.map(({ amount }) => amount);
}

async function findUnsettledRefund() {
  return (await listUnsettledRefunds(server)).find(({ orderId }) => orderId === order.id);
}

it('refunds once after three concurrent cancellations', async () => {
  await Promise.all([1, 2, 3].map(() => cancelOrder(customer, order.id)));

  await server.runJobs();

  expect(getRefundedAmounts()).toEqual([13000]);
});

describe('the refund of a cancelled order', () => {
  beforeEach(async () => {
    await cancelOrder(customer, order.id);
  });

  it("is announced on the order's socket", async () => {
    const socket = await openOrderSocket(server, customer, order.id);

    await server.runJobs();

    expect(await socket.waitForEvent('order.status')).toMatchObject({ payStatus: 'refunded' });
  });

  it('is requested once when three jobs run at once', async () => {
    await Promise.all([server.runJobs(), server.runJobs(), server.runJobs()]);

    expect(acquirer.listRequests('refund', order.qrContent)).toHaveLength(1);
  });

  it.each(FAULTS)('leaves the order paid on the acquirer fault %s', async (fault) => {
    acquirer.setFault('refund', fault);

    await server.runJobs();

    expect(await getOrderStatuses(customer, order.id)).toEqual(['cancelled', 'paid']);
  });

  it.each(FAULTS)('is paid out once by the retry after the acquirer fault %s', async (fault) => {
    acquirer.setFault('refund', fault);
    await server.runJobs();
    acquirer.reset();

    await server.runJobsAfter(10 * SECOND_MS);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['cancelled', 'refunded']);
    expect(getRefundedAmounts()).toEqual([13000]);
  });

  it('keeps its partnerRefundNo in a retry', async () => {
    acquirer.setFault('refund', 'serverError');

    await server.runJobs();
    await server.runJobsAfter(10 * SECOND_MS);

    const [firstRequest, secondRequest] = acquirer.listRequests('refund', order.qrContent);
    expect(firstRequest?.partnerRefundNo).toMatch(/^[0-9a-f]{32}$/);
    expect(secondRequest).toEqual(firstRequest);
  });

  it('doubles the retry delay up to 30 minutes', async () => {
    acquirer.setFault('refund', 'notPermitted');
    const delaysInSeconds = [];

    for (let attempt = 0; attempt < 10; attempt += 1) {
      await server.runJobsAfter(30 * MINUTE_MS);
      const nextAttemptMs = Date.parse((await findUnsettledRefund())?.nextAttemptAt ?? '');
      delaysInSeconds.push((nextAttemptMs - server.clock.getNow().getTime()) / SECOND_MS);
    }

    expect(delaysInSeconds).toEqual([10, 20, 40, 80, 160, 320, 640, 1280, 1800, 1800]);
  });

  it('is settled by a "refunded" notification', async () => {
    acquirer.setFault('refund', 'inProgress');
    await server.runJobs();

    await acquirer.sendNotification(order.qrContent, { latestTransactionStatus: '04' });

    expect(await getOrderStatuses(customer, order.id)).toEqual(['cancelled', 'refunded']);
  });

  it("is listed as unsettled with the acquirer's refusal", async () => {
    acquirer.setFault('refund', 'notPermitted');

    await server.runJobs();

    expect(await findUnsettledRefund()).toMatchObject({
      amount: 13000,
      attemptCount: 1,
      lastError: 'responseCode 4037815: Transaction Not Permitted',
    });
  });

  it('completes after the account is deleted', async () => {
    await customer.delete('/me').expect(204);

    await server.runJobs();

    expect(getRefundedAmounts()).toEqual([13000]);
    expect(await findUnsettledRefund()).toBeUndefined();
  });
});
