import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { PushTopic } from '../adapters/pushService';
import { useIsInForeground } from '../api/connectivity';
import { useAdapters } from '../context/AdaptersContext';
import { navigationRef } from '../navigation/routes';
import { buildNotification } from './buildNotification';

function isTopicOnScreen({ id }: PushTopic): boolean {
  return Object.values(navigationRef.getCurrentRoute()?.params ?? {}).includes(id);
}

function openTopic({ type, id }: PushTopic): void {
  if (type === 'order') navigationRef.navigate('Trip', { orderId: id }, { pop: true });
  else navigationRef.navigate('Chat', { threadId: id }, { pop: true });
}

/** Shows push messages as notifications. Permission is asked once there is something to follow. */
export function useNotifications(hasTopics: boolean): void {
  const { t } = useTranslation();
  const { pushService, notifications } = useAdapters();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (hasTopics) void notifications.requestPermission();
  }, [notifications, hasTopics]);

  useEffect(() => notifications.onPress(openTopic), [notifications]);

  useEffect(
    () =>
      pushService.onMessage((message) => {
        const notification = buildNotification(message, t);
        if (!notification || (isInForeground && isTopicOnScreen(notification.topic))) return;
        void notifications.showNotification(notification);
      }),
    [pushService, notifications, isInForeground, t],
  );
}
