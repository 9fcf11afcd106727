import { randomUUID } from 'node:crypto';

import { getOrderSocketPath } from '@jekpas/contracts';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { setUpServer } from '../../../test/support/setUpServer';
import { connectSocket, openOrderSocket } from '../../../test/support/sockets';
import { startTrip } from '../../../test/support/trips';

const server = await setUpServer();

afterEach(() => vi.useRealTimers());

async function openTripSocket() {
  const { customer, orderId } = await startTrip(server);
  return openOrderSocket(server, customer, orderId);
}

function buildMessageFrame(overrides = {}) {
  return JSON.stringify({ type: 'message.send', id: randomUUID(), text: 'Halo', ...overrides });
}

describe('bad input', () => {
  it.each([
    ['malformed JSON', '{'],
    ['null', 'null'],
    ['an array', '[]'],
    ['binary data', Buffer.from([0xff, 0x00])],
    ['an unknown type', buildMessageFrame({ type: 'order.status' })],
    ['a second auth event', JSON.stringify({ type: 'auth', token: 'a' })],
    ['an invalid id', buildMessageFrame({ id: '1' })],
    ['text of the wrong type', buildMessageFrame({ text: {} })],
    ['a NUL character', buildMessageFrame({ text: 'a\0b' })],
    ['an unpaired surrogate', buildMessageFrame({ text: '\ud83d' })],
    ['1,001 emoji', buildMessageFrame({ text: '🛵'.repeat(1001) })],
  ])('answers %s with invalid_request', async (_description, frame) => {
    const socket = await openTripSocket();

    socket.webSocket.send(frame);

    expect((await socket.waitForEvent('error')).code).toBe('invalid_request');
  });

  it('leaves the socket usable', async () => {
    const socket = await openTripSocket();

    socket.webSocket.send('{');
    socket.webSocket.send(buildMessageFrame());

    expect((await socket.waitForEvent('message.new')).message.text).toBe('Halo');
  });

  it.each([
    ['a frame over 16 KB', 1009, Buffer.alloc(16_385, 'a')],
    ['invalid UTF-8', 1007, Buffer.from([0xff])],
  ])('closes on %s with code %d', async (_description, expectedCode, frame) => {
    const socket = await openTripSocket();

    socket.webSocket.send(frame, { binary: false });

    expect(await socket.waitForClose()).toBe(expectedCode);
  });
});

describe('rate limits', () => {
  it('closes the socket at the 301st event in a minute', async () => {
    const socket = await openTripSocket();

    for (let index = 0; index < 400; index++) socket.webSocket.send('{');

    expect(await socket.waitForClose()).toBe(1013);
    expect(socket.events.slice(300)).toMatchObject([{ code: 'rate_limited' }]);
  });

  it('refuses the 101st socket of a token', async () => {
    const { customer, orderId } = await startTrip(server);
    const openSocket = () => openOrderSocket(server, customer, orderId);
    await Promise.all(Array.from({ length: 100 }, openSocket));

    await expect(openSocket()).rejects.toThrow('code 1013');
  });
});

describe('timeouts', () => {
  it('closes a socket that sends no auth event for 10 s', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const socket = await connectSocket(server, getOrderSocketPath(randomUUID()));

    vi.advanceTimersByTime(10_000);

    expect(await socket.waitForClose()).toBe(1008);
  });

  it('sends a heartbeat every 15 s to a client that answers pings', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const socket = await openTripSocket();
    vi.advanceTimersByTime(15_000);
    await socket.waitForEvent('heartbeat');
    // Frames arrive in order, so the reply to this one shows that the pong has arrived.
    socket.webSocket.send(buildMessageFrame());
    await socket.waitForEvent('message.new');

    vi.advanceTimersByTime(15_000);

    expect(await socket.waitForEvent('heartbeat')).toEqual({ type: 'heartbeat' });
  });

  it('terminates a client that leaves a ping unanswered', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const socket = await openTripSocket();

    vi.advanceTimersByTime(30_000);

    expect(await socket.waitForClose()).toBe(1006);
  });
});
