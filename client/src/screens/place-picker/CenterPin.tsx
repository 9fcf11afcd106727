import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '../../components/Text';
import { COLORS, type ColorName } from '../../constants/theme';

const LIFT_HEIGHT = 12;
const LIFT_DURATION_MS = 140;

interface CenterPinProps {
  label: string;
  color: ColorName;
  isLifted: boolean;
}

/** Its tip rests on the centre of its parent. */
export function CenterPin({ label, color, isLifted }: CenterPinProps): ReactElement {
  const liftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isLifted ? -LIFT_HEIGHT : 0, { duration: LIFT_DURATION_MS }) },
    ],
  }));

  return (
    <View
      aria-hidden
      className="absolute inset-x-0 bottom-1/2 items-center"
      style={{ pointerEvents: 'none' }}
    >
      <View className="absolute -bottom-[3px] h-1.5 w-3.5 rounded-full bg-ink/30" />
      <Animated.View style={liftStyle}>
        <View className="items-center gap-1">
          {!isLifted && (
            <View className="rounded-full bg-ink px-3 py-1">
              <Text variant="footnoteBold" color="white">
                {label}
              </Text>
            </View>
          )}
          <Svg width={34} height={46} viewBox="0 0 34 46">
            <Path
              d="M17 45C11 36 1 28 1 17a16 16 0 0 1 32 0c0 11-10 19-16 28Z"
              fill={COLORS[color]}
              stroke={COLORS.white}
              strokeWidth={2}
            />
            <Circle cx={17} cy={17} r={6} fill={COLORS.white} />
          </Svg>
        </View>
      </Animated.View>
    </View>
  );
}
