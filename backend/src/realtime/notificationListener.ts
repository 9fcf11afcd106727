import { EventEmitter } from 'node:events';

import createSubscriber from 'pg-listen';

import type { Dependencies } from '../dependencies';
import {
  SOCKET_EVENT_CHANNEL,
  TOKEN_REVOCATION_CHANNEL,
  type SocketNotification,
} from '../models/socketEvents';

const HEALTH_CHECK_INTERVAL_MS = 5000;
const DATABASE_TIMEOUT_MS = 10_000;

interface ChannelPayloads {
  [SOCKET_EVENT_CHANNEL]: SocketNotification;
  [TOKEN_REVOCATION_CHANNEL]: string;
}

export interface NotificationListener {
  /** Emits each notification under its `topicId`. */
  topics: EventEmitter<Record<string, [SocketNotification]>>;
  /** Emits the hex hash of each revoked token. */
  revocations: EventEmitter<Record<string, []>>;
  isConnected(): boolean;
  stop(): Promise<void>;
}

/** Notifications sent between `onDisconnect` and the automatic reconnection are lost. */
export async function startNotificationListener(
  { settings, logger }: Dependencies,
  onDisconnect: () => void,
): Promise<NotificationListener> {
  const subscriber = createSubscriber<ChannelPayloads>(
    {
      connectionString: settings.databaseUrl,
      application_name: 'jekpas-listener',
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    },
    { paranoidChecking: HEALTH_CHECK_INTERVAL_MS, retryTimeout: Infinity },
  );
  const topics: NotificationListener['topics'] = new EventEmitter();
  const revocations: NotificationListener['revocations'] = new EventEmitter();
  topics.setMaxListeners(Infinity);
  revocations.setMaxListeners(Infinity);
  let isConnected = false;

  subscriber.notifications.on(SOCKET_EVENT_CHANNEL, (notification) => {
    topics.emit(notification.topicId, notification);
  });
  subscriber.notifications.on(TOKEN_REVOCATION_CHANNEL, (tokenHash) => revocations.emit(tokenHash));
  subscriber.events.on('error', (error) => logger.error({ err: error }, 'LISTEN failed'));
  subscriber.events.on('connected', () => (isConnected = true));
  subscriber.events.on('reconnect', () => {
    if (isConnected) logger.warn('LISTEN connection lost; reconnecting');
    isConnected = false;
    onDisconnect();
  });

  await subscriber.connect();
  await subscriber.listenTo(SOCKET_EVENT_CHANNEL);
  await subscriber.listenTo(TOKEN_REVOCATION_CHANNEL);

  return {
    topics,
    revocations,
    isConnected: () => isConnected,
    async stop() {
      // `close` does not cancel a reconnection in progress.
      subscriber.events.on('connected', () => subscriber.close());
      await subscriber.close();
    },
  };
}
