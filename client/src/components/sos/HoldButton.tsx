import { SECOND_MS } from '@jekpas/contracts';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { COLORS } from '../../constants/theme';
import { playImpactHaptic, playSuccessHaptic } from '../../utils/haptics';
import { Text } from '../Text';

const HOLD_DURATION_MS = 3 * SECOND_MS;
const HAPTIC_INTERVAL_MS = 500;
/** How far a finger may slip, as it does on a moving motorcycle. */
const PRESS_RETENTION_OFFSET = 80;
const SIZE = 196;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 93, strokeWidth: 10, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;
// The ring shows progress, so it also runs under reduced motion.
const RING_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function HoldButton({ onComplete }: { onComplete: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isHolding, setIsHolding] = useState(false);
  const progress = useSharedValue(0);
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - progress.get()),
  }));

  const completeHold = useEffectEvent(() => {
    setIsHolding(false);
    playSuccessHaptic();
    onComplete();
  });

  useEffect(() => {
    if (!isHolding) return;
    playImpactHaptic();
    progress.set(withTiming(1, RING_TIMING));
    const hapticInterval = setInterval(playImpactHaptic, HAPTIC_INTERVAL_MS);
    const holdTimeout = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return () => {
      clearInterval(hapticInterval);
      clearTimeout(holdTimeout);
      progress.set(0);
    };
  }, [isHolding, progress]);

  return (
    <Pressable
      role="button"
      aria-label={t('sos.send')}
      // A screen reader's double tap is deliberate enough to stand for the hold.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onComplete}
      onAccessibilityTap={onComplete}
      onPressIn={() => setIsHolding(true)}
      onPressOut={() => setIsHolding(false)}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      cancelable={false}
      className="items-center justify-center self-center"
    >
      <Svg width={SIZE} height={SIZE}>
        <G transform={`rotate(-90 ${RING.cx} ${RING.cy})`}>
          <Circle {...RING} stroke={COLORS['danger-tint']} />
          <AnimatedCircle
            {...RING}
            stroke={COLORS.danger}
            strokeDasharray={RING_LENGTH}
            animatedProps={ringProps}
          />
        </G>
      </Svg>
      <View className="absolute h-40 w-40 items-center justify-center rounded-full bg-danger">
        <Text variant="display" color="white" selectable={false}>
          SOS
        </Text>
        <Text variant="label" color="white" selectable={false}>
          {isHolding ? t('sos.keepHolding') : t('sos.hold')}
        </Text>
      </View>
    </Pressable>
  );
}
