import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../constants/icons';
import { COLORS, TONES, type Tone } from '../constants/theme';
import { useDescribeError } from '../hooks/useDescribeError';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactElement {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View
      className="flex-row gap-2.5 rounded-control p-3"
      style={{ backgroundColor: COLORS[backgroundColor] }}
    >
      <Icon name={icon} size={18} color={color} />
      <View className="flex-1 gap-1">
        <View accessible role={tone === 'danger' ? 'alert' : undefined}>
          {title && (
            <Text variant="captionBold" color={color}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={color}>
            {message}
          </Text>
        </View>
        {action && <TextLink {...action} color={color} />}
      </View>
    </View>
  );
}

/** Shows the failure of a request in the customer's words. Renders nothing without `error`. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const describeError = useDescribeError();
  return error && <Notice tone="danger" icon="alert-circle" message={describeError(error)} />;
}
