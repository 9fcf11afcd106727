import { serviceGroupSchema, type ServiceGroup } from '@jekpas/contracts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOrderHistory } from '../../api/orders';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Text } from '../../components/Text';
import { OrderCardSkeleton } from './OrderCardSkeleton';
import { OrderList } from './OrderList';

const FILTERS = [undefined, ...serviceGroupSchema.options];

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const [serviceGroup, setServiceGroup] = useState<ServiceGroup>();
  const history = useOrderHistory(serviceGroup);

  const emptyState = serviceGroup ? (
    <EmptyState
      illustration="search"
      title={t(`activity.emptyFilter.${serviceGroup}`)}
      message={t('activity.emptyFilterMessage')}
      action={{ label: t('activity.showAll'), onPress: () => setServiceGroup(undefined) }}
    />
  ) : (
    <EmptyState
      illustration="receipt"
      title={t('activity.emptyTitle')}
      message={t('activity.emptyMessage')}
      action={{
        label: t('activity.startBooking'),
        icon: 'moped',
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
      }}
    />
  );

  return (
    <View className="flex-1 bg-background px-5" style={{ paddingTop: top }}>
      <Text variant="headline" role="heading" className="mt-3">
        {t('common.tabs.Activity')}
      </Text>
      <View role="radiogroup" className="-mx-5">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-5 py-2.5"
        >
          {FILTERS.map((filter) => (
            <Chip
              key={filter ?? 'all'}
              label={filter ? t(`order.services.${filter}`) : t('activity.all')}
              isSelected={filter === serviceGroup}
              onPress={() => setServiceGroup(filter)}
            />
          ))}
        </ScrollView>
      </View>
      {history.data?.length ? (
        <OrderList key={serviceGroup} orders={history.data} history={history} />
      ) : (
        <ScrollView contentContainerClassName="grow">
          <QueryContent query={history} skeleton={<OrderCardSkeleton cardCount={3} />}>
            {() => emptyState}
          </QueryContent>
        </ScrollView>
      )}
    </View>
  );
}
