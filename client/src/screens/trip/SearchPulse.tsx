import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Ellipse } from 'react-native-svg';

import { Illustration } from '../../components/illustrations/Illustration';
import { COLORS } from '../../constants/theme';
import { useLoopProgress } from '../../hooks/useLoopProgress';

const PULSE_PERIOD_MS = 1600;

/** The rider's picture, with a ring that spreads from its backdrop. */
export function SearchPulse({ width }: { width: number }): ReactElement {
  const progress = useLoopProgress(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scaleX: 1 + progress.get() * 0.5 }, { scaleY: 1 + progress.get() * 0.15 }],
  }));

  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <Svg width="100%" height="100%" aria-hidden>
          <Ellipse cx="50%" cy="51%" rx="40%" ry="45%" fill={COLORS.brand} />
        </Svg>
      </Animated.View>
      <View>
        <Illustration name="rider" width={width} />
      </View>
    </View>
  );
}
