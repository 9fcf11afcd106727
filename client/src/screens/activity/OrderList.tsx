import type { Order, Timestamp } from '@jekpas/contracts';
import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { getServerTime } from '../../api/serverClock';
import { Notice } from '../../components/Notice';
import { OrderCard } from '../../components/order/OrderCard';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/formatters';
import { OrderCardSkeleton } from './OrderCardSkeleton';

interface OrderListProps {
  orders: Order[];
  history: UseInfiniteQueryResult<Order[]>;
}

function DayHeading({ time }: { time: Timestamp }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const recentDayNames = [t('activity.today'), t('activity.yesterday')];
  return (
    <Text variant="captionBold" color="muted" role="heading" className="mb-2">
      {recentDayNames[differenceInCalendarDays(getServerTime(), time)] ?? formatDate(time)}
    </Text>
  );
}

export function OrderList({ orders, history }: OrderListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { dataUpdatedAt, hasNextPage, isError, isFetching, isFetchingNextPage } = history;

  async function refreshOrders(): Promise<void> {
    setIsRefreshing(true);
    await history.refetch();
    setIsRefreshing(false);
  }

  function renderOrder({ item, index }: { item: Order; index: number }): ReactElement {
    const previousOrder = orders[index - 1];
    const startsDay = !previousOrder || !isSameDay(previousOrder.createdAt, item.createdAt);
    return (
      <View className="pb-3">
        {startsDay && <DayHeading time={item.createdAt} />}
        <OrderCard order={item} />
      </View>
    );
  }

  return (
    <View className="flex-1 gap-3">
      {(!isOnline || isError) && (
        <Notice
          tone="info"
          icon="history"
          message={t('activity.cached', {
            time: joinDetails(formatDate(dataUpdatedAt), formatTime(dataUpdatedAt)),
          })}
          action={isOnline ? { label: t('common.tryAgain'), onPress: refreshOrders } : undefined}
        />
      )}
      <FlashList
        data={orders}
        keyExtractor={(order) => order.id}
        renderItem={renderOrder}
        refreshing={isRefreshing && isOnline}
        onRefresh={refreshOrders}
        onEndReached={() => hasNextPage && !isFetching && history.fetchNextPage()}
        ListFooterComponent={isFetchingNextPage ? <OrderCardSkeleton cardCount={1} /> : null}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}
