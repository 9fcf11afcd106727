import { useQuery } from '@tanstack/react-query';

import type { LocationStatus } from '../adapters/location';
import { useAdapters } from '../context/AdaptersContext';

interface LocationAccess {
  /** Undefined until the phone has answered. */
  status: LocationStatus | undefined;
  /** Asks for permission, or opens the settings that block location. */
  enableLocation: () => Promise<void>;
}

/** The status is read again whenever the app returns to the foreground, as it does from settings. */
export function useLocationStatus(): LocationAccess {
  const { location } = useAdapters();
  const { data: status, refetch } = useQuery({
    queryKey: ['locationStatus'],
    queryFn: () => location.getStatus(),
    networkMode: 'always',
  });

  async function enableLocation(): Promise<void> {
    if (status === 'denied' || status === 'disabled') await location.openSettings(status);
    else await location.requestPermission();
    await refetch();
  }

  return { status, enableLocation };
}
