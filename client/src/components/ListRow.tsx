import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import type { ColorName } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS = 'min-h-12 flex-row items-center gap-3 py-3';

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  leading: ReactNode;
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="label" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={onPress ? 2 : undefined}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="subtle" />)}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Touchable className={ROW_CLASS} onPress={() => onPress()} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}
