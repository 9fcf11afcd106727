import { getRemainingPath, type Coordinates, type Order } from '@jekpas/contracts';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartnerLocation } from '../../api/partnerLocation';
import { RouteShapes } from '../../components/order/RouteShapes';
import { useAdapters } from '../../context/AdaptersContext';
import { isPartnerEnRoute } from '../../utils/orders';

interface TripShapesProps {
  order: Order;
  path: Coordinates[];
  /** Called when the partner's first position is drawn. */
  onPartnerAppear: () => void;
}

export function TripShapes({ order, path, onPartnerAppear }: TripShapesProps): ReactElement {
  const { t } = useTranslation();
  const { MapMarker } = useAdapters().map;
  const location = usePartnerLocation(order);
  const hasPartner = location !== null && isPartnerEnRoute(order);
  const reportAppearance = useEffectEvent(onPartnerAppear);

  useEffect(() => {
    if (hasPartner) reportAppearance();
  }, [hasPartner]);

  return (
    <>
      {hasPartner && order.status === 'picked_up' ? (
        <RouteShapes dropoff={order.dropoff} path={getRemainingPath(path, location)} />
      ) : (
        <RouteShapes pickup={order.pickup} dropoff={order.dropoff} path={path} />
      )}
      {hasPartner && (
        <MapMarker
          kind="partner"
          position={location}
          accessibilityLabel={t('trip.partnerMarker')}
        />
      )}
    </>
  );
}
