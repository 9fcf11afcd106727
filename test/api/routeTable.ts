import { randomUUID } from 'node:crypto';

import type supertest from 'supertest';

import type { CallerRole } from '../../backend/src/services/authentication';
import {
  createCustomer,
  createOperator,
  createPartner,
  createSchool,
  type Caller,
  type HttpClient,
  type RunningServer,
} from '../support/callers';
import { createChild } from '../support/children';
import { DELIVERY_ITEM } from '../support/orders';
import { HOME, MARKET } from '../support/places';
import { startTrip } from '../support/trips';

/** `:name` in a path or body stands for an id of the scenario. A GET request sends `input` as its query. */
export interface Route {
  role: CallerRole | 'anyone';
  method: keyof HttpClient;
  path: string;
  input?: object;
}

const POSITION = { lat: HOME.lat, lng: HOME.lng };
const ADDRESS = { name: 'Rumah', place: HOME };
const CONTACT = { name: 'Hendra', phone: '081355500101', relation: 'Suami' };
const CHILD = { nickname: 'Dika', grade: '4B', schoolId: ':schoolId', studentId: '001' };
const MESSAGE = { id: ':newId', text: 'Halo' };

const ROUTES_BY_ROLE: Record<Route['role'], [Route['method'], string, object?][]> = {
  anyone: [
    ['post', '/auth/code', { phone: '081234567890' }],
    ['post', '/auth/verify', { phone: '081234567890', code: '123456' }],
  ],
  customer: [
    ['post', '/auth/sign-out'],
    ['get', '/places', { q: 'pasar', ...POSITION }],
    ['get', '/places/nearby', POSITION],
    ['get', '/schools', { q: 'sdn' }],
    ['get', '/service-areas'],
    ['get', '/minimum-fares'],
    ['post', '/quote', { pickup: HOME, dropoff: MARKET, service: 'ride' }],
    ['post', '/orders', { quoteId: ':newId', payMethod: 'cash', item: DELIVERY_ITEM }],
    ['get', '/orders', { service: 'ride', cursor: ':newId' }],
    ['get', '/orders/:orderId'],
    ['get', '/orders/:orderId/proof-photo'],
    ['post', '/orders/:orderId/cancel'],
    ['post', '/orders/:orderId/qris'],
    ['post', '/orders/:orderId/share'],
    ['post', '/orders/:orderId/rating', { stars: 5, comment: 'Baik' }],
    ['get', '/frequent-trips'],
    [
      'post',
      '/sos',
      { id: ':newId', orderId: ':orderId', at: '2027-01-08T00:00:00Z', ...POSITION },
    ],
    ['get', '/threads/:threadId'],
    ['post', '/threads/:threadId/read'],
    ['get', '/threads/:threadId/messages', { cursor: ':newId' }],
    ['post', '/threads/:threadId/messages', MESSAGE],
    ['get', '/me'],
    ['patch', '/me', { name: 'Sari' }],
    ['delete', '/me'],
    ['get', '/addresses'],
    ['post', '/addresses', ADDRESS],
    ['put', '/addresses/:addressId', ADDRESS],
    ['delete', '/addresses/:addressId'],
    ['get', '/emergency-contacts'],
    ['post', '/emergency-contacts', CONTACT],
    ['put', '/emergency-contacts/:contactId', CONTACT],
    ['delete', '/emergency-contacts/:contactId'],
    ['get', '/children'],
    ['post', '/children', CHILD],
    ['put', '/children/:childId', CHILD],
    ['delete', '/children/:childId'],
    ['post', '/feedback', { text: 'Mantap', appVersion: '1.0.0', deviceModel: 'Redmi' }],
  ],
  partner: [
    ['get', '/partner/orders/nearby', { ...POSITION, radiusMeters: 500 }],
    ['get', '/partner/orders/active'],
    ['get', '/partner/orders/:orderId'],
    ['post', '/partner/orders/:newId/accept'],
    ['post', '/partner/orders/:orderId/location', { ...POSITION, heading: 90 }],
    ['post', '/partner/orders/:orderId/pick-up'],
    ['post', '/partner/orders/:orderId/proof-photo'],
    ['post', '/partner/orders/:orderId/complete'],
    ['get', '/partner/threads/:threadId/messages'],
    ['post', '/partner/threads/:threadId/messages', MESSAGE],
  ],
  school: [
    ['get', '/school/threads'],
    ['get', '/school/threads/:schoolThreadId/messages'],
    ['post', '/school/threads/:schoolThreadId/messages', MESSAGE],
  ],
  operator: [
    ['get', '/operator/sos-alerts', { handled: 'false', cursor: ':newId' }],
    ['post', '/operator/sos-alerts/:newId/handle'],
    ['get', '/operator/feedback', { cursor: ':newId' }],
    ['get', '/operator/unsettled-refunds'],
  ],
};

export const ROUTES = Object.entries(ROUTES_BY_ROLE).flatMap(([role, routes]) =>
  routes.map(([method, path, input]) => ({ role, method, path, input })),
);

type Callers = Record<CallerRole, Caller>;

interface Scenario {
  /** The callers that own the scenario's ids. */
  owners: Callers;
  otherCallers: Callers;
  replaceIds(text: string): string;
  sendRequest(client: HttpClient, route: Route): supertest.Test;
}

/** Creates an accepted delivery, an address, a contact and a child with a school thread. */
export async function createScenario(server: RunningServer): Promise<Scenario> {
  const { customer, partner, orderId, threadId } = await startTrip(server, { service: 'delivery' });
  const school = await createSchool(server);
  const operator = await createOperator(server);
  const child = await createChild(customer, school.id);
  const ids: Record<string, string | null> = {
    orderId,
    threadId,
    schoolId: school.id,
    childId: child.id,
    schoolThreadId: child.threadId,
    addressId: (await customer.post('/addresses', ADDRESS)).body.id,
    contactId: (await customer.post('/emergency-contacts', CONTACT)).body.id,
    newId: randomUUID(),
  };
  const replaceIds = (text: string): string =>
    text.replace(/:(\w+Id)\b/g, (_match, name) => String(ids[name]));

  return {
    owners: { customer, partner, school, operator },
    otherCallers: {
      customer: await createCustomer(server),
      partner: await createPartner(server),
      school: await createSchool(server),
      operator,
    },
    replaceIds,
    sendRequest(client, { method, path, input = {} }) {
      const values = JSON.parse(replaceIds(JSON.stringify(input)));
      return method === 'get'
        ? client.get(replaceIds(path)).query(values)
        : client[method](replaceIds(path), values);
    },
  };
}
