import type { Coordinates } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapButton } from '../../components/layouts/MapPage';
import { useAdapters } from '../../context/AdaptersContext';
import { useShowToast } from '../../context/ToastContext';
import { useLocationStatus } from '../../hooks/useLocationStatus';

export function LocateButton({
  onLocate,
}: {
  onLocate: (position: Coordinates) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const showToast = useShowToast();
  const { status, enableLocation } = useLocationStatus();

  // The picker asked for a fix when it opened. Waiting for another could move the pin much later.
  async function locateDevice(): Promise<void> {
    const position = await location.getLastKnownPosition();
    if (position) onLocate(position);
    else showToast(t('picker.positionUnknown'), 'error');
  }

  return (
    <MapButton
      accessibilityLabel={t('picker.useMyLocation')}
      onPress={status === 'granted' ? locateDevice : enableLocation}
    />
  );
}
