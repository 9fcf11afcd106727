import { WebSocket } from 'ws';

import { startScriptedSocketServer } from '../../../test/stand-ins/scriptedSocketServer';
import { HOME, MARKET } from '../../test/fixtures';
import { setApiUrl, setSessionToken } from './client';
import { openSocketConnection } from './socketConnection';

let server;

beforeEach(async () => {
  jest.useRealTimers();
  globalThis.WebSocket = WebSocket;
  server = await startScriptedSocketServer({
    token: 'token-1',
    orderId: 'order-1',
    route: [HOME, MARKET],
  });
  setApiUrl(server.url);
});

afterEach(async () => {
  await server.stop();
  jest.useFakeTimers();
});

function collectEventTypes(eventCount) {
  const eventTypes = [];
  return new Promise((resolve) => {
    const connection = openSocketConnection('/orders/order-1/socket', ({ type }) => {
      if (eventTypes.push(type) !== eventCount) return;
      resolve([...eventTypes]);
      connection.close();
    });
  });
}

it('authenticates and receives the route', async () => {
  setSessionToken('token-1');

  expect(await collectEventTypes(3)).toEqual(['ready', 'partner.location', 'partner.location']);
});

it('authenticates again after the server has closed the connection', async () => {
  setSessionToken('token-1');

  expect((await collectEventTypes(5)).slice(3)).toEqual(['disconnected', 'ready']);
});
