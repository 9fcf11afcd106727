import { once } from 'node:events';
import { createServer } from 'node:http';

import { SOCKET_CLOSE_CODES, type Coordinates, type ServerEvent } from '@jekpas/contracts';
import { WebSocketServer } from 'ws';

import { listenOnLoopback } from '../support/loopback';

interface Script {
  token: string;
  orderId: string;
  route: Coordinates[];
}

/** Replays `route` to each socket that sends `token`, and then closes that socket. */
export async function startScriptedSocketServer({
  token,
  orderId,
  route,
}: Script): Promise<{ url: string; stop(): Promise<unknown> }> {
  const server = createServer();

  new WebSocketServer({ server }).on('connection', (socket) => {
    const sendEvent = (event: ServerEvent): void => socket.send(JSON.stringify(event));
    socket.once('message', (frame) => {
      if (JSON.parse(String(frame)).token !== token)
        return socket.close(SOCKET_CLOSE_CODES.unauthorized);
      sendEvent({ type: 'ready' });
      for (const { lat, lng } of route) {
        sendEvent({
          type: 'partner.location',
          orderId,
          lat,
          lng,
          heading: 0,
          etaSeconds: null,
          at: new Date().toISOString(),
        });
      }
      socket.close();
    });
  });

  return { url: await listenOnLoopback(server), stop: () => once(server.close(), 'close') };
}
