import { screen } from '@testing-library/react-native';

import { api, launchApp, listRequestBodies, pressButton } from '../../../test/app';
import { buildChild, HOME, MARKET, SCHOOL } from '../../../test/fixtures';

it('requests a fresh quote and no order for a frequent trip', async () => {
  const trip = { service: 'ride', pickup: HOME, dropoff: MARKET };
  api
    .onGet('/frequent-trips')
    .reply(200, { items: [{ ...trip, lastOrderId: 'order-1', routeMeters: 4300 }] });
  await launchApp();

  await pressButton(/^Pasar Wage/);

  expect(listRequestBodies('/quote')).toEqual([trip]);
  expect(listRequestBodies('/orders')).toEqual([]);
});

it.each([
  ['Depart: Dika', { service: 'school_depart', pickup: HOME, dropoff: SCHOOL }],
  ['Return: Dika', { service: 'school_return', pickup: SCHOOL, dropoff: HOME }],
])('fills in both points for "%s"', async (buttonName, expectedInput) => {
  api.onGet('/children').reply(200, { items: [buildChild()] });
  await launchApp();

  await pressButton(buttonName);

  expect(listRequestBodies('/quote')).toEqual([expectedInput]);
});

it("asks for the home on a child's first Depart", async () => {
  api.onGet('/children').reply(200, { items: [buildChild({ homePlace: null })] });
  await launchApp();

  await pressButton('Depart: Dika');

  expect(screen.getByRole('heading', { name: 'Set pickup' })).toBeOnTheScreen();
});

it.each([
  ['4B', 'Dika · Class 4B'],
  ['Kelas 4B', 'Dika · Kelas 4B'],
])('shows class %j as %j', async (grade, expectedTitle) => {
  api.onGet('/children').reply(200, { items: [buildChild({ grade })] });

  await launchApp();

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
