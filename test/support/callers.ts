import { randomInt, randomUUID } from 'node:crypto';

import supertest from 'supertest';

import type { Dependencies } from '../../backend/src/dependencies';
import { insertApiToken } from '../../backend/src/models/apiTokens';
import { insertPartner } from '../../backend/src/models/partners';
import { insertSession } from '../../backend/src/models/sessions';
import { upsertUser } from '../../backend/src/models/users';
import { SCHOOL } from './places';

type SendRequest = (path: string, body?: object) => supertest.Test;

export type HttpClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', SendRequest>;

export interface Caller extends HttpClient {
  /** The user, partner, school or operator id. */
  id: string;
  token: string;
}

export interface Customer extends Caller {
  phone: string;
}

export interface RunningServer extends Pick<Dependencies, 'database' | 'clock'> {
  url: string;
}

export function createHttpClient({ url }: { url: string }, token?: string): HttpClient {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const bindMethod = (method: keyof HttpClient): SendRequest => {
    return (path, body) => supertest(url)[method](path).set(headers).send(body);
  };
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}

export function generatePhone(): string {
  return `+62812${randomInt(10_000_000, 100_000_000)}`;
}

export async function createCustomer(
  server: RunningServer,
  phone = generatePhone(),
): Promise<Customer> {
  const now = server.clock.getNow();
  const { id } = await upsertUser(server.database, phone, now);
  const token = await insertSession(server.database, id, now);
  return { id, phone, token, ...createHttpClient(server, token) };
}

export function createCustomers(server: RunningServer, customerCount: number): Promise<Customer[]> {
  return Promise.all(Array.from({ length: customerCount }, () => createCustomer(server)));
}

export async function createPartner(
  server: RunningServer,
  { name = 'Budi Santoso', plate = 'L 4821 AB' } = {},
): Promise<Caller> {
  const id = await insertPartner(server.database, name, plate);
  const { token } = await insertApiToken(server.database, {
    role: 'partner',
    label: name,
    partnerId: id,
  });
  return { id, token, ...createHttpClient(server, token) };
}

/** Creates a school at `SCHOOL` and returns its console's client. */
export async function createSchool(
  server: RunningServer,
  { chatEnabled = true } = {},
): Promise<Caller> {
  const id = randomUUID();
  await server.database.query(
    'INSERT INTO schools (id, osm_id, name, place, chat_enabled) VALUES ($1, $2, $3, $4, $5)',
    [id, `node/${randomInt(2 ** 40)}`, SCHOOL.label, SCHOOL, chatEnabled],
  );
  const { token } = await insertApiToken(server.database, {
    role: 'school',
    label: SCHOOL.label,
    schoolId: id,
  });
  return { id, token, ...createHttpClient(server, token) };
}

export async function createOperator(server: RunningServer): Promise<Caller> {
  const { id, token } = await insertApiToken(server.database, { role: 'operator', label: 'Test' });
  return { id, token, ...createHttpClient(server, token) };
}
