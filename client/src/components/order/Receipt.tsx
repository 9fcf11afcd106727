import type { Order } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { DashedDivider } from '../Divider';
import { Text } from '../Text';
import { FareRows } from './FareRows';
import { PaymentBadge } from './PaymentBadge';

export function Receipt({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatRupiah } = useFormatters();
  const total = formatRupiah(order.total);

  return (
    <View className="gap-2">
      <FareRows trip={order} />
      <DashedDivider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <PaymentBadge order={order} />
        <Text variant="headline" isTabular aria-label={`${t('order.fare.total')} ${total}`}>
          {total}
        </Text>
      </View>
    </View>
  );
}
