import { DAY_MS } from '@jekpas/contracts';
import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import {
  api,
  openScreen,
  pressButton,
  restartApp,
  runAction,
  selectOption,
  serveOrder,
} from '../../../test/app';
import { buildOrder, getTimestamp } from '../../../test/fixtures';
import { navigationRef } from '../../navigation/routes';

// FlashList renders nothing until native layout has measured it.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

const openActivity = () => openScreen('Tabs', { screen: 'Activity' });

function buildPastOrder(daysAgo, id = `order-${daysAgo}`) {
  const time = getTimestamp(-daysAgo * DAY_MS);
  return buildOrder({ id, status: 'completed', createdAt: time, completedAt: time });
}

function serveHistory(page) {
  api
    .onGet('/orders')
    .reply(({ params }) => [200, params.status || params.cursor ? { items: [] } : page]);
}

it('says "No orders yet" without orders', async () => {
  await openActivity();

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

it('groups orders by day', async () => {
  serveHistory({
    items: [buildPastOrder(0), buildPastOrder(0, 'order-9'), buildPastOrder(1), buildPastOrder(3)],
  });

  await openActivity();

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Activity',
    'Today',
    'Yesterday',
    'Tue, 5 Jan 2027',
  ]);
});

it('requests the selected service', async () => {
  await openActivity();

  await selectOption('School');

  expect(api.history.at(-1).params.service).toBe('school');
});

it('requests the next page at the end of the list', async () => {
  serveHistory({ items: [buildPastOrder(1)], nextCursor: 'order-1' });
  await openActivity();

  await runAction(screen.UNSAFE_getByType(FlashList).props.onEndReached);

  expect(api.history.at(-1).params.cursor).toBe('order-1');
});

it('loads the orders on a retry after a server error', async () => {
  api.onGet('/orders').reply(500);
  await openActivity();
  serveHistory({ items: [buildPastOrder(1)] });

  await pressButton('Try again');

  expect(screen.getByText('Pasar Wage')).toBeOnTheScreen();
});

it('shows the cached orders after a cold start without a connection', async () => {
  serveHistory({ items: [buildPastOrder(1)] });
  await openActivity();
  api.reset();
  api.onAny().networkError();

  await restartApp();
  await runAction(() => navigationRef.navigate('Tabs', { screen: 'Activity' }));

  expect(screen.getByText('Pasar Wage')).toBeOnTheScreen();
});

it.each([
  [6, true],
  [8, false],
])('for an order completed %d days ago, offers a rating: %s', async (daysAgo, isOffered) => {
  const order = buildPastOrder(daysAgo);
  serveOrder(order);

  await openScreen('OrderDetail', { orderId: order.id });

  expect(screen.queryByRole('button', { name: 'Rate this order' }) !== null).toBe(isOffered);
});
