import { beforeEach, describe, expect, it } from 'vitest';

import { createCustomer, createSchool, type Customer } from '../../../test/support/callers';
import { createChild } from '../../../test/support/children';
import { createOrder } from '../../../test/support/orders';
import { HOME, MARKET, SCHOOL } from '../../../test/support/places';
import { createQuote } from '../../../test/support/quotes';
import { setUpServer } from '../../../test/support/setUpServer';

const DEPARTURE = { service: 'school_depart', pickup: HOME, dropoff: SCHOOL } as const;
const RETURN = { service: 'school_return', pickup: SCHOOL, dropoff: HOME } as const;

const server = await setUpServer();
const school = await createSchool(server);
let customer: Customer;
let childId: string;

beforeEach(async () => {
  customer = await createCustomer(server);
  childId = (await createChild(customer, school.id)).id;
});

describe('POST /orders for a school trip', () => {
  it('names the child on the order', async () => {
    const order = await createOrder(customer, { ...DEPARTURE, childId });

    expect(order).toMatchObject({ service: 'school_depart', childId, childNickname: 'Dika' });
  });

  it("accepts a pin at a gate 110 m from the school's point", async () => {
    const gate = { ...SCHOOL, lat: SCHOOL.lat + 0.001 };

    const order = await createOrder(customer, { ...DEPARTURE, dropoff: gate, childId });

    expect(order.dropoff).toEqual(gate);
  });

  it.each([
    { ...DEPARTURE, pickup: MARKET },
    { ...RETURN, dropoff: MARKET },
  ])("replaces the child's homePlace with the home end of $service", async (trip) => {
    await createOrder(customer, { ...DEPARTURE, childId });

    await createOrder(customer, { ...trip, childId });

    expect((await customer.get('/children')).body.items).toMatchObject([{ homePlace: MARKET }]);
  });

  it.each([
    ['a departure to another place', { ...DEPARTURE, dropoff: MARKET }],
    ['a return that ends at the school', { ...RETURN, pickup: HOME, dropoff: SCHOOL }],
  ])('rejects %s', async (_description, trip) => {
    const { id: quoteId } = await createQuote(customer, trip);

    const response = await customer.post('/orders', { quoteId, payMethod: 'cash', childId });

    expect([response.status, response.body.error.code]).toEqual([422, 'school_mismatch']);
  });

  it("rejects another customer's child", async () => {
    const otherCustomer = await createCustomer(server);
    const { id: quoteId } = await createQuote(otherCustomer, DEPARTURE);

    const response = await otherCustomer.post('/orders', { quoteId, payMethod: 'cash', childId });

    expect([response.status, response.body.error.code]).toEqual([404, 'not_found']);
  });
});
