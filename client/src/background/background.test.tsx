import { screen } from '@testing-library/react-native';

import {
  adapters,
  launchApp,
  openScreen,
  runAction,
  serveOrder,
  setAppState,
} from '../../test/app';
import { getSocket } from '../../test/FakeWebSocket';
import { buildMessage, buildOrder } from '../../test/fixtures';

const PICKED_UP_EVENT = {
  type: 'order.status',
  orderId: 'order-1',
  status: 'picked_up',
  payStatus: 'cash_due',
};

const receiveEvent = (event) => runAction(() => getSocket('order-1').receiveEvent(event));
const listNotifications = () => adapters.notifications.showNotification.mock.calls.flat();

beforeEach(() => serveOrder(buildOrder()));

describe('notifications', () => {
  it.each([
    ['active', []],
    ['background', [{ title: 'On the way', topic: { type: 'order', id: 'order-1' } }]],
  ])(
    'with the trip open in app state %s, a status change shows %j',
    async (appState, expectedNotifications) => {
      await openScreen('Trip', { orderId: 'order-1' });
      await setAppState(appState);

      await receiveEvent(PICKED_UP_EVENT);

      expect(listNotifications()).toMatchObject(expectedNotifications);
    },
  );

  it.each([
    ['partner', [{ body: 'Sudah dekat', topic: { type: 'thread', id: 'thread-1' } }]],
    ['customer', []],
  ])('a message from the %s shows %j', async (senderRole, expectedNotifications) => {
    await launchApp();

    await receiveEvent({ type: 'message.new', message: buildMessage({ senderRole }) });

    expect(listNotifications()).toMatchObject(expectedNotifications);
  });

  it('a press opens the trip', async () => {
    await launchApp();

    await runAction(() =>
      adapters.notifications.onPress.mock.lastCall[0]({ type: 'order', id: 'order-1' }),
    );

    expect(screen.getByLabelText('Plate L 4821 AB')).toBeOnTheScreen();
  });
});

describe('background location', () => {
  it.each([
    ['ride', 1],
    ['delivery', 0],
    ['school_depart', 0],
  ])('for service %s, starts %d times', async (service, expectedCount) => {
    serveOrder(buildOrder({ service }));

    await launchApp();

    expect(adapters.location.startBackgroundUpdates).toHaveBeenCalledTimes(expectedCount);
  });

  it('starts on the next foreground after a failed start', async () => {
    adapters.location.startBackgroundUpdates.mockRejectedValueOnce(
      new Error('App is in the background'),
    );
    await launchApp();

    await setAppState('background');
    await setAppState('active');

    expect(adapters.location.startBackgroundUpdates).toHaveBeenCalledTimes(2);
  });

  it('goes on while the app is in the background', async () => {
    await launchApp();
    adapters.location.stopBackgroundUpdates.mockClear();

    await setAppState('background');

    expect(adapters.location.stopBackgroundUpdates).not.toHaveBeenCalled();
  });

  it('stops when the ride ends', async () => {
    await launchApp();
    adapters.location.stopBackgroundUpdates.mockClear();
    serveOrder(buildOrder({ status: 'completed' }));

    await receiveEvent({ ...PICKED_UP_EVENT, status: 'completed' });

    expect(adapters.location.stopBackgroundUpdates).toHaveBeenCalled();
  });
});
