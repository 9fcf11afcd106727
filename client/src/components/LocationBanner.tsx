import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationStatus } from '../hooks/useLocationStatus';
import { Notice } from './Notice';

/** Offers a way to enable location. Renders nothing while location works. */
export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { status, enableLocation } = useLocationStatus();
  if (status === undefined || status === 'granted') return null;

  return (
    <Notice
      tone="warning"
      icon="map-marker-off"
      title={t(`location.banner.${status}.title`)}
      message={t('location.banner.message')}
      action={{ label: t(`location.banner.${status}.action`), onPress: enableLocation }}
    />
  );
}
