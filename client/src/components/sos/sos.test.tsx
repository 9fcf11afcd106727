import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import {
  adapters,
  advanceTime,
  api,
  listRequestBodies,
  openScreen,
  pressButton,
  restartApp,
  runAction,
  serveOrder,
  setIsOnline,
} from '../../../test/app';
import { getSocket } from '../../../test/FakeWebSocket';
import { buildOrder, buildPartnerLocation, HOME } from '../../../test/fixtures';

const getHoldButton = () => screen.getByRole('button', { name: 'Send SOS alert' });

beforeEach(() => {
  api.onPost('/sos').reply(201);
});

async function openSosSheet(order = buildOrder()) {
  serveOrder(order);
  await openScreen('Trip', { orderId: order.id });
  await pressButton('SOS');
}

async function holdButton(durationMs) {
  await runAction(() => fireEvent(getHoldButton(), 'pressIn'));
  await advanceTime(durationMs);
}

it("sends the phone's position after a hold of 3 s", async () => {
  adapters.location.getCurrentPosition.mockResolvedValue({ lat: -7.27, lng: 112.75 });
  await openSosSheet();

  await holdButton(3000);

  expect(listRequestBodies('/sos')).toMatchObject([
    { orderId: 'order-1', lat: -7.27, lng: 112.75 },
  ]);
});

it('sends nothing when released after 2.9 s', async () => {
  await openSosSheet();
  await holdButton(2900);

  await runAction(() => fireEvent(getHoldButton(), 'pressOut'));
  await advanceTime(5000);

  expect(listRequestBodies('/sos')).toEqual([]);
});

it('vibrates twice a second during the hold', async () => {
  await openSosSheet();

  await holdButton(1900);

  expect(Haptics.impactAsync).toHaveBeenCalledTimes(4);
});

it.each([
  ["the partner's position", buildPartnerLocation({ lat: -7.29 }), -7.29],
  ['the pickup', null, HOME.lat],
])('sends %s while the position request never settles', async (_name, partnerLocation, lat) => {
  adapters.location.getCurrentPosition.mockReturnValue(new Promise(() => undefined));
  await openSosSheet(buildOrder({ partnerLocation }));

  await holdButton(3000);

  expect(listRequestBodies('/sos')).toMatchObject([{ lat }]);
});

it("sends the alert on a screen reader's activation", async () => {
  await openSosSheet();

  await runAction(() => fireEvent(getHoldButton(), 'accessibilityAction'));

  expect(screen.getByText('Alert sent')).toBeOnTheScreen();
});

it('does not say "sent" before the server has confirmed', async () => {
  api.onPost('/sos').reply(() => new Promise(() => undefined));
  await openSosSheet();

  await holdButton(3000);

  expect(screen.getByText('Sending your alert')).toBeOnTheScreen();
});

it('offers the emergency call while offline', async () => {
  await openSosSheet();
  await setIsOnline(false);

  await pressButton('Call 112 emergency');

  expect(adapters.sharing.openDialer).toHaveBeenCalledWith('112');
});

it('sends a queued alert with the same id after a restart', async () => {
  api.onPost('/sos').networkError();
  await openSosSheet();
  await holdButton(3000);
  const [queuedAlert] = listRequestBodies('/sos');
  api.onPost('/sos').reply(201);
  api.resetHistory();

  await restartApp();

  expect(listRequestBodies('/sos')).toEqual([queuedAlert]);
});

it('retries after a server error', async () => {
  api.onPost('/sos').reply(500);
  await openSosSheet();
  await holdButton(3000);
  api.onPost('/sos').reply(201);

  await advanceTime(5000);

  expect(screen.getByText('Alert sent')).toBeOnTheScreen();
});

it('stays open when the partner completes the trip', async () => {
  await openSosSheet();
  serveOrder(buildOrder({ status: 'completed' }));

  await runAction(() => getSocket('order-1').receiveEvent({ type: 'ready' }));

  expect(getHoldButton()).toBeOnTheScreen();
});
