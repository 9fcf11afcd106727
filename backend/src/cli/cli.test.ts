import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  createCustomer,
  createHttpClient,
  createOperator,
  createSchool,
} from '../../../test/support/callers';
import { createChild } from '../../../test/support/children';
import { spawnEntry } from '../../../test/support/entryProcess';
import { setUpServer } from '../../../test/support/setUpServer';
import { parsePlate } from './arguments';

const server = await setUpServer();

async function runCli(...commandArguments) {
  const entry = spawnEntry(
    'backend/src/cli/index.ts',
    { DATABASE_URL: server.settings.databaseUrl },
    commandArguments,
  );
  return { exitCode: await entry.waitForExit(), output: entry.getOutput() };
}

async function issueClient(...commandArguments) {
  const { output } = await runCli(...commandArguments);
  return createHttpClient(server, output.match(/^token\t(.+)$/m)[1]);
}

it('issues a token that the partner API accepts', async () => {
  const partner = await issueClient('issue-partner-token', 'Agus Prasetyo', 'W 6105 NC');

  expect((await partner.get('/partner/orders/active')).status).toBe(200);
});

it('issues a token that the school API accepts', async () => {
  const school = await issueClient('issue-school-token', (await createSchool(server)).id);

  expect((await school.get('/school/threads')).status).toBe(200);
});

it('issues a token that the operator API accepts', async () => {
  const operator = await issueClient('issue-operator-token', 'Rina');

  expect((await operator.get('/operator/feedback')).status).toBe(200);
});

it('keeps one partner for two tokens with the same name and plate', async () => {
  await runCli('issue-partner-token', 'Dewi Lestari', 'W 3348 PF');
  await runCli('issue-partner-token', ' dewi  lestari', 'w3348pf');

  const { rowCount } = await server.database.query(
    `SELECT FROM partners WHERE plate = 'W 3348 PF'`,
  );
  expect(rowCount).toBe(1);
});

it('lists a token by id, role and label', async () => {
  const operator = await createOperator(server);

  expect((await runCli('list-tokens')).output).toContain(`${operator.id}\toperator\tTest\n`);
});

it('revokes a token', async () => {
  const operator = await createOperator(server);

  await runCli('revoke-token', operator.id);

  expect((await operator.get('/operator/feedback')).status).toBe(401);
});

it('gives a registered child a thread when the chat of the school is enabled', async () => {
  const school = await createSchool(server, { chatEnabled: false });
  const customer = await createCustomer(server);
  await createChild(customer, school.id);

  await runCli('enable-school-chat', school.id);

  const response = await customer.get('/children');
  expect(response.body.items[0].threadId).toEqual(expect.any(String));
});

it('fails with one line for an unknown school', async () => {
  const result = await runCli('issue-school-token', randomUUID());

  expect(result).toEqual({ exitCode: 1, output: expect.stringMatching(/^.*schoolId.*\n$/) });
});

it.each(['L 4821 AB', 'l4821ab', ' L-4821-AB '])('reads plate %j as L 4821 AB', (input) => {
  expect(parsePlate(input)).toBe('L 4821 AB');
});

it('refuses a name in place of a plate', () => {
  expect(() => parsePlate('Santoso')).toThrow('Expected a plate');
});
