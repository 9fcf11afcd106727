import type { Order } from '@jekpas/contracts';
import { beforeAll, describe, expect, it } from 'vitest';

import { createCustomer, createSchool, type Customer } from '../../../test/support/callers';
import { createChild } from '../../../test/support/children';
import { cancelOrder, createOrder, type OrderOptions } from '../../../test/support/orders';
import { SCHOOL } from '../../../test/support/places';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();

/** Returns the ids, newest first. */
async function createCancelledOrders(customer: Customer, count: number, options?: OrderOptions) {
  const orderIds: string[] = [];
  for (let index = 0; index < count; index += 1) {
    const { id } = await createOrder(customer, options);
    await cancelOrder(customer, id);
    orderIds.unshift(id);
  }
  return orderIds;
}

async function getPage(customer: Customer, query = {}) {
  const { body } = await customer.get('/orders').query(query).expect(200);
  return { orderIds: body.items.map((order: Order) => order.id), nextCursor: body.nextCursor };
}

describe('GET /orders', () => {
  it("omits another customer's orders", async () => {
    await createOrder(await createCustomer(server));
    const customer = await createCustomer(server);

    expect((await customer.get('/orders')).body).toEqual({ items: [] });
  });

  it('pages newest first, also when the orders have equal timestamps', async () => {
    const customer = await createCustomer(server);
    const orderIds = await createCancelledOrders(customer, 22);

    const firstPage = await getPage(customer);
    const secondPage = await getPage(customer, { cursor: firstPage.nextCursor });

    expect(firstPage.orderIds).toEqual(orderIds.slice(0, 20));
    expect(secondPage).toEqual({ orderIds: orderIds.slice(20), nextCursor: undefined });
  });

  it('repeats no order when one is created between two pages', async () => {
    const customer = await createCustomer(server);
    const orderIds = await createCancelledOrders(customer, 21);
    const { nextCursor } = await getPage(customer);
    await createOrder(customer);

    const secondPage = await getPage(customer, { cursor: nextCursor });

    expect(secondPage.orderIds).toEqual(orderIds.slice(20));
  });

  it('applies the service filter to a later page', async () => {
    const customer = await createCustomer(server);
    await createOrder(customer);
    const deliveryIds = await createCancelledOrders(customer, 21, { service: 'delivery' });
    const { nextCursor } = await getPage(customer, { service: 'delivery' });

    const secondPage = await getPage(customer, { service: 'delivery', cursor: nextCursor });

    expect(secondPage.orderIds).toEqual(deliveryIds.slice(20));
  });

  it('omits ended orders for status=active', async () => {
    const customer = await createCustomer(server);
    const unpaidOrder = await createOrder(customer, { payMethod: 'qris' });
    await createCancelledOrders(customer, 1);

    expect((await getPage(customer, { status: 'active' })).orderIds).toEqual([unpaidOrder.id]);
  });

  it.each(['service=taxi', 'cursor=20', 'status=done'])('answers 400 for %s', async (query) => {
    const customer = await createCustomer(server);

    expect((await customer.get(`/orders?${query}`)).status).toBe(400);
  });
});

describe('GET /orders with one order of each service', () => {
  let customer: Customer;

  beforeAll(async () => {
    customer = await createCustomer(server);
    const { id: childId } = await createChild(customer, (await createSchool(server)).id);
    await createOrder(customer);
    await createOrder(customer, { service: 'delivery' });
    await createOrder(customer, { service: 'school_depart', dropoff: SCHOOL, childId });
    await createOrder(customer, { service: 'school_return', pickup: SCHOOL, childId });
  });

  it.each([
    ['ride', ['ride']],
    ['delivery', ['delivery']],
    ['school', ['school_return', 'school_depart']],
  ])('filters service=%s to %j', async (service, expectedServices) => {
    const { body } = await customer.get('/orders').query({ service });

    expect(body.items.map((order: Order) => order.service)).toEqual(expectedServices);
  });
});
