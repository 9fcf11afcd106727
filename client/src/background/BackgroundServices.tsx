import { useEffect, type ReactElement } from 'react';

import type { PushTopic } from '../adapters/pushService';
import { useChildren } from '../api/children';
import { useActiveOrders } from '../api/orders';
import { useTopicSocket } from '../api/topicSockets';
import { useAdapters } from '../context/AdaptersContext';
import { isPartnerEnRoute } from '../utils/orders';
import { useBackgroundLocation } from './useBackgroundLocation';
import { useNotifications } from './useNotifications';
import { useSosRetries } from './useSosRetries';

function TopicSubscription({ type, id }: PushTopic): null {
  const { pushService } = useAdapters();
  useTopicSocket({ type, id });
  useEffect(() => pushService.register({ type, id }), [pushService, type, id]);
  return null;
}

/** Runs what must go on whichever screen is open. It draws nothing. */
export function BackgroundServices(): ReactElement[] {
  const { data: orders = [] } = useActiveOrders();
  const { data: children = [] } = useChildren();
  const topics = [
    ...orders.map(({ id }): PushTopic => ({ type: 'order', id })),
    ...children.flatMap(({ threadId }): PushTopic[] =>
      threadId ? [{ type: 'thread', id: threadId }] : [],
    ),
  ];

  useNotifications(topics.length > 0);
  useBackgroundLocation(
    orders.some((order) => order.service === 'ride' && isPartnerEnRoute(order)),
  );
  useSosRetries();

  return topics.map((topic) => <TopicSubscription key={topic.id} {...topic} />);
}
