import { beforeEach, expect, it } from 'vitest';

import { createCustomer, createOperator } from '../../../test/support/callers';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();
const customer = await createCustomer(server);
const operator = await createOperator(server);

beforeEach(() => server.database.query('DELETE FROM feedback'));

it('shows feedback to the operating team with the app version and device model', async () => {
  const input = { text: 'Petanya jelas', appVersion: '1.0.0', deviceModel: 'Redmi 13' };

  await customer.post('/feedback', input).expect(201);

  const { body } = await operator.get('/operator/feedback');
  expect(body.items).toMatchObject([{ ...input, userId: customer.id }]);
});

it('refuses feedback without an app version', async () => {
  const response = await customer.post('/feedback', { text: 'Petanya jelas' });

  expect(response.status).toBe(400);
  expect(response.body.error.details.fields).toMatchObject([{ path: 'appVersion' }]);
});

it('puts the oldest of 51 feedback entries on the second page', async () => {
  for (let index = 0; index < 51; index++) {
    await customer.post('/feedback', { text: `Entry ${index}`, appVersion: '1.0.0' });
  }
  const { body: firstPage } = await operator.get('/operator/feedback');

  const { body } = await operator.get(`/operator/feedback?cursor=${firstPage.nextCursor}`);

  expect(body).toEqual({ items: [expect.objectContaining({ text: 'Entry 0' })] });
});
