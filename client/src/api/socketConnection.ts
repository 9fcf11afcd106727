import {
  SECOND_MS,
  SOCKET_CLOSE_CODES,
  SOCKET_HEARTBEAT_INTERVAL_MS,
  type ClientEvent,
  type ServerEvent,
} from '@jekpas/contracts';
import { onlineManager } from '@tanstack/react-query';
import ReconnectingWebSocket from 'reconnecting-websocket';

import { buildApiUrl, getSessionToken } from './client';

/** A connection that a mobile network has dropped stays open in silence. */
const HEARTBEAT_TIMEOUT_MS = 2 * SOCKET_HEARTBEAT_INTERVAL_MS;
const FINAL_CLOSE_CODES: number[] = Object.values(SOCKET_CLOSE_CODES);

export type ConnectionEvent = ServerEvent | { type: 'disconnected' };

export interface SocketConnection {
  sendEvent: (event: ClientEvent) => void;
  close: () => void;
}

/** Opens an authenticated socket that reconnects with backoff. Each connection starts with `ready`. */
export function openSocketConnection(
  path: string,
  onEvent: (event: ConnectionEvent) => void,
): SocketConnection {
  const socket = new ReconnectingWebSocket(buildApiUrl(path).replace(/^http/, 'ws'), [], {
    // Random, so that the phones of a restarted server do not all return at once.
    minReconnectionDelay: (1 + Math.random()) * SECOND_MS,
    maxReconnectionDelay: 15 * SECOND_MS,
    reconnectionDelayGrowFactor: 2,
    connectionTimeout: 10 * SECOND_MS,
    // A queued event would be sent before `auth`.
    maxEnqueuedMessages: 0,
  });
  let heartbeatTimeout: ReturnType<typeof setTimeout> | undefined;

  const sendEvent = (event: ClientEvent): void => socket.send(JSON.stringify(event));
  const unsubscribeFromOnlineStatus = onlineManager.subscribe(() => socket.reconnect());

  function close(): void {
    unsubscribeFromOnlineStatus();
    clearTimeout(heartbeatTimeout);
    socket.close();
  }

  socket.onopen = () => sendEvent({ type: 'auth', token: getSessionToken() ?? '' });
  socket.onmessage = ({ data }) => {
    clearTimeout(heartbeatTimeout);
    heartbeatTimeout = setTimeout(() => socket.reconnect(), HEARTBEAT_TIMEOUT_MS);
    onEvent(JSON.parse(data));
  };
  socket.onclose = ({ code }) => {
    clearTimeout(heartbeatTimeout);
    if (FINAL_CLOSE_CODES.includes(code)) close();
    onEvent({ type: 'disconnected' });
  };

  return { sendEvent, close };
}
