import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createCustomer, createSchool } from '../../../test/support/callers';
import { createChild } from '../../../test/support/children';
import { createOrder, getOrder } from '../../../test/support/orders';
import { SCHOOL } from '../../../test/support/places';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();
const school = await createSchool(server);

function postChild(customer, schoolId = school.id) {
  return customer.post('/children', { nickname: 'Dika', grade: '4B', schoolId });
}

function createSchoolTrip(customer, child) {
  return createOrder(customer, { service: 'school_depart', dropoff: SCHOOL, childId: child.id });
}

async function listChildren(customer) {
  return (await customer.get('/children').expect(200)).body.items;
}

it('lists a new child with its school and no home', async () => {
  const customer = await createCustomer(server);

  await postChild(customer).expect(201);

  expect(await listChildren(customer)).toMatchObject([
    {
      nickname: 'Dika',
      grade: '4B',
      school: { id: school.id, name: 'SD Negeri 4', place: SCHOOL },
      homePlace: null,
    },
  ]);
});

it.each([
  ['0012345', '0012345'],
  [' 007 ', '007'],
  ['   ', null],
  ['', null],
  [null, null],
  [undefined, null],
])('stores studentId %j as %j', async (studentId, expectedStudentId) => {
  const child = await createChild(await createCustomer(server), school.id, { studentId });

  expect(child.studentId).toBe(expectedStudentId);
});

it('erases the student ID when it is cleared', async () => {
  const customer = await createCustomer(server);
  const child = await createChild(customer, school.id, { studentId: '0012345' });

  await customer.put(`/children/${child.id}`, { ...child, studentId: '' }).expect(200);

  expect(await listChildren(customer)).toMatchObject([{ studentId: null }]);
});

it.each([
  [true, expect.any(String)],
  [false, null],
])('sets threadId according to chatEnabled %s', async (chatEnabled, expectedThreadId) => {
  const { id: schoolId } = await createSchool(server, { chatEnabled });

  const child = await createChild(await createCustomer(server), schoolId);

  expect(child.threadId).toEqual(expectedThreadId);
});

it('starts a new thread when the child changes school', async () => {
  const customer = await createCustomer(server);
  const child = await createChild(customer, school.id);
  const { id: schoolId } = await createSchool(server);

  const { body } = await customer.put(`/children/${child.id}`, { ...child, schoolId });

  expect(body.threadId).toEqual(expect.any(String));
  expect(body.threadId).not.toBe(child.threadId);
});

it('refuses an unknown school and names its id', async () => {
  const schoolId = randomUUID();

  const response = await postChild(await createCustomer(server), schoolId);

  expect(response.status).toBe(404);
  expect(response.body.error.message).toBe(`schoolId ${schoolId} was not found`);
});

it('refuses two of twelve concurrent children', async () => {
  const customer = await createCustomer(server);

  const responses = await Promise.all(Array.from({ length: 12 }, () => postChild(customer)));

  expect(responses.filter(({ body }) => body.error?.code === 'child_limit')).toHaveLength(2);
});

it('refuses to delete a child during a school trip', async () => {
  const customer = await createCustomer(server);
  const child = await createChild(customer, school.id);
  await createSchoolTrip(customer, child);

  const response = await customer.delete(`/children/${child.id}`);

  expect(response.status).toBe(409);
  expect(response.body.error.code).toBe('active_order_exists');
});

it('keeps the past orders of a deleted child', async () => {
  const customer = await createCustomer(server);
  const child = await createChild(customer, school.id);
  const order = await createSchoolTrip(customer, child);
  await customer.post(`/orders/${order.id}/cancel`);

  await customer.delete(`/children/${child.id}`).expect(204);

  expect(await getOrder(customer, order.id)).toMatchObject({ childId: null, total: 13_000 });
});
