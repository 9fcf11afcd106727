import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../constants/icons';
import { COLORS, type ColorName } from '../constants/theme';
import { Icon } from './Icon';

const SIZES = {
  medium: { className: 'h-11 w-11 rounded-[14px]', iconSize: 22 },
  large: { className: 'h-[60px] w-[60px] rounded-[20px]', iconSize: 32 },
} as const;

export interface IconTileProps {
  icon: IconName;
  size?: keyof typeof SIZES;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function IconTile({
  icon,
  size = 'medium',
  color,
  backgroundColor = 'control',
}: IconTileProps): ReactElement {
  return (
    <View
      className={`items-center justify-center ${SIZES[size].className}`}
      style={{ backgroundColor: COLORS[backgroundColor] }}
    >
      <Icon name={icon} size={SIZES[size].iconSize} color={color} />
    </View>
  );
}
