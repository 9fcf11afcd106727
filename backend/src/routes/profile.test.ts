import { expect, it } from 'vitest';

import { createCustomer } from '../../../test/support/callers';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();

it('returns a new customer with an empty name', async () => {
  const customer = await createCustomer(server);

  expect((await customer.get('/me')).body).toEqual({
    id: customer.id,
    phone: customer.phone,
    name: '',
    createdAt: '2027-01-08T00:00:00.000Z',
  });
});

it('stores a name without the surrounding spaces', async () => {
  const customer = await createCustomer(server);

  await customer.patch('/me', { name: ' Sari Wulandari ' }).expect(200);

  expect((await customer.get('/me')).body.name).toBe('Sari Wulandari');
});

it('refuses a blank name', async () => {
  const customer = await createCustomer(server);

  const response = await customer.patch('/me', { name: '  ' });

  expect(response.status).toBe(400);
  expect(response.body.error.message).toBe('name: required');
});

it('keeps the number when the request holds another one', async () => {
  const customer = await createCustomer(server);

  const response = await customer.patch('/me', { name: 'Sari', phone: '+6281355501234' });

  expect(response.body.phone).toBe(customer.phone);
});
