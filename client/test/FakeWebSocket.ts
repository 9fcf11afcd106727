import { EventEmitter } from 'node:events';

import type { ClientEvent, ServerEvent } from '@jekpas/contracts';

const OPEN = 1;
const CLOSED = 3;

/** A socket whose server accepts any token. Unlike a real one, it works under fake timers. */
export class FakeWebSocket extends EventEmitter {
  /** reconnecting-websocket recognizes a WebSocket class by this value. */
  static readonly CLOSING = 2;
  static instances: FakeWebSocket[] = [];

  readonly sentEvents: ClientEvent[] = [];
  readonly url: string;
  readyState = OPEN;
  addEventListener = this.on;
  removeEventListener = this.off;

  constructor(url: string) {
    super();
    this.url = url;
    FakeWebSocket.instances.push(this);
    setTimeout(() => this.emit('open', {}));
  }

  send(frame: string): void {
    const event: ClientEvent = JSON.parse(frame);
    if (event.type === 'auth') this.receiveEvent({ type: 'ready' });
    else this.sentEvents.push(event);
  }

  close(code?: number): void {
    this.readyState = CLOSED;
    this.emit('close', { code });
  }

  receiveEvent(event: ServerEvent): void {
    this.emit('message', { data: JSON.stringify(event) });
  }
}

/** Returns the newest socket of an order or a thread. */
export function getSocket(topicId: string): FakeWebSocket {
  const socket = FakeWebSocket.instances.findLast(({ url }) => url.includes(topicId));
  if (!socket) throw new Error(`No socket was opened for topicId ${topicId}`);
  return socket;
}
