import { SIGN_IN_CODE_TTL_MS } from '@jekpas/contracts';

import { test } from './fixtures';

const PHONE = '+6281234567890';

test('sign-in and location permission', async ({ app, server, captureScreen }) => {
  const { signIn, location, home } = app.texts;
  await app.open(undefined, 'permission=denied');
  await app.fillField(signIn.phoneLabel, '812-3456-7890');
  await captureScreen('sign-in-number');
  await app.fillField(signIn.phoneLabel, '021 555 1234');
  await app.pressButton(signIn.sendCode);
  await captureScreen('sign-in-invalid-number');
  await app.requestCode(PHONE);
  await captureScreen('sign-in-code');
  await app.enterCode(server.smsSender.getLastCode(PHONE));
  await app.getButton(location.allow).waitFor();
  await captureScreen('location-permission');
  await app.pressButton(location.allow);
  await app.getText(home.noFrequentTrips).waitFor();
  await captureScreen('location-denied');
  await app.chooseDestination('ride', 'Pasar Wage');
  await captureScreen('picker-location-denied');
});

test('refused codes', async ({ app, page, server, captureScreen }) => {
  async function enterWrongCode() {
    const response = page.waitForResponse('**/auth/verify');
    await app.enterCode(server.smsSender.getLastCode(PHONE) === '111111' ? '222222' : '111111');
    await response;
  }
  await app.open();
  await app.requestCode(PHONE);
  server.clock.advanceBy(SIGN_IN_CODE_TTL_MS);
  await enterWrongCode();
  await captureScreen('sign-in-expired-code');
  await app.pressButton(app.texts.signIn.resend);
  await app.getText(app.texts.signIn.codeResent).waitFor();
  await app.getText(app.texts.signIn.codeResent).waitFor({ state: 'hidden' });
  for (let attempt = 1; attempt <= 5; attempt++) {
    await enterWrongCode();
    await captureScreen(attempt < 5 ? 'sign-in-wrong-code' : 'sign-in-locked');
  }
});
