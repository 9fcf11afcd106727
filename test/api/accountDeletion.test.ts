import { describe, expect, it } from 'vitest';

import { createCustomer, createHttpClient, createPartner, createSchool } from '../support/callers';
import { createChild } from '../support/children';
import { cancelOrder, createOrder, createPaidOrder } from '../support/orders';
import { SCHOOL } from '../support/places';
import { setUpServer } from '../support/setUpServer';
import { buildSosInput } from '../support/sos';
import { acceptOrder, finishTrip, sendCustomerMessage, sendPosition } from '../support/trips';

const PHONE = '+6281299887766';
/** Every text that the customer enters. */
const PRIVATE_TEXT = 'Rahasia';
const pickup = { lat: -7.28123, lng: 112.76123, label: PRIVATE_TEXT, landmarkNote: PRIVATE_TEXT };
const dropoff = { ...pickup, lat: -7.26456, lng: 112.74456 };

const server = await setUpServer();

async function useEveryFeature(customer) {
  const partner = await createPartner(server);
  await createHttpClient(server).post('/auth/code', { phone: PHONE }).expect(200);
  await customer.patch('/me', { name: PRIVATE_TEXT }).expect(200);
  await customer.post('/addresses', { name: PRIVATE_TEXT, place: pickup }).expect(201);
  await customer
    .post('/emergency-contacts', {
      name: PRIVATE_TEXT,
      phone: '081377665544',
      relation: PRIVATE_TEXT,
    })
    .expect(201);
  await customer.post('/feedback', { text: PRIVATE_TEXT, appVersion: '1.0.0' }).expect(201);

  const child = await createChild(customer, (await createSchool(server)).id, {
    nickname: PRIVATE_TEXT,
    studentId: PRIVATE_TEXT,
  });
  await sendCustomerMessage(customer, child.threadId, PRIVATE_TEXT);
  const schoolOrder = await createPaidOrder(server, customer, {
    service: 'school_depart',
    childId: child.id,
    pickup,
    dropoff: SCHOOL,
  });
  await cancelOrder(customer, schoolOrder.id);

  const item = {
    type: 'package',
    note: PRIVATE_TEXT,
    recipientName: PRIVATE_TEXT,
    recipientPhone: '081377665544',
  };
  const delivery = await createOrder(customer, { service: 'delivery', pickup, dropoff, item });
  const { threadId } = await acceptOrder(partner, delivery.id);
  await sendPosition(partner, delivery.id, pickup);
  await sendCustomerMessage(customer, threadId, PRIVATE_TEXT);
  await customer.post(`/orders/${delivery.id}/share`).expect(200);
  await customer.post('/sos', { ...buildSosInput(delivery.id), ...pickup }).expect(201);
  await finishTrip(partner, delivery.id);
  await customer
    .post(`/orders/${delivery.id}/rating`, { stars: 5, comment: PRIVATE_TEXT })
    .expect(201);
}

async function dumpEveryTable() {
  const { rows } = await server.database.query(
    `SELECT table_to_xml(tablename::regclass, false, false, '')::text AS content
     FROM (SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'spatial_ref_sys') AS tables`,
  );
  return rows.map(({ content }) => content).join('');
}

describe('after an account that used every feature is deleted', async () => {
  const customer = await createCustomer(server, PHONE);
  await useEveryFeature(customer);
  const dumpBefore = await dumpEveryTable();
  await customer.delete('/me').expect(204);
  const dumpAfter = await dumpEveryTable();

  it.each([
    '81299887766',
    '81377665544',
    PRIVATE_TEXT,
    '7.28123',
    '112.76123',
    '7.26456',
    '112.74456',
    '<route_polyline>',
    '<jpeg>',
  ])('no table contains %s any more', (value) => {
    expect([dumpBefore.includes(value), dumpAfter.includes(value)]).toEqual([true, false]);
  });

  it('the amounts of its orders remain', async () => {
    const { rows } = await server.database.query(
      'SELECT total FROM orders WHERE user_id IS NULL ORDER BY total',
    );

    expect(rows).toEqual([{ total: 13_000 }, { total: 16_000 }]);
  });

  it('its pending refund completes', async () => {
    await server.runJobs();

    const { rowCount } = await server.database.query(
      `SELECT FROM orders WHERE pay_status = 'refunded'`,
    );
    expect(rowCount).toBe(1);
  });

  it('its token is refused', async () => {
    expect((await customer.get('/me')).status).toBe(401);
  });
});

it('refuses to delete an account that has an active order', async () => {
  const customer = await createCustomer(server);
  await createOrder(customer);

  const response = await customer.delete('/me');

  expect(response.body.error.code).toBe('active_order_exists');
});
