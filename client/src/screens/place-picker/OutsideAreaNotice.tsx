import { measureDistanceMeters, type Coordinates } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServiceAreas } from '../../api/places';
import { Notice } from '../../components/Notice';

interface OutsideAreaNoticeProps {
  position: Coordinates;
  onShowArea: (center: Coordinates) => void;
}

export function OutsideAreaNotice({ position, onShowArea }: OutsideAreaNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { data: areas = [] } = useServiceAreas();
  const [nearestArea] = [...areas].sort(
    (first, second) =>
      measureDistanceMeters(position, first.center) -
      measureDistanceMeters(position, second.center),
  );

  return (
    <Notice
      tone="danger"
      icon="map-marker-off"
      title={t('errors.outside_service_area')}
      message={t('picker.outsideArea')}
      action={
        nearestArea && {
          label: t('picker.showArea'),
          onPress: () => onShowArea(nearestArea.center),
        }
      }
    />
  );
}
