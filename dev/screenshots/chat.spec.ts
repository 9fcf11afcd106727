import { cancelOrder, createOrder } from '../../test/support/orders';
import { acceptOrder, sendCustomerMessage, sendPartnerMessage } from '../../test/support/trips';
import { test } from './fixtures';

test('chat with the partner', async ({
  app,
  page,
  context,
  customer,
  partner,
  trip,
  profile,
  captureScreen,
}) => {
  const { chat } = app.texts;
  const { id: orderId, threadId } = await acceptOrder(
    partner,
    (await createOrder(customer, trip)).id,
  );
  // Drops what the customer types, so that a message stays unsent.
  await page.routeWebSocket(/threads/, (socket) => {
    const serverSocket = socket.connectToServer();
    socket.onMessage((frame) => !frame.includes('message.send') && serverSocket.send(frame));
  });
  await app.open(customer);
  await app.pressButton(app.texts.order.track);
  await app.pressButton(chat.title);
  await captureScreen('chat-empty');
  await sendPartnerMessage(
    partner,
    threadId,
    'Selamat pagi, saya menuju lokasi. Patokannya apa, ya?',
  );
  await sendCustomerMessage(customer, threadId, profile.landmarkNote);
  await sendPartnerMessage(partner, threadId, 'Siap, 3 menit lagi sampai');
  await captureScreen('chat-messages');
  await app.pressButton(chat.partner.quickReplies[0]);
  await captureScreen('chat-sending');
  await app.getButton(chat.resend).waitFor();
  await captureScreen('chat-failed');
  await context.setOffline(true);
  await captureScreen('chat-disconnected');
  await cancelOrder(customer, orderId);
  await context.setOffline(false);
  await app.getText(chat.partner.ended).waitFor();
  await captureScreen('chat-ended');
});

test('chat with the school', async ({ app, seededCustomer, captureScreen }) => {
  await app.open(seededCustomer);
  await app.pressButton(app.texts.chat.title);
  await captureScreen('chat-school');
});
