import { subscribeToTopic } from '../api/topicSockets';
import type { PushMessage, PushService } from './pushService';

/** Delivers the events of the order and thread sockets. Nothing reaches an app that is not running. */
export function createSocketPushService(): PushService {
  const listeners = new Set<(message: PushMessage) => void>();

  return {
    register: (topic) =>
      subscribeToTopic(topic, (event) => {
        if (event.type !== 'order.status' && event.type !== 'message.new') return;
        listeners.forEach((listener) => listener(event));
      }),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
