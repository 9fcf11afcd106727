import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  api,
  buildErrorBody,
  listRequestBodies,
  openScreen,
  pressButton,
  restartApp,
  selectOption,
  typeText,
} from '../../../test/app';
import { buildChild, USER } from '../../../test/fixtures';

jest.mock('../../constants/appInfo', () => ({ APP_VERSION: '1.2.3', DEVICE_MODEL: 'Redmi 12' }));

it('sends feedback with the app version and the device model', async () => {
  await openScreen('Feedback');
  await typeText('Your feedback', ' Mantap ');

  await pressButton('Send');

  expect(listRequestBodies('/feedback')).toEqual([
    { text: 'Mantap', appVersion: '1.2.3', deviceModel: 'Redmi 12' },
  ]);
});

it('keeps the text of a form whose request failed', async () => {
  api.onPost('/feedback').networkError();
  await openScreen('Feedback');
  await typeText('Your feedback', 'Mantap');

  await pressButton('Send');

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your feedback')).toHaveDisplayValue('Mantap');
});

it('asks before Back discards typed text', async () => {
  await openScreen('Feedback');
  await typeText('Your feedback', 'Mantap');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('shows a saved name on the previous screen', async () => {
  api.onPatch('/me').reply(200, { ...USER, name: 'Ratna' });
  await openScreen('EditName', { name: USER.name });
  await typeText('Your name', 'Ratna');

  await pressButton('Save');

  expect(screen.getByText('Good morning, Ratna')).toBeOnTheScreen();
});

it('keeps the leading zeros of a student ID', async () => {
  await openScreen('ChildEditor', { child: buildChild() });
  await typeText(/^Student ID/, '0012345');

  await pressButton('Save');

  expect(listRequestBodies('/children/child-1')).toMatchObject([{ studentId: '0012345' }]);
});

it('keeps the selected language after a restart', async () => {
  await openScreen('Language');
  await selectOption('Bahasa Indonesia');

  await restartApp();

  expect(screen.getByText('Mau ke mana?')).toBeOnTheScreen();
});

it('explains that an active order blocks account deletion', async () => {
  api.onDelete('/me').reply(409, buildErrorBody('active_order_exists'));
  await openScreen('DeleteAccount');
  await pressButton('Delete my account');

  await pressButton('Yes, delete it');

  expect(screen.getByRole('alert')).toHaveTextContent(/An order is still active/);
});

it.each([
  ['sign-out', ['Sign out', 'Yes, sign out']],
  ['account deletion', ['Delete account', 'Delete my account', 'Yes, delete it']],
])('stores nothing of the account after %s', async (_name, buttonNames) => {
  const readStorage = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  api.onDelete('/me').reply(204);
  await openScreen('Tabs', { screen: 'Account' });
  await advanceTime(2000);
  expect(await readStorage()).toContain(USER.name);

  for (const buttonName of buttonNames) await pressButton(buttonName);
  await advanceTime(2000);

  expect(await readStorage()).not.toContain(USER.name);
});
