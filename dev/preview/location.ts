import type { LocationService, LocationStatus } from '@jekpas/client/src/adapters/location';
import { coordinatesQuerySchema, type Coordinates } from '@jekpas/contracts';

import { fetchServedMap } from '../app/servedMap';

const STATUS_KEY = 'jekpas.locationStatus';
const STATUSES: LocationStatus[] = ['undetermined', 'denied', 'disabled', 'granted'];

/**
 * A location service controlled by query parameters:
 * - `location` sets the initial `LocationStatus`.
 * - `permission=denied` refuses the permission request.
 * - `lat` and `lng` set the position.
 */
export function createUrlLocationService(parameters: URLSearchParams): LocationService {
  const initialStatus = parameters.get('location') ?? localStorage.getItem(STATUS_KEY);
  const urlPosition = coordinatesQuerySchema.safeParse(Object.fromEntries(parameters)).data;
  let status = STATUSES.find((candidate) => candidate === initialStatus) ?? 'undetermined';

  async function getCurrentPosition(): Promise<Coordinates> {
    if (status !== 'granted') throw new Error(`Location status is ${status}, expected granted`);
    return urlPosition ?? (await fetchServedMap()).defaultPosition;
  }

  return {
    getStatus: async () => status,
    async requestPermission() {
      if (status !== 'undetermined') return status;
      status = parameters.get('permission') === 'denied' ? 'denied' : 'granted';
      localStorage.setItem(STATUS_KEY, status);
      return status;
    },
    openSettings: async (reason) => console.info(`SETTINGS ${reason}`),
    getCurrentPosition,
    getLastKnownPosition: () => getCurrentPosition().catch(() => null),
    startBackgroundUpdates: async () => {},
    stopBackgroundUpdates: async () => {},
  };
}
