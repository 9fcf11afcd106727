import { MINUTE_MS, SECOND_MS } from '@jekpas/contracts';
import { beforeEach, describe, expect, it } from 'vitest';

import { createCustomer, createHttpClient, type Customer } from '../../../test/support/callers';
import {
  cancelOrder,
  createUnpaidOrder,
  getOrderStatuses,
  getStatusHistory,
  type QrisOrder,
} from '../../../test/support/orders';
import { setUpServer } from '../../../test/support/setUpServer';
import { openOrderSocket } from '../../../test/support/sockets';

const PATH = '/v1.0/qr/qr-mpm-notify';
const TIMESTAMP = '2027-01-08T10:00:00+07:00';

const server = await setUpServer();
const { acquirer, clock } = server;
let customer: Customer;
let order: QrisOrder;

beforeEach(async () => {
  customer = await createCustomer(server);
  order = await createUnpaidOrder(customer);
});

function buildPaidBody() {
  return {
    originalPartnerReferenceNo: acquirer.getTransaction(order.qrContent).partnerReferenceNo,
    latestTransactionStatus: '00',
    amount: { value: '13000.00', currency: 'IDR' },
    additionalInfo: { issuer: 'Dompet "A / B"' },
  };
}

function postNotification(rawBody: string, signedBody = rawBody) {
  const signature = acquirer.signNotification(PATH, signedBody, TIMESTAMP);
  const headers = { 'X-TIMESTAMP': TIMESTAMP, 'X-SIGNATURE': signature };
  return createHttpClient(server).post(PATH).type('json').set(headers).send(rawBody);
}

describe('a valid payment notification', () => {
  it('is acknowledged with responseCode 2005200', async () => {
    const response = await postNotification(JSON.stringify(buildPaidBody()));

    expect([response.status, response.body.responseCode]).toEqual([200, '2005200']);
  });

  it("sends searching and paid to the order's socket", async () => {
    const socket = await openOrderSocket(server, customer, order.id);

    await acquirer.confirmPayment(order.qrContent);

    expect(await socket.waitForEvent('order.status')).toEqual({
      type: 'order.status',
      orderId: order.id,
      status: 'searching',
      payStatus: 'paid',
    });
  });

  it('is accepted with indentation and escaped slashes', async () => {
    const serializeBody = (indentation: number) =>
      JSON.stringify(buildPaidBody(), null, indentation).replace('/', '\\/');

    await postNotification(serializeBody(2), serializeBody(0)).expect(200);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['searching', 'paid']);
  });

  it('writes one searching event when it arrives twice during a status query', async () => {
    acquirer.recordPayment(order.qrContent);

    const [firstResponse, secondResponse] = await Promise.all([
      acquirer.sendNotification(order.qrContent),
      acquirer.sendNotification(order.qrContent),
      server.runJobsAfter(10 * SECOND_MS),
    ]);

    expect([firstResponse.status, secondResponse.status]).toEqual([200, 200]);
    expect(await getStatusHistory(customer, order.id)).toEqual(['awaiting_payment', 'searching']);
  });

  it('keeps the order paid when "cancelled" follows "paid"', async () => {
    await acquirer.confirmPayment(order.qrContent);

    await acquirer.sendNotification(order.qrContent, { latestTransactionStatus: '05' });

    expect(await getOrderStatuses(customer, order.id)).toEqual(['searching', 'paid']);
  });

  it('keeps the order refunded when "paid" is repeated after the refund', async () => {
    await acquirer.confirmPayment(order.qrContent);
    await cancelOrder(customer, order.id);
    await server.runJobs();

    await acquirer.sendNotification(order.qrContent, { latestTransactionStatus: '00' });

    expect(await getOrderStatuses(customer, order.id)).toEqual(['cancelled', 'refunded']);
  });

  it('cancels the order when the payment has failed', async () => {
    await acquirer.failPayment(order.qrContent);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['cancelled', 'failed']);
  });

  it.each(['01', '02', '03', '07'])('leaves the order unpaid for status %s', async (statusCode) => {
    const body = { ...buildPaidBody(), latestTransactionStatus: statusCode };

    await postNotification(JSON.stringify(body)).expect(200);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['awaiting_payment', 'pending']);
  });

  it('starts the search for a payment at 9 min 59 s that is notified at 10 min 1 s', async () => {
    clock.advanceBy(10 * MINUTE_MS - SECOND_MS);
    acquirer.recordPayment(order.qrContent);
    clock.advanceBy(2 * SECOND_MS);

    await acquirer.sendNotification(order.qrContent);

    expect(await getOrderStatuses(customer, order.id)).toEqual(['searching', 'paid']);
  });
});

describe('a payment at 10 min 1 s', () => {
  beforeEach(() => clock.advanceBy(10 * MINUTE_MS + SECOND_MS));

  it.each([
    ['with paidTime', {}],
    ['without paidTime', { paidTime: undefined }],
  ])('never starts the search when notified %s', async (_description, fieldOverrides) => {
    acquirer.recordPayment(order.qrContent);

    await acquirer.sendNotification(order.qrContent, fieldOverrides);

    expect(await getStatusHistory(customer, order.id)).toEqual(['awaiting_payment', 'cancelled']);
  });

  it('is refunded when it precedes the timeout job', async () => {
    await acquirer.confirmPayment(order.qrContent);
    await server.runJobs();

    expect(await getOrderStatuses(customer, order.id)).toEqual(['cancelled', 'refunded']);
  });

  it('is refunded when it follows the timeout job', async () => {
    await server.runJobs();

    await acquirer.confirmPayment(order.qrContent);
    await server.runJobs();

    expect(await getOrderStatuses(customer, order.id)).toEqual(['cancelled', 'refunded']);
  });
});

describe('an invalid payment notification', () => {
  it.each([
    ['a lower amount', 400, { amount: { value: '1300.00', currency: 'IDR' } }],
    ['a higher amount', 400, { amount: { value: '13000.50', currency: 'IDR' } }],
    ['another currency', 400, { amount: { value: '13000.00', currency: 'USD' } }],
    ['no amount', 400, { amount: undefined }],
    ['an unknown status', 400, { latestTransactionStatus: '99' }],
    ['a malformed reference', 400, { originalPartnerReferenceNo: 'order\0' }],
    ['an unknown reference', 404, { originalPartnerReferenceNo: 'a'.repeat(32) }],
  ])('with %s gets %i and changes nothing', async (_description, expectedStatus, fields) => {
    const response = await postNotification(JSON.stringify({ ...buildPaidBody(), ...fields }));

    expect(response.status).toBe(expectedStatus);
    expect(await getOrderStatuses(customer, order.id)).toEqual(['awaiting_payment', 'pending']);
  });

  it("with another body's signature gets 401 and changes nothing", async () => {
    const response = await postNotification(JSON.stringify(buildPaidBody()), '{}');

    expect(response.status).toBe(401);
    expect(await getOrderStatuses(customer, order.id)).toEqual(['awaiting_payment', 'pending']);
  });

  it('without headers and body gets 401', async () => {
    expect((await createHttpClient(server).post(PATH)).status).toBe(401);
  });

  it('with malformed JSON gets 400', async () => {
    expect((await postNotification('{"amount":')).status).toBe(400);
  });

  it('over 32 kB gets 413', async () => {
    expect((await postNotification(JSON.stringify('a'.repeat(33_000)))).status).toBe(413);
  });
});
