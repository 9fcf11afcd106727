import { LANDMARKS } from '../../dev/sample-town/landmarks';
import { createOrder, getActiveOrder, getOrder } from '../support/orders';
import { TO_MARKET } from '../support/sampleTownTrips';
import {
  acceptOrder,
  finishTrip,
  pickUpOrder,
  sendPartnerMessage,
  sendPosition,
} from '../support/trips';
import { expect, test } from './fixtures';

const { home, market } = LANDMARKS;

test('a QRIS ride runs from Book to its rating', async ({
  app,
  page,
  server,
  customer,
  partner,
}) => {
  await app.open(customer);
  await app.planTrip('ride', market.label);
  const qrisResponse = page.waitForResponse('**/qris');
  await app.pressButton('Book ride');
  await server.acquirer.confirmPayment((await (await qrisResponse).json()).qrContent);
  await app.getText('Payment received').waitFor();
  const order = await getActiveOrder(customer);
  await acceptOrder(partner, order.id);
  await finishTrip(partner, order.id);

  await app.selectOption('4 stars');
  await app.fillField('Comment', 'Ramah sekali');
  await app.pressButton('Send rating');

  await expect(app.getText('Thanks for your rating')).toBeVisible();
  expect(await getOrder(customer, order.id)).toMatchObject({
    payStatus: 'paid',
    rating: { stars: 4, comment: 'Ramah sekali' },
  });
});

test('a cash delivery runs from Book to its rating', async ({ app, customer, partner }) => {
  await app.open(customer);
  await app.planTrip('delivery', market.label);
  await app.pressButton('Add delivery details');
  await app.selectOption('Document');
  await app.fillField('Recipient name', 'Rina');
  await app.fillField('Recipient phone', '0813-5550-0103');
  await app.pressButton('Save details');
  await app.selectOption('Cash');
  await app.pressButton('Book delivery');
  await app.getButton('Cancel order').waitFor();
  const order = await getActiveOrder(customer);
  await acceptOrder(partner, order.id);
  await finishTrip(partner, order.id);

  await app.selectOption('5 stars');
  await app.pressButton('Send rating');

  await expect(app.getText('Thanks for your rating')).toBeVisible();
  expect(await getOrder(customer, order.id)).toMatchObject({
    payStatus: 'cash_due',
    item: { type: 'document', recipientName: 'Rina', recipientPhone: '+6281355500103' },
    rating: { stars: 5 },
  });
});

test('a point that is changed from Booking keeps the notes and reaches the order', async ({
  app,
  customer,
}) => {
  await app.open(customer);
  await app.chooseDestination('ride', market.label);
  await app.fillField('Landmark for your partner', 'Pagar hijau');
  await app.pressButton('Confirm pickup');

  await app.pressButton('Change destination');
  await app.searchPlace(LANDMARKS.postOffice.label);
  await app.fillField('Landmark for your partner', 'Pintu samping');
  await app.pressButton('Confirm destination');
  await app.pressButton('Book ride');

  await app.getButton('Save QR').waitFor();
  expect(await getActiveOrder(customer)).toMatchObject({
    pickup: { landmarkNote: 'Pagar hijau' },
    dropoff: { label: LANDMARKS.postOffice.label, landmarkNote: 'Pintu samping' },
  });
});

test('an edited address appears in the list of saved addresses', async ({ app, customer }) => {
  await customer.post('/addresses', { name: 'Kos', place: home });
  await app.open(customer);
  await app.openTab('Account');
  await app.pressButton('Saved addresses');
  await app.pressButton('Kos');

  await app.fillField('Landmark for your partner', 'Kamar 4');
  await app.pressButton('Continue');
  await app.pressButton('Save');

  await expect(app.getButton('Kos')).toContainText('Kamar 4');
});

test('the Shared Trip page requests nothing from another origin', async ({
  page,
  server,
  customer,
  partner,
}) => {
  const order = await createOrder(customer, TO_MARKET);
  await acceptOrder(partner, order.id);
  await sendPosition(partner, order.id, home);
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto((await customer.post(`/orders/${order.id}/share`)).body.url);
  await page.locator('#map[aria-busy=false]').waitFor();

  expect([...origins]).toEqual([server.url]);
});

test('the partner receives a chat message without the phone number in it', async ({
  app,
  customer,
  partner,
}) => {
  const { threadId } = await acceptOrder(partner, (await createOrder(customer, TO_MARKET)).id);
  await app.open(customer);
  await app.pressButton('Track');
  await app.pressButton('Chat');

  await app.fillField('Write a message', 'Telepon 0812-3456-7890 ya');
  await app.pressButton('Send message');

  await expect
    .poll(async () => (await partner.get(`/partner/threads/${threadId}/messages`)).body.items)
    .toMatchObject([{ text: 'Telepon [Pelanggan] ya' }]);
});

test('a reconnected trip shows the status and the message that it missed', async ({
  app,
  context,
  customer,
  partner,
}) => {
  const { id: orderId, threadId } = await acceptOrder(
    partner,
    (await createOrder(customer, TO_MARKET)).id,
  );
  await app.open(customer);
  await app.pressButton('Track');
  await context.setOffline(true);
  await app.getText("You're offline").waitFor();
  await pickUpOrder(partner, orderId);
  await sendPartnerMessage(partner, threadId, 'Kita berangkat');

  await context.setOffline(false);

  await expect(app.getText('On the way')).toBeVisible();
  await expect(app.getButton('Chat, 1 unread')).toBeVisible();
});

test('a cold start without the server shows the last position and its time', async ({
  app,
  page,
  customer,
  partner,
}) => {
  const order = await createOrder(customer, TO_MARKET);
  await acceptOrder(partner, order.id);
  await sendPosition(partner, order.id, LANDMARKS.mosque);
  await app.open(customer);
  await page.waitForFunction(
    (orderId) => localStorage.getItem('jekpas.queryCache')?.includes(orderId),
    order.id,
  );

  await page.route(
    (url) => !url.pathname.startsWith('/preview'),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await page.reload();
  await app.pressButton('Track');

  await expect(app.getText('Last position at 07:00')).toBeVisible();
});

test('the next account on the phone sees nothing of the last', async ({
  app,
  server,
  customer,
}) => {
  await createOrder(customer, TO_MARKET);
  await app.open(customer);
  await app.openTab('Activity');
  await app.getButton(market.label).waitFor();
  await app.openTab('Account');
  await app.pressButton('Sign out');
  await app.pressButton('Yes, sign out');

  await app.requestCode('0857 1111 2222');
  await app.enterCode(server.smsSender.getLastCode('+6285711112222'));
  await app.openTab('Activity');

  await expect(app.getText('No orders yet')).toBeVisible();
});
