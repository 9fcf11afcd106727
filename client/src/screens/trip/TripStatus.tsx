import { getServiceGroup, type Order } from '@jekpas/contracts';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountdownBadge } from '../../components/CountdownBadge';
import { Illustration } from '../../components/illustrations/Illustration';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetPlaceName } from '../../hooks/useGetPlaceName';
import { getRefundState, hasPaymentLapsed, isPartnerEnRoute } from '../../utils/orders';
import { ArrivalEstimate, TripProgress } from './ArrivalEstimate';
import { SearchPulse } from './SearchPulse';

const ILLUSTRATION_WIDTH = 160;

interface IllustratedStatusProps {
  picture: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

function IllustratedStatus({
  picture,
  title,
  message,
  children,
}: IllustratedStatusProps): ReactElement {
  return (
    <View className="items-center gap-1">
      {picture}
      <Text variant="title" role="heading" aria-live="polite" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="mb-1 text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}

function EnRouteStatus({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const getPlaceName = useGetPlaceName();
  const isPickedUp = order.status === 'picked_up';
  const place = getPlaceName(isPickedUp ? order.dropoff : order.pickup);
  const name = order.childNickname;

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="title" role="heading" aria-live="polite">
            {t(`order.statuses.${order.status}`)}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {name && isPickedUp
              ? t('trip.takingChild', { name, place })
              : t('trip.headingTo', { place })}
          </Text>
        </View>
        <ArrivalEstimate order={order} />
      </View>
      <TripProgress order={order} />
    </View>
  );
}

function EndedStatus({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatRupiah } = useFormatters();
  const cancelReason = hasPaymentLapsed(order) ? 'paymentLapsed' : 'cancelled';
  const reason = order.status === 'no_partner' ? 'noPartner' : cancelReason;
  const refundState = getRefundState(order) ?? 'notCharged';

  return (
    <IllustratedStatus
      picture={
        <Illustration
          name={reason === 'paymentLapsed' ? 'hourglass' : 'parkedScooter'}
          width={ILLUSTRATION_WIDTH}
        />
      }
      title={t(`trip.ended.${reason}.title`)}
      message={`${t(`trip.ended.${reason}.message`)} ${t(`trip.refund.${refundState}`, { amount: formatRupiah(order.total) })}`}
    />
  );
}

export function TripStatus({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const { status, deadlineAt } = order;

  if (status === 'completed') return null;
  if (isPartnerEnRoute(order)) return <EnRouteStatus order={order} />;
  if (!deadlineAt) return <EndedStatus order={order} />;

  const isSearching = status === 'searching';
  return (
    <IllustratedStatus
      picture={
        isSearching ? (
          <SearchPulse width={ILLUSTRATION_WIDTH} />
        ) : (
          <Illustration name="hourglass" width={ILLUSTRATION_WIDTH} />
        )
      }
      title={t(`order.statuses.${status}`)}
      message={
        isSearching
          ? t(`trip.searching.${getServiceGroup(order.service)}`)
          : t('trip.awaitingPayment')
      }
    >
      <CountdownBadge
        tone="warning"
        icon="timer-outline"
        deadline={deadlineAt}
        formatLabel={(time) => t('trip.timeLeft', { time })}
      />
    </IllustratedStatus>
  );
}
