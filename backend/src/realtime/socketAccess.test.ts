import { randomUUID } from 'node:crypto';

import { getOrderSocketPath, getThreadSocketPath } from '@jekpas/contracts';
import { describe, expect, it } from 'vitest';

import { createOperator, createSchool } from '../../../test/support/callers';
import { setUpServer } from '../../../test/support/setUpServer';
import { connectSocket, openOrderSocket } from '../../../test/support/sockets';
import { pickUpOrder, startTrip } from '../../../test/support/trips';
import { insertSession } from '../models/sessions';

const server = await setUpServer();
const trip = await startTrip(server);
const otherTrip = await startTrip(server);
const school = await createSchool(server);
const operator = await createOperator(server);

describe.each([
  ['order socket', getOrderSocketPath(trip.orderId)],
  ['thread socket', getThreadSocketPath(trip.threadId)],
])('%s', (_name, path) => {
  it.each([
    ['no token', 4401, undefined],
    ['an unknown token', 4401, 'unknown\0'],
    ["an operator's token", 4401, operator.token],
    ["another customer's token", 4404, otherTrip.customer.token],
    ["another partner's token", 4404, otherTrip.partner.token],
    ["a school's token", 4404, school.token],
  ])('closes on %s with code %d', async (_description, expectedCode, token) => {
    const socket = await connectSocket(server, path);

    socket.sendEvent({ type: 'auth', token });

    expect(await socket.waitForClose()).toBe(expectedCode);
  });

  it('ignores a token in the URL', async () => {
    const socket = await connectSocket(server, `${path}?token=${trip.customer.token}`);

    socket.sendEvent({ type: 'message.send', id: randomUUID(), text: 'Halo' });

    expect(await socket.waitForClose()).toBe(4401);
  });

  it('handles a message that is sent before ready arrives', async () => {
    const socket = await connectSocket(server, path);

    socket.sendEvent({ type: 'auth', token: trip.customer.token });
    socket.sendEvent({ type: 'message.send', id: randomUUID(), text: 'Halo' });

    expect((await socket.waitForEvent('message.new')).message.text).toBe('Halo');
  });
});

describe('socket path', () => {
  it.each(['/', '/orders/1/socket', '/orders/%00/socket'])('closes %s with 4404', async (path) => {
    const socket = await connectSocket(server, path);

    expect(await socket.waitForClose()).toBe(4404);
  });
});

describe('token revocation', () => {
  it('closes the socket on sign-out', async () => {
    const { customer, orderId } = await startTrip(server);
    const socket = await openOrderSocket(server, customer, orderId);

    await customer.post('/auth/sign-out').expect(204);

    expect(await socket.waitForClose()).toBe(4401);
  });

  it("keeps the socket of the customer's other phone open", async () => {
    const { customer, partner, orderId } = await startTrip(server);
    const token = await insertSession(server.database, customer.id, server.clock.getNow());
    const socket = await openOrderSocket(server, { token }, orderId);

    await customer.post('/auth/sign-out').expect(204);
    await pickUpOrder(partner, orderId);

    expect((await socket.waitForEvent('order.status')).status).toBe('picked_up');
  });

  it("closes the socket when a partner's token is revoked", async () => {
    const { partner, orderId } = await startTrip(server);
    const socket = await openOrderSocket(server, partner, orderId);

    await server.database.query('DELETE FROM api_tokens WHERE partner_id = $1', [partner.id]);

    expect(await socket.waitForClose()).toBe(4401);
  });
});
