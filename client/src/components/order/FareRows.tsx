import type { PricedTrip } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { Text } from '../Text';

interface FareRowProps {
  label: string;
  hint?: string;
  amount: number;
}

export function FareRow({ label, hint, amount }: FareRowProps): ReactElement {
  const { formatRupiah } = useFormatters();
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="flex-1">
        <Text>{label}</Text>
        {hint && (
          <Text variant="footnote" color="muted">
            {hint}
          </Text>
        )}
      </View>
      <Text variant="label" isTabular>
        {formatRupiah(amount)}
      </Text>
    </View>
  );
}

/** The rows that add up to the total of a quote or an order. */
export function FareRows({ trip }: { trip: PricedTrip }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <View role="list" className="gap-1">
      <FareRow
        label={`${t('order.fare.tripFare')} · ${formatDistance(trip.routeMeters)}`}
        amount={trip.tripFare}
      />
      <FareRow label={t('order.fare.appFee')} amount={trip.appFee} />
      {trip.rounding > 0 && <FareRow label={t('order.fare.rounding')} amount={trip.rounding} />}
    </View>
  );
}
