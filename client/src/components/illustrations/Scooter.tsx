import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { COLORS } from '../../constants/theme';

const { ink, white, brand, pickup, dropoff } = COLORS;
const SKIN_COLOR = '#E0A370';

function Wheel({ x }: { x: number }): ReactElement {
  return (
    <>
      <Circle cx={x} cy={130} r={17} fill={ink} />
      <Circle cx={x} cy={130} r={9} fill={white} />
      <Circle cx={x} cy={130} r={1.5} fill={ink} />
    </>
  );
}

function Head({ x, y, helmetColor }: { x: number; y: number; helmetColor: string }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={12} cx={1} cy={2} fill={SKIN_COLOR} />
      <Path d="M16-2A15 15 0 1 0-8 13L0 9V-2Z" fill={helmetColor} />
      <Circle cx={7} cy={3.5} r={1.6} fill={ink} stroke="none" />
    </G>
  );
}

function Riders(): ReactElement {
  return (
    <>
      <Path d="M47 82c-3-18 1-36 14-37s16 14 14 37Z" fill={dropoff} />
      <Head x={62} y={29} helmetColor={white} />
      <Path d="M58 82l21 5-5 22h6" strokeWidth={11} />
      <Path d="M81 81c-1-20 6-40 20-40s14 18 7 40Z" fill={pickup} />
      <Head x={105} y={24} helmetColor={ink} />
      <Path d="M92 82l27 5-3 25h8" strokeWidth={12} />
      <Path d="M102 53l14 13 19-3" strokeWidth={13} />
      <Path d="M102 53l14 13 19-3" strokeWidth={7} stroke={pickup} />
      <Circle cx={139} cy={62} r={5} fill={SKIN_COLOR} />
    </>
  );
}

/** SVG shapes in a 200 × 150 box. */
export function Scooter({
  hasRiders,
  bodyColor = brand,
}: {
  hasRiders: boolean;
  bodyColor?: string;
}): ReactElement {
  return (
    <G fill="none" stroke={ink} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
      <Wheel x={54} />
      <Wheel x={162} />
      <Path d="M146 58l-4-14" />
      <Circle cx={141} cy={41} r={3.5} fill={ink} />
      <Path
        d="M22 120c0-18 12-29 30-29h50c-6 12-5 26 6 26h18c13 0 17-22 14-50h13c7 13 11 27 10 41-14 3-21 11-23 20H82c-4 0-6-3-8-8Z"
        fill={bodyColor}
      />
      <Path d="M140 126c2-24 36-27 45-6Z" fill={bodyColor} />
      <Rect x={36} y={83} width={70} height={9} rx={4.5} fill={ink} />
      <Rect x={136} y={55} width={22} height={13} rx={6.5} fill={bodyColor} />
      <Path d="M166 55l7-3M167 62h9M166 69l7 3M36 108h20" />
      {hasRiders && <Riders />}
    </G>
  );
}
