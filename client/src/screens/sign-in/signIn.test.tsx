import { fireEvent, screen } from '@testing-library/react-native';

import {
  adapters,
  advanceTime,
  api,
  buildErrorBody,
  launchApp,
  listRequestBodies,
  pressButton,
  runAction,
  typeText,
} from '../../../test/app';
import { getTimestamp, USER } from '../../../test/fixtures';

beforeEach(() => {
  adapters.tokenStore.readToken.mockResolvedValue(null);
  api.onPost('/auth/code').reply(() => [200, { resendAt: getTimestamp(60_000) }]);
  api.onPost('/auth/verify').reply(200, { token: 'token-2', user: USER });
});

async function requestCode(phone = '081234567890') {
  await launchApp();
  await typeText('Mobile number', phone);
  await pressButton('Send code');
}

function typeIntoCell(index, text) {
  return runAction(() => fireEvent.changeText(screen.getAllByLabelText('Code digit')[index], text));
}

it.each(['81234567890', '+62 0812 3456 7890', '\u202a(0812) 3456.7890\u202c'])(
  'requests a code for %j in E.164 form',
  async (phone) => {
    await requestCode(phone);

    expect(listRequestBodies('/auth/code')).toEqual([{ phone: '+6281234567890' }]);
  },
);

it.each(['0215551234', '0812345678O'])(
  'refuses %j with a message under the field',
  async (phone) => {
    await requestCode(phone);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid Indonesian mobile number');
  },
);

it('fills six cells from a code that arrives in one change event', async () => {
  api.onPost('/auth/verify').reply(() => new Promise(() => undefined));
  await requestCode();

  await typeIntoCell(0, '012345');

  expect(screen.getAllByLabelText('Code digit').map((cell) => cell.props.value)).toEqual([
    ...'012345',
  ]);
});

it('sends one verify request for a pasted code', async () => {
  await requestCode();

  await typeIntoCell(0, '012345');

  expect(listRequestBodies('/auth/verify')).toEqual([{ phone: USER.phone, code: '012345' }]);
});

it('verifies only the pasted code when a digit was typed before it', async () => {
  await requestCode();
  await typeIntoCell(0, '9');

  await typeIntoCell(1, '012345');

  expect(listRequestBodies('/auth/verify')).toEqual([{ phone: USER.phone, code: '012345' }]);
});

it('stores the token after a code typed digit by digit', async () => {
  await requestCode();

  for (const [index, digit] of [...'012345'].entries()) await typeIntoCell(index, digit);

  expect(adapters.tokenStore.writeToken).toHaveBeenCalledWith('token-2');
});

it.each([
  ['code_incorrect', () => ({ attemptsLeft: 4 }), 'Wrong code. 4 attempts left.'],
  ['code_expired', () => ({}), 'This code has expired.'],
  ['phone_locked', () => ({ retryAt: getTimestamp(900_000) }), 'Try again in 15:00.'],
])('explains %s', async (code, getDetails, expectedText) => {
  api.onPost('/auth/verify').reply(() => [422, buildErrorBody(code, getDetails())]);
  await requestCode();

  await typeIntoCell(0, '111111');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText, { exact: false });
});

it('enables Resend after 60 s', async () => {
  await requestCode();
  expect(screen.getByRole('button', { name: 'Resend code in 1:00' })).toBeDisabled();

  await advanceTime(60_250);

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

it('links to settings from Home after location permission is denied', async () => {
  adapters.location.getStatus.mockResolvedValue('undetermined');
  await requestCode();
  await typeIntoCell(0, '012345');
  adapters.location.getStatus.mockResolvedValue('denied');

  await pressButton('Allow location');
  await pressButton('Open settings');

  expect(adapters.location.openSettings).toHaveBeenCalledWith('denied');
});
