import { expect, it, vi } from 'vitest';

import { createHttpClient } from '../../../test/support/callers';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();

it('answers 200 without a token', async () => {
  const response = await createHttpClient(server).get('/health');

  expect(response.status).toBe(200);
});

it('answers 503 while the database is unreachable', async () => {
  vi.spyOn(server.database, 'query').mockRejectedValueOnce(new Error('connect ECONNREFUSED'));

  const response = await createHttpClient(server).get('/health');

  expect(response.status).toBe(503);
});
