import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { COLORS } from '../constants/theme';

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** An SVG, because iOS cannot dash a single border of a view. */
export function DashedDivider(): ReactElement {
  return (
    <Svg width="100%" height={2} aria-hidden>
      <Line x1={0} y1={1} x2="100%" y2={1} stroke={COLORS.outline} strokeDasharray="4 3" />
    </Svg>
  );
}
