import { screen, within } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import {
  advanceTime,
  api,
  buildErrorBody,
  launchApp,
  openScreen,
  pressAndroidBack,
  pressButton,
  serveOrder,
  setIsOnline,
} from '../test/app';
import { buildChild, buildOrder, buildQuote, getTimestamp, HOME, MARKET } from '../test/fixtures';
import { navigationRef } from './navigation/routes';

const RIDE = { service: 'ride', pickup: HOME, dropoff: MARKET };
const OFFLINE_TEXT = /^You're offline/;

beforeEach(() => {
  api.onPost('/quote').reply(200, buildQuote());
});

describe('offline banner', () => {
  it('stays hidden after a network change while the API answers', async () => {
    await launchApp();

    await setIsOnline(true);

    expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
  });

  it('appears when a request times out', async () => {
    api.onPost('/quote').timeout();

    await openScreen('Booking', RIDE);

    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  it('disappears by itself when the server answers again', async () => {
    await launchApp();
    await setIsOnline(false);
    api.onGet('/health').reply(200);

    await advanceTime(5000);

    expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
  });
});

it.each([
  [401, 'unauthorized', 'SignIn'],
  [500, 'internal_error', 'Home'],
])('after status %d (%s), the screen is %s', async (status, code, expectedScreen) => {
  api.onGet('/me').reply(status, buildErrorBody(code));

  await launchApp();

  expect(navigationRef.getCurrentRoute().name).toBe(expectedScreen);
});

it('recovers from a render error that cached data caused', async () => {
  console.error.mockImplementationOnce(() => undefined);
  api.onGet('/children').reply(200, { items: [buildChild({ school: null })] });
  await launchApp();
  console.error.mockClear();
  api.onGet('/children').reply(200, { items: [] });

  await pressButton('Restart');

  expect(screen.getByText('Where to today?')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    it('closes a sheet and keeps its screen', async () => {
      await openScreen('Booking', RIDE);
      await pressButton('How this fare is calculated');
      await advanceTime(1000);

      await pressAndroidBack();
      await advanceTime(1000);

      expect(screen.queryByText('4,300 m by road')).toBeNull();
      expect(navigationRef.getCurrentRoute().name).toBe('Booking');
    });

    it('closes the search and keeps the picker', async () => {
      await openScreen('PlacePicker', { draft: RIDE, point: 'dropoff', startsWithSearch: true });

      await pressAndroidBack();

      expect(screen.getByRole('heading', { name: 'Set destination' })).toBeOnTheScreen();
    });

    it('leaves a screen that has no sheet open', async () => {
      await openScreen('Booking', RIDE);

      await pressAndroidBack();

      expect(navigationRef.getCurrentRoute().name).toBe('Home');
    });
  });
}

it.each([
  ['Tabs', { screen: 'Home' }],
  ['Tabs', { screen: 'Account' }],
  ['PlacePicker', { draft: RIDE, point: 'pickup' }],
  ['Booking', { ...RIDE, service: 'delivery' }],
  ['Trip', { orderId: 'order-1' }],
  ['Completion', { orderId: 'order-1' }],
  ['OrderDetail', { orderId: 'order-1' }],
  ['ContactEditor', {}],
  ['ChildEditor', { child: buildChild() }],
])('every control on %s has a role and a label', async (name, params) => {
  serveOrder(buildOrder({ completedAt: getTimestamp() }));
  await openScreen(name, params);

  const pressables = screen.root.findAll(({ type, props }) => type === 'View' && props.onClick);
  const hasLabel = (control) =>
    control.props.accessibilityLabel ||
    within(control).queryAllByText(/\w/, { includeHiddenElements: true }).length;

  expect(pressables).not.toHaveLength(0);
  expect(pressables.filter((control) => !control.props.role || !hasLabel(control))).toHaveLength(0);
  expect(
    screen.UNSAFE_queryAllByType(TextInput).filter(({ props }) => !props['aria-label']),
  ).toHaveLength(0);
});
