import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Runs from 0 to 1 once in each period. Reanimated stops it if the phone asks for reduced motion. */
export function useLoopProgress(periodMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: periodMs, easing: Easing.linear }), -1));
  }, [progress, periodMs]);
  return progress;
}
