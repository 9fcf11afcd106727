import { SECOND_MS, type Order } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePartnerLocation } from '../../api/partnerLocation';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

/** Keeps the bar of a stage that has just begun visible. */
const MIN_STAGE_PROGRESS = 0.1;

export function ArrivalEstimate({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const location = usePartnerLocation(order);
  if (!location || location.etaSeconds === null) return null;

  return (
    <View accessible className="items-center rounded-control bg-brand px-3.5 py-1.5">
      <Text variant="heading">{formatDuration(location.etaSeconds)}</Text>
      <Text variant="footnoteBold" isTabular>
        {t('trip.arrivalTime', {
          time: formatTime(Date.parse(location.at) + location.etaSeconds * SECOND_MS),
        })}
      </Text>
    </View>
  );
}

/** Three bars: the search, the way to the pickup, and the way to the destination. */
export function TripProgress({ order }: { order: Order }): ReactElement {
  const etaSeconds = usePartnerLocation(order)?.etaSeconds ?? order.durationSeconds;
  const progress = Math.max(MIN_STAGE_PROGRESS, 1 - etaSeconds / order.durationSeconds);
  const stageProgress = order.status === 'picked_up' ? [1, 1, progress] : [1, progress, 0];

  return (
    <View aria-hidden className="flex-row gap-1.5">
      {stageProgress.map((fraction, index) => (
        <View key={index} className="h-1.5 flex-1 overflow-hidden rounded-full bg-border">
          <View className="h-full bg-ink" style={{ width: `${fraction * 100}%` }} />
        </View>
      ))}
    </View>
  );
}
