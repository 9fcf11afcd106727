import { expect, it } from 'vitest';

import { createCustomer, generatePhone } from '../../../test/support/callers';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();

function postContact(customer, phone = generatePhone()) {
  return customer.post('/emergency-contacts', { name: 'Agus', phone, relation: 'Suami' });
}

function postContactsConcurrently(customer, requestCount) {
  return Promise.all(Array.from({ length: requestCount }, () => postContact(customer)));
}

function putContact(customer, contact) {
  return customer.put(`/emergency-contacts/${contact.id}`, contact);
}

async function listContacts(customer) {
  return (await customer.get('/emergency-contacts').expect(200)).body.items;
}

it('stores the number of a contact in E.164 form', async () => {
  const customer = await createCustomer(server);

  await postContact(customer, '0813-5550-1234').expect(201);

  expect(await listContacts(customer)).toEqual([
    { id: expect.any(String), name: 'Agus', phone: '+6281355501234', relation: 'Suami' },
  ]);
});

it('refuses a fourth contact and names the limit', async () => {
  const customer = await createCustomer(server);
  await postContactsConcurrently(customer, 3);

  const response = await postContact(customer);

  expect(response.status).toBe(409);
  expect(response.body.error).toMatchObject({
    code: 'emergency_contact_limit',
    details: { limit: 3 },
  });
});

it('stores three of ten concurrent contacts', async () => {
  const customer = await createCustomer(server);

  await postContactsConcurrently(customer, 10);

  expect(await listContacts(customer)).toHaveLength(3);
});

it('accepts a new contact after one of three is deleted', async () => {
  const customer = await createCustomer(server);
  const [{ body: contact }] = await postContactsConcurrently(customer, 3);

  await customer.delete(`/emergency-contacts/${contact.id}`).expect(204);

  expect((await postContact(customer)).status).toBe(201);
});

it('refuses another spelling of a saved number', async () => {
  const customer = await createCustomer(server);
  await postContact(customer, '081355501234');

  const response = await postContact(customer, '+62 813 5550 1234');

  expect(response.status).toBe(409);
  expect(response.body.error.code).toBe('emergency_contact_duplicate');
});

it('renames a contact that keeps its number', async () => {
  const customer = await createCustomer(server);
  const { body: contact } = await postContact(customer);

  await putContact(customer, { ...contact, name: 'Mas Agus' }).expect(200);

  expect(await listContacts(customer)).toEqual([{ ...contact, name: 'Mas Agus' }]);
});

it("refuses to change a number to another contact's number", async () => {
  const customer = await createCustomer(server);
  const [first, second] = await postContactsConcurrently(customer, 2);

  const response = await putContact(customer, { ...second.body, phone: first.body.phone });

  expect(response.body.error.code).toBe('emergency_contact_duplicate');
});
