import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { createCustomer, createSchool } from '../../test/support/callers';
import { createChild } from '../../test/support/children';
import { createOrder, getOrder } from '../../test/support/orders';
import { setUpServer } from '../../test/support/setUpServer';
import { startTestServer } from '../../test/support/testServer';
import { sendCustomerMessage } from '../../test/support/trips';
import { createPartnerSimulator } from './partnerSimulator';
import { createSchoolSimulator } from './schoolSimulator';
import { sampleWaypoints } from './waypoints';

const { settings } = await setUpServer();
let server;
let customer;

// The steps run much faster than real time, so each test needs an instance with a fresh rate limit.
beforeEach(async () => {
  server = await startTestServer(settings.databaseUrl);
  customer = await createCustomer(server);
});

afterEach(async () => {
  const response = await customer.get('/orders?status=active');
  for (const order of response.body.items) await customer.post(`/orders/${order.id}/cancel`);
  await server.stop();
});

async function simulateSeconds(runStep, seconds) {
  for (let stepIndex = 0; stepIndex < seconds * 2; stepIndex++) {
    server.clock.advanceBy(500);
    await runStep();
  }
}

async function getMessageTexts(threadId) {
  const response = await customer.get(`/threads/${threadId}/messages`);
  return response.body.items.map((message) => message.text);
}

async function bookOrder(options) {
  const order = await createOrder(customer, options);
  return order.id;
}

describe('partner simulator', () => {
  it.each([
    [4.5, 'searching'],
    [5, 'accepted'],
    [30, 'picked_up'],
    [65, 'completed'],
  ])('takes a ride in %d s to %s', async (seconds, expectedStatus) => {
    const runStep = await createPartnerSimulator(server, server.url);
    const orderId = await bookOrder();

    await simulateSeconds(runStep, seconds);

    expect((await getOrder(customer, orderId)).status).toBe(expectedStatus);
  });

  it('completes a delivery with a proof photo', async () => {
    const runStep = await createPartnerSimulator(server, server.url);
    const orderId = await bookOrder({ service: 'delivery' });

    await simulateSeconds(runStep, 65);

    expect(await getOrder(customer, orderId)).toMatchObject({
      status: 'completed',
      proofPhotoUrl: `/orders/${orderId}/proof-photo`,
    });
  });

  it.each([15, 40])('completes a trip after a restart at %d s', async (seconds) => {
    const orderId = await bookOrder();
    await simulateSeconds(await createPartnerSimulator(server, server.url), seconds);

    await simulateSeconds(await createPartnerSimulator(server, server.url), 60);

    expect((await getOrder(customer, orderId)).status).toBe('completed');
  });

  it('reaches a pickup that cannot be routed from its starting point', async () => {
    const runStep = await createPartnerSimulator(server, server.url);
    const orderId = await bookOrder();
    server.routingEngine.setResult(new Error('No road'));

    await simulateSeconds(runStep, 30);

    expect((await getOrder(customer, orderId)).status).toBe('picked_up');
  });

  it('drives the next order after a cancellation', async () => {
    const runStep = await createPartnerSimulator(server, server.url);
    const cancelledOrderId = await bookOrder();
    await simulateSeconds(runStep, 8);
    await customer.post(`/orders/${cancelledOrderId}/cancel`).expect(200);
    const orderId = await bookOrder();

    await simulateSeconds(runStep, 8);

    expect(await getOrder(customer, orderId)).toMatchObject({
      status: 'accepted',
      partnerLocation: { orderId },
    });
  });

  it("answers the customer's message once", async () => {
    const runStep = await createPartnerSimulator(server, server.url);
    const orderId = await bookOrder();
    await simulateSeconds(runStep, 6);
    const { threadId } = await getOrder(customer, orderId);
    await sendCustomerMessage(customer, threadId, 'Sudah sampai mana, Pak?');

    await simulateSeconds(runStep, 6);

    expect(await getMessageTexts(threadId)).toEqual([
      'Sudah dekat, Kak. Sebentar lagi sampai.',
      'Sudah sampai mana, Pak?',
      'Halo, Kak. Saya menuju lokasi, sesuai titik ya.',
    ]);
  });
});

describe('school simulator', () => {
  it("answers the parent's message once", async () => {
    const runStep = createSchoolSimulator(server, server.url);
    const school = await createSchool(server);
    const { threadId } = await createChild(customer, school.id);
    await sendCustomerMessage(customer, threadId, 'Dika sakit hari ini');

    await simulateSeconds(runStep, 6);

    expect(await getMessageTexts(threadId)).toEqual([
      'Baik, kami sampaikan ke wali kelas. Semoga Ananda lekas sembuh.',
      'Dika sakit hari ini',
    ]);
  });
});

describe('sampleWaypoints', () => {
  it('turns the heading with the path', () => {
    const westThenNorth = [
      { lat: 0, lng: 0.01 },
      { lat: 0, lng: 0 },
      { lat: 0.01, lng: 0 },
    ];

    const waypoints = sampleWaypoints(westThenNorth, 4);

    expect(waypoints.map((waypoint) => waypoint.heading)).toEqual([270, 270, 0, 0]);
  });
});
