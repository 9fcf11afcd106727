import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { COLORS } from '../../constants/theme';

const WIDTH = 390;
const HEIGHT = 100;

/** Houses, trees and a mosque, as wide as the screen. */
export function Skyline(): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Svg
      width={width}
      height={(width * HEIGHT) / WIDTH}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      aria-hidden
    >
      <G fill={COLORS['brand-shade']}>
        <Path d="M-2 66 13 45h34l15 21h-6v34H4V66Z" />
        <Path d="M64 58 80 48l7-15h14l7 15 16 10h-8v42H72V58Z" />
        <Circle cx={146} cy={56} r={18} />
        <Circle cx={134} cy={67} r={11} />
        <Circle cx={158} cy={67} r={11} />
        <Rect x={143} y={70} width={6} height={30} />
        <Path d="M170 68 185 47h36l15 21h-6v32h-54V68Z" />
        <Path d="M246 100V56h6c-6-24 16-30 26-46 10 16 32 22 26 46h6v44Z" />
        <Path d="M320 100V34h-3v-6h3v-9l7-18 7 18v9h3v6h-3v66Z" />
        <Path d="M341 62 356 40h34v60h-43V62Z" />
      </G>
      <G fill={COLORS.brand}>
        <Rect x={24} y={74} width={12} height={14} rx={3} />
        <Rect x={88} y={66} width={12} height={14} rx={3} />
        <Rect x={197} y={76} width={12} height={14} rx={3} />
        <Path d="M270 96V80a8 8 0 0 1 16 0v16Z" />
        <Rect x={366} y={72} width={12} height={14} rx={3} />
      </G>
    </Svg>
  );
}
