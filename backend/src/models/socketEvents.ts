import type { NewMessageEvent, OrderStatusEvent, PartnerLocationEvent } from '@jekpas/contracts';

import type { Queryable } from './transaction';

export const SOCKET_EVENT_CHANNEL = 'socket_events';
/** A trigger sends the hex hash of each deleted session or API token on this channel. */
export const TOKEN_REVOCATION_CHANNEL = 'token_revocations';

interface OrderNotification {
  /** The id of the order whose sockets receive `event`. */
  topicId: string;
  event: OrderStatusEvent | PartnerLocationEvent;
}

interface MessageNotification {
  /** The id of the order or thread whose sockets receive `event`. */
  topicId: string;
  event: NewMessageEvent;
  /** The text is masked on delivery: a masked copy could exceed NOTIFY's limit of 8,000 bytes. */
  senderAlias: string;
}

export type SocketNotification = OrderNotification | MessageNotification;

/** Reaches every server instance. Inside a transaction, it is delivered on commit. */
export async function publishSocketEvent(
  database: Queryable,
  notification: SocketNotification,
): Promise<void> {
  await database.query('SELECT pg_notify($1, $2)', [
    SOCKET_EVENT_CHANNEL,
    JSON.stringify(notification),
  ]);
}
