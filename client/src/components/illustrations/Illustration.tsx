import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { COLORS } from '../../constants/theme';
import { Scooter } from './Scooter';

const { ink, white, brand, pickup, dropoff, outline } = COLORS;

/** Shapes in a 200 × 140 box, standing on the line y = 124. They inherit an ink outline. */
const DRAWINGS = {
  location: (
    <>
      <Path d="M52 84l32-8 32 8 32-8 12 40-40 8-40-8-40 8Z" fill={white} />
      <Path d="M84 78l-4 36M116 86l4 36" stroke={outline} />
      <Path d="M58 110c14-14 26-2 42-8s22 8 42 0" stroke={pickup} strokeDasharray="1 7" />
      <Path d="M100 100C88 84 74 68 74 48a26 26 0 0 1 52 0c0 20-14 36-26 52Z" fill={brand} />
      <Circle cx={100} cy={48} r={10} fill={white} />
    </>
  ),
  receipt: (
    <>
      <Path
        d="M64 124V30a8 8 0 0 1 8-8h52a8 8 0 0 1 8 8v94l-11-8-12 8-11-8-11 8-12-8Z"
        fill={white}
      />
      <Path d="M78 42h26" />
      <Path d="M78 58h40M78 72h40M78 86h22" stroke={outline} />
      <Circle cx={136} cy={100} r={22} fill={brand} />
      <Path d="M136 90v20M126 100h20" />
    </>
  ),
  search: (
    <>
      <Rect x={46} y={30} width={92} height={80} rx={12} fill={white} />
      <Path d="M50 58h84M76 34v72M78 90h56" stroke={outline} />
      <Path d="M134 96l22 22" strokeWidth={10} />
      <Circle cx={114} cy={74} r={28} fill={brand} />
      <Path d="M106 67a8 8 0 1 1 12 7c-3 2-4 3-4 6M114 88v.5" strokeWidth={4} />
    </>
  ),
  offline: (
    <>
      <Rect x={70} y={18} width={60} height={106} rx={12} fill={white} />
      <Path d="M93 28h14" />
      <Path
        d="M82 62a26 26 0 0 1 36 0M90 72a14 14 0 0 1 20 0M100 82v.5"
        stroke={outline}
        strokeWidth={5}
      />
      <Circle cx={132} cy={96} r={20} fill={brand} />
      <Path d="M125 89l14 14M139 89l-14 14" />
    </>
  ),
  error: (
    <>
      <Path d="M62 124V50M122 124V50" strokeWidth={5} />
      <Rect x={46} y={52} width={92} height={28} rx={6} fill={brand} />
      <Path d="M62 80l14-28h10L72 80ZM98 80l14-28h10l-14 28Z" fill={ink} />
      <Circle cx={62} cy={40} r={8} fill={dropoff} />
      <Path d="M134 124l12-44h8l12 44Z" fill={dropoff} />
      <Path d="M141 98h18l3 12h-24Z" fill={white} />
    </>
  ),
  rider: (
    <G transform="translate(22 6) scale(0.8)">
      <Scooter hasRiders />
    </G>
  ),
  parkedScooter: (
    <>
      <G transform="translate(22 6) scale(0.8)">
        <Scooter hasRiders={false} />
      </G>
      <Circle cx={78} cy={40} r={20} fill={white} />
      <Path d="M78 29v12l8 5" />
    </>
  ),
  house: (
    <>
      <Path d="M60 68h80v56H60Z" fill={white} />
      <Path d="M46 68l22-34h64l22 34Z" fill={brand} />
      <Path d="M74 124V94a10 10 0 0 1 20 0v30Z" fill={ink} />
      <Rect x={108} y={84} width={20} height={20} rx={4} fill={COLORS['pickup-tint']} />
      <Path d="M148 52c-7-9-14-16-14-26a14 14 0 0 1 28 0c0 10-7 17-14 26Z" fill={dropoff} />
      <Circle cx={148} cy={26} r={5} fill={white} stroke="none" />
    </>
  ),
  shield: (
    <>
      <Path d="M100 18l42 15v32c0 28-17 47-42 59-25-12-42-31-42-59V33Z" fill={white} />
      <Path
        d="M100 92C84 80 77 72 77 62c0-14 17-18 23-6 6-12 23-8 23 6 0 10-7 18-23 30Z"
        fill={brand}
      />
    </>
  ),
  backpack: (
    <>
      <Path d="M88 34v-4a12 12 0 0 1 24 0v4" />
      <Rect x={54} y={80} width={92} height={36} rx={10} fill={pickup} />
      <Path
        d="M66 114V62a28 28 0 0 1 28-28h12a28 28 0 0 1 28 28v52a10 10 0 0 1-10 10H76a10 10 0 0 1-10-10Z"
        fill={brand}
      />
      <Rect x={78} y={82} width={44} height={30} rx={7} fill={white} />
      <Path d="M78 93h44M111 93v8" />
      <Path d="M100 51l9 9-9 9-9-9Z" fill={white} />
    </>
  ),
  chat: (
    <>
      <Path
        d="M56 24h56a14 14 0 0 1 14 14v24a14 14 0 0 1-14 14H70L54 90V76a14 14 0 0 1-12-14V38a14 14 0 0 1 14-14Z"
        fill={white}
      />
      <Path d="M60 43h46M60 57h26" stroke={outline} />
      <Path
        d="M104 62h42a14 14 0 0 1 14 14v16a14 14 0 0 1-12 14v13l-15-13h-29a14 14 0 0 1-14-14V76a14 14 0 0 1 14-14Z"
        fill={brand}
      />
      <Path d="M111 84h.5M125 84h.5M139 84h.5" strokeWidth={6} />
    </>
  ),
  success: (
    <>
      <Circle cx={100} cy={72} r={42} fill={brand} />
      <Path d="M81 73l13 13 26-28" strokeWidth={7} />
      <Path d="M46 40l-7-6M152 106l8 5" stroke={pickup} strokeWidth={4} />
      <Path d="M148 34l7-7M48 102l-8 4" stroke={dropoff} strokeWidth={4} />
    </>
  ),
  hourglass: (
    <>
      <Path
        d="M74 28h52c0 26-8 32-20 44 12 12 20 18 20 44H74c0-26 8-32 20-44-12-12-20-18-20-44Z"
        fill={white}
      />
      <Path d="M76 116c2-14 12-22 24-26 12 4 22 12 24 26Z" fill={brand} />
      <Rect x={64} y={20} width={72} height={8} rx={4} fill={ink} />
      <Rect x={64} y={116} width={72} height={8} rx={4} fill={ink} />
    </>
  ),
} satisfies Record<string, ReactElement>;

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({
  name,
  width = 200,
}: {
  name: IllustrationName;
  width?: number;
}): ReactElement {
  return (
    <Svg width={width} height={width * 0.7} viewBox="0 0 200 140" aria-hidden>
      <Ellipse cx={100} cy={72} rx={80} ry={64} fill={COLORS['brand-tint']} />
      <Circle cx={20} cy={34} r={5} fill={brand} />
      <Circle cx={186} cy={84} r={3.5} fill={brand} />
      <G fill="none" stroke={ink} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M30 124h140M14 124h7M179 124h7" />
        {DRAWINGS[name]}
      </G>
    </Svg>
  );
}
