import { PARTNER_SEARCH_TIMEOUT_MS, PAYMENT_TIMEOUT_MS } from '@jekpas/contracts';

import { LANDMARKS } from '../../dev/sample-town/landmarks';
import { createOperator } from '../support/callers';
import { createOrder, createPaidOrder, getActiveOrder } from '../support/orders';
import { TO_MARKET } from '../support/sampleTownTrips';
import {
  acceptOrder,
  completeOrder,
  finishTrip,
  pickUpOrder,
  sendPosition,
} from '../support/trips';
import { expect, test } from './fixtures';

const { home, market, mosque, school, cashlessPlace } = LANDMARKS;

test('1. a new customer signs in and sees the services and no frequent trips', async ({
  app,
  server,
}) => {
  await app.open();
  await app.requestCode('0812-3456-7890');
  await app.enterCode(server.smsSender.getLastCode('+6281234567890'));
  await app.pressButton('Allow location');

  await expect(app.getText('Trips you take twice will appear here.')).toBeVisible();
  for (const service of ['Ride', 'Delivery', 'School'])
    await expect(app.getButton(service)).toBeEnabled();
});

test('2. a ride of 4.3 km shows its breakdown before Book is enabled', async ({
  app,
  page,
  server,
  customer,
}) => {
  server.routingEngine.setResult(4300);
  const heldRequest = new Promise((resolve) => page.route('**/quote', resolve));
  await app.open(customer);
  await app.planTrip('ride', market.label);
  await expect(app.getButton('Book ride')).toBeDisabled();

  await (await heldRequest).continue();

  await expect(page.getByRole('listitem')).toHaveText([
    'Trip fare · 4.3 kmRp 10,750',
    'App feeRp 2,000',
    'RoundingRp 250',
  ]);
  await expect(app.getButton('Book ride Rp 13,000')).toBeEnabled();
});

test('3. a cashless area offers only QRIS', async ({ app, page, customer }) => {
  await app.open(customer, `location=granted&lat=${cashlessPlace.lat}&lng=${cashlessPlace.lng}`);
  await app.planTrip('ride', market.label);

  await expect(page.getByRole('radio')).toHaveText([/QRIS/]);
});

test('4. a dragged pin and its note reach Booking', async ({ app, page, customer }) => {
  await app.open(customer);
  await app.chooseDestination('ride', market.label);
  await app.dragMap(100, 0);
  await app.fillField('Landmark for your partner', 'next to the blue mosque');
  const quoteRequest = page.waitForRequest('**/quote');
  await app.pressButton('Confirm pickup');

  const { pickup } = (await quoteRequest).postDataJSON();
  expect(pickup.lng).toBeLessThan(home.lng - 0.001);
  await expect(app.getButton('Change pickup')).toContainText('next to the blue mosque');
});

test('5. a fourth emergency contact is refused', async ({ app, customer }) => {
  await app.open(customer);
  await app.openTab('Account');
  await app.pressButton('Emergency contacts');
  for (const [index, name] of ['Hendra', 'Tini', 'Rina'].entries()) {
    await app.pressButton('Add a contact');
    await app.fillField('Name', name);
    await app.fillField('Mobile number', `0813 5550 010${index}`);
    await app.pressButton('Friend');
    await app.pressButton('Save');
    await app.getButton(name).waitFor();
  }

  await app.pressButton('Add a contact');

  await expect(app.getText('You can save up to 3 emergency contacts.')).toBeVisible();
});

test('6. an unpaid QRIS order is cancelled after 10 minutes, unseen by partners', async ({
  app,
  page,
  server,
  customer,
  partner,
}) => {
  const listOfferedOrders = async () =>
    (await partner.get(`/partner/orders/nearby?lat=${home.lat}&lng=${home.lng}`)).body.items;
  await app.open(customer);
  await app.planTrip('ride', market.label);
  await app.pressButton('Book ride');
  await page.getByRole('img', { name: 'QRIS payment code' }).waitFor();
  expect(await listOfferedOrders()).toEqual([]);

  await server.runJobsAfter(PAYMENT_TIMEOUT_MS);

  await expect(app.getText('This QR has expired')).toBeVisible();
  await expect(app.getText('Order cancelled')).toBeVisible();
  expect(await listOfferedOrders()).toEqual([]);
});

test('7. a paid order with no partner after 3 minutes is refunded', async ({
  app,
  server,
  customer,
}) => {
  await createPaidOrder(server, customer, TO_MARKET);
  await app.open(customer);
  await app.pressButton('Track');

  await server.runJobsAfter(PARTNER_SEARCH_TIMEOUT_MS);

  await expect(app.getText('No partner available')).toBeVisible();
  await expect(app.getText('Refunded')).toBeVisible();
});

test('8. SOS is visible in every trip state, and a hold sends the position', async ({
  app,
  server,
  customer,
  partner,
}) => {
  const order = await createOrder(customer, TO_MARKET);
  await app.open(customer, 'location=granted&lat=-6.575&lng=108.21');
  await app.pressButton('Track');
  await expect(app.getButton('SOS')).toBeVisible();
  await acceptOrder(partner, order.id);
  await app.getText('Partner is coming').waitFor();
  await expect(app.getButton('SOS')).toBeVisible();
  await pickUpOrder(partner, order.id);
  await app.getText('On the way').waitFor();

  await app.pressButton('SOS');
  await app.startSosHold();

  await expect(app.getText('Alert sent')).toBeVisible();
  const response = await (await createOperator(server)).get('/operator/sos-alerts');
  expect(response.body.items).toMatchObject([{ lat: -6.575, lng: 108.21 }]);
});

test('9. a shared link shows the moving marker, and then "Trip ended"', async ({
  app,
  page,
  server,
  customer,
  partner,
}) => {
  const order = await createOrder(customer, TO_MARKET);
  await acceptOrder(partner, order.id);
  await pickUpOrder(partner, order.id);
  await sendPosition(partner, order.id, home);
  await app.open(customer);
  await app.pressButton('Track');
  const sharing = page.waitForEvent('console', (message) => message.text().startsWith('SHARE '));
  await app.pressButton('Share link');
  await page.goto((await sharing).text().replace('SHARE ', ''));

  // The map follows a marker that is in sight, so the marker is first moved off the screen.
  const marker = page.getByLabel("The partner's position");
  await page.locator('#map[aria-busy=false]').dragTo(page.locator('#map'), {
    sourcePosition: { x: 20, y: 100 },
    targetPosition: { x: 370, y: 100 },
    steps: 5,
  });
  await expect(marker).not.toBeInViewport();
  const { x: initialX } = await marker.boundingBox();
  server.clock.advanceBy(2000);
  await sendPosition(partner, order.id, mosque);
  await expect.poll(async () => (await marker.boundingBox()).x).toBeGreaterThan(initialX + 20);

  await completeOrder(partner, order.id);
  await expect(app.getText('Trip ended')).toBeVisible();
  await page.reload();
  await expect(app.getText('Trip ended')).toBeVisible();
});

test('10. Completion and Activity show the same proof photo and breakdown', async ({
  app,
  page,
  server,
  customer,
  partner,
}) => {
  async function expectPhotoAndBreakdown() {
    await expect(
      page.getByRole('img', { name: 'Proof of delivery' }).and(page.locator('img')),
    ).not.toHaveJSProperty('naturalWidth', 0);
    await expect(page.getByRole('listitem').filter({ hasText: 'Rp' })).toHaveText([
      'Trip fare · 4.3 kmRp 13,900',
      'App feeRp 2,000',
      'RoundingRp 100',
    ]);
  }
  server.routingEngine.setResult(4300);
  const order = await createOrder(customer, { ...TO_MARKET, service: 'delivery' });
  await acceptOrder(partner, order.id);
  await app.open(customer);
  await app.pressButton('Track');

  await finishTrip(partner, order.id);

  await expectPhotoAndBreakdown();
  await app.pressButton('Back');
  await app.openTab('Activity');
  await app.pressButton(market.label);
  await expectPhotoAndBreakdown();
});

test('11. a route taken twice appears on Home and prefills Booking', async ({
  app,
  customer,
  partner,
}) => {
  for (const pickup of [home, mosque]) {
    const order = await createOrder(customer, { pickup, dropoff: market });
    await acceptOrder(partner, order.id);
    await finishTrip(partner, order.id);
  }
  await app.open(customer);

  await app.pressButton(market.label);

  await expect(app.getButton('Change destination')).toContainText(market.label);
  await expect(app.getButton('Book ride')).toBeEnabled();
});

test('12. Depart books a trip to the school of a child without a student ID', async ({
  app,
  page,
  customer,
  partner,
}) => {
  await app.open(customer);
  await app.pressButton('School Add a child');
  await app.fillField('Nickname', 'Dika');
  await app.fillField('Class', '4B');
  await app.pressButton('Choose a school');
  await page.getByRole('searchbox').fill('sdn wonoasri 4');
  await app.pressButton(school.label);
  await app.pressButton('Save');

  await app.pressButton('Depart');
  await app.pressButton('Confirm pickup');
  await expect(page.getByLabel(`Destination: ${school.label}`)).toBeVisible();
  await app.selectOption('Cash');
  await app.pressButton('Book school trip');
  await app.getButton('Cancel order').waitFor();
  await acceptOrder(partner, (await getActiveOrder(customer)).id);

  await expect(app.getText('Budi Santoso')).toBeVisible();
  await expect(app.getText('L 4821 AB')).toBeVisible();
});
