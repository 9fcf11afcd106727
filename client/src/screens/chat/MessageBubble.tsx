import type { Message } from '@jekpas/contracts';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getServerTime } from '../../api/serverClock';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/formatters';
import type { UnsentMessage } from './useOutbox';

interface MessageBubbleProps {
  message: Message | UnsentMessage;
  alias: string;
  /** Undefined while the message cannot be resent. */
  onResend?: () => void;
}

export function MessageBubble({ message, alias, onResend }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const isUnsent = 'status' in message;
  const isOwn = isUnsent || message.senderRole === 'customer';
  const hasFailed = isUnsent && message.status === 'failed';
  const caption = isUnsent
    ? t(`chat.${message.status}`)
    : joinDetails(
        isSameDay(message.at, getServerTime()) ? null : formatDate(message.at),
        formatTime(message.at),
      );

  return (
    <View
      className={`max-w-[82%] gap-1 py-1.5 ${isOwn ? 'items-end self-end' : 'items-start self-start'}`}
    >
      <View
        className={`max-w-full rounded-[20px] px-4 py-2.5 ${isOwn ? 'rounded-br-md bg-ink' : 'rounded-bl-md border border-border bg-white'}`}
      >
        <Text
          color={isOwn ? 'white' : 'ink'}
          selectable
          aria-label={`${isOwn ? t('chat.you') : alias}: ${message.text}`}
        >
          {message.text}
        </Text>
      </View>
      <View className="flex-row items-center gap-2 px-1">
        <Text variant="footnote" color={hasFailed ? 'danger' : 'muted'}>
          {caption}
        </Text>
        {hasFailed && onResend && (
          <TextLink label={t('chat.resend')} icon="refresh" onPress={onResend} />
        )}
      </View>
    </View>
  );
}
