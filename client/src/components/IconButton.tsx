import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../constants/icons';
import { SHADOWS, type ColorName } from '../constants/theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  plain: '',
  outlined: 'border border-border bg-white',
  floating: 'bg-white',
} as const;

export interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  badgeCount?: number;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  color,
  badgeCount = 0,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full ${VARIANT_CLASSES[variant]}`}
      style={variant === 'floating' && SHADOWS.floating}
    >
      <Icon name={icon} color={color} />
      <View className="absolute -right-1 -top-1">
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}
