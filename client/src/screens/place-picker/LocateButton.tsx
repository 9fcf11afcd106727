import type { Coordinates } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useAdapters } from '../../context/AdaptersContext';
import { useShowToast } from '../../context/ToastContext';
import { useLocationStatus } from '../../hooks/useLocationStatus';

const FIX_TIMEOUT_MS = 3000;

export function LocateButton({
  onLocate,
}: {
  onLocate: (position: Coordinates) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const showToast = useShowToast();
  const { status, enableLocation } = useLocationStatus();

  async function locateDevice(): Promise<void> {
    // A fix that arrived much later would move a pin that the customer has set meanwhile.
    const timeout = new Promise<null>((resolve) => setTimeout(resolve, FIX_TIMEOUT_MS, null));
    const position =
      (await location.getLastKnownPosition()) ??
      (await Promise.race([location.getCurrentPosition().catch(() => null), timeout]));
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
