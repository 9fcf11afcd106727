import type { NewMessageEvent, OrderStatusEvent } from '@jekpas/contracts';

export interface PushTopic {
  type: 'order' | 'thread';
  id: string;
}

export type PushMessage = OrderStatusEvent | NewMessageEvent;

export interface PushService {
  /** Starts the delivery of `topic`'s messages. Returns a function that stops it. */
  register(topic: PushTopic): () => void;
  /** Returns a function that removes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
