import type { Order } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PaymentBadge } from '../../components/order/PaymentBadge';
import { PAY_METHOD_ICONS } from '../../constants/icons';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/formatters';

export function FareSummaryRow({
  order,
  onPress,
}: {
  order: Order;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatRupiah } = useFormatters();
  return (
    <View className="-mb-3 -mt-2">
      <ListRow
        leading={<IconTile icon={PAY_METHOD_ICONS[order.payMethod]} />}
        title={formatRupiah(order.total)}
        subtitle={joinDetails(t('order.fare.fixedFare'), formatDistance(order.routeMeters))}
        trailing={
          <View className="-mx-1.5 max-w-[46%] flex-row items-center">
            <PaymentBadge order={order} />
            <Icon name="chevron-right" color="subtle" />
          </View>
        }
        onPress={onPress}
      />
    </View>
  );
}
