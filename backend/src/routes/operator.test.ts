import { expect, it } from 'vitest';

import { createCustomer, createOperator } from '../../../test/support/callers';
import { cancelOrder, createPaidOrder } from '../../../test/support/orders';
import { setUpServer } from '../../../test/support/setUpServer';
import { createSosAlert } from '../../../test/support/sos';

const server = await setUpServer();
const operator = await createOperator(server);

async function findUnhandledAlert(alertId) {
  const response = await operator.get('/operator/sos-alerts?handled=false');
  return response.body.items.find(({ id }) => id === alertId);
}

it("lists an SOS alert with the customer's emergency contacts", async () => {
  const customer = await createCustomer(server);
  const contact = { name: 'Hendra', phone: '+6281355500101', relation: 'Suami' };
  await customer.post('/emergency-contacts', contact);

  const alert = await createSosAlert(customer);

  expect(await findUnhandledAlert(alert.id)).toMatchObject({ emergencyContacts: [contact] });
});

it('leaves a handled alert out of the unhandled ones', async () => {
  const alert = await createSosAlert(await createCustomer(server));

  await operator.post(`/operator/sos-alerts/${alert.id}/handle`).expect(200);

  expect(await findUnhandledAlert(alert.id)).toBeUndefined();
});

it('lists a refund that the acquirer refuses', async () => {
  const customer = await createCustomer(server);
  const order = await createPaidOrder(server, customer);
  server.acquirer.setFault('refund', 'notPermitted');
  await cancelOrder(customer, order.id);
  await server.runJobs();

  const response = await operator.get('/operator/unsettled-refunds');

  expect(response.body.items).toMatchObject([{ orderId: order.id, amount: 13_000 }]);
});
