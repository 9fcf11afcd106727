import type { PushMessage, PushService, PushTopic } from '@jekpas/client/src/adapters/pushService';
import { getItems, getJson } from '@jekpas/client/src/api/client';
import type { Message, Order } from '@jekpas/contracts';

const POLL_INTERVAL_MS = 2000;

async function fetchThreadEvents(threadId: string): Promise<PushMessage[]> {
  const messages = await getItems<Message>(`/threads/${threadId}/messages`);
  return messages.reverse().map((message) => ({ type: 'message.new', message }));
}

/** Returns the current state of a topic as the events that would have announced it. */
async function fetchEvents({ type, id }: PushTopic): Promise<PushMessage[]> {
  if (type === 'thread') return fetchThreadEvents(id);
  const order = await getJson<Order>(`/orders/${id}`);
  return [
    { type: 'order.status', orderId: id, status: order.status, payStatus: order.payStatus },
    ...(order.threadId ? await fetchThreadEvents(order.threadId) : []),
  ];
}

/** Emits trip events locally, without a socket: it polls each topic and emits what has changed. */
export function createFakePushService(): PushService {
  const listeners = new Set<(message: PushMessage) => void>();

  return {
    register(topic) {
      let knownEvents: string[] | undefined;
      let isRegistered = true;

      async function pollTopic(): Promise<void> {
        // After a failure, the next poll finds the same changes.
        const events = await fetchEvents(topic).catch(() => null);
        if (!events || !isRegistered) return;
        const newEvents = events.filter(
          (event) => knownEvents && !knownEvents.includes(JSON.stringify(event)),
        );
        knownEvents = events.map((event) => JSON.stringify(event));
        for (const event of newEvents) listeners.forEach((listener) => listener(event));
      }

      void pollTopic();
      const timer = setInterval(pollTopic, POLL_INTERVAL_MS);
      return () => {
        isRegistered = false;
        clearInterval(timer);
      };
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
