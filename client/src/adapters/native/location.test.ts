import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { location } from './location';

jest.mock('expo-linking');
jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;

it.each([
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['granted', false, 'disabled'],
  ['granted', true, 'granted'],
])(
  'reports permission %s with services enabled %s as %s',
  async (status, areServicesEnabled, expectedStatus) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
    Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);

    expect(await location.getStatus()).toBe(expectedStatus);
  },
);

it("opens the system's location settings only on Android", async () => {
  await location.openSettings('disabled');

  expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled();
});

it('has no last known position without permission', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));

  expect(await location.getLastKnownPosition()).toBeNull();
});

it("returns the background task's newest position", async () => {
  const locations = [-7.1, -7.2].map((latitude) => ({
    timestamp: Date.now(),
    coords: { latitude, longitude: 112.7 },
  }));

  await runTask({ data: { locations }, error: null });

  expect(await location.getLastKnownPosition()).toEqual({ lat: -7.2, lng: 112.7 });
});

it('starts the task as a foreground service', async () => {
  await location.startBackgroundUpdates({ title: 'Ride', body: 'For SOS' });

  expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    taskName,
    { foregroundService: { notificationTitle: 'Ride', notificationBody: 'For SOS' } },
  ]);
});

it.each([
  [true, 1],
  [false, 0],
])('with the task running %s, stops it %d times', async (isRunning, expectedCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRunning);

  await location.stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
});
