import type { Server } from 'node:http';
import { promisify } from 'node:util';

import { WebSocketServer } from 'ws';

import type { Dependencies } from '../dependencies';
import { createInstanceRateLimiter } from '../services/rateLimits';
import { startNotificationListener } from './notificationListener';
import { CLOSE_CODES, parseTopic } from './protocol';
import { runSocketSession } from './socketSession';

/** Fits a message of 1,000 emoji, each escaped as a surrogate pair of 12 bytes. */
const MAX_FRAME_BYTES = 16 * 1024;
const MAX_CALLER_EVENTS_PER_MINUTE = 300;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 2000;

/** Returns a function that closes every socket and waits for the events in progress. */
export async function startSocketServer(
  dependencies: Dependencies,
  server: Server,
): Promise<() => Promise<void>> {
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  const rateLimiter = createInstanceRateLimiter(MAX_CALLER_EVENTS_PER_MINUTE);
  const activeSessions = new Set<Promise<void>>();

  function closeSockets(closeCode: number): void {
    for (const socket of socketServer.clients) socket.close(closeCode);
  }

  function logSocketError(error: Error): void {
    dependencies.logger.debug(`Socket failed: ${error.message}`);
  }

  // An open socket would miss events without a sign. A client refetches when it reconnects.
  const listener = await startNotificationListener(dependencies, () =>
    closeSockets(CLOSE_CODES.tryAgainLater),
  );

  server.on('upgrade', (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, async (socket) => {
      socket.on('error', logSocketError);
      const topic = parseTopic(request.url);
      if (!topic) return socket.close(CLOSE_CODES.notFound);
      if (!listener.isConnected()) return socket.close(CLOSE_CODES.tryAgainLater);

      const session = { dependencies, listener, rateLimiter, socket, topic };
      const activeSession = runSocketSession(session).catch(logSocketError);
      activeSessions.add(activeSession);
      await activeSession;
      activeSessions.delete(activeSession);
    });
  });

  return async () => {
    closeSockets(CLOSE_CODES.goingAway);
    const timeout = setTimeout(() => {
      for (const socket of socketServer.clients) socket.terminate();
    }, CLOSE_HANDSHAKE_TIMEOUT_MS);
    await promisify(socketServer.close).call(socketServer);
    clearTimeout(timeout);
    await Promise.all([...activeSessions, listener.stop()]);
  };
}
