import { MINUTE_MS, QUOTE_TTL_MS } from '@jekpas/contracts';
import { screen } from '@testing-library/react-native';

import {
  adapters,
  advanceTime,
  api,
  buildErrorBody,
  listRequestBodies,
  openScreen,
  pressButton,
  runAction,
  selectOption,
  setIsOnline,
} from '../../../test/app';
import { buildOrder, buildQuote, getTimestamp, HOME, MARKET, SCHOOL } from '../../../test/fixtures';
import { navigationRef } from '../../navigation/routes';

const openBooking = (overrides) =>
  openScreen('Booking', { service: 'ride', pickup: HOME, dropoff: MARKET, ...overrides });
const getBookButton = () => screen.getByRole('button', { name: /^Book/ });

beforeEach(() => {
  api.onPost('/quote').reply(() => [200, buildQuote()]);
  api.onPost('/orders').reply(201, buildOrder());
});

async function expireQuote(nextTotal) {
  api.onPost('/quote').reply(() => [200, buildQuote({ id: 'quote-2', total: nextTotal })]);
  await advanceTime(QUOTE_TTL_MS + 250);
}

it('books with the quote id and the payment method, and no price', async () => {
  await openBooking();
  await selectOption('Cash');

  await pressButton(/^Book ride/);

  expect(listRequestBodies('/orders')).toEqual([{ quoteId: 'quote-1', payMethod: 'cash' }]);
});

it('explains the distance fare', async () => {
  await openBooking();

  await pressButton('How this fare is calculated');

  expect(screen.getByText('2,300 m at Rp 2,500 per km')).toBeOnTheScreen();
});

it('links an off-road pin to the start of the route', async () => {
  const pickup = { ...HOME, lat: HOME.lat + 0.001 };

  await openBooking({ pickup });

  expect(screen.getByTestId('map-link').props.path).toEqual([
    pickup,
    { lat: HOME.lat, lng: HOME.lng },
  ]);
});

it('blocks booking and draws no line when routing fails', async () => {
  api.onPost('/quote').reply(502, buildErrorBody('routing_failed'));

  await openBooking();

  expect(screen.getByRole('alert')).toHaveTextContent("Can't calculate route, try again");
  expect(screen.queryByTestId('map-route')).toBeNull();
  expect(getBookButton()).toBeDisabled();
});

it.each([
  ['outside_service_area', { point: 'dropoff' }, /^Your destination is outside/],
  ['no_road_nearby', { point: 'pickup' }, /^Your pickup is over 300 m from a road/],
  ['route_too_long', { routeMeters: 17_400, maxMeters: 15_000 }, /17.4 km.*15 km/],
  ['route_too_short', {}, /almost the same spot/],
])('names the cause of %s', async (code, details, expectedText) => {
  api.onPost('/quote').reply(422, buildErrorBody(code, details));

  await openBooking();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('retries a quote that the server was too busy for', async () => {
  api.onPost('/quote').reply(503, buildErrorBody('server_busy'));
  await openBooking();
  api.onPost('/quote').reply(200, buildQuote());

  await advanceTime(1000);

  expect(getBookButton()).toBeEnabled();
});

it.each([-20, 20])(
  'starts the countdown at 10:00 when the clocks differ by %d min',
  async (minutes) => {
    const offsetMs = minutes * MINUTE_MS;
    api
      .onPost('/quote')
      .reply(() => [
        200,
        buildQuote({ expiresAt: getTimestamp(offsetMs + QUOTE_TTL_MS) }),
        { 'x-server-time': String(Date.now() + offsetMs) },
      ]);

    await openBooking();

    expect(screen.getByText('Locked 10:00')).toBeOnTheScreen();
  },
);

it('does not render the map again for the countdown', async () => {
  await openBooking();
  adapters.map.MapView.mockClear();

  await advanceTime(3250);

  expect(screen.getByText('Locked 9:57')).toBeOnTheScreen();
  expect(adapters.map.MapView).not.toHaveBeenCalled();
});

it('books the new quote after a recalculation with the same total', async () => {
  await openBooking();
  await expireQuote(13_000);

  await pressButton(/^Book ride/);

  expect(listRequestBodies('/orders')).toMatchObject([{ quoteId: 'quote-2' }]);
});

it('shows a changed total as old and new, in place of Book', async () => {
  await openBooking();

  await expireQuote(14_500);

  expect(screen.getByText('Fare changed from Rp 13,000 to Rp 14,500')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Book/ })).toBeNull();
});

it('offers Book once a changed total is accepted', async () => {
  await openBooking();
  await expireQuote(14_500);

  await pressButton(/^Accept new fare/);

  expect(getBookButton()).toHaveTextContent(/Rp 14,500/);
});

it('keeps the newer quote when an older request is answered last', async () => {
  api
    .onPost('/quote')
    .reply(() => new Promise((resolve) => setTimeout(resolve, 1000, [200, buildQuote()])));
  await openBooking();
  api.onPost('/quote').reply(200, buildQuote({ id: 'quote-2', total: 7000 }));

  await runAction(() => navigationRef.setParams({ dropoff: SCHOOL }));
  await advanceTime(1000);

  expect(getBookButton()).toHaveTextContent(/Rp 7,000/);
});

it('sends one request when Book is pressed three times', async () => {
  api.onPost('/orders').reply(() => new Promise(() => undefined));
  await openBooking();

  for (let pressCount = 0; pressCount < 3; pressCount++) await pressButton(/^Book ride/);

  expect(listRequestBodies('/orders')).toHaveLength(1);
});

it('repeats the same quote id after a lost reply', async () => {
  api.onPost('/orders').timeout();
  await openBooking();
  await pressButton(/^Book ride/);
  await setIsOnline(true);

  await pressButton(/^Book ride/);

  expect(listRequestBodies('/orders')).toMatchObject([
    { quoteId: 'quote-1' },
    { quoteId: 'quote-1' },
  ]);
});

it('disables Book while offline', async () => {
  await openBooking();

  await setIsOnline(false);

  expect(getBookButton()).toBeDisabled();
});

it('asks for the delivery details instead of booking without them', async () => {
  await openBooking({ service: 'delivery' });

  await pressButton(/^Book delivery/);

  expect(screen.getByLabelText('Recipient name')).toBeOnTheScreen();
  expect(listRequestBodies('/orders')).toEqual([]);
});
