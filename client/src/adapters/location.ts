import type { Coordinates } from '@jekpas/contracts';

/** `disabled` means that permission is granted but the phone's location service is off. */
export type LocationStatus = 'undetermined' | 'denied' | 'disabled' | 'granted';

export interface LocationService {
  getStatus(): Promise<LocationStatus>;
  requestPermission(): Promise<LocationStatus>;
  /** Opens the system settings in which the customer can resolve `status`. */
  openSettings(status: 'denied' | 'disabled'): Promise<void>;
  /** Waits for a new fix. Indoors it may never settle; without permission it rejects. */
  getCurrentPosition(): Promise<Coordinates>;
  /** Resolves without waiting for a fix. Null without permission or a recent position. */
  getLastKnownPosition(): Promise<Coordinates | null>;
  /**
   * Keeps the last known position current while the app is in the background.
   * Rejects if the app is not in the foreground. Android shows `notification` meanwhile.
   */
  startBackgroundUpdates(notification: { title: string; body: string }): Promise<void>;
  /** Does nothing if updates are not running. */
  stopBackgroundUpdates(): Promise<void>;
}
