import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CompactRowProps {
  icon: ReactNode;
  title: string;
  detail?: string;
  accessibilityLabel?: string;
  /** Opens a view of the whole text, so the row is then cut to two lines. */
  onPress?: () => void;
}

export function CompactRow({
  icon,
  title,
  detail,
  accessibilityLabel,
  onPress,
}: CompactRowProps): ReactElement {
  const Container = onPress ? Touchable : View;
  const lineCount = onPress ? 1 : undefined;
  return (
    <Container
      accessible
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2.5 py-1"
    >
      {icon}
      <View className="flex-1">
        <Text variant="label" numberOfLines={lineCount}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted" numberOfLines={lineCount}>
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" color="subtle" />}
    </Container>
  );
}
