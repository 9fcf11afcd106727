import { DAY_MS, MINUTE_MS } from '@jekpas/contracts';
import { describe, expect, it } from 'vitest';

import { createCustomer } from '../../../test/support/callers';
import {
  cancelOrder,
  createOrder,
  createUnpaidOrder,
  getOrder,
  getStatusHistory,
} from '../../../test/support/orders';
import { setUpServer } from '../../../test/support/setUpServer';
import { acceptOrder, finishTrip, pickUpOrder, startTrip } from '../../../test/support/trips';

const server = await setUpServer();

async function createCompletedTrip() {
  const trip = await startTrip(server);
  await finishTrip(trip.partner, trip.orderId);
  return trip;
}

describe('POST /orders/:orderId/cancel', () => {
  it('cancels an accepted order', async () => {
    const { customer, orderId } = await startTrip(server);

    const response = await customer.post(`/orders/${orderId}/cancel`);

    expect([response.status, response.body.status]).toEqual([200, 'cancelled']);
  });

  it('writes one status event for three concurrent requests', async () => {
    const customer = await createCustomer(server);
    const order = await createOrder(customer);

    await Promise.all([1, 2, 3].map(() => cancelOrder(customer, order.id)));

    expect(await getStatusHistory(customer, order.id)).toEqual(['searching', 'cancelled']);
  });

  it('rejects an unpaid order', async () => {
    const customer = await createCustomer(server);
    const order = await createUnpaidOrder(customer);

    const response = await customer.post(`/orders/${order.id}/cancel`);

    expect([response.status, response.body.error.code]).toEqual([409, 'invalid_order_status']);
  });

  it('rejects a picked-up order', async () => {
    const { customer, partner, orderId } = await startTrip(server);
    await pickUpOrder(partner, orderId);

    const response = await customer.post(`/orders/${orderId}/cancel`);

    expect([response.status, response.body.error.code]).toEqual([409, 'invalid_order_status']);
  });
});

describe('POST /orders/:orderId/share', () => {
  it('returns a link with a 128-bit token', async () => {
    const { customer, orderId } = await startTrip(server);

    const { body } = await customer.post(`/orders/${orderId}/share`);

    expect(body.shareToken).toMatch(/^[0-9a-f]{32}$/);
    expect(body.url).toBe(`${server.url}/trip/${body.shareToken}`);
  });

  it('returns the same link after a status change', async () => {
    const { customer, partner, orderId } = await startTrip(server);
    const firstResponse = await customer.post(`/orders/${orderId}/share`).expect(200);
    await pickUpOrder(partner, orderId);

    const secondResponse = await customer.post(`/orders/${orderId}/share`);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('erases the token when the search times out', async () => {
    const customer = await createCustomer(server);
    const order = await createOrder(customer);
    await customer.post(`/orders/${order.id}/share`).expect(200);

    await server.runJobsAfter(3 * MINUTE_MS);

    expect((await getOrder(customer, order.id)).shareToken).toBeNull();
  });

  it('rejects a completed order', async () => {
    const { customer, orderId } = await createCompletedTrip();

    const response = await customer.post(`/orders/${orderId}/share`);

    expect([response.status, response.body.error.code]).toEqual([409, 'invalid_order_status']);
  });
});

describe('POST /orders/:orderId/rating', () => {
  it('stores the rating on the order', async () => {
    const { customer, orderId } = await createCompletedTrip();

    await customer.post(`/orders/${orderId}/rating`, { stars: 4, comment: 'Ramah' }).expect(201);

    expect((await getOrder(customer, orderId)).rating).toEqual({ stars: 4, comment: 'Ramah' });
  });

  it("sets the partner's rating to the mean of the stars", async () => {
    const { customer, partner, orderId } = await createCompletedTrip();
    const secondOrder = await createOrder(customer);
    await acceptOrder(partner, secondOrder.id);
    await finishTrip(partner, secondOrder.id);

    await customer.post(`/orders/${orderId}/rating`, { stars: 5 });
    await customer.post(`/orders/${secondOrder.id}/rating`, { stars: 2 });

    expect((await getOrder(customer, orderId)).partner?.rating).toBe(3.5);
  });

  it('rejects two of three concurrent ratings', async () => {
    const { customer, orderId } = await createCompletedTrip();

    const responses = await Promise.all(
      [3, 4, 5].map((stars) => customer.post(`/orders/${orderId}/rating`, { stars })),
    );

    const errorCodes = responses.flatMap(({ body }) => body.error?.code ?? []);
    expect(errorCodes).toEqual(['already_rated', 'already_rated']);
  });

  it('accepts a rating exactly 7 days after completion', async () => {
    const { customer, orderId } = await createCompletedTrip();
    server.clock.advanceBy(7 * DAY_MS);

    expect((await customer.post(`/orders/${orderId}/rating`, { stars: 5 })).status).toBe(201);
  });

  it('rejects a rating after 7 days', async () => {
    const { customer, orderId } = await createCompletedTrip();
    server.clock.advanceBy(7 * DAY_MS + 1);

    const response = await customer.post(`/orders/${orderId}/rating`, { stars: 5 });

    expect([response.status, response.body.error.code]).toEqual([409, 'rating_window_closed']);
  });

  it('rejects an order that was cancelled after acceptance', async () => {
    const { customer, orderId } = await startTrip(server);
    await cancelOrder(customer, orderId);

    const response = await customer.post(`/orders/${orderId}/rating`, { stars: 1 });

    expect([response.status, response.body.error.code]).toEqual([409, 'invalid_order_status']);
  });

  it.each([
    ['0 stars', { stars: 0 }],
    ['6 stars', { stars: 6 }],
    ['4.5 stars', { stars: 4.5 }],
    ['a comment of 301 characters', { stars: 5, comment: 'a'.repeat(301) }],
  ])('answers 400 for %s', async (_description, rating) => {
    const { customer, orderId } = await createCompletedTrip();

    expect((await customer.post(`/orders/${orderId}/rating`, rating)).status).toBe(400);
  });
});
