import { MAX_SAVED_ADDRESSES, QUOTE_TTL_MS } from '@jekpas/contracts';

import { LANDMARKS } from '../sample-town/landmarks';
import { test } from './fixtures';

const { market, cashlessPlace, offRoadPlace, unservedPlace } = LANDMARKS;
const locateAt = ({ lat, lng }) => `location=granted&lat=${lat}&lng=${lng}`;

test('place picker and ride', async ({ app, page, seededCustomer, profile, captureScreen }) => {
  const { picker, order, common, booking } = app.texts;
  await app.open(seededCustomer);
  await app.pressButton(picker.searchPlaceholder);
  await captureScreen('picker-saved-addresses');
  await page.getByRole('searchbox').fill('xqzwv');
  await app.getText(picker.noResultsTitle).waitFor();
  await captureScreen('picker-no-results');
  await page.getByRole('searchbox').fill('kantor');
  await app.getButton('Kantor Pos').waitFor();
  await captureScreen('picker-results');
  await page.getByRole('searchbox').fill(market.label);
  await app.pressButton(market.label);
  await captureScreen('picker-destination');
  await app.pressButton(picker.dropoff.confirm);
  await app.dragMap(30, 20);
  await page.mouse.down();
  await page.mouse.move(40, 230, { steps: 3 });
  await page.screenshot({ path: `screenshots/${test.info().project.name}/picker-moving.png` });
  await page.mouse.up();
  await app.fillField(picker.noteLabel, profile.landmarkNote);
  await captureScreen('picker-pickup');
  await app.pressButton(picker.pickup.confirm);
  await app.getButton(order.calculation.title).waitFor();
  await captureScreen('booking-ride');
  await app.pressButton(order.calculation.title);
  await captureScreen('booking-fare-details');
  await app.pressButton(common.close);
  await page.route('**/orders', () => undefined);
  await app.pressButton(booking.book.ride);
  await captureScreen('booking-in-progress');
});

test('picker limits', async ({ app, customer, captureScreen }) => {
  const { picker, common } = app.texts;
  await app.open(customer, locateAt(unservedPlace));
  await app.chooseDestination('ride', market.label);
  await captureScreen('picker-outside-area');
  await app.searchPlace(LANDMARKS.postOffice.label);
  await app.pressButton(picker.save.title);
  await app.pressButton(picker.save.office);
  await captureScreen('picker-save-address');
  for (let index = 0; index < MAX_SAVED_ADDRESSES; index++)
    await customer.post('/addresses', { name: `Alamat ${index}`, place: market });
  await app.pressButton(common.save);
  await captureScreen('picker-address-limit');
});

test('delivery and school trip', async ({ app, seededCustomer, profile, captureScreen }) => {
  const { delivery } = app.texts.booking;
  await app.open(seededCustomer);
  await app.pressButton(app.texts.child.depart);
  await captureScreen('booking-school');
  await app.pressButton(app.texts.common.back);
  await app.planTrip('delivery', LANDMARKS.postOffice.label);
  await captureScreen('booking-delivery-empty');
  await app.pressButton(delivery.add);
  await app.fillField(delivery.recipientName, profile.customerName);
  await app.fillField(delivery.recipientPhone, '0813');
  await app.pressButton(delivery.save);
  await captureScreen('booking-delivery-form');
  await app.fillField(delivery.recipientPhone, '0813 5550 0103');
  await app.pressButton(delivery.save);
  await captureScreen('booking-delivery');
  await app.pressButton(app.texts.common.back);
  await captureScreen('booking-discard-changes');
});

test('quote lock', async ({ app, page, server, customer, captureScreen }) => {
  const { booking } = app.texts;
  const heldRequest = new Promise((resolve) => page.route('**/quote', resolve, { times: 1 }));
  await app.open(customer, locateAt(cashlessPlace));
  await app.planTrip('ride', market.label);
  await captureScreen('booking-calculating');
  await (await heldRequest).continue();
  await captureScreen('booking-qris-only');
  server.clock.advanceBy(QUOTE_TTL_MS + 1);
  await app.pressButton(booking.book.ride);
  await app.getText(booking.sameTotal).waitFor();
  await captureScreen('booking-same-total');
  server.routingEngine.setResult(4300);
  server.clock.advanceBy(QUOTE_TTL_MS + 1);
  await app.pressButton(booking.book.ride);
  await app.getButton(booking.acceptTotal).waitFor();
  await captureScreen('booking-changed-total');
});

for (const { name, position = LANDMARKS.home, routingResult } of [
  { name: 'routing-failed', routingResult: new Error('Engine failure') },
  { name: 'too-long', routingResult: 17_400 },
  { name: 'too-short', position: market },
  { name: 'no-road', position: offRoadPlace },
  { name: 'outside-area', position: unservedPlace },
]) {
  test(`quote error ${name}`, async ({ app, page, server, customer, captureScreen }) => {
    if (routingResult) server.routingEngine.setResult(routingResult);
    // The picker lets a point outside the area through only if its own check has failed.
    if (name === 'outside-area')
      await page.route('**/places/nearby*', (route) => route.fulfill({ status: 500 }));
    await app.open(customer, locateAt(position));
    await app.planTrip('ride', market.label);
    await page.getByRole('alert').waitFor();
    await captureScreen(`booking-${name}`);
  });
}
