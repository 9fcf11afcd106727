import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';

import { COLORS } from '../../constants/theme';
import type { NotificationService } from '../notifications';
import type { PushTopic } from '../pushService';

/** The drawable that expo-location's config plugin makes from assets/notification-icon.png. */
const SMALL_ICON = 'location_foreground_service_icon';

const topicSchema = z.object({ type: z.enum(['order', 'thread']), id: z.string() });
const pressListeners = new Set<(topic: PushTopic) => void>();

/** On Android, Notifee renders the body as HTML. */
function escapeBody(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function reportPress(notification?: Notification): void {
  const { data: topic } = topicSchema.safeParse(notification?.data);
  if (topic) pressListeners.forEach((listener) => listener(topic));
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportPress(detail.notification);
}

// Notifee requires the background handler to be set on import.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

export const notifications: NotificationService = {
  async requestPermission() {
    await notifee.requestPermission();
  },

  async showNotification({ topic, title, body, channelName }) {
    const channelId = await notifee.createChannel({
      id: topic.type,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id: topic.id,
      title,
      body: escapeBody(body),
      data: { ...topic },
      android: {
        channelId,
        smallIcon: SMALL_ICON,
        color: COLORS.ink,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },

  clearNotifications: () => notifee.cancelDisplayedNotifications(),

  onPress(listener) {
    pressListeners.add(listener);
    void notifee.getInitialNotification().then((launch) => reportPress(launch?.notification));
    return () => pressListeners.delete(listener);
  },
};
