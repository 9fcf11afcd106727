import { MINUTE_MS } from '@jekpas/contracts';
import { expect, it } from 'vitest';

import { createHttpClient, generatePhone } from '../../../test/support/callers';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();
const client = createHttpClient(server);

async function requestCode(phone = generatePhone()) {
  await client.post('/auth/code', { phone }).expect(200);
  const code = server.smsSender.getLastCode(phone);
  return { phone, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(phone, code) {
  return client.post('/auth/verify', { phone, code });
}

function verifyCodeConcurrently(phone, code, requestCount) {
  return Promise.all(Array.from({ length: requestCount }, () => verifyCode(phone, code)));
}

async function createSession(phone) {
  const { code } = await requestCode(phone);
  return (await verifyCode(phone, code).expect(200)).body;
}

it('returns a session for the correct code', async () => {
  const { phone, code } = await requestCode();

  const response = await verifyCode(phone, code);

  expect(response.status).toBe(200);
  expect(response.body).toMatchObject({ token: expect.any(String), user: { phone, name: '' } });
});

it('returns the same user on a second sign-in', async () => {
  const phone = generatePhone();
  const firstSession = await createSession(phone);

  const secondSession = await createSession(phone);

  expect(secondSession.user.id).toBe(firstSession.user.id);
});

it('accepts a code only once', async () => {
  const { phone, code } = await requestCode();

  const responses = await verifyCodeConcurrently(phone, code, 3);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 422, 422]);
});

it.each([
  [299_999, undefined],
  [300_000, 'code_expired'],
])('answers a code that is %i ms old with error %s', async (ageMs, expectedCode) => {
  const { phone, code } = await requestCode();
  server.clock.advanceBy(ageMs);

  expect((await verifyCode(phone, code)).body.error?.code).toBe(expectedCode);
});

it('answers code_expired for a number that requested no code', async () => {
  const response = await verifyCode(generatePhone(), '123456');

  expect(response.status).toBe(422);
  expect(response.body.error.code).toBe('code_expired');
});

it('names the attempts left after a wrong code', async () => {
  const { phone, wrongCode } = await requestCode();

  const response = await verifyCode(phone, wrongCode);

  expect(response.status).toBe(422);
  expect(response.body.error).toMatchObject({
    code: 'code_incorrect',
    details: { attemptsLeft: 4 },
  });
});

it('locks the number for 15 min on the fifth wrong code, whatever its spelling', async () => {
  const { wrongCode } = await requestCode('+6281234567890');
  await verifyCodeConcurrently('0812-3456-7890', wrongCode, 3);
  await verifyCode('6281234567890', wrongCode);

  const { status, body } = await verifyCode('6281234567890', wrongCode);

  expect(status).toBe(429);
  expect(body.error.code).toBe('phone_locked');
  expect(Date.parse(body.error.details.retryAt) - server.clock.getNow().getTime()).toBe(900_000);
});

it('checks only five of 20 concurrent wrong codes', async () => {
  const { phone, wrongCode } = await requestCode();

  const responses = await verifyCodeConcurrently(phone, wrongCode, 20);

  expect(responses.filter(({ body }) => body.error.code === 'code_incorrect')).toHaveLength(4);
  expect(responses.filter(({ body }) => body.error.code === 'phone_locked')).toHaveLength(16);
});

it('keeps the wrong code count when a new code is sent', async () => {
  const { phone, wrongCode } = await requestCode();
  await verifyCodeConcurrently(phone, wrongCode, 4);
  server.clock.advanceBy(MINUTE_MS);
  const secondChallenge = await requestCode(phone);

  const response = await verifyCode(phone, secondChallenge.wrongCode);

  expect(response.body.error.code).toBe('phone_locked');
});

it.each(['/auth/code', '/auth/verify'])('refuses %s while the number is locked', async (path) => {
  const { phone, code, wrongCode } = await requestCode();
  await verifyCodeConcurrently(phone, wrongCode, 5);
  server.clock.advanceBy(2 * MINUTE_MS);

  expect((await client.post(path, { phone, code })).body.error.code).toBe('phone_locked');
});

it('gives five new attempts when the lock has ended', async () => {
  const { phone, wrongCode } = await requestCode();
  await verifyCodeConcurrently(phone, wrongCode, 5);
  server.clock.advanceBy(15 * MINUTE_MS);
  const secondChallenge = await requestCode(phone);

  const response = await verifyCode(phone, secondChallenge.wrongCode);

  expect(response.body.error.details).toEqual({ attemptsLeft: 4 });
});

it('refuses a token after its sign-out', async () => {
  const customer = createHttpClient(server, (await createSession(generatePhone())).token);

  await customer.post('/auth/sign-out').expect(204);

  expect((await customer.get('/me')).status).toBe(401);
});

it('keeps the session of another device after a sign-out', async () => {
  const phone = generatePhone();
  const firstDevice = createHttpClient(server, (await createSession(phone)).token);
  const secondDevice = createHttpClient(server, (await createSession(phone)).token);

  await firstDevice.post('/auth/sign-out');

  expect((await secondDevice.post('/auth/sign-out')).status).toBe(204);
});
