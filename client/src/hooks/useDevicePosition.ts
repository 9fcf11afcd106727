import type { Coordinates } from '@jekpas/contracts';
import { useEffect, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { useLocationStatus } from './useLocationStatus';

/** Returns the last known position, then one new fix. Null until either arrives, which may be never. */
export function useDevicePosition(): Coordinates | null {
  const { location } = useAdapters();
  const { status } = useLocationStatus();
  const [lastKnownPosition, setLastKnownPosition] = useState<Coordinates | null>(null);
  const [currentPosition, setCurrentPosition] = useState<Coordinates | null>(null);

  useEffect(() => {
    if (status !== 'granted') return;
    location.getLastKnownPosition().then(setLastKnownPosition, () => setLastKnownPosition(null));
    location.getCurrentPosition().then(setCurrentPosition, () => setCurrentPosition(null));
  }, [location, status]);

  return currentPosition ?? lastKnownPosition;
}
