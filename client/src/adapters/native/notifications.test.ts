import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const TOPIC = { type: 'thread', id: 'thread-1' };
const NOTIFICATION = { topic: TOPIC, title: 'Budi', body: 'Sudah dekat', channelName: 'Chat' };
const EVENT_HANDLERS = {
  foreground: notifee.onForegroundEvent.mock.lastCall[0],
  background: notifee.onBackgroundEvent.mock.lastCall[0],
};

it("displays a notification under its topic's id and channel", async () => {
  await notifications.showNotification(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall).toMatchObject([
    {
      id: 'thread-1',
      data: TOPIC,
      android: { channelId: 'thread', pressAction: { id: 'default' } },
    },
  ]);
});

it('keeps markup in a message as text', async () => {
  await notifications.showNotification({ ...NOTIFICATION, body: 'A & <b>' });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({ android: 'A &amp; &lt;b>', ios: 'A & <b>' }),
  );
});

it.each(['foreground', 'background'])('reports a press in the %s', async (appState) => {
  notifee.getInitialNotification.mockResolvedValue(null);
  const pressedTopic = new Promise(notifications.onPress);

  await EVENT_HANDLERS[appState]({
    type: EventType.PRESS,
    detail: { notification: { data: TOPIC } },
  });

  expect(await pressedTopic).toEqual(TOPIC);
});

it('reports the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { data: TOPIC } });

  expect(await new Promise(notifications.onPress)).toEqual(TOPIC);
});
