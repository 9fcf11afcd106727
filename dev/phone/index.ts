import { nativeAdapters } from '@jekpas/client/src/adapters/native';
import { registerApp } from '@jekpas/client/src/registerApp';
import Constants from 'expo-constants';

import { createFakePushService } from '../app/fakePushService';
import { fetchServedMap } from '../app/servedMap';
import { SampleTownMapView } from './SampleTownMapView';

const { map, location } = nativeAdapters;
// The API runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

/** No phone is in the sample town, so its position there is simulated. */
async function getSimulatedPosition(): ReturnType<typeof location.getLastKnownPosition> {
  const { isSampleTown, defaultPosition } = await fetchServedMap();
  return isSampleTown ? defaultPosition : null;
}

registerApp(`http://${hostname}:${Constants.expoConfig?.extra?.apiPort}`, {
  ...nativeAdapters,
  map: { ...map, MapView: SampleTownMapView },
  pushService: createFakePushService(),
  location: {
    ...location,
    getCurrentPosition: async () => (await getSimulatedPosition()) ?? location.getCurrentPosition(),
    getLastKnownPosition: async () =>
      (await getSimulatedPosition()) ?? location.getLastKnownPosition(),
  },
});
