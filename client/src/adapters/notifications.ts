import type { PushTopic } from './pushService';

export interface LocalNotification {
  /** A later notification of the same topic replaces this one. */
  topic: PushTopic;
  title: string;
  body: string;
  /** The name that Android's settings show for notifications of `topic.type`. */
  channelName: string;
}

export interface NotificationService {
  requestPermission(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  clearNotifications(): Promise<void>;
  /** Also reports the press that launched the app. Returns a function that removes `listener`. */
  onPress(listener: (topic: PushTopic) => void): () => void;
}
