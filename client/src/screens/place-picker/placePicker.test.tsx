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
  typeText,
} from '../../../test/app';
import { buildMapPlace, HOME, MARKET } from '../../../test/fixtures';

const DRAG_TARGET = { lat: -7.281, lng: 112.761 };

const openPicker = () =>
  openScreen('PlacePicker', { draft: { service: 'ride', dropoff: MARKET }, point: 'pickup' });
const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm pickup' });

async function dragMap(center) {
  await runAction(screen.getByTestId('map').props.onDragStart);
  await runAction(() => screen.getByTestId('map').props.onDragEnd(center));
}

async function confirmPickup() {
  await pressButton('Confirm pickup');
  return listRequestBodies('/quote')[0]?.pickup;
}

async function searchPlaces(text) {
  await typeText('Search a place or street', text);
  await advanceTime(200);
}

it("defaults to the phone's position and its street", async () => {
  await openPicker();

  expect(await confirmPickup()).toEqual(HOME);
});

it('is usable while the position request never settles', async () => {
  adapters.location.getCurrentPosition.mockReturnValue(new Promise(() => undefined));
  await openPicker();

  await dragMap(DRAG_TARGET);

  expect(await confirmPickup()).toMatchObject(DRAG_TARGET);
});

it('keeps the camera when a fix arrives after a drag', async () => {
  let resolvePosition;
  adapters.location.getCurrentPosition.mockReturnValue(
    new Promise((resolve) => (resolvePosition = resolve)),
  );
  await openPicker();
  await dragMap(DRAG_TARGET);
  const { camera } = screen.getByTestId('map').props;

  await runAction(() => resolvePosition(HOME));

  expect(screen.getByTestId('map').props.camera).toBe(camera);
});

it('requires a search or a drag without location permission', async () => {
  adapters.location.getStatus.mockResolvedValue('denied');

  await openPicker();

  expect(getConfirmButton()).toBeDisabled();
});

describe('after five region events 1e-7° apart and one at (0, 0)', () => {
  beforeEach(async () => {
    await openPicker();
    api.resetHistory();
    for (let index = 0; index < 5; index++)
      await dragMap({ ...DRAG_TARGET, lat: DRAG_TARGET.lat + index * 1e-7 });
    await dragMap({ lat: 0, lng: 0 });
  });

  it('has sent one nearby request', () => {
    expect(api.history.map(({ url }) => url)).toEqual(['/places/nearby']);
  });

  it('has kept the pin', async () => {
    expect(await confirmPickup()).toMatchObject(DRAG_TARGET);
  });
});

it('disables Confirm outside the service area', async () => {
  api.onGet('/places/nearby').reply(200, { items: [], streetName: null, isInServiceArea: false });

  await openPicker();

  expect(screen.getByText("Jekpas doesn't serve this area yet")).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

it('keeps the newer results when an older search is answered last', async () => {
  api.onGet('/places').reply(async ({ params: { q } }) => {
    if (q === 'pas') await new Promise((resolve) => setTimeout(resolve, 1000));
    return [200, { items: [buildMapPlace(`Result of ${q}`)] }];
  });
  await openPicker();
  await pressButton('Search a place or street');

  await searchPlaces('pas');
  await searchPlaces('pasar');
  await advanceTime(1000);

  expect(screen.getByText(/^Result of/)).toHaveTextContent('Result of pasar');
});

describe('with a saved address', () => {
  const place = { ...DRAG_TARGET, label: 'Jalan Mawar', landmarkNote: 'Pagar hijau' };

  beforeEach(() => {
    api.onGet('/addresses').reply(200, { items: [{ id: 'address-1', name: 'Nenek', place }] });
  });

  it('returns its place and note', async () => {
    await openPicker();

    await pressButton('Nenek');

    expect(await confirmPickup()).toEqual(place);
  });

  it('keeps a note that the customer has typed', async () => {
    await openPicker();
    await typeText('Landmark for your partner', 'Baju merah');

    await pressButton('Nenek');

    expect((await confirmPickup()).landmarkNote).toBe('Baju merah');
  });
});

it('refuses a note of 141 characters without cutting it', async () => {
  await openPicker();

  await typeText('Landmark for your partner', 'a'.repeat(141));

  expect(await confirmPickup()).toBeUndefined();
  expect(screen.getByText('141/140')).toBeOnTheScreen();
});

it('explains the address limit', async () => {
  api.onPost('/addresses').reply(409, buildErrorBody('address_limit'));
  await openPicker();
  await pressButton('Save address');
  await typeText('Address name', 'Kos');

  await pressButton(/^Save$/);

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 20 addresses/);
});
