import type { Adapters } from '../adapters';
import { createSocketPushService } from '../socketPushService';
import { location } from './location';
import { MapLine, MapMarker } from './MapShapes';
import { MapView } from './MapView';
import { network } from './network';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { tokenStore } from './tokenStore';

export const nativeAdapters: Adapters = {
  map: { MapView, MapMarker, MapLine },
  pushService: createSocketPushService(),
  location,
  network,
  notifications,
  sharing,
  tokenStore,
};
