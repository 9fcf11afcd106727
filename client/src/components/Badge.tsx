import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../constants/icons';
import { COLORS, TONES, type Tone } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface BadgeAppearance {
  tone: Tone;
  icon: IconName;
}

export function Badge({ label, tone, icon }: BadgeAppearance & { label: string }): ReactElement {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View
      className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: COLORS[backgroundColor] }}
    >
      <Icon name={icon} size={14} color={color} />
      <Text variant="footnoteBold" color={color} isTabular className="shrink">
        {label}
      </Text>
    </View>
  );
}
