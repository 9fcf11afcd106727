import { getServiceGroup } from '@jekpas/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFrequentTrips } from '../../api/orders';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { Illustration } from '../../components/illustrations/Illustration';
import { ListRow } from '../../components/ListRow';
import { ServiceTile } from '../../components/order/ServiceTile';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetPlaceName } from '../../hooks/useGetPlaceName';
import { joinDetails } from '../../utils/formatters';
import { createRepeatTrip } from '../../utils/orders';

function AddressTip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Text color="muted" className="-mt-1 mb-1">
        {t('home.noFrequentTrips')}
      </Text>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Illustration name="house" width={112} />
          <View className="flex-1 gap-0.5">
            <Text variant="label">{t('home.tip.title')}</Text>
            <Text variant="caption" color="muted">
              {t('home.tip.message')}
            </Text>
          </View>
        </View>
        <Button
          label={t('account.addresses.add')}
          icon="bookmark-plus-outline"
          variant="secondary"
          size="medium"
          onPress={() => navigation.navigate('AddressEditor', {})}
        />
      </Card>
    </>
  );
}

export function FrequentTrips(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const getPlaceName = useGetPlaceName();
  const query = useFrequentTrips();

  return (
    <Section title={t('home.frequentTrips')}>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(trips) =>
          trips.length === 0 ? (
            <AddressTip />
          ) : (
            <ListCard>
              {trips.map((trip) => (
                <ListRow
                  key={trip.lastOrderId}
                  leading={<ServiceTile serviceGroup={getServiceGroup(trip.service)} />}
                  title={getPlaceName(trip.dropoff)}
                  subtitle={joinDetails(
                    t('home.fromPlace', { place: getPlaceName(trip.pickup) }),
                    formatDistance(trip.routeMeters),
                  )}
                  onPress={() => navigation.navigate('Booking', createRepeatTrip(trip))}
                />
              ))}
            </ListCard>
          )
        }
      </QueryContent>
    </Section>
  );
}
