import { expect, it } from 'vitest';

import { createCustomer } from '../../../test/support/callers';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();

it('answers an unknown path with not_found', async () => {
  const customer = await createCustomer(server);

  const response = await customer.get('/unknown');

  expect(response.status).toBe(404);
  expect(response.body.error.code).toBe('not_found');
});

it('answers malformed JSON with invalid_request', async () => {
  const customer = await createCustomer(server);

  const response = await customer.post('/feedback').type('json').send('{"text":');

  expect(response.status).toBe(400);
  expect(response.body.error.code).toBe('invalid_request');
});

it('names the limit when the body is too large', async () => {
  const customer = await createCustomer(server);

  const response = await customer.post('/feedback', { text: 'a'.repeat(40_000) });

  expect(response.status).toBe(413);
  expect(response.body.error.message).toBe('Request body exceeds 32768 bytes');
});
