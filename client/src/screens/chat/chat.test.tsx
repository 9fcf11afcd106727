import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  api,
  openScreen,
  pressButton,
  runAction,
  serveOrder,
  setAppState,
  typeText,
} from '../../../test/app';
import { getSocket } from '../../../test/FakeWebSocket';
import { buildMessage, buildOrder } from '../../../test/fixtures';

async function openChat({ isOpen = true } = {}) {
  serveOrder(buildOrder());
  api
    .onGet('/threads/thread-1')
    .reply(200, { id: 'thread-1', alias: 'Budi', orderId: 'order-1', isOpen });
  api.onGet('/threads/thread-1/messages').reply(200, { items: [] });
  api.onPost('/threads/thread-1/read').reply(204);
  await openScreen('Chat', { threadId: 'thread-1' });
}

function receiveMessage(overrides) {
  return runAction(() =>
    getSocket('thread-1').receiveEvent({ type: 'message.new', message: buildMessage(overrides) }),
  );
}

it('replaces a pending message with its acknowledgement', async () => {
  await openChat();
  await pressButton('Thank you');
  const [{ id, text }] = getSocket('thread-1').sentEvents;

  await receiveMessage({ id, text, senderRole: 'customer' });

  expect(screen.getAllByLabelText('You: Thank you')).toHaveLength(1);
  expect(screen.queryByText('Sending')).toBeNull();
});

it('resends an unacknowledged message with the same id', async () => {
  await openChat();
  await pressButton('Thank you');
  await advanceTime(10_000);

  await pressButton('Send again');

  const [firstEvent, secondEvent] = getSocket('thread-1').sentEvents;
  expect(secondEvent).toEqual(firstEvent);
});

it('shows a message once when it is delivered twice', async () => {
  await openChat();

  await receiveMessage();
  await receiveMessage();

  expect(screen.getAllByLabelText('Budi: Sudah dekat')).toHaveLength(1);
});

it.each([
  ['active', 1],
  ['background', 0],
])('in app state %s, sends %d read receipts for a new message', async (appState, expectedCount) => {
  await openChat();
  await setAppState(appState);

  await receiveMessage();

  expect(api.history.post).toHaveLength(expectedCount);
});

it('disables Send and keeps the draft while disconnected', async () => {
  await openChat();
  await typeText('Write a message', 'Pagar hijau');

  await runAction(() => getSocket('thread-1').close());

  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Pagar hijau');
});

it('refuses a message of 1,001 characters', async () => {
  await openChat();

  await typeText('Write a message', 'a'.repeat(1001));

  expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
});

it('has no message field once the thread has ended', async () => {
  await openChat({ isOpen: false });

  expect(screen.getByText('This chat ended with the order.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});

it("offers SOS in a trip's chat", async () => {
  await openChat();

  await pressButton('SOS');

  expect(screen.getByRole('button', { name: 'Send SOS alert' })).toBeOnTheScreen();
});
