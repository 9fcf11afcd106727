import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { createCustomer, createPartner } from '../../../test/support/callers';
import { createOrder } from '../../../test/support/orders';
import { MARKET } from '../../../test/support/places';
import { setUpServer } from '../../../test/support/setUpServer';
import { openOrderSocket, openThreadSocket } from '../../../test/support/sockets';
import { startTestServer } from '../../../test/support/testServer';
import {
  acceptOrder,
  finishTrip,
  pickUpOrder,
  sendCustomerMessage,
  sendPartnerMessage,
  sendPosition,
  startTrip,
} from '../../../test/support/trips';

const server = await setUpServer();
// Requests go to `server` and sockets to `otherServer`, so every event crosses instances.
const otherServer = await startTestServer(server.settings.databaseUrl);
afterAll(() => otherServer.stop());

describe('order socket', () => {
  it('delivers each status of a delivery in order', async () => {
    const customer = await createCustomer(server);
    const partner = await createPartner(server);
    const { id: orderId } = await createOrder(customer, { service: 'delivery' });
    const socket = await openOrderSocket(otherServer, customer, orderId);

    await acceptOrder(partner, orderId);
    await finishTrip(partner, orderId);

    for (const status of ['accepted', 'picked_up', 'completed']) {
      const event = await socket.waitForEvent('order.status');
      expect(event).toEqual({ type: 'order.status', orderId, status, payStatus: 'cash_due' });
    }
  });

  it("delivers the partner's position", async () => {
    const { customer, partner, orderId } = await startTrip(server);
    const socket = await openOrderSocket(otherServer, customer, orderId);

    await sendPosition(partner, orderId, { lat: -7.27, lng: 112.75, heading: 135 });

    expect(await socket.waitForEvent('partner.location')).toEqual({
      type: 'partner.location',
      orderId,
      lat: -7.27,
      lng: 112.75,
      heading: 135,
      at: '2027-01-08T00:00:00.000Z',
      etaSeconds: 717,
    });
  });

  it("delivers the messages of the order's thread", async () => {
    const { customer, partner, orderId, threadId } = await startTrip(server);
    const socket = await openOrderSocket(otherServer, customer, orderId);

    const message = await sendPartnerMessage(partner, threadId, 'Saya di depan');

    expect(await socket.waitForEvent('message.new')).toEqual({ type: 'message.new', message });
  });

  it('tells the partner of a cancellation', async () => {
    const { customer, partner, orderId } = await startTrip(server);
    const socket = await openOrderSocket(otherServer, partner, orderId);

    await customer.post(`/orders/${orderId}/cancel`).expect(200);

    expect(await socket.waitForEvent('order.status')).toMatchObject({ status: 'cancelled' });
  });

  it('delivers no event of another order', async () => {
    const trip = await startTrip(server);
    const otherTrip = await startTrip(server);
    const socket = await openOrderSocket(otherServer, trip.customer, trip.orderId);

    await sendPosition(otherTrip.partner, otherTrip.orderId, MARKET);
    await pickUpOrder(trip.partner, trip.orderId);
    await socket.waitForEvent('order.status');

    expect(socket.events.map((event) => event.type)).toEqual(['ready', 'order.status']);
  });

  it('refuses message.send before a partner has accepted', async () => {
    const customer = await createCustomer(server);
    const order = await createOrder(customer);
    const socket = await openOrderSocket(otherServer, customer, order.id);

    socket.sendEvent({ type: 'message.send', id: randomUUID(), text: 'Halo' });

    expect(await socket.waitForEvent('error')).toMatchObject({ code: 'thread_closed' });
  });
});

describe('thread socket', () => {
  it('acknowledges message.send with the stored message', async () => {
    const { customer, threadId } = await startTrip(server);
    const socket = await openThreadSocket(otherServer, customer, threadId);
    const id = randomUUID();

    socket.sendEvent({ type: 'message.send', id, text: ' Pagar biru ' });

    const { message } = await socket.waitForEvent('message.new');
    expect(message).toEqual({
      id,
      threadId,
      senderRole: 'customer',
      text: 'Pagar biru',
      at: '2027-01-08T00:00:00.000Z',
    });
  });

  it('acknowledges a resend', async () => {
    const { customer, threadId } = await startTrip(server);
    const message = await sendCustomerMessage(customer, threadId, 'Halo');
    const socket = await openThreadSocket(server, customer, threadId);

    socket.sendEvent({ type: 'message.send', id: message.id, text: 'Halo' });

    expect(await socket.waitForEvent('message.new')).toEqual({ type: 'message.new', message });
  });

  it('delivers a resent message to the other side once', async () => {
    const { customer, partner, threadId } = await startTrip(server);
    const customerSocket = await openThreadSocket(server, customer, threadId);
    const partnerSocket = await openThreadSocket(otherServer, partner, threadId);
    const id = randomUUID();

    customerSocket.sendEvent({ type: 'message.send', id, text: 'first' });
    customerSocket.sendEvent({ type: 'message.send', id, text: 'first' });
    customerSocket.sendEvent({ type: 'message.send', id: randomUUID(), text: 'second' });

    expect((await partnerSocket.waitForEvent('message.new')).message.text).toBe('first');
    expect((await partnerSocket.waitForEvent('message.new')).message.text).toBe('second');
  });

  it("replaces a phone number with the sender's alias for the other side", async () => {
    const { customer, partner, threadId } = await startTrip(server);
    const socket = await openThreadSocket(otherServer, customer, threadId);

    await sendPartnerMessage(partner, threadId, 'WA 0812-3456-7890 ya');

    expect((await socket.waitForEvent('message.new')).message.text).toBe('WA [Budi] ya');
  });

  it.each([
    ['emoji', '🛵'],
    ['control characters', '\u0001'],
  ])('delivers a message of 1,000 %s', async (_description, character) => {
    const { customer, threadId } = await startTrip(server);
    const socket = await openThreadSocket(otherServer, customer, threadId);
    const text = character.repeat(1000);

    socket.sendEvent({ type: 'message.send', id: randomUUID(), text });

    expect((await socket.waitForEvent('message.new')).message.text).toBe(text);
  });

  it('names the refused message when the trip has ended', async () => {
    const { customer, partner, orderId, threadId } = await startTrip(server);
    const socket = await openThreadSocket(otherServer, customer, threadId);
    await finishTrip(partner, orderId);
    const messageId = randomUUID();

    socket.sendEvent({ type: 'message.send', id: messageId, text: 'Terima kasih' });

    expect(await socket.waitForEvent('error')).toMatchObject({ code: 'thread_closed', messageId });
  });
});
