import { STALE_LOCATION_AGE_MS, type Order } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { usePartnerLocation } from '../../api/partnerLocation';
import { useTopicSocket } from '../../api/topicSockets';
import { Notice } from '../../components/Notice';
import { useHasPassed } from '../../hooks/useDeadline';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/formatters';
import { isOrderActive } from '../../utils/orders';

/** Says that the trip on screen is not live, and how old the partner's position is. */
export function ConnectionNotice({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isOnline = useIsOnline();
  // The socket stays open after the order has ended, because its refund comes later.
  const isDisconnected =
    useTopicSocket({ type: 'order', id: order.id }) === 'disconnected' || !isOnline;
  const location = usePartnerLocation(order);
  const isLocationStale = useHasPassed(location && Date.parse(location.at) + STALE_LOCATION_AGE_MS);
  if (!isOrderActive(order) || (!isDisconnected && !isLocationStale)) return null;

  return (
    <Notice
      tone="warning"
      icon={isDisconnected ? 'sync' : 'signal-cellular-1'}
      message={joinDetails(
        isDisconnected ? t('trip.reconnecting') : t('trip.weakSignal'),
        location && t('trip.lastPosition', { time: formatTime(location.at) }),
      )}
    />
  );
}
