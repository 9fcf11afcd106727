import type { TripPoint } from '@jekpas/contracts';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PointIcon } from '../../components/order/PointIcon';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { Pin } from './usePin';

function PinDescription({ pin: { status, place } }: { pin: Pin }): ReactElement {
  const { t } = useTranslation();

  if (status === 'unset') return <Text color="muted">{t('picker.unset')}</Text>;
  if (!place) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-3.5 w-3/5" />
        <SkeletonBlock className="mt-2 h-3 w-4/5" />
      </Skeleton>
    );
  }
  return (
    <View accessible aria-live="polite">
      <Text variant="label" numberOfLines={1}>
        {place.label || t('common.pinnedPoint')}
      </Text>
      {place.nearbyName ? (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {t('order.near', { name: place.nearbyName })}
        </Text>
      ) : null}
    </View>
  );
}

interface PinSummaryProps {
  pin: Pin;
  point: TripPoint;
  /** Shown at the right edge. */
  action?: ReactNode;
}

/** Has one height in every status, so that the map does not shift under a moving finger. */
export function PinSummary({ pin, point, action }: PinSummaryProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-2.5">
      <PointIcon point={point} />
      <View className="flex-1">
        <PinDescription pin={pin} />
      </View>
      {action}
    </View>
  );
}
