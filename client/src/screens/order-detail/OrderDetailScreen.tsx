import { getServiceGroup, type Order } from '@jekpas/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/layouts/Page';
import { FareExplanation } from '../../components/order/FareExplanation';
import { GivenRating } from '../../components/order/GivenRating';
import { OrderLoader } from '../../components/order/OrderLoader';
import { PartnerRow } from '../../components/order/PartnerRow';
import { ProofPhoto } from '../../components/order/ProofPhoto';
import { Receipt } from '../../components/order/Receipt';
import { RouteShapes } from '../../components/order/RouteShapes';
import { ServiceTile } from '../../components/order/ServiceTile';
import { StatusBadge } from '../../components/order/StatusBadge';
import { TripPointsCard } from '../../components/order/TripPointsCard';
import { Section } from '../../components/Section';
import { useAdapters } from '../../context/AdaptersContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useOrderTitle } from '../../hooks/useOrderTitle';
import { useRouteView } from '../../hooks/useRouteView';
import type { ScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/formatters';
import { canRateOrder, createRepeatTrip } from '../../utils/orders';
import { StatusHistory } from './StatusHistory';

function RouteMap({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters().map;
  const { path, camera } = useRouteView(order.pickup, order.dropoff, order.routePolyline);
  return (
    <View className="h-56 items-start overflow-hidden rounded-card border border-border p-3">
      <MapView
        camera={camera}
        padding={{ top: 24, bottom: 0 }}
        accessibilityLabel={t('order.routeMap')}
        isInteractive={false}
      >
        <RouteShapes pickup={order.pickup} dropoff={order.dropoff} path={path} />
      </MapView>
      <StatusBadge order={order} />
    </View>
  );
}

function OrderDetailView({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const isOnline = useIsOnline();

  return (
    <Page
      title={useOrderTitle(order)}
      subtitle={joinDetails(formatDate(order.createdAt), formatTime(order.createdAt))}
      action={<ServiceTile serviceGroup={getServiceGroup(order.service)} />}
      footer={
        <Button
          label={t('order.bookAgain')}
          icon="refresh"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Booking', createRepeatTrip(order))}
        />
      }
    >
      <RouteMap order={order} />
      <TripPointsCard order={order} />
      <Section title={t('activity.detail.fare')}>
        <Card className="gap-2">
          <Receipt order={order} />
          <FareExplanation trip={order} />
        </Card>
      </Section>
      {order.proofPhotoUrl && <ProofPhoto path={order.proofPhotoUrl} />}
      {order.partner && (
        <Section title={t('activity.detail.partner')}>
          <Card className="gap-3">
            <PartnerRow partner={order.partner} />
            {order.rating && <GivenRating rating={order.rating} />}
            {canRateOrder(order) && (
              <Button
                label={t('activity.detail.rate')}
                icon="star"
                variant="brand"
                size="medium"
                onPress={() => navigation.navigate('Completion', { orderId: order.id })}
              />
            )}
          </Card>
        </Section>
      )}
      <Section title={t('activity.detail.history')}>
        <Card>
          <StatusHistory order={order} />
        </Card>
      </Section>
    </Page>
  );
}

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactElement {
  return (
    <OrderLoader orderId={route.params.orderId}>
      {(order) => <OrderDetailView order={order} />}
    </OrderLoader>
  );
}
