import type { TFunction } from 'i18next';

import type { LocalNotification } from '../adapters/notifications';
import type { PushMessage } from '../adapters/pushService';

/** Returns null for a message that tells the customer nothing new. */
export function buildNotification(
  pushMessage: PushMessage,
  t: TFunction,
): LocalNotification | null {
  if (pushMessage.type === 'message.new') {
    const { senderRole, threadId, text } = pushMessage.message;
    if (senderRole === 'customer') return null;
    return {
      topic: { type: 'thread', id: threadId },
      channelName: t('notifications.channels.thread'),
      title: t(`notifications.messageFrom.${senderRole}`),
      body: text,
    };
  }

  const { orderId, status, payStatus } = pushMessage;
  if (status === 'awaiting_payment') return null;
  const change = payStatus === 'refunded' ? payStatus : status;
  return {
    topic: { type: 'order', id: orderId },
    channelName: t('notifications.channels.order'),
    title: t(`notifications.order.${change}.title`),
    body: t(`notifications.order.${change}.body`),
  };
}
