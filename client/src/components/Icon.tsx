import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { IconName } from '../constants/icons';
import { COLORS, type ColorName } from '../constants/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: screen readers skip it, so its control needs a label. */
export function Icon({ name, size = 22, color = 'ink' }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={COLORS[color]} aria-hidden />;
}
