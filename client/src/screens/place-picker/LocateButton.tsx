import type { Coordinates } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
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
    <IconButton
      icon="crosshairs-gps"
      variant="floating"
      accessibilityLabel={t('picker.useMyLocation')}
      onPress={status === 'granted' ? locateDevice : enableLocation}
    />
  );
}
