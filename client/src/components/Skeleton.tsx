import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '../hooks/useLoopProgress';
import { ListCard } from './Card';

const FADE_PERIOD_MS = 1400;

/** Fades its `SkeletonBlock` children in and out, and announces them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const progress = useLoopProgress(FADE_PERIOD_MS);
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 0.5, 1]),
  }));

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`rounded-xl bg-ink/10 ${className}`} />;
}

export function RowSkeleton(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <SkeletonBlock className="h-11 w-11" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-3.5 w-3/5" />
        <SkeletonBlock className="h-3 w-2/5" />
      </View>
    </View>
  );
}

export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_value, index) => (
          <RowSkeleton key={index} />
        ))}
      </ListCard>
    </Skeleton>
  );
}
