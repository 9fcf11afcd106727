import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsInForeground } from '../api/connectivity';
import { useAdapters } from '../context/AdaptersContext';
import { useLocationStatus } from '../hooks/useLocationStatus';

/** Keeps the position that SOS sends current during the customer's own ride. */
export function useBackgroundLocation(isRiding: boolean): void {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const isInForeground = useIsInForeground();
  const shouldTrack = useLocationStatus().status === 'granted' && isRiding;

  useEffect(() => {
    if (!shouldTrack || !isInForeground) return;
    const notification = {
      title: t('notifications.tracking.title'),
      body: t('notifications.tracking.body'),
    };
    // It fails if the app has just left the foreground. The next return runs this effect again.
    location.startBackgroundUpdates(notification).catch(() => undefined);
  }, [location, shouldTrack, isInForeground, t]);

  useEffect(() => {
    const stopUpdates = (): void => void location.stopBackgroundUpdates();
    // The system resumes updates after a relaunch, even if the ride has ended meanwhile.
    if (!shouldTrack) stopUpdates();
    return shouldTrack ? stopUpdates : undefined;
  }, [location, shouldTrack]);
}
