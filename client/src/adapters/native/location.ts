import { MINUTE_MS, SECOND_MS, type Coordinates } from '@jekpas/contracts';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { COLORS } from '../../constants/theme';
import type { LocationService, LocationStatus } from '../location';

const TASK_NAME = 'jekpas.rideLocation';
const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

let backgroundLocation: Location.LocationObject | undefined;

// Defined on import, because the system can start the task before any screen is mounted.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    if (!error) backgroundLocation = data.locations.at(-1);
  },
);

function getCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

async function convertToStatus({
  status,
}: Location.LocationPermissionResponse): Promise<LocationStatus> {
  if (status !== 'granted') return status;
  return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'disabled';
}

export const location: LocationService = {
  getStatus: () => Location.getForegroundPermissionsAsync().then(convertToStatus),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertToStatus),

  openSettings: (status) =>
    status === 'disabled' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  // Android's accuracy dialog would open over the SOS sheet.
  getCurrentPosition: () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }).then(getCoordinates),

  async getLastKnownPosition() {
    if (backgroundLocation && Date.now() - backgroundLocation.timestamp < MAX_POSITION_AGE_MS) {
      return getCoordinates(backgroundLocation);
    }
    const lastLocation = await Location.getLastKnownPositionAsync({
      maxAge: MAX_POSITION_AGE_MS,
    }).catch(() => null);
    return lastLocation && getCoordinates(lastLocation);
  },

  // Updates that start in the foreground need no "always" permission on either platform.
  startBackgroundUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: 5 * SECOND_MS,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: COLORS.brand,
        killServiceOnDestroy: true,
      },
    }),

  async stopBackgroundUpdates() {
    backgroundLocation = undefined;
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
      await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};
