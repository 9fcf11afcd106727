import { expect, it } from 'vitest';

import {
  cancelOrder,
  createOrder,
  createPaidOrder,
  createUnpaidOrder,
  getOrderStatuses,
  getStatusHistory,
} from '../support/orders';
import { TO_MARKET } from '../support/sampleTownTrips';
import { openOrderSocket } from '../support/sockets';
import { acceptOrder, finishTrip } from '../support/trips';
import { POLL_OPTIONS, startDeployment } from './setUpDeployment';

it('finds a payment that was made while the server was down', async () => {
  const { server, customer, acquirer } = await startDeployment();
  const order = await createUnpaidOrder(customer, TO_MARKET);
  await server.kill('SIGKILL');
  acquirer.recordPayment(order.qrContent);

  await server.restart();

  await expect
    .poll(() => getOrderStatuses(customer, order.id), POLL_OPTIONS)
    .toEqual(['searching', 'paid']);
});

it('ends and refunds a search whose deadline passed while the server was down', async () => {
  const deployment = await startDeployment();
  const { server, customer, database } = deployment;
  const order = await createPaidOrder(deployment, customer, TO_MARKET);
  await server.kill('SIGKILL');
  await database.query('UPDATE orders SET deadline_at = now()');

  await server.restart();

  await expect
    .poll(() => getOrderStatuses(customer, order.id), POLL_OPTIONS)
    .toEqual(['no_partner', 'refunded']);
});

it('completes a trip that was in progress when the server was killed', async () => {
  const { server, customer, partner } = await startDeployment();
  const order = await createOrder(customer, TO_MARKET);
  await acceptOrder(partner, order.id);

  await server.restart();
  await finishTrip(partner, order.id);

  expect(await getStatusHistory(customer, order.id)).toEqual([
    'searching',
    'accepted',
    'picked_up',
    'completed',
  ]);
});

it('repeats a refund under the same reference when killed before the reply', async () => {
  const deployment = await startDeployment();
  const { server, customer, acquirer, database } = deployment;
  const order = await createPaidOrder(deployment, customer, TO_MARKET);
  const heldRefund = acquirer.holdNextResponse('refund');
  await cancelOrder(customer, order.id);
  await heldRefund;

  await server.restart();
  await database.query('UPDATE refunds SET next_attempt_at = now()');

  await expect
    .poll(() => getOrderStatuses(customer, order.id), POLL_OPTIONS)
    .toEqual(['cancelled', 'refunded']);
  expect(
    new Set(acquirer.listRequests('refund').map((request) => request.partnerRefundNo)).size,
  ).toBe(1);
});

it('answers a request in progress before it exits on SIGTERM', async () => {
  const { server, customer, acquirer } = await startDeployment();
  const order = await createOrder(customer, { ...TO_MARKET, payMethod: 'qris' });
  await openOrderSocket(server, customer, order.id);
  const heldGeneration = acquirer.holdNextResponse('generate');
  const status = customer.post(`/orders/${order.id}/qris`).then((response) => response.status);
  const sendAcquirerResponse = await heldGeneration;

  const exitCode = server.kill('SIGTERM');
  await server.waitForOutput('Draining');
  sendAcquirerResponse();

  expect([await status, await exitCode]).toEqual([200, 0]);
});
