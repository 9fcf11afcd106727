import { z } from 'zod';

import { messageInputSchema, type Message } from './chat';
import type { ErrorCode } from './errors';
import type { OrderStatus, PartnerLocation, PayStatus } from './order';

export function getOrderSocketPath(orderId: string): string {
  return `/orders/${orderId}/socket`;
}

export function getThreadSocketPath(threadId: string): string {
  return `/threads/${threadId}/socket`;
}

/** Close codes after which a client must not reconnect. */
export const SOCKET_CLOSE_CODES = { unauthorized: 4401, notFound: 4404 } as const;

/** `auth` must be the first event on every socket. */
export const clientEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  messageInputSchema.extend({ type: z.literal('message.send') }),
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

export interface PartnerLocationEvent extends PartnerLocation {
  type: 'partner.location';
}

/** Sent when `status` or `payStatus` changes. */
export interface OrderStatusEvent {
  type: 'order.status';
  orderId: string;
  status: OrderStatus;
  payStatus: PayStatus;
}

/** Sent on the thread's socket and its order's socket. It also acknowledges `message.send`. */
export interface NewMessageEvent {
  type: 'message.new';
  message: Message;
}

export interface SocketErrorEvent {
  type: 'error';
  code: ErrorCode;
  message: string;
  /** The id of the refused `message.send`. */
  messageId?: string;
}

export type ServerEvent =
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | PartnerLocationEvent
  | OrderStatusEvent
  | NewMessageEvent
  | SocketErrorEvent;
