import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@jekpas/contracts';
import { beforeEach, describe, expect, it } from 'vitest';

import { createCustomer, type Customer } from '../../../test/support/callers';
import { createOrder, DELIVERY_ITEM } from '../../../test/support/orders';
import { CASHLESS_PLACE, HOME, MARKET, SCHOOL } from '../../../test/support/places';
import { createQuote } from '../../../test/support/quotes';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();
let customer: Customer;

beforeEach(async () => {
  customer = await createCustomer(server);
});

function bookQuote(quote: { id: string }, fields = {}) {
  return customer.post('/orders', { quoteId: quote.id, payMethod: 'cash', ...fields });
}

describe('POST /orders', () => {
  it('copies the places, route and fare of the quote', async () => {
    const quote = await createQuote(customer);

    const response = await bookQuote(quote);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      service: 'ride',
      pickup: HOME,
      dropoff: MARKET,
      routeMeters: 4300,
      routePolyline: quote.routePolyline,
      tripFare: 10750,
      appFee: 2000,
      rounding: 250,
      total: 13000,
    });
  });

  it('ignores a price and a distance in the request', async () => {
    const response = await bookQuote(await createQuote(customer), { total: 500, routeMeters: 1 });

    expect(response.body).toMatchObject({ total: 13000, routeMeters: 4300 });
  });

  it.each([
    ['cash', 'searching', 'cash_due'],
    ['qris', 'awaiting_payment', 'pending'],
  ] as const)('starts a %s order as %s and %s', async (payMethod, status, payStatus) => {
    const order = await createOrder(customer, { payMethod });

    expect(order).toMatchObject({ status, payStatus, statusEvents: [{ status }] });
  });

  it('creates one order with one status event from three concurrent requests', async () => {
    const quote = await createQuote(customer);

    await Promise.all([1, 2, 3].map(() => bookQuote(quote).expect(201)));

    const { body } = await customer.get('/orders');
    expect(body.items).toMatchObject([{ statusEvents: [{ status: 'searching' }] }]);
  });

  it('returns the same order when repeated after the quote has expired', async () => {
    const quote = await createQuote(customer);
    const firstResponse = await bookQuote(quote);
    server.clock.advanceBy(11 * MINUTE_MS);

    const secondResponse = await bookQuote(quote).expect(201);

    expect(secondResponse.body.id).toBe(firstResponse.body.id);
  });

  it('accepts a quote 1 ms before its expiry', async () => {
    const quote = await createQuote(customer);
    server.clock.advanceBy(10 * MINUTE_MS - 1);

    expect((await bookQuote(quote)).status).toBe(201);
  });

  it('rejects a quote after 10 minutes', async () => {
    const quote = await createQuote(customer);
    server.clock.advanceBy(10 * MINUTE_MS);

    const response = await bookQuote(quote);

    expect([response.status, response.body.error.code]).toEqual([409, 'quote_expired']);
  });

  it("rejects another customer's quote, also once it is booked", async () => {
    const owner = await createCustomer(server);
    const quote = await createQuote(owner);
    await owner.post('/orders', { quoteId: quote.id, payMethod: 'cash' }).expect(201);

    const response = await bookQuote(quote);

    expect([response.status, response.body.error.code]).toEqual([404, 'quote_not_found']);
  });

  it('rejects cash for a pickup in a cashless area', async () => {
    const response = await bookQuote(await createQuote(customer, { pickup: CASHLESS_PLACE }));

    expect([response.status, response.body.error.code]).toEqual([422, 'cash_not_allowed']);
  });

  it('rejects two of seven concurrent orders, at the limit of 5 active orders', async () => {
    const quotes = await Promise.all(Array.from({ length: 7 }, () => createQuote(customer)));

    const responses = await Promise.all(quotes.map((quote) => bookQuote(quote)));

    const errorCodes = responses.flatMap(({ body }) => body.error?.code ?? []);
    expect(errorCodes).toEqual(['active_order_limit', 'active_order_limit']);
  });

  it('does not count a cancelled order as active', async () => {
    const cancelledOrder = await createOrder(customer);
    await Promise.all(Array.from({ length: 4 }, () => createOrder(customer)));
    await customer.post(`/orders/${cancelledOrder.id}/cancel`);

    const response = await bookQuote(await createQuote(customer));

    expect(response.status).toBe(201);
  });

  it("stores a delivery's item with the recipient's phone in E.164 form", async () => {
    const item = { type: 'document', recipientName: ' Sari ', recipientPhone: '0813-5550-1234' };

    const response = await bookQuote(await createQuote(customer, { service: 'delivery' }), {
      item,
    });

    expect(response.body.item).toEqual({
      type: 'document',
      note: '',
      recipientName: 'Sari',
      recipientPhone: '+6281355501234',
    });
  });

  it.each([
    ['item is required for service delivery', 'delivery', {}],
    ['childId is required for service school_depart', 'school_depart', {}],
    ['item is not allowed for service ride', 'ride', { item: DELIVERY_ITEM }],
    ['childId is not allowed for service ride', 'ride', { childId: randomUUID() }],
  ] as const)('answers 400 when %s', async (message, service, fields) => {
    const response = await bookQuote(await createQuote(customer, { service }), fields);

    expect([response.status, response.body.error.message]).toEqual([400, message]);
  });

  it.each([
    ['at the pickup', 1, HOME],
    ['11 m from the dropoff', 1, { ...MARKET, lat: MARKET.lat + 0.0001 }],
    ['at neither end', 0, SCHOOL],
  ])('gives a saved address %s the useCount %i', async (_description, useCount, place) => {
    await customer.post('/addresses', { name: 'Saved', place }).expect(201);

    await createOrder(customer);

    expect((await customer.get('/addresses')).body.items).toMatchObject([{ useCount }]);
  });
});
