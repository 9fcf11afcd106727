import { getServiceGroup, type PayMethod, type Service, type TripPoint } from '@jekpas/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { hasErrorCode } from '../../api/errors';
import { useCreateOrder } from '../../api/orders';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { MapPage } from '../../components/layouts/MapPage';
import { ErrorNotice } from '../../components/Notice';
import { RouteShapes } from '../../components/order/RouteShapes';
import { TripPointRow } from '../../components/order/TripPointRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useRouteView } from '../../hooks/useRouteView';
import type { ScreenProps } from '../../navigation/routes';
import { playSuccessHaptic } from '../../utils/haptics';
import { DeliveryDetails } from './DeliveryDetails';
import { FareCard, FareCardSkeleton } from './FareCard';
import { PayMethodChoice } from './PayMethodChoice';
import { QuoteFailure, QuoteOffline } from './QuoteFailure';
import { RecalculationNotice } from './RecalculationNotice';
import { RouteSummary } from './RouteSummary';
import { useLockedQuote } from './useLockedQuote';

const TRIP_POINTS: TripPoint[] = ['pickup', 'dropoff'];
/** The end of a school trip that is the school, and so cannot be changed. */
const SCHOOL_POINTS: Partial<Record<Service, TripPoint>> = {
  school_depart: 'dropoff',
  school_return: 'pickup',
};

function isQuoteUnusable(error: Error | null): boolean {
  return hasErrorCode(error, 'quote_expired', 'quote_not_found');
}

export function BookingScreen({ navigation, route }: ScreenProps<'Booking'>): ReactElement {
  const trip = route.params;
  const { service, pickup, dropoff, childId, item } = trip;
  const { t } = useTranslation();
  const { formatRupiah } = useFormatters();
  const isOnline = useIsOnline();
  const { query, previousTotal, hasTotalChanged, acceptTotal, recalculateQuote } = useLockedQuote({
    service,
    pickup,
    dropoff,
  });
  const quote = query.data;
  const { path, camera } = useRouteView(pickup, dropoff, quote?.routePolyline);
  const orderCreation = useCreateOrder();
  const [isEditingItem, setIsEditingItem] = useState(false);
  const [preferredMethod, setPreferredMethod] = useState<PayMethod>('qris');
  const payMethod = quote?.payMethods.includes(preferredMethod) ? preferredMethod : 'qris';

  function changePoint(
    point: TripPoint = service === 'school_depart' ? 'pickup' : 'dropoff',
  ): void {
    if (orderCreation.isPending) return;
    orderCreation.reset();
    navigation.navigate('ChangePoint', { trip, point });
  }

  function bookTrip(): void {
    if (!quote) return;
    if (service === 'delivery' && !item) return setIsEditingItem(true);
    orderCreation.mutate(
      { quoteId: quote.id, payMethod, item, childId },
      {
        onSuccess: ({ id: orderId }) => {
          playSuccessHaptic();
          navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'Trip', params: { orderId } }] });
        },
        onError: (error) => isQuoteUnusable(error) && recalculateQuote(),
      },
    );
  }

  function renderFare(): ReactElement {
    if (quote) return <FareCard quote={quote} />;
    if (query.isPaused) return <QuoteOffline />;
    if (query.error)
      return (
        <QuoteFailure error={query.error} onRetry={query.refetch} onChangePoint={changePoint} />
      );
    return <FareCardSkeleton />;
  }

  return (
    <MapPage
      map={{
        camera,
        accessibilityLabel: t('order.routeMap'),
        children: <RouteShapes pickup={pickup} dropoff={dropoff} path={path} />,
      }}
      header={
        <>
          <BackButton variant="floating" />
          {quote && <RouteSummary route={quote} />}
        </>
      }
      footer={
        <>
          {quote && previousTotal !== undefined && (
            <RecalculationNotice previousTotal={previousTotal} total={quote.total} />
          )}
          {!isQuoteUnusable(orderCreation.error) && <ErrorNotice error={orderCreation.error} />}
          {quote && !hasTotalChanged && (
            <PayMethodChoice
              payMethods={quote.payMethods}
              selectedMethod={payMethod}
              onSelect={setPreferredMethod}
            />
          )}
          <Button
            label={
              hasTotalChanged
                ? t('booking.acceptTotal')
                : t(`booking.book.${getServiceGroup(service)}`)
            }
            variant={hasTotalChanged ? 'brand' : 'primary'}
            detail={quote && formatRupiah(quote.total)}
            isDisabled={!quote || !isOnline}
            isLoading={orderCreation.isPending}
            onPress={hasTotalChanged ? acceptTotal : bookTrip}
          />
        </>
      }
    >
      <View className="-my-1.5">
        {TRIP_POINTS.map((point) => (
          <TripPointRow
            key={point}
            point={point}
            place={trip[point]}
            onPress={point === SCHOOL_POINTS[service] ? undefined : () => changePoint(point)}
          />
        ))}
        {service === 'delivery' && (
          <DeliveryDetails
            item={item}
            isEditing={isEditingItem}
            onEditingChange={setIsEditingItem}
            onItemChange={(changedItem) => navigation.setParams({ item: changedItem })}
          />
        )}
      </View>
      {renderFare()}
    </MapPage>
  );
}
