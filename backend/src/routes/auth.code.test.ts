import { DAY_MS, MINUTE_MS } from '@jekpas/contracts';
import { expect, it, vi } from 'vitest';

import { createHttpClient, generatePhone } from '../../../test/support/callers';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();
const client = createHttpClient(server);

function requestCode(phone) {
  return client.post('/auth/code', { phone });
}

function failNextSms() {
  vi.spyOn(server.smsSender, 'sendSms').mockRejectedValueOnce(new Error('HTTP 503'));
}

it('answers with the E.164 number, a 60 s resend delay and a 5 min expiry', async () => {
  const nowMs = server.clock.getNow().getTime();

  const { body } = await requestCode('0812-3456-7890');

  expect(body.phone).toBe('+6281234567890');
  expect(Date.parse(body.resendAt) - nowMs).toBe(60_000);
  expect(Date.parse(body.expiresAt) - nowMs).toBe(300_000);
});

it('sends a text that names Jekpas and fits one GSM-7 segment', async () => {
  await requestCode(generatePhone());

  expect(server.smsSender.messages.at(-1).text).toMatch(/^Kode masuk Jekpas: \d{6}[\w .]{0,135}$/);
});

it.each(['0215551234', '081234567', '+60123456789', '0812345678O'])(
  'refuses the number %s',
  async (phone) => {
    const response = await requestCode(phone);

    expect(response.status).toBe(400);
    expect(response.body.error.message).toBe('phone: invalid_phone');
  },
);

it('refuses a resend after 59 s and names the resend time', async () => {
  const phone = generatePhone();
  const { body: challenge } = await requestCode(phone);
  server.clock.advanceBy(59_000);

  const response = await requestCode(phone);

  expect(response.status).toBe(429);
  expect(response.body.error).toMatchObject({
    code: 'code_resend_too_soon',
    details: { retryAt: challenge.resendAt },
  });
});

it('allows a resend after 60 s', async () => {
  const phone = generatePhone();
  await requestCode(phone);
  server.clock.advanceBy(60_000);

  expect((await requestCode(phone)).status).toBe(200);
});

it('sends one SMS for 20 concurrent requests', async () => {
  const phone = generatePhone();

  await Promise.all(Array.from({ length: 20 }, () => requestCode(phone)));

  expect(server.smsSender.messages.filter((message) => message.phone === phone)).toHaveLength(1);
});

it('refuses the eleventh unused code for a number within an hour', async () => {
  const phone = generatePhone();
  for (let index = 0; index < 10; index++) {
    await requestCode(phone).expect(200);
    server.clock.advanceBy(MINUTE_MS);
  }

  const response = await requestCode(phone);

  expect(response.status).toBe(429);
  expect(response.body.error.code).toBe('rate_limited');
});

it('answers sms_failed when the gateway refuses the message', async () => {
  failNextSms();

  const response = await requestCode(generatePhone());

  expect(response.status).toBe(502);
  expect(response.body.error.code).toBe('sms_failed');
});

it('allows an immediate retry however often the gateway has failed', async () => {
  const phone = generatePhone();
  for (let index = 0; index < 12; index++) {
    failNextSms();
    await requestCode(phone).expect(502);
  }

  expect((await requestCode(phone)).status).toBe(200);
});

it('keeps the previous code valid when a resend fails', async () => {
  const phone = generatePhone();
  await requestCode(phone);
  const code = server.smsSender.getLastCode(phone);
  server.clock.advanceBy(MINUTE_MS);
  failNextSms();
  await requestCode(phone);

  expect((await client.post('/auth/verify', { phone, code })).status).toBe(200);
});

it('stores neither the number nor the code before sign-in', async () => {
  const phone = generatePhone();
  await requestCode(phone);

  const challenges = await server.database.query('SELECT * FROM sign_in_challenges');
  const rateLimits = await server.database.query('SELECT key FROM rate_limits');

  const storedText = JSON.stringify([challenges.rows, rateLimits.rows]);
  expect(storedText).not.toContain(phone.slice(3));
  expect(storedText).not.toContain(server.smsSender.getLastCode(phone));
});

it('deletes a challenge a day after its last request', async () => {
  await requestCode(generatePhone());
  server.clock.advanceBy(DAY_MS + 1);
  await requestCode(generatePhone());

  await server.runJobs();

  expect((await server.database.query('SELECT FROM sign_in_challenges')).rowCount).toBe(1);
});
