import { PARTNER_SEARCH_TIMEOUT_MS } from '@jekpas/contracts';
import { beforeEach, describe, expect, it } from 'vitest';

import { createCustomer, createPartner } from '../../../test/support/callers';
import { createOrder, getOrder } from '../../../test/support/orders';
import { HOME, MARKET, SCHOOL } from '../../../test/support/places';
import { setUpServer } from '../../../test/support/setUpServer';
import {
  acceptOrder,
  completeOrder,
  finishTrip,
  pickUpOrder,
  sendPosition,
  startTrip,
} from '../../../test/support/trips';

const server = await setUpServer();
let customer;
let partner;

beforeEach(async () => {
  // Expires the searches of earlier tests.
  server.clock.advanceBy(PARTNER_SEARCH_TIMEOUT_MS);
  customer = await createCustomer(server);
  partner = await createPartner(server);
});

async function listNearbyOrderIds(query = {}) {
  const response = await partner
    .get('/partner/orders/nearby')
    .query({ lat: HOME.lat, lng: HOME.lng, ...query })
    .expect(200);
  return response.body.items.map((order) => order.id);
}

describe('GET /partner/orders/nearby', () => {
  it('lists searching orders, nearest pickup first', async () => {
    const farOrder = await createOrder(customer, { pickup: SCHOOL });
    const nearOrder = await createOrder(customer, { pickup: HOME });

    expect(await listNearbyOrderIds()).toEqual([nearOrder.id, farOrder.id]);
  });

  it('omits a pickup beyond radiusMeters', async () => {
    await createOrder(customer, { pickup: SCHOOL });

    expect(await listNearbyOrderIds({ radiusMeters: 1500 })).toEqual([]);
  });

  it('omits an unpaid QRIS order', async () => {
    await createOrder(customer, { payMethod: 'qris' });

    expect(await listNearbyOrderIds()).toEqual([]);
  });

  it('omits an order that another partner has accepted', async () => {
    await startTrip(server);

    expect(await listNearbyOrderIds()).toEqual([]);
  });

  it.each(['', 'lat=-7.28', 'lat=91&lng=112', 'lat=-7&lng=112&radiusMeters=50001'])(
    'rejects the query %j',
    async (query) => {
      const response = await partner.get(`/partner/orders/nearby?${query}`);

      expect(response.status).toBe(400);
    },
  );
});

describe('POST /partner/orders/:orderId/accept', () => {
  it('shows the partner and the thread to the customer', async () => {
    const order = await createOrder(customer);

    const { threadId } = await acceptOrder(partner, order.id);

    expect(await getOrder(customer, order.id)).toMatchObject({
      status: 'accepted',
      partner: { name: 'Budi Santoso', plate: 'L 4821 AB' },
      threadId,
    });
  });

  it('lets one of two partners accept at once', async () => {
    const order = await createOrder(customer);
    const partners = [partner, await createPartner(server)];

    const responses = await Promise.all(
      partners.map((caller) => caller.post(`/partner/orders/${order.id}/accept`)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('lets a partner accept one of two orders at once', async () => {
    const orders = [await createOrder(customer), await createOrder(customer)];

    const responses = await Promise.all(
      orders.map((order) => partner.post(`/partner/orders/${order.id}/accept`)),
    );

    const outcomes = responses.map(({ body }) => body.status ?? body.error.code);
    expect(outcomes.sort()).toEqual(['accepted', 'partner_busy']);
  });

  it('answers 404 for an unpaid QRIS order', async () => {
    const order = await createOrder(customer, { payMethod: 'qris' });

    const response = await partner.post(`/partner/orders/${order.id}/accept`);

    expect(response.status).toBe(404);
  });

  it('refuses a cancelled order', async () => {
    const order = await createOrder(customer);
    await customer.post(`/orders/${order.id}/cancel`);

    const response = await partner.post(`/partner/orders/${order.id}/accept`);

    expect(response.status).toBe(409);
  });

  it('refuses an order at 3 minutes, before the timeout job has run', async () => {
    const order = await createOrder(customer);
    server.clock.advanceBy(180_000);

    const response = await partner.post(`/partner/orders/${order.id}/accept`);

    expect(response.status).toBe(409);
  });
});

describe('trip progress', () => {
  it('writes one status event when each request is repeated', async () => {
    const order = await createOrder(customer);

    for (const sendRequest of [acceptOrder, pickUpOrder, completeOrder]) {
      await Promise.all([sendRequest(partner, order.id), sendRequest(partner, order.id)]);
    }

    const { statusEvents } = await getOrder(customer, order.id);
    expect(statusEvents.map((event) => event.status)).toEqual([
      'searching',
      'accepted',
      'picked_up',
      'completed',
    ]);
  });

  it("stores the partner's last position in the status event", async () => {
    const trip = await startTrip(server);
    await sendPosition(trip.partner, trip.orderId, MARKET);

    await pickUpOrder(trip.partner, trip.orderId);

    const { statusEvents } = await getOrder(trip.customer, trip.orderId);
    expect(statusEvents.at(-1)).toMatchObject({ status: 'picked_up', lat: -7.26, lng: 112.74 });
  });

  it('refuses to complete before the pickup', async () => {
    const trip = await startTrip(server);

    const response = await trip.partner.post(`/partner/orders/${trip.orderId}/complete`);

    expect(response.body.error.code).toBe('invalid_order_status');
  });

  it.each([
    ['get', ''],
    ['post', '/location'],
    ['post', '/pick-up'],
    ['post', '/proof-photo'],
    ['post', '/complete'],
  ])("answers 404 to %s %s on another partner's order", async (method, suffix) => {
    const { orderId } = await startTrip(server);

    const response = await partner[method](`/partner/orders/${orderId}${suffix}`, {
      ...HOME,
      heading: 0,
    });

    expect(response.status).toBe(404);
  });
});

describe('GET /partner/orders/active', () => {
  it("lists only the partner's own order", async () => {
    await startTrip(server);
    const trip = await startTrip(server);

    const response = await trip.partner.get('/partner/orders/active');

    expect(response.body.items).toMatchObject([{ id: trip.orderId, status: 'accepted' }]);
  });

  it('is empty after completion', async () => {
    const trip = await startTrip(server);
    await finishTrip(trip.partner, trip.orderId);

    const response = await trip.partner.get('/partner/orders/active');

    expect(response.body.items).toEqual([]);
  });
});
