import './preview.css';

import { registerApp } from '@jekpas/client/src/registerApp';

import { createFakePushService } from '../app/fakePushService';
import { network, notifications, sharing, tokenStore } from './browserAdapters';
import { createUrlLocationService } from './location';
import { MapLine } from './map/MapLine';
import { MapMarker } from './map/MapMarker';
import { MapView } from './map/MapView';

registerApp(window.location.origin, {
  map: { MapView, MapMarker, MapLine },
  location: createUrlLocationService(new URLSearchParams(window.location.search)),
  pushService: createFakePushService(),
  tokenStore,
  notifications,
  sharing,
  network,
});
