import {
  decodePolyline,
  MINUTE_MS,
  PARTNER_SEARCH_TIMEOUT_MS,
  PAYMENT_TIMEOUT_MS,
} from '@jekpas/contracts';

import { createOrder, createPaidOrder, createUnpaidOrder } from '../../test/support/orders';
import {
  acceptOrder,
  completeOrder,
  finishTrip,
  pickUpOrder,
  sendPartnerMessage,
  sendPosition,
} from '../../test/support/trips';
import { test } from './fixtures';

function getRoutePoint(order, fraction) {
  const path = decodePolyline(order.routePolyline);
  return path[Math.floor(path.length * fraction)];
}

test('a QRIS ride', async ({ app, server, customer, partner, trip, captureScreen }) => {
  const { order: orderTexts, payment, completion, common } = app.texts;
  const order = await createUnpaidOrder(customer, trip);
  await app.open(customer);
  await app.pressButton(orderTexts.pay);
  await app.getButton(payment.saveQr).waitFor();
  await captureScreen('qris-waiting');
  await app.pressButton(payment.saveQr);
  await captureScreen('qris-saved');
  await app.pressButton(common.closeSheet);
  await captureScreen('trip-awaiting-payment');
  await app.pressButton(payment.title);
  await server.acquirer.confirmPayment(order.qrContent);
  await captureScreen('qris-paid');
  await app.getText(payment.paidTitle).waitFor({ state: 'hidden' });
  await captureScreen('trip-searching');
  const { threadId } = await acceptOrder(partner, order.id);
  await sendPosition(partner, order.id, getRoutePoint(order, 0.2));
  await captureScreen('trip-accepted');
  server.clock.advanceBy(6 * MINUTE_MS);
  await sendPosition(partner, order.id, getRoutePoint(order, 0.45));
  await pickUpOrder(partner, order.id);
  await sendPosition(partner, order.id, getRoutePoint(order, 0.5));
  await sendPartnerMessage(partner, threadId, 'Kita lewat jembatan, ya');
  await captureScreen('trip-picked-up');
  await app.getText(orderTexts.fare.fixedFare).click();
  await captureScreen('trip-details');
  await completeOrder(partner, order.id);
  await app.selectOption('4');
  await captureScreen('completion-ride');
  await app.pressButton(completion.sendRating);
  await captureScreen('completion-rated');
});

test('QRIS failures', async ({ app, server, customer, trip, captureScreen }) => {
  await createOrder(customer, { ...trip, payMethod: 'qris' });
  server.acquirer.setFault('generate', 'lostResponse');
  await app.open(customer);
  await app.pressButton(app.texts.order.pay);
  await app.getButton(app.texts.common.tryAgain).waitFor();
  await captureScreen('qris-unavailable');
  await server.runJobsAfter(PAYMENT_TIMEOUT_MS);
  await captureScreen('qris-expired');
  await app.pressButton(app.texts.common.close);
  await captureScreen('trip-payment-lapsed');
});

test('cancellation and no partner', async ({ app, server, customer, trip, captureScreen }) => {
  const { cancel } = app.texts.trip;
  await createPaidOrder(server, customer, trip);
  await app.open(customer);
  await app.pressButton(app.texts.order.track);
  await app.pressButton(cancel.button);
  await captureScreen('trip-cancel-confirmation');
  await app.pressButton(cancel.confirm);
  await app.getText(cancel.title).waitFor({ state: 'hidden' });
  await captureScreen('trip-cancelled');
  await createPaidOrder(server, customer, trip);
  await app.open(customer);
  await app.pressButton(app.texts.order.track);
  await server.runJobsAfter(PARTNER_SEARCH_TIMEOUT_MS);
  await captureScreen('trip-no-partner');
});

test('SOS and a cash delivery', async ({
  app,
  page,
  context,
  customer,
  partner,
  trip,
  captureScreen,
}) => {
  const { sos, common } = app.texts;
  const order = await createOrder(customer, { ...trip, service: 'delivery' });
  await acceptOrder(partner, order.id);
  await sendPosition(partner, order.id, getRoutePoint(order, 0.2));
  await app.open(customer);
  await app.pressButton(app.texts.order.track);
  await app.pressButton('SOS');
  await captureScreen('sos-idle');
  await app.pressButton(common.closeSheet);
  await context.setOffline(true);
  await captureScreen('trip-reconnecting');
  await app.pressButton('SOS');
  await app.startSosHold();
  await captureScreen('sos-holding');
  await app.getText(sos.queued.title).waitFor();
  await page.mouse.up();
  await captureScreen('sos-queued');
  await context.setOffline(false);
  await app.getText(sos.sent.title).waitFor();
  await captureScreen('sos-sent');
  await app.pressButton(common.closeSheet);
  await finishTrip(partner, order.id);
  await app.getText(app.texts.order.proofPhoto).waitFor();
  await captureScreen('completion-cash-delivery');
});

test('Shared Trip page', async ({ page, server, customer, partner, trip, captureScreen }) => {
  const order = await createOrder(customer, trip);
  await page.goto((await customer.post(`/orders/${order.id}/share`)).body.url);
  await captureScreen('shared-trip-searching');
  await acceptOrder(partner, order.id);
  await pickUpOrder(partner, order.id);
  await sendPosition(partner, order.id, getRoutePoint(order, 0.5));
  await page.locator('#map[aria-busy=false]').waitFor();
  await captureScreen('shared-trip-live');
  server.clock.advanceBy(2 * MINUTE_MS);
  await page.getByRole('alert').waitFor();
  await captureScreen('shared-trip-stale');
  await completeOrder(partner, order.id);
  await page.locator('#map').waitFor({ state: 'hidden' });
  await captureScreen('shared-trip-ended');
});
