import { screen } from '@testing-library/react-native';

import {
  adapters,
  advanceTime,
  api,
  openScreen,
  pressButton,
  restartApp,
  runAction,
  serveOrder,
  setAppState,
} from '../../../test/app';
import { FakeWebSocket, getSocket } from '../../../test/FakeWebSocket';
import { buildOrder, buildPartnerLocation, getTimestamp } from '../../../test/fixtures';

const buildUnassignedOrder = (status) =>
  buildOrder({ status, partner: null, deadlineAt: getTimestamp(180_000) });

async function openTrip(order = buildOrder()) {
  serveOrder(order);
  api.onPost('/orders/order-1/qris').reply(200, { qrContent: '000201' });
  await openScreen('Trip', { orderId: order.id });
}

function receiveLocation(overrides) {
  return runAction(() =>
    getSocket('order-1').receiveEvent({
      type: 'partner.location',
      ...buildPartnerLocation(overrides),
    }),
  );
}

it.each([
  ['awaiting_payment', false],
  ['searching', true],
  ['accepted', true],
  ['picked_up', false],
  ['no_partner', false],
])('in status %s, offers Cancel: %s', async (status, isOffered) => {
  await openTrip(buildUnassignedOrder(status));

  expect(screen.queryByRole('button', { name: 'Cancel order' }) !== null).toBe(isOffered);
});

it('shares one socket between the screen and the push service', async () => {
  await openTrip();

  expect(FakeWebSocket.instances.map(({ url }) => url)).toEqual([
    'ws://jekpas.test/orders/order-1/socket',
  ]);
});

it('updates the marker and the ETA without rendering the screen again', async () => {
  await openTrip();
  await receiveLocation();
  adapters.map.MapView.mockClear();

  await receiveLocation({ lat: -7.285, etaSeconds: 120 });

  expect(screen.getByTestId('map-partner').props.position.lat).toBe(-7.285);
  expect(screen.getByText('2 min')).toBeOnTheScreen();
  expect(adapters.map.MapView).not.toHaveBeenCalled();
});

it('shows the time of the last position while the socket is down', async () => {
  await openTrip();
  await receiveLocation({ at: '2027-01-08T00:00:00.000Z' });

  await runAction(() => getSocket('order-1').close());

  expect(screen.getByText('Reconnecting · Last position at 07:00')).toBeOnTheScreen();
});

it('shows a status change that it missed, after reconnecting', async () => {
  await openTrip();
  await runAction(() => getSocket('order-1').close());
  serveOrder(buildOrder({ status: 'picked_up' }));

  await advanceTime(2000);

  expect(screen.getByRole('heading', { name: 'On the way' })).toBeOnTheScreen();
});

it('replaces a socket that has been silent for 30 s', async () => {
  await openTrip();

  await advanceTime(30_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('shows the payment when the customer returns from a wallet app', async () => {
  await openTrip(buildUnassignedOrder('awaiting_payment'));
  await setAppState('background');
  serveOrder(buildUnassignedOrder('searching'));

  await setAppState('active');

  expect(screen.getByText('Payment received')).toBeOnTheScreen();
});

it('lists the order on Home in its current status after the app was killed', async () => {
  await openTrip(buildUnassignedOrder('awaiting_payment'));
  serveOrder(buildOrder());

  await restartApp();

  expect(screen.getByText('Partner is coming')).toBeOnTheScreen();
});

it.each([
  ['paid', 'Refund on its way'],
  ['refunded', 'Refunded'],
  ['cash_due', 'Not charged'],
])('shows payStatus %s after no_partner as "%s"', async (payStatus, expectedText) => {
  await openTrip(buildOrder({ status: 'no_partner', payStatus }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows a refund that is confirmed after the order has left the active ones', async () => {
  api.onGet('/orders/order-1').reply(200, buildOrder({ status: 'cancelled', payStatus: 'paid' }));
  await openScreen('Trip', { orderId: 'order-1' });
  api
    .onGet('/orders/order-1')
    .reply(200, buildOrder({ status: 'cancelled', payStatus: 'refunded' }));

  await runAction(() =>
    getSocket('order-1').receiveEvent({
      type: 'order.status',
      status: 'cancelled',
      payStatus: 'refunded',
    }),
  );

  expect(screen.getByText('Refunded')).toBeOnTheScreen();
});

it("passes the server's link to the share sheet", async () => {
  api.onPost('/orders/order-1/share').reply(200, { url: 'https://jekpas.test/trip/abc' });
  await openTrip();

  await pressButton('Share link');

  expect(adapters.sharing.shareLink.mock.calls).toMatchObject([
    [{ url: 'https://jekpas.test/trip/abc' }],
  ]);
});
