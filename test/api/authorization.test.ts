import { describe, expect, it } from 'vitest';

import { createHttpClient } from '../support/callers';
import { setUpServer } from '../support/setUpServer';
import { connectSocket } from '../support/sockets';
import { createScenario, ROUTES } from './routeTable';

const OWNED_ID_PATTERN = /:(order|thread|schoolThread|address|contact|child)Id/;
const SOCKETS = [
  { role: 'customer', path: '/orders/:orderId/socket' },
  { role: 'customer', path: '/threads/:threadId/socket' },
  { role: 'partner', path: '/orders/:orderId/socket' },
  { role: 'partner', path: '/threads/:threadId/socket' },
  { role: 'school', path: '/threads/:schoolThreadId/socket' },
];

const server = await setUpServer();
const { owners, otherCallers, replaceIds, sendRequest } = await createScenario(server);

describe.each(ROUTES.filter(({ role }) => role !== 'anyone'))('$method $path', (route) => {
  it('refuses a request without a token', async () => {
    expect((await sendRequest(createHttpClient(server), route)).status).toBe(401);
  });

  it.each(Object.keys(owners).filter((role) => role !== route.role))(
    'refuses role %s',
    async (role) => {
      expect((await sendRequest(owners[role], route)).status).toBe(401);
    },
  );

  if (OWNED_ID_PATTERN.test(JSON.stringify(route))) {
    it(`hides the resource from another ${route.role}`, async () => {
      expect((await sendRequest(otherCallers[route.role], route)).status).toBe(404);
    });
  }
});

describe.each(SOCKETS)('socket $path for a $role', ({ role, path }) => {
  it.each([
    ['no token', undefined, 4401],
    ["an operator's token", owners.operator.token, 4401],
    [`another ${role}'s token`, otherCallers[role].token, 4404],
  ])('closes for %s', async (_name, token, expectedCode) => {
    const socket = await connectSocket(server, replaceIds(path));

    socket.sendEvent({ type: 'auth', token });

    expect(await socket.waitForClose()).toBe(expectedCode);
  });
});
