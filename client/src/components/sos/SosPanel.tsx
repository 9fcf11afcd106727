import type { Order } from '@jekpas/contracts';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { usePartnerLocation } from '../../api/partnerLocation';
import { getServerTime } from '../../api/serverClock';
import { raiseSosAlert, useSosDeliveries, type SosDelivery } from '../../api/sos';
import { TONES } from '../../constants/theme';
import { useAdapters } from '../../context/AdaptersContext';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { Button } from '../Button';
import { IconTile, type IconTileProps } from '../IconTile';
import { Text } from '../Text';
import { HoldButton } from './HoldButton';

/** 112 is not active in every regency, so the direct numbers are offered too. */
const EMERGENCY_NUMBERS = { national: '112', police: '110', ambulance: '119' };

const STATUS_TILES: Record<SosDelivery['status'], IconTileProps> = {
  sending: { icon: 'send', ...TONES.info },
  queued: { icon: 'wifi-off', ...TONES.warning },
  sent: { icon: 'shield-check', ...TONES.success },
};

function EmergencyCallButtons(): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  return (
    <View className="gap-3">
      <Button
        label={t('sos.call.national', { number: EMERGENCY_NUMBERS.national })}
        icon="phone"
        onPress={() => sharing.openDialer(EMERGENCY_NUMBERS.national)}
      />
      <View className="flex-row gap-3">
        {(['police', 'ambulance'] as const).map((service) => (
          <Button
            key={service}
            label={t(`sos.call.${service}`, { number: EMERGENCY_NUMBERS[service] })}
            variant="secondary"
            size="medium"
            className="flex-1"
            onPress={() => sharing.openDialer(EMERGENCY_NUMBERS[service])}
          />
        ))}
      </View>
    </View>
  );
}

/** The content of the SOS sheet. */
export function SosPanel({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const devicePosition = useDevicePosition();
  const partnerLocation = usePartnerLocation(order);
  const deliveries = useSosDeliveries();
  // A reopened sheet follows the order's unsent alert, or else can raise a new one.
  const [alertId] = useState(
    () =>
      deliveries.find(({ alert, status }) => alert.orderId === order.id && status !== 'sent')?.alert
        .id ?? randomUUID(),
  );
  const status = deliveries.find(({ alert }) => alert.id === alertId)?.status ?? 'idle';

  function raiseAlert(): void {
    const { lat, lng } = devicePosition ?? partnerLocation ?? order.pickup;
    raiseSosAlert(
      { id: alertId, orderId: order.id, lat, lng, at: new Date(getServerTime()).toISOString() },
      isOnline,
    );
  }

  return (
    <>
      <View className="items-center gap-1" aria-live="assertive">
        {status !== 'idle' && (
          <View className="mb-2 mt-3">
            <IconTile size="large" {...STATUS_TILES[status]} />
          </View>
        )}
        <Text variant="title" role="heading" className="text-center">
          {t(`sos.${status}.title`)}
        </Text>
        <Text color="muted" className="mb-1 text-center">
          {t(`sos.${status}.message`)}
        </Text>
      </View>
      {status === 'idle' && <HoldButton onComplete={raiseAlert} />}
      <EmergencyCallButtons />
    </>
  );
}
