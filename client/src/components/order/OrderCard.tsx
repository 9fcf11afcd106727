import { getServiceGroup, type Order } from '@jekpas/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useOrderTitle } from '../../hooks/useOrderTitle';
import { joinDetails } from '../../utils/formatters';
import { createRepeatTrip, isOrderActive } from '../../utils/orders';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ServiceTile } from './ServiceTile';
import { StatusBadge } from './StatusBadge';

export function OrderCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatRupiah, formatTime } = useFormatters();
  const title = useOrderTitle(order);
  const isActive = isOrderActive(order);
  const openOrder = (): void =>
    navigation.navigate(isActive ? 'Trip' : 'OrderDetail', { orderId: order.id });
  const bookAgain = (): void => navigation.navigate('Booking', createRepeatTrip(order));
  const activeLabel = order.status === 'awaiting_payment' ? t('order.pay') : t('order.track');

  return (
    <View className="rounded-card border border-border bg-white px-4 py-1">
      <ListRow
        leading={<ServiceTile serviceGroup={getServiceGroup(order.service)} />}
        title={title}
        subtitle={joinDetails(
          formatTime(order.createdAt),
          order.item ? t(`order.itemTypes.${order.item.type}`) : formatDistance(order.routeMeters),
        )}
        trailing={
          <Text variant="label" isTabular>
            {formatRupiah(order.total)}
          </Text>
        }
        onPress={openOrder}
      />
      <View className="-mt-2 flex-row items-center justify-between gap-2">
        <StatusBadge order={order} />
        <Touchable
          onPress={isActive ? openOrder : bookAgain}
          className="-mr-1.5 min-h-12 flex-row items-center gap-1 pl-1"
        >
          <Text variant="captionBold">{isActive ? activeLabel : t('order.bookAgain')}</Text>
          <Icon name="chevron-right" color="subtle" />
        </Touchable>
      </View>
    </View>
  );
}
