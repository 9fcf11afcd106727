import { on, once } from 'node:events';

import {
  getOrderSocketPath,
  getThreadSocketPath,
  type ClientEvent,
  type ServerEvent,
} from '@jekpas/contracts';
import { WebSocket } from 'ws';

type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

export interface TestSocket {
  webSocket: WebSocket;
  /** Every event received so far. */
  events: ServerEvent[];
  sendEvent(event: ClientEvent): void;
  /** Returns the next event of `type`. Events of other types before it are skipped. */
  waitForEvent<Type extends ServerEvent['type']>(type: Type): Promise<EventOfType<Type>>;
  /** Returns the close code. */
  waitForClose(): Promise<number>;
}

/** Opens a socket and sends no `auth` event. */
export async function connectSocket({ url }: { url: string }, path: string): Promise<TestSocket> {
  const webSocket = new WebSocket(`${url}${path}`);
  const events: ServerEvent[] = [];
  webSocket.on('message', (frame) => events.push(JSON.parse(String(frame))));
  const frames = on(webSocket, 'message', { close: ['close'] });
  const closeCode = new Promise<number>((resolve) => webSocket.once('close', resolve));
  await once(webSocket, 'open');

  return {
    webSocket,
    events,
    sendEvent: (event) => webSocket.send(JSON.stringify(event)),
    async waitForEvent(type) {
      for (let frame = await frames.next(); !frame.done; frame = await frames.next()) {
        const event = JSON.parse(String(frame.value[0]));
        if (event.type === type) return event;
      }
      throw new Error(`Socket closed with code ${await closeCode} before event ${type}`);
    },
    waitForClose: () => closeCode,
  };
}

export function openOrderSocket(
  server: { url: string },
  { token }: { token: string },
  orderId: string,
): Promise<TestSocket> {
  return openAuthenticatedSocket(server, getOrderSocketPath(orderId), token);
}

export function openThreadSocket(
  server: { url: string },
  { token }: { token: string },
  threadId: string,
): Promise<TestSocket> {
  return openAuthenticatedSocket(server, getThreadSocketPath(threadId), token);
}

async function openAuthenticatedSocket(
  server: { url: string },
  path: string,
  token: string,
): Promise<TestSocket> {
  const socket = await connectSocket(server, path);
  socket.sendEvent({ type: 'auth', token });
  await socket.waitForEvent('ready');
  return socket;
}
