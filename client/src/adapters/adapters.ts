import type { LocationService } from './location';
import type { MapAdapter } from './map';
import type { NetworkMonitor } from './network';
import type { NotificationService } from './notifications';
import type { PushService } from './pushService';
import type { SharingService } from './sharing';
import type { TokenStore } from './tokenStore';

/** Everything that differs between the production, dev and test entries. */
export interface Adapters {
  map: MapAdapter;
  location: LocationService;
  tokenStore: TokenStore;
  pushService: PushService;
  notifications: NotificationService;
  sharing: SharingService;
  network: NetworkMonitor;
}
