import { CANCELLABLE_STATUSES, type Order } from '@jekpas/contracts';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MapPage } from '../../components/layouts/MapPage';
import { OrderLoader } from '../../components/order/OrderLoader';
import { SosButton } from '../../components/sos/SosButton';
import type { RootNavigation, ScreenProps } from '../../navigation/routes';
import { createRepeatTrip, isOrderActive, isOrderUnfulfilled } from '../../utils/orders';
import { ConnectionNotice } from './ConnectionNotice';
import { FareSummaryRow } from './FareSummaryRow';
import { PartnerCard } from './PartnerCard';
import { ShareButton } from './ShareButton';
import { TripShapes } from './TripShapes';
import { TripSheet, type TripSheetName } from './TripSheet';
import { TripStatus } from './TripStatus';
import { useTripCamera } from './useTripCamera';

function TripView({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const { path, camera, resetCamera } = useTripCamera(order);
  const [sheetName, setSheetName] = useState<TripSheetName>('qris');
  const [isSheetVisible, setIsSheetVisible] = useState(order.status === 'awaiting_payment');

  function openSheet(name: TripSheetName): void {
    setSheetName(name);
    setIsSheetVisible(true);
  }

  // A partner who ends the trip must not be able to close the customer's SOS sheet.
  const isSosOpen = isSheetVisible && sheetName === 'sos';
  const shouldShowCompletion = order.status === 'completed' && isFocused && !isSosOpen;
  useEffect(() => {
    if (shouldShowCompletion) navigation.replace('Completion', { orderId: order.id });
  }, [shouldShowCompletion, navigation, order.id]);

  function renderAction(): ReactElement | null {
    if (order.status === 'awaiting_payment') {
      return <Button label={t('payment.title')} icon="qrcode" onPress={() => openSheet('qris')} />;
    }
    if (CANCELLABLE_STATUSES.includes(order.status)) {
      return (
        <View className="flex-row gap-3">
          {order.status === 'searching' && <ShareButton orderId={order.id} />}
          <Button
            label={t('trip.cancel.button')}
            icon="close"
            variant="secondary"
            size="medium"
            className="flex-1"
            onPress={() => openSheet('cancel')}
          />
        </View>
      );
    }
    if (isOrderUnfulfilled(order)) {
      const label = order.status === 'no_partner' ? t('common.tryAgain') : t('order.bookAgain');
      const trip = { ...createRepeatTrip(order), item: order.item ?? undefined };
      return (
        <Button label={label} icon="refresh" onPress={() => navigation.replace('Booking', trip)} />
      );
    }
    return null;
  }

  return (
    <>
      <MapPage
        map={{
          camera,
          accessibilityLabel: t('order.routeMap'),
          children: <TripShapes order={order} path={path} onPartnerAppear={resetCamera} />,
        }}
        header={
          <>
            <View className="flex-row gap-2.5">
              <BackButton variant="floating" />
              <IconButton
                icon="crosshairs-gps"
                variant="floating"
                accessibilityLabel={t('trip.recenter')}
                onPress={resetCamera}
              />
            </View>
            <SosButton onPress={() => openSheet('sos')} />
          </>
        }
        footer={renderAction()}
      >
        <TripStatus order={order} />
        <ConnectionNotice order={order} />
        {isOrderActive(order) && <PartnerCard order={order} />}
        <FareSummaryRow order={order} onPress={() => openSheet('details')} />
      </MapPage>
      <TripSheet
        order={order}
        name={sheetName}
        isVisible={isSheetVisible}
        onOpen={openSheet}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function TripScreen({ route }: ScreenProps<'Trip'>): ReactElement {
  return (
    <OrderLoader orderId={route.params.orderId}>
      {(order) => <TripView order={order} />}
    </OrderLoader>
  );
}
