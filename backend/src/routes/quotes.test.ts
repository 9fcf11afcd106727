import { DAY_MS, QUOTE_TTL_MS } from '@jekpas/contracts';
import { describe, expect, it } from 'vitest';

import { createCustomer } from '../../../test/support/callers';
import { CASHLESS_PLACE, HOME, MARKET, UNSERVED_PLACE } from '../../../test/support/places';
import { createQuote } from '../../../test/support/quotes';
import { setUpServer } from '../../../test/support/setUpServer';
import { findQuote } from '../models/quotes';
import { ApiError } from '../utils/apiError';

const server = await setUpServer();
const customer = await createCustomer(server);

function postQuote(overrides = {}) {
  return customer.post('/quote', { pickup: HOME, dropoff: MARKET, ...overrides });
}

describe('POST /quote', () => {
  it('prices a 4,300 m ride at Rp 13,000', async () => {
    server.routingEngine.setResult(4300);

    const quote = await createQuote(customer);

    expect(quote).toMatchObject({
      service: 'ride',
      routeMeters: 4300,
      tariff: { baseFare: 5000, baseMeters: 2000, farePerKm: 2500 },
      tripFare: 10_750,
      appFee: 2000,
      rounding: 250,
      total: 13_000,
    });
  });

  it('uses the delivery tariff for a delivery', async () => {
    const quote = await createQuote(customer, { service: 'delivery' });

    expect(quote.total).toBe(16_000);
  });

  it('locks the quote for 10 minutes', async () => {
    const quote = await createQuote(customer);

    expect(Date.parse(quote.expiresAt) - server.clock.getNow().getTime()).toBe(600_000);
  });

  it('keeps the pin and its landmark note', async () => {
    const pickup = { ...HOME, lat: -7.280123, landmarkNote: 'next to the blue mosque' };

    const quote = await createQuote(customer, { pickup });

    expect(quote.pickup).toEqual(pickup);
  });

  it.each([
    ['cash', ['qris', 'cash'], { pickup: HOME, dropoff: CASHLESS_PLACE }],
    ['cashless', ['qris'], { pickup: CASHLESS_PLACE, dropoff: HOME }],
  ])('from a %s area offers %j', async (_area, payMethods, trip) => {
    const quote = await createQuote(customer, trip);

    expect(quote.payMethods).toEqual(payMethods);
  });

  it('accepts a pickup on the boundary between two areas', async () => {
    const response = await postQuote({ pickup: { ...HOME, lng: 112.7 } });

    expect(response.status).toBe(200);
  });

  it.each(['pickup', 'dropoff'])('names a %s outside every area', async (point) => {
    const response = await postQuote({ [point]: UNSERVED_PLACE });

    expect(response.status).toBe(422);
    expect(response.body.error).toMatchObject({ code: 'outside_service_area', details: { point } });
  });

  it.each([50, 15_000])('accepts a route of exactly %i m', async (routeMeters) => {
    server.routingEngine.setResult(routeMeters);

    const response = await postQuote();

    expect(response.status).toBe(200);
  });

  it("refuses a route longer than the maxKm of the pickup's area", async () => {
    server.routingEngine.setResult(10_001);

    const response = await postQuote({ pickup: CASHLESS_PLACE });

    expect(response.status).toBe(422);
    expect(response.body.error).toMatchObject({
      code: 'route_too_long',
      details: { routeMeters: 10_001, maxMeters: 10_000 },
    });
  });

  it('refuses a route shorter than 50 m', async () => {
    server.routingEngine.setResult(49);

    const response = await postQuote();

    expect(response.status).toBe(422);
    expect(response.body.error.code).toBe('route_too_short');
  });

  it('answers 502 without a fare when the engine throws', async () => {
    server.routingEngine.setResult(new Error('engine crashed'));

    const response = await postQuote();

    expect(response.status).toBe(502);
    expect(response.body).toEqual({
      error: { code: 'routing_failed', message: 'Routing engine failed' },
    });
  });

  it("passes on the engine's own refusal", async () => {
    server.routingEngine.setResult(new ApiError(503, 'server_busy', 'Routing queue is full'));

    const response = await postQuote();

    expect(response.status).toBe(503);
    expect(response.body.error.code).toBe('server_busy');
  });

  it.each([
    ['pickup.lat', { pickup: { lat: 112.76, lng: -7.28 } }],
    ['pickup.lng', { pickup: { lat: -7.28, lng: '112.76' } }],
    ['pickup.landmarkNote', { pickup: { ...HOME, landmarkNote: 'a'.repeat(141) } }],
    ['dropoff', { dropoff: null }],
    ['service', { service: 'car' }],
  ])('names an invalid %s', async (path, overrides) => {
    const response = await postQuote(overrides);

    expect(response.status).toBe(400);
    expect(response.body.error.details.fields).toMatchObject([{ path }]);
  });
});

describe('a stored quote', () => {
  it('equals the quote that the customer received', async () => {
    const quote = await createQuote(customer);

    expect(await findQuote(server.database, customer.id, quote.id)).toEqual(quote);
  });

  it('is not found for another customer', async () => {
    const quote = await createQuote(customer);
    const otherCustomer = await createCustomer(server);

    expect(await findQuote(server.database, otherCustomer.id, quote.id)).toBeUndefined();
  });

  it('is kept for a day after it expires', async () => {
    const quote = await createQuote(customer);

    server.clock.advanceBy(QUOTE_TTL_MS + DAY_MS);
    await server.runJobs();

    expect(await findQuote(server.database, customer.id, quote.id)).toEqual(quote);
  });

  it('is deleted after that day', async () => {
    const quote = await createQuote(customer);

    server.clock.advanceBy(QUOTE_TTL_MS + DAY_MS + 1);
    await server.runJobs();

    expect(await findQuote(server.database, customer.id, quote.id)).toBeUndefined();
  });
});

it('lists the service areas with their rules and a point inside each', async () => {
  const response = await customer.get('/service-areas');

  expect(response.body.items).toMatchObject([
    { name: 'East', cashAllowed: true, maxKm: 15, polygon: { type: 'MultiPolygon' } },
    { name: 'West', cashAllowed: false, maxKm: 10, center: { lat: -7.275, lng: 112.65 } },
  ]);
});

it('gives the lowest total of each tariff', async () => {
  const response = await customer.get('/minimum-fares');

  expect(response.body).toEqual({ ride: 7000, delivery: 9000 });
});
