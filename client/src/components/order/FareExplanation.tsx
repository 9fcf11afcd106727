import type { PricedTrip } from '@jekpas/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../Button';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextLink } from '../TextLink';
import { FareRow } from './FareRows';

function CalculationRows({ trip }: { trip: PricedTrip }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatMeters, formatRupiah } = useFormatters();
  const { tariff } = trip;

  return (
    <View role="list" className="gap-3">
      <FareRow
        label={t('order.calculation.baseFare', { distance: formatDistance(tariff.baseMeters) })}
        amount={trip.baseFare}
      />
      {trip.distanceFare > 0 && (
        <FareRow
          label={t('order.calculation.distanceFare')}
          hint={t('order.calculation.distanceFareHint', {
            distance: formatMeters(trip.routeMeters - tariff.baseMeters),
            rate: formatRupiah(tariff.farePerKm),
          })}
          amount={trip.distanceFare}
        />
      )}
      <Divider />
      <FareRow label={t('order.fare.tripFare')} amount={trip.tripFare} />
      <FareRow
        label={t('order.fare.appFee')}
        hint={t('order.calculation.appFeeHint')}
        amount={trip.appFee}
      />
      {trip.rounding > 0 && (
        <FareRow
          label={t('order.fare.rounding')}
          hint={t('order.calculation.roundingHint', { step: formatRupiah(tariff.roundingStep) })}
          amount={trip.rounding}
        />
      )}
    </View>
  );
}

/** The link "How this fare is calculated" and the sheet that it opens. */
export function FareExplanation({ trip }: { trip: PricedTrip }): ReactElement {
  const { t } = useTranslation();
  const { formatMeters, formatRupiah } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const routeDescription =
    trip.viaRoads.length > 0
      ? t('order.calculation.viaRoads', { roads: trip.viaRoads.join(', ') })
      : t('order.calculation.shortestRoute');

  return (
    <View>
      <TextLink
        icon="information-outline"
        label={t('order.calculation.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} onClose={closeSheet}>
        <Text variant="title" role="heading">
          {t('order.calculation.title')}
        </Text>
        <View className="rounded-card border border-border bg-background px-4 py-1">
          <ListRow
            leading={<IconTile icon="map-marker-distance" color="brand" backgroundColor="ink" />}
            title={t('order.calculation.byRoad', { distance: formatMeters(trip.routeMeters) })}
            subtitle={routeDescription}
          />
        </View>
        <CalculationRows trip={trip} />
        <View
          accessible
          className="flex-row items-center justify-between rounded-[20px] bg-ink px-5 py-3"
        >
          <Text variant="label" color="white">
            {t('order.fare.total')}
          </Text>
          <Text variant="headline" color="brand" isTabular>
            {formatRupiah(trip.total)}
          </Text>
        </View>
        <View className="flex-row items-center gap-3">
          <Icon name="shield-check" color="success" />
          <Text variant="caption" color="muted" className="flex-1">
            {t('order.calculation.guarantee')}
          </Text>
        </View>
        <Button label={t('common.close')} variant="secondary" onPress={closeSheet} />
      </Sheet>
    </View>
  );
}
