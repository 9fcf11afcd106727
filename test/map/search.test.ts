import { expect, it } from 'vitest';

import { createCustomer } from '../support/callers';
import { readReferenceFile, setUpMapServer } from './setUpMapServer';

const customer = await createCustomer(await setUpMapServer());

it.each(await readReferenceFile('search-cases.json'))(
  'ranks $expectedLabel in the top three for $query',
  async ({ query, expectedLabel }) => {
    const response = await customer.get('/places').query({ q: query });

    expect(response.body.items.slice(0, 3).map(({ label }) => label)).toContain(expectedLabel);
  },
);
