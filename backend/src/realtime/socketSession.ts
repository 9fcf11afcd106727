import { on } from 'node:events';

import { clientEventSchema, messageInputSchema, type ServerEvent } from '@jekpas/contracts';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import type { WebSocket } from 'ws';

import type { Dependencies } from '../dependencies';
import type { SocketNotification } from '../models/socketEvents';
import type { Participant } from '../models/threads';
import { maskMessage, sendMessage } from '../services/chat';
import { consumeRateLimit } from '../services/rateLimits';
import { authenticateParticipant, authorizeTopic, type Topic } from '../services/socketAccess';
import { ApiError, createValidationError } from '../utils/apiError';
import { hashToken } from '../utils/tokens';
import { startHeartbeat } from './heartbeat';
import type { NotificationListener } from './notificationListener';
import { CLOSE_CODES, sendEvent } from './protocol';

const AUTH_TIMEOUT_MS = 10_000;
/** The socket is paused while more frames than this wait to be handled. */
const MAX_QUEUED_FRAMES = 16;
const MAX_SOCKETS_PER_TOKEN = 100;

export interface SocketSession {
  dependencies: Dependencies;
  listener: NotificationListener;
  rateLimiter: RateLimiterAbstract;
  socket: WebSocket;
  topic: Topic;
}

/** Handles the socket's frames one at a time. Resolves once it has closed and none is left. */
export async function runSocketSession(session: SocketSession): Promise<void> {
  const { dependencies, rateLimiter, socket } = session;
  // Not `unauthorized`: after a slow network, the same token must be tried again.
  const authTimeout = setTimeout(() => socket.close(CLOSE_CODES.policyViolation), AUTH_TIMEOUT_MS);
  socket.once('message', () => clearTimeout(authTimeout));
  socket.once('close', () => clearTimeout(authTimeout));

  let participant: Participant | undefined;
  const frames = on(socket, 'message', { close: ['close'], highWaterMark: MAX_QUEUED_FRAMES });
  for await (const [frame] of frames) {
    let input: unknown;
    try {
      if (participant) await consumeRateLimit(rateLimiter, participant.id, dependencies.clock);
      input = parseJson(String(frame));
      if (participant) await handleMessageEvent(session, participant, input);
      else participant = await handleAuthEvent(session, input);
    } catch (error) {
      const { code, message } = convertToApiError(session, error);
      const messageId = messageInputSchema.pick({ id: true }).safeParse(input).data?.id;
      sendEvent(socket, { type: 'error', code, message, messageId });
      if (!participant || code === 'rate_limited') {
        socket.close(getRefusalCloseCode(code));
        break;
      }
    }
  }
  // A paused socket would never read the client's close frame.
  socket.resume();
}

async function handleAuthEvent(session: SocketSession, input: unknown): Promise<Participant> {
  const { dependencies, rateLimiter, socket, topic } = session;
  const event = clientEventSchema.safeParse(input).data;
  if (event?.type !== 'auth') {
    throw new ApiError(401, 'unauthorized', 'The first event must have type auth and a token');
  }

  // Before the token is checked, so that no revocation falls between the two steps.
  registerToken(session, event.token);
  const participant = await authenticateParticipant(dependencies, event.token);
  await consumeRateLimit(rateLimiter, participant.id, dependencies.clock);
  await authorizeTopic(dependencies, participant, topic);

  if (socket.readyState === socket.OPEN) {
    forwardNotifications(session, participant);
    startHeartbeat(socket);
    sendEvent(socket, { type: 'ready' });
  }
  return participant;
}

async function handleMessageEvent(
  { dependencies, socket, topic }: SocketSession,
  sender: Participant,
  input: unknown,
): Promise<void> {
  const { data: event, error } = clientEventSchema.safeParse(input);
  if (error) throw createValidationError(error);
  if (event.type === 'auth') {
    throw new ApiError(400, 'invalid_request', 'type auth is valid only in the first event');
  }

  const { threadId } = await authorizeTopic(dependencies, sender, topic);
  if (!threadId) throw new ApiError(409, 'thread_closed', `orderId ${topic.id} has no partner`);
  const { message, isResend } = await sendMessage(dependencies, sender, threadId, event);
  if (isResend) sendEvent(socket, { type: 'message.new', message });
}

/** Counts the socket against the limit of `token`, and closes it when `token` is revoked. */
function registerToken({ listener, socket }: SocketSession, token: string): void {
  const tokenHash = hashToken(token).toString('hex');
  if (listener.revocations.listenerCount(tokenHash) >= MAX_SOCKETS_PER_TOKEN) {
    throw new ApiError(429, 'rate_limited', `token already has ${MAX_SOCKETS_PER_TOKEN} sockets`);
  }
  const closeSocket = (): void => socket.close(CLOSE_CODES.unauthorized);
  listener.revocations.on(tokenHash, closeSocket);
  socket.once('close', () => listener.revocations.off(tokenHash, closeSocket));
}

function forwardNotifications(
  { listener, socket, topic }: SocketSession,
  viewer: Participant,
): void {
  const forwardNotification = (notification: SocketNotification): void =>
    sendEvent(socket, getViewerEvent(notification, viewer));
  listener.topics.on(topic.id, forwardNotification);
  socket.once('close', () => listener.topics.off(topic.id, forwardNotification));
}

function getViewerEvent(notification: SocketNotification, viewer: Participant): ServerEvent {
  if (!('senderAlias' in notification)) return notification.event;
  const { event, senderAlias } = notification;
  return { ...event, message: maskMessage(event.message, senderAlias, viewer.role) };
}

function parseJson(frame: string): unknown {
  try {
    return JSON.parse(frame);
  } catch {
    throw new ApiError(400, 'invalid_request', 'Frame is not valid JSON');
  }
}

function convertToApiError({ dependencies }: SocketSession, error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  dependencies.logger.error({ err: error }, 'Socket event failed');
  return new ApiError(500, 'internal_error', 'Internal server error');
}

function getRefusalCloseCode(code: ApiError['code']): number {
  if (code === 'unauthorized' || code === 'invalid_request') return CLOSE_CODES.unauthorized;
  return code === 'not_found' ? CLOSE_CODES.notFound : CLOSE_CODES.tryAgainLater;
}
