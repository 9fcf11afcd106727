import { MINUTE_MS } from '@jekpas/contracts';
import { parse } from 'promptparse';
import { describe, expect, it } from 'vitest';

import { createCustomer } from '../../../test/support/callers';
import {
  createOrder,
  createPaidOrder,
  createUnpaidOrder,
  getOrder,
} from '../../../test/support/orders';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();

describe('POST /orders/:orderId/qris', () => {
  it('returns a dynamic QR for the total in rupiah, with a valid checksum', async () => {
    const { qrContent } = await createUnpaidOrder(await createCustomer(server));

    const payload = parse(qrContent, true);

    const values = ['01', '53', '54'].map((tagId) => payload?.getTagValue(tagId));
    expect(values).toEqual(['12', '360', '13000']);
  });

  it('expires the QR with the order, also when it is requested later', async () => {
    const customer = await createCustomer(server);
    const order = await createOrder(customer, { payMethod: 'qris' });
    server.clock.advanceBy(4 * MINUTE_MS);

    const { body } = await customer.post(`/orders/${order.id}/qris`);

    const { validityPeriod } = server.acquirer.getTransaction(body.qrContent);
    expect(Date.parse(body.expiresAt) - Date.parse(order.createdAt)).toBe(600_000);
    expect(Date.parse(validityPeriod) - Date.parse(order.createdAt)).toBe(600_000);
  });

  it('returns the same QR and expiry when repeated', async () => {
    const customer = await createCustomer(server);
    const { id, qrContent, deadlineAt } = await createUnpaidOrder(customer);
    server.clock.advanceBy(MINUTE_MS);

    const response = await customer.post(`/orders/${id}/qris`);

    expect(response.body).toEqual({ qrContent, amount: 13000, expiresAt: deadlineAt });
  });

  it('returns the same QR to overlapping requests', async () => {
    const customer = await createCustomer(server);
    const order = await createOrder(customer, { payMethod: 'qris' });
    const requestQr = async () =>
      (await customer.post(`/orders/${order.id}/qris`).expect(200)).body;
    const heldResponse = server.acquirer.holdNextResponse('generate');

    const slowQr = requestQr();
    const sendResponse = await heldResponse;
    const fastQr = await requestQr();
    sendResponse();

    expect(await slowQr).toEqual(fastQr);
  });

  it('rejects a cash order', async () => {
    const customer = await createCustomer(server);
    const order = await createOrder(customer);

    const response = await customer.post(`/orders/${order.id}/qris`);

    expect([response.status, response.body.error.code]).toEqual([409, 'invalid_order_status']);
  });

  it('rejects a paid order', async () => {
    const customer = await createCustomer(server);
    const order = await createPaidOrder(server, customer);

    const response = await customer.post(`/orders/${order.id}/qris`);

    expect([response.status, response.body.error.code]).toEqual([409, 'invalid_order_status']);
  });

  it('rejects an order past its deadline before the timeout job has run', async () => {
    const customer = await createCustomer(server);
    const order = await createUnpaidOrder(customer);
    server.clock.advanceBy(10 * MINUTE_MS);

    const response = await customer.post(`/orders/${order.id}/qris`);

    expect([response.status, response.body.error.code]).toEqual([409, 'invalid_order_status']);
  });

  it.each(['serverError', 'duplicate', 'invalidSignature', 'lostResponse'] as const)(
    'answers 502 on the acquirer fault %s',
    async (fault) => {
      const customer = await createCustomer(server);
      const order = await createOrder(customer, { payMethod: 'qris' });
      server.acquirer.setFault('generate', fault);

      const response = await customer.post(`/orders/${order.id}/qris`);

      expect([response.status, response.body.error.code]).toEqual([502, 'qris_unavailable']);
    },
  );

  it('returns a payable QR when repeated after a lost acquirer response', async () => {
    const customer = await createCustomer(server);
    const order = await createOrder(customer, { payMethod: 'qris' });
    server.acquirer.setFault('generate', 'lostResponse');
    await customer.post(`/orders/${order.id}/qris`).expect(502);
    server.acquirer.reset();

    const response = await customer.post(`/orders/${order.id}/qris`);
    await server.acquirer.confirmPayment(response.body.qrContent);

    expect(await getOrder(customer, order.id)).toMatchObject({ status: 'searching' });
  });
});
