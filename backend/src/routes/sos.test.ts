import { MINUTE_MS } from '@jekpas/contracts';
import { beforeEach, expect, it, vi } from 'vitest';

import { createCustomer } from '../../../test/support/callers';
import { createOrder } from '../../../test/support/orders';
import { setUpServer } from '../../../test/support/setUpServer';
import { buildSosInput, createSosAlert } from '../../../test/support/sos';

const server = await setUpServer();
let customer;

beforeEach(async () => {
  customer = await createCustomer(server);
  await server.database.query('DELETE FROM sos_alerts');
});

function getWebhookEvents(alertId) {
  return server.operatorWebhook.events.filter((event) => event.alert?.id === alertId);
}

it('stores the position and the time of arrival', async () => {
  const input = buildSosInput((await createOrder(customer)).id);

  const response = await customer.post('/sos', input);

  expect(response.status).toBe(201);
  expect(response.body).toEqual({
    ...input,
    at: server.clock.getNow().toISOString(),
    handled: false,
  });
});

it('keeps the time at which a queued alert was raised', async () => {
  const input = buildSosInput((await createOrder(customer)).id);

  const response = await customer.post('/sos', { ...input, at: '2027-01-08T06:50:00+07:00' });

  expect(response.body.at).toBe('2027-01-07T23:50:00.000Z');
});

it('accepts an alert after the trip has ended', async () => {
  const order = await createOrder(customer);
  await customer.post(`/orders/${order.id}/cancel`).expect(200);

  expect((await customer.post('/sos', buildSosInput(order.id))).status).toBe(201);
});

it('posts one webhook event for three concurrent requests with one id', async () => {
  const input = buildSosInput((await createOrder(customer)).id);
  await Promise.all([1, 2, 3].map(() => customer.post('/sos', input).expect(201)));

  await server.runJobs();

  expect(getWebhookEvents(input.id)).toMatchObject([{ type: 'sos.alert', alert: input }]);
});

it("does not reveal another customer's alert that has the same id", async () => {
  const alert = await createSosAlert(await createCustomer(server));
  const input = buildSosInput((await createOrder(customer)).id);

  expect((await customer.post('/sos', { ...input, id: alert.id })).status).toBe(409);
});

it('posts an alert again 10 s after the webhook failed', async () => {
  const alert = await createSosAlert(customer);
  vi.spyOn(server.operatorWebhook, 'postEvent').mockRejectedValueOnce(new Error('HTTP 503'));
  await server.runJobs();
  server.clock.advanceBy(10_000);

  await server.runJobs();

  expect(getWebhookEvents(alert.id)).toHaveLength(1);
});

it('does not post an acknowledged alert again', async () => {
  const alert = await createSosAlert(customer);
  await server.runJobs();
  server.clock.advanceBy(MINUTE_MS);

  await server.runJobs();

  expect(getWebhookEvents(alert.id)).toHaveLength(1);
});

it('posts an alert once when three jobs run concurrently', async () => {
  const alert = await createSosAlert(customer);

  await Promise.all([server.runJobs(), server.runJobs(), server.runJobs()]);

  expect(getWebhookEvents(alert.id)).toHaveLength(1);
});
