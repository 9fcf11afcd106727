import { SOCKET_CLOSE_CODES, type ServerEvent } from '@jekpas/contracts';
import type { WebSocket } from 'ws';
import { z } from 'zod';

import type { Topic } from '../services/socketAccess';

/** A client reconnects after the standard codes, which are those below 4000. */
export const CLOSE_CODES = {
  goingAway: 1001,
  policyViolation: 1008,
  tryAgainLater: 1013,
  ...SOCKET_CLOSE_CODES,
} as const;

const MAX_UNSENT_BYTES = 1024 * 1024;
const SOCKET_PATH_PATTERN = /^\/(?<type>order|thread)s\/(?<id>[^/]+)\/socket(?:\?|$)/;

const topicSchema = z.object({ type: z.enum(['order', 'thread']), id: z.uuid().toLowerCase() });

export function parseTopic(url = ''): Topic | undefined {
  return topicSchema.safeParse(url.match(SOCKET_PATH_PATTERN)?.groups).data;
}

/** Terminates a socket whose client has stopped reading. */
export function sendEvent(socket: WebSocket, event: ServerEvent): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) return socket.terminate();
  socket.send(JSON.stringify(event));
}
