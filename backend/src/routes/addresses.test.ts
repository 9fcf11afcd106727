import { expect, it } from 'vitest';

import { createCustomer } from '../../../test/support/callers';
import { createOrder } from '../../../test/support/orders';
import { HOME, MARKET, SCHOOL } from '../../../test/support/places';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();

function postAddress(customer, name = 'Rumah', place = HOME) {
  return customer.post('/addresses', { name, place });
}

function postAddressesConcurrently(customer, requestCount) {
  return Promise.all(Array.from({ length: requestCount }, () => postAddress(customer)));
}

async function listAddresses(customer) {
  return (await customer.get('/addresses').expect(200)).body.items;
}

it('lists a saved address with its landmark note', async () => {
  const customer = await createCustomer(server);
  const place = { ...HOME, landmarkNote: 'next to the blue mosque' };

  await postAddress(customer, 'Rumah', place).expect(201);

  expect(await listAddresses(customer)).toEqual([
    { id: expect.any(String), name: 'Rumah', place, useCount: 0 },
  ]);
});

it('lists the most used address first', async () => {
  const customer = await createCustomer(server);
  await postAddress(customer, 'Sekolah', SCHOOL);
  await postAddress(customer, 'Pasar', MARKET);

  await createOrder(customer, { dropoff: MARKET });

  expect(await listAddresses(customer)).toMatchObject([{ name: 'Pasar' }, { name: 'Sekolah' }]);
});

it('replaces the name and place of an address', async () => {
  const customer = await createCustomer(server);
  const { body: address } = await postAddress(customer);

  await customer.put(`/addresses/${address.id}`, { name: 'Pasar', place: MARKET }).expect(200);

  expect(await listAddresses(customer)).toMatchObject([{ name: 'Pasar', place: MARKET }]);
});

it('omits a deleted address from the list', async () => {
  const customer = await createCustomer(server);
  const { body: address } = await postAddress(customer);

  await customer.delete(`/addresses/${address.id}`).expect(204);

  expect(await listAddresses(customer)).toEqual([]);
});

it('refuses a 21st address and names the limit', async () => {
  const customer = await createCustomer(server);
  await postAddressesConcurrently(customer, 20);

  const response = await postAddress(customer);

  expect(response.status).toBe(409);
  expect(response.body.error).toMatchObject({ code: 'address_limit', details: { limit: 20 } });
});

it('stores 20 of 30 concurrent addresses', async () => {
  const customer = await createCustomer(server);

  await postAddressesConcurrently(customer, 30);

  expect(await listAddresses(customer)).toHaveLength(20);
});
