import { createOrder, createUnpaidOrder } from '../../test/support/orders';
import { acceptOrder } from '../../test/support/trips';
import { LANDMARKS } from '../sample-town/landmarks';
import { test } from './fixtures';

test('a new customer', async ({ app, customer, captureScreen }) => {
  const { home, account, child, common } = app.texts;
  await app.open(customer, 'location=disabled');
  await app.getText(home.noFrequentTrips).waitFor();
  await captureScreen('location-gps-off');
  await app.open(customer);
  await app.getText(home.noFrequentTrips).waitFor();
  await captureScreen('home-new-customer');
  await app.openTab('Activity');
  await captureScreen('activity-empty');
  await app.selectOption(app.texts.order.services.delivery);
  await captureScreen('activity-empty-filter');
  await app.openTab('Account');
  await captureScreen('account-new-customer');
  const pages = {
    addresses: account.addresses.title,
    contacts: account.contacts.title,
    children: child.listTitle,
  };
  for (const [name, title] of Object.entries(pages)) {
    await app.pressButton(title);
    await captureScreen(`account-${name}-empty`);
    await app.pressButton(common.back);
  }
});

test('Home', async ({ app, context, seededCustomer, partner, trip, captureScreen }) => {
  const { order, child } = app.texts;
  await app.open(seededCustomer);
  await app.getButton(child.depart).waitFor();
  await captureScreen('home');
  await acceptOrder(partner, (await createOrder(seededCustomer, trip)).id);
  await app.open(seededCustomer);
  await app.getButton(order.track).waitFor();
  await captureScreen('home-active-order');
  await createUnpaidOrder(seededCustomer, {
    ...trip,
    dropoff: LANDMARKS.postOffice,
    service: 'delivery',
  });
  await app.open(seededCustomer);
  await app.getText(order.statuses.awaiting_payment).waitFor();
  await captureScreen('home-active-orders');
  await context.setOffline(true);
  await captureScreen('home-offline');
});

test('Activity', async ({ app, context, seededCustomer, captureScreen }) => {
  const { activity, common } = app.texts;
  await app.open(seededCustomer);
  await app.openTab('Activity');
  await app.getText(activity.yesterday).waitFor();
  await captureScreen('activity');
  await app.getText(app.texts.order.itemTypes.document).click();
  await captureScreen('activity-detail');
  await app.getText(app.texts.order.statuses.picked_up).scrollIntoViewIfNeeded();
  await captureScreen('activity-detail-history');
  await app.pressButton(common.back);
  await context.setOffline(true);
  await captureScreen('activity-cached');
  await app.selectOption(app.texts.order.services.ride);
  await captureScreen('activity-offline');
});

test('loading and failed requests', async ({ app, page, customer, captureScreen }) => {
  await page.route(/\/(orders|frequent-trips)/, () => undefined);
  await app.open(customer);
  await app.getText(app.texts.home.title).waitFor();
  await captureScreen('home-loading');
  await app.openTab('Activity');
  await captureScreen('activity-loading');
  await page.route(/\/orders/, (route) => route.fulfill({ status: 500 }));
  await app.selectOption(app.texts.order.services.ride);
  await captureScreen('activity-error');
  await page.route(/\/orders/, (route) =>
    route.fulfill({ json: { items: [{ id: 'malformed' }] } }),
  );
  await app.pressButton(app.texts.common.tryAgain);
  await captureScreen('recovery');
});
