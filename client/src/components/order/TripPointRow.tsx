import type { Place, TripPoint } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPlaceName } from '../../hooks/useGetPlaceName';
import { CompactRow } from '../CompactRow';
import { PointIcon } from './PointIcon';

interface TripPointRowProps {
  point: TripPoint;
  place: Place;
  onPress?: () => void;
}

export function TripPointRow({ point, place, onPress }: TripPointRowProps): ReactElement {
  const { t } = useTranslation();
  const name = useGetPlaceName()(place);
  const detail = place.landmarkNote || (name !== place.label && place.label) || place.nearbyName;
  const purpose = onPress ? t(`order.changePoint.${point}`) : t(`order.points.${point}`);

  return (
    <CompactRow
      icon={<PointIcon point={point} />}
      title={name}
      detail={detail}
      accessibilityLabel={detail ? `${purpose}: ${name}, ${detail}` : `${purpose}: ${name}`}
      onPress={onPress}
    />
  );
}
