import { getOrderSocketPath, getThreadSocketPath, type ClientEvent } from '@jekpas/contracts';
import { useCallback, useSyncExternalStore } from 'react';

import type { PushTopic } from '../adapters/pushService';
import { invalidateChildren } from './children';
import { invalidateOrder } from './orders';
import { cachePartnerLocation } from './partnerLocation';
import {
  openSocketConnection,
  type ConnectionEvent,
  type SocketConnection,
} from './socketConnection';
import { cacheMessage, invalidateThreads } from './threads';

type SocketStatus = 'connecting' | 'connected' | 'disconnected';
type Listener = (event: ConnectionEvent) => void;

interface TopicSocket {
  connection: SocketConnection;
  status: SocketStatus;
  listeners: Set<Listener>;
}

/** One socket for each order or thread id, shared by its subscribers. */
const sockets = new Map<string, TopicSocket>();

function invalidateTopicOwner({ type, id }: PushTopic): void {
  if (type === 'order') invalidateOrder(id);
  else invalidateChildren();
}

function applyEventToCache(topic: PushTopic, event: ConnectionEvent): void {
  if (event.type === 'partner.location') cachePartnerLocation(event);
  if (event.type === 'message.new') {
    cacheMessage(event.message);
    if (event.message.senderRole !== 'customer') invalidateTopicOwner(topic);
  }
  // Events that were sent before `ready` are lost, so their effects are fetched.
  if (event.type === 'ready' || event.type === 'order.status') {
    invalidateTopicOwner(topic);
    invalidateThreads();
  }
}

function openTopicSocket(topic: PushTopic): TopicSocket {
  const path =
    topic.type === 'order' ? getOrderSocketPath(topic.id) : getThreadSocketPath(topic.id);
  const socket: TopicSocket = {
    status: 'connecting',
    listeners: new Set(),
    connection: openSocketConnection(path, (event) => {
      if (event.type === 'ready') socket.status = 'connected';
      if (event.type === 'disconnected') socket.status = 'disconnected';
      applyEventToCache(topic, event);
      socket.listeners.forEach((listener) => listener(event));
    }),
  };
  sockets.set(topic.id, socket);
  return socket;
}

/** Returns a function that removes `listener`. The socket closes with its last listener. */
export function subscribeToTopic(topic: PushTopic, listener: Listener): () => void {
  const socket = sockets.get(topic.id) ?? openTopicSocket(topic);
  socket.listeners.add(listener);

  return () => {
    socket.listeners.delete(listener);
    if (socket.listeners.size > 0) return;
    sockets.delete(topic.id);
    socket.connection.close();
  };
}

/** The event is dropped unless the topic's socket is connected. */
export function sendTopicEvent(topicId: string, event: ClientEvent): void {
  sockets.get(topicId)?.connection.sendEvent(event);
}

/** Keeps the cached data of a topic current while the calling component is mounted. */
export function useTopicSocket({ type, id }: PushTopic): SocketStatus {
  const subscribe = useCallback(
    (listener: () => void) => subscribeToTopic({ type, id }, listener),
    [type, id],
  );
  return useSyncExternalStore(subscribe, () => sockets.get(id)?.status ?? 'connecting');
}
