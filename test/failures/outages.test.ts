import { describe, expect, it, vi } from 'vitest';

import { createHttpClient } from '../support/callers';
import { createOrder } from '../support/orders';
import { TO_MARKET } from '../support/sampleTownTrips';
import { openOrderSocket } from '../support/sockets';
import { buildSosInput } from '../support/sos';
import { acceptOrder } from '../support/trips';
import { POLL_OPTIONS, startDeployment } from './setUpDeployment';

const PHONE = '+6281234567890';
const FAULTS = [
  ['fails', (recorder) => recorder.setStatus(503)],
  ['times out', (recorder) => recorder.stopResponding()],
];

describe.each(FAULTS)('when the other system %s', (_name, applyFault) => {
  it('a sign-in code can be requested again at once', async () => {
    const { server, smsGateway } = await startDeployment();
    const requestCode = () => createHttpClient(server).post('/auth/code', { phone: PHONE });
    applyFault(smsGateway);
    expect((await requestCode()).body.error.code).toBe('sms_failed');

    smsGateway.reset();
    await requestCode();

    expect(smsGateway.requests).toMatchObject([
      { query: { to: PHONE, from: 'JEKPAS', text: expect.stringMatching(/\d{6}/) } },
    ]);
  });

  it('an SOS alert is posted until the webhook acknowledges it', async () => {
    const { customer, operatorWebhook } = await startDeployment();
    const alert = buildSosInput((await createOrder(customer, TO_MARKET)).id);
    applyFault(operatorWebhook);
    await customer.post('/sos', alert).expect(201);
    await expect.poll(() => operatorWebhook.requests, POLL_OPTIONS).toHaveLength(1);

    operatorWebhook.reset();

    await expect
      .poll(() => operatorWebhook.requests, POLL_OPTIONS)
      .toMatchObject([{ body: { alert: { id: alert.id } } }]);
  });
});

it('issues a QR on a retry after the acquirer has timed out', async () => {
  const { customer, acquirer } = await startDeployment();
  const order = await createOrder(customer, { ...TO_MARKET, payMethod: 'qris' });
  void acquirer.holdNextResponse('generate');
  await customer.post(`/orders/${order.id}/qris`).expect(502);

  const response = await customer.post(`/orders/${order.id}/qris`);

  expect(response.status).toBe(200);
});

it('delivers events between instances again after every database connection was dropped', async () => {
  const { customer, partner, startServer, dropDatabaseConnections } = await startDeployment();
  const secondServer = await startServer();
  const order = await createOrder(customer, TO_MARKET);
  const openSocket = () => openOrderSocket(secondServer, customer, order.id);
  const oldSocket = await openSocket();

  await dropDatabaseConnections();
  await oldSocket.waitForClose();
  const socket = await vi.waitFor(openSocket, POLL_OPTIONS);
  await acceptOrder(partner, order.id);

  expect(await socket.waitForEvent('order.status')).toMatchObject({ status: 'accepted' });
});

it('logs failures without a phone number, code, password or token', async () => {
  const { server, customer, smsGateway, operatorWebhook, database } = await startDeployment();
  const order = await createOrder(customer, TO_MARKET);
  const { shareToken } = (await customer.post(`/orders/${order.id}/share`)).body;
  smsGateway.setStatus(503);
  operatorWebhook.setStatus(503);

  await customer.post('/auth/code', { phone: customer.phone });
  await customer.post('/sos', buildSosInput(order.id));
  await server.waitForOutput('SOS alert was not delivered');
  await database.query('ALTER TABLE partner_locations RENAME TO missing_table');
  await customer.get(`/trip/${shareToken}/status`).expect(500);
  await server.waitForOutput('/:shareToken/status');

  const [code] = smsGateway.requests[0].query.text.match(/\d{6}/);
  const secrets = [
    customer.phone.slice(3),
    `\\b${code}\\b`,
    'kannel-password',
    customer.token,
    shareToken,
  ];
  expect(server.getOutput()).not.toMatch(new RegExp(secrets.join('|')));
});
