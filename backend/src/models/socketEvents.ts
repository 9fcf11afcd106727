import type { ServerEvent } from '@jekpas/contracts';

import type { Queryable } from './transaction';

export const SOCKET_EVENT_CHANNEL = 'socket_events';

export interface SocketNotification {
  /** The id of the order or thread whose sockets receive `event`. */
  topicId: string;
  event: ServerEvent;
}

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
