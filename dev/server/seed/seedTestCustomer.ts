import { randomUUID } from 'node:crypto';

import { getServiceGroup, MINUTE_MS, phoneSchema, type Child, type Place } from '@jekpas/contracts';

import type { Dependencies } from '../../../backend/src/dependencies';
import { countActiveOrders } from '../../../backend/src/models/orders';
import { insertPartner } from '../../../backend/src/models/partners';
import { getOnlyRow } from '../../../backend/src/models/rows';
import { upsertUser } from '../../../backend/src/models/users';
import { createAddress } from '../../../backend/src/services/addresses';
import { markThreadRead, sendMessage } from '../../../backend/src/services/chat';
import { createChild } from '../../../backend/src/services/children';
import { createEmergencyContact } from '../../../backend/src/services/emergencyContacts';
import { deleteAccount, updateProfile } from '../../../backend/src/services/profile';
import type { SeedPlaces } from './findSeedPlaces';
import { ORDER_HISTORY } from './orderHistory';
import { createPastDependencies, replayOrder } from './replayOrder';

export const TEST_CUSTOMER = { name: 'Sari Wulandari', phone: '0812-3456-7890' };

const HOME_LANDMARK_NOTE = 'Pagar hijau, sebelah masjid';
const EMERGENCY_CONTACT = { name: 'Hendra Wijaya', phone: '+6281355500101', relation: 'Suami' };
const ADDRESS_NAMES = [
  ['home', 'Rumah'],
  ['office', 'Kantor'],
  ['market', 'Pasar'],
] as const;

/** True if all of the customer's orders have ended, and none started inside the current map. */
async function isFromAnotherMap({ database }: Dependencies, userId: string): Promise<boolean> {
  const result = await database.query<{ hasServedPickup: boolean | null }>(
    `SELECT bool_or(
       ST_Intersects(polygon, ST_Point((pickup->'lng')::float8, (pickup->'lat')::float8, 4326))
     ) AS "hasServedPickup"
     FROM orders, service_areas WHERE user_id = $1`,
    [userId],
  );
  const { hasServedPickup } = getOnlyRow(result);
  return hasServedPickup === false && (await countActiveOrders(database, userId)) === 0;
}

/** Enables the chat of the school nearest to `place` and returns that school's id. */
async function enableSchoolChat({ database }: Dependencies, { lat, lng }: Place): Promise<string> {
  const result = await database.query<{ id: string }>(
    `UPDATE schools SET chat_enabled = true
     WHERE id = (
       SELECT id FROM schools
       ORDER BY point((place->'lng')::float8, (place->'lat')::float8) <-> point($1, $2) LIMIT 1
     )
     RETURNING id`,
    [lng, lat],
  );
  return getOnlyRow(result).id;
}

async function seedSchoolChat(
  dependencies: Dependencies,
  userId: string,
  { schoolId, threadId }: Child,
): Promise<void> {
  if (!threadId) return;
  const pastDependencies = createPastDependencies(dependencies, { workdaysAgo: 2, time: '10:14' });
  const messages = [
    { role: 'customer', id: userId, text: 'Selamat pagi, Bu. Hari ini Dika pulang naik Jekpas.' },
    { role: 'school', id: schoolId, text: 'Baik, Bu. Dika kami antar ke gerbang pukul 12.30.' },
  ] as const;
  for (const { text, ...sender } of messages) {
    await sendMessage(pastDependencies, sender, threadId, { id: randomUUID(), text });
    pastDependencies.clock.advanceBy(MINUTE_MS);
  }
  await markThreadRead(dependencies, userId, threadId);
}

async function seedChild(
  dependencies: Dependencies,
  userId: string,
  school: Place,
): Promise<Child> {
  const schoolId = await enableSchoolChat(dependencies, school);
  const input = { nickname: 'Dika', grade: '4B', schoolId, studentId: null };
  const child = await createChild(dependencies, userId, input);
  await seedSchoolChat(dependencies, userId, child);
  return child;
}

async function seedOrders(
  dependencies: Dependencies,
  userId: string,
  places: SeedPlaces,
  child?: Child,
): Promise<void> {
  const { database } = dependencies;
  const partnerIds = {
    ride: await insertPartner(database, 'Bambang Sutrisno', 'L 3174 RW'),
    delivery: await insertPartner(database, 'Eko Nugroho', 'W 5286 JM'),
    school: await insertPartner(database, 'Nur Hayati', 'L 2659 DS'),
  };
  for (const pastOrder of ORDER_HISTORY) {
    const pickup = places[pastOrder.from];
    const dropoff = places[pastOrder.to];
    if (!pickup || !dropoff) continue;

    const serviceGroup = getServiceGroup(pastOrder.service);
    const partnerId = partnerIds[serviceGroup];
    const childId = serviceGroup === 'school' ? child?.id : undefined;
    await replayOrder(dependencies, { ...pastOrder, userId, partnerId, childId, pickup, dropoff });
  }
}

async function seedAccount(
  dependencies: Dependencies,
  userId: string,
  { home, ...destinations }: SeedPlaces,
): Promise<void> {
  const places = { ...destinations, home: home && { ...home, landmarkNote: HOME_LANDMARK_NOTE } };
  await updateProfile(dependencies, userId, TEST_CUSTOMER);
  await createEmergencyContact(dependencies, userId, EMERGENCY_CONTACT);
  for (const [placeName, name] of ADDRESS_NAMES) {
    const place = places[placeName];
    if (place) await createAddress(dependencies, userId, { name, place });
  }
  const child = places.school && (await seedChild(dependencies, userId, places.school));
  await seedOrders(dependencies, userId, places, child);
}

/**
 * Creates the test customer, with a history that ends on the workday before `dependencies.clock`.
 * An existing test customer is kept, unless the map has changed to another region.
 */
export async function seedTestCustomer(
  dependencies: Dependencies,
  places: SeedPlaces,
): Promise<void> {
  const { database, clock, logger } = dependencies;
  const phone = phoneSchema.parse(TEST_CUSTOMER.phone);
  const { rows } = await database.query<{ id: string }>('SELECT id FROM users WHERE phone = $1', [
    phone,
  ]);
  const [existingUser] = rows;
  if (existingUser) {
    if (!(await isFromAnotherMap(dependencies, existingUser.id))) return;
    logger.info('Replacing the test customer, whose trips are outside the current map');
    await deleteAccount(dependencies, existingUser.id);
  }
  const user = await upsertUser(database, phone, clock.getNow());
  await seedAccount(dependencies, user.id, places);
}
