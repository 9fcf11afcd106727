import { PARTNER_SEARCH_TIMEOUT_MS } from '@jekpas/contracts';
import { describe, expect, it } from 'vitest';

import { createCustomer, createHttpClient } from '../../../test/support/callers';
import { cancelOrder, createOrder } from '../../../test/support/orders';
import { HOME } from '../../../test/support/places';
import { setUpServer } from '../../../test/support/setUpServer';
import { finishTrip, sendPosition, startTrip } from '../../../test/support/trips';

const server = await setUpServer();
const viewer = createHttpClient(server);

async function shareOrder(customer, orderId) {
  const response = await customer.post(`/orders/${orderId}/share`).expect(200);
  return `/trip/${response.body.shareToken}`;
}

describe('GET /trip/:shareToken/status', () => {
  it('returns only the status, first name, plate and position', async () => {
    const { customer, partner, orderId } = await startTrip(server);
    const { lat, lng, at, etaSeconds } = await sendPosition(partner, orderId, {
      ...HOME,
      lat: -7.29,
    });

    const response = await viewer.get(`${await shareOrder(customer, orderId)}/status`);

    expect(response.body).toEqual({
      status: 'accepted',
      partner: { firstName: 'Budi', plate: 'L 4821 AB' },
      location: { lat, lng, at, etaSeconds },
    });
  });

  it('ignores punctuation after the token', async () => {
    const { customer, orderId } = await startTrip(server);

    const response = await viewer.get(`${await shareOrder(customer, orderId)})./status`);

    expect(response.status).toBe(200);
  });

  it.each([
    ['completion', ({ partner, orderId }) => finishTrip(partner, orderId)],
    ['cancellation', ({ customer, orderId }) => cancelOrder(customer, orderId)],
  ])('returns 404 after %s', async (_name, endTrip) => {
    const trip = await startTrip(server);
    const path = await shareOrder(trip.customer, trip.orderId);

    await endTrip(trip);

    expect((await viewer.get(`${path}/status`)).status).toBe(404);
  });

  it('returns 404 after the partner search has timed out', async () => {
    const customer = await createCustomer(server);
    const path = await shareOrder(customer, (await createOrder(customer)).id);

    await server.runJobsAfter(PARTNER_SEARCH_TIMEOUT_MS);

    expect((await viewer.get(`${path}/status`)).status).toBe(404);
  });

  it.each(['0'.repeat(32), 'abc', '%00'])(
    'returns 404 for unknown token %s',
    async (shareToken) => {
      expect((await viewer.get(`/trip/${shareToken}/status`)).status).toBe(404);
    },
  );
});

describe('GET /trip/:shareToken', () => {
  it.each([
    ['cache-control', 'no-store'],
    ['x-robots-tag', 'noindex'],
    ['referrer-policy', 'no-referrer'],
  ])('sets %s to %s', async (headerName, expectedValue) => {
    const response = await viewer.get('/trip/abc').expect(200);

    expect(response.headers[headerName]).toBe(expectedValue);
  });
});
