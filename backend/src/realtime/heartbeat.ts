import { SOCKET_HEARTBEAT_INTERVAL_MS } from '@jekpas/contracts';
import type { WebSocket } from 'ws';

import { sendEvent } from './protocol';

/** Terminates `socket` when a ping goes unanswered for one interval. */
export function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;

  const interval = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    // The WebSocket API on a phone hides pings, so the app needs an event to detect a dead link.
    sendEvent(socket, { type: 'heartbeat' });
  }, SOCKET_HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('close', () => clearInterval(interval));
}
