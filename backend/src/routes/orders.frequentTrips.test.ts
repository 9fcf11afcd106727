import { DAY_MS, type FrequentTrip, type Place } from '@jekpas/contracts';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createCustomer,
  createPartner,
  createSchool,
  type Customer,
} from '../../../test/support/callers';
import { createChild } from '../../../test/support/children';
import { cancelOrder, createOrder, type OrderOptions } from '../../../test/support/orders';
import { HOME, MARKET, SCHOOL } from '../../../test/support/places';
import { setUpServer } from '../../../test/support/setUpServer';
import { acceptOrder, finishTrip } from '../../../test/support/trips';

const METERS_PER_DEGREE = 110_500;

const server = await setUpServer();
const partner = await createPartner(server);
let customer: Customer;

beforeEach(async () => {
  customer = await createCustomer(server);
});

function offsetPlace(place: Place, northMeters: number, eastMeters = 0): Place {
  const lat = place.lat + northMeters / METERS_PER_DEGREE;
  return { ...place, lat, lng: place.lng + eastMeters / METERS_PER_DEGREE };
}

async function completeTrips(count: number, options?: OrderOptions) {
  for (let index = 0; index < count; index += 1) {
    const { id } = await createOrder(customer, options);
    await acceptOrder(partner, id);
    await finishTrip(partner, id);
  }
}

async function getFrequentTrips(): Promise<FrequentTrip[]> {
  return (await customer.get('/frequent-trips').expect(200)).body.items;
}

describe('GET /frequent-trips', () => {
  it('lists a route completed twice (acceptance check 11)', async () => {
    await completeTrips(2);

    expect(await getFrequentTrips()).toMatchObject([
      { service: 'ride', pickup: HOME, dropoff: MARKET, routeMeters: 4300, tripCount: 2 },
    ]);
  });

  it('does not count a cancelled order', async () => {
    await completeTrips(1);
    await cancelOrder(customer, (await createOrder(customer)).id);

    expect(await getFrequentTrips()).toEqual([]);
  });

  it("does not count another customer's trip", async () => {
    await completeTrips(1);
    customer = await createCustomer(server);
    await completeTrips(1);

    expect(await getFrequentTrips()).toEqual([]);
  });

  it('matches ends 98 m apart on either side of a round coordinate', async () => {
    await completeTrips(1, { pickup: offsetPlace(HOME, -49), dropoff: offsetPlace(MARKET, 0, 49) });
    await completeTrips(1, { pickup: offsetPlace(HOME, 49), dropoff: offsetPlace(MARKET, 0, -49) });

    expect(await getFrequentTrips()).toMatchObject([{ tripCount: 2 }]);
  });

  it.each([
    ['a pickup 102 m away', { pickup: offsetPlace(HOME, 102) }],
    ['a dropoff 75 m north and 75 m east', { dropoff: offsetPlace(MARKET, 75, 75) }],
    ['the reverse direction', { pickup: MARKET, dropoff: HOME }],
  ])('does not match %s', async (_description, options) => {
    await completeTrips(1);
    await completeTrips(1, options);

    expect(await getFrequentTrips()).toEqual([]);
  });

  it.each([
    ['counts a trip exactly', 60 * DAY_MS, 1],
    ['ignores a trip over', 60 * DAY_MS + 1, 0],
  ])('%s 60 days old', async (_description, ageMs, expectedLength) => {
    await completeTrips(1);
    server.clock.advanceBy(ageMs);
    await completeTrips(1);

    expect(await getFrequentTrips()).toHaveLength(expectedLength);
  });

  it('returns the landmark note of the most recent trip', async () => {
    await completeTrips(1);
    await completeTrips(1, { pickup: { ...HOME, landmarkNote: 'Pagar hijau' } });

    expect(await getFrequentTrips()).toMatchObject([{ pickup: { landmarkNote: 'Pagar hijau' } }]);
  });

  it('lists the top 5 by count, then by recency', async () => {
    const tripCounts = Object.entries({ A: 3, B: 2, C: 2, D: 4, E: 2, F: 2 });
    for (const [index, [label, tripCount]] of tripCounts.entries()) {
      await completeTrips(tripCount, { dropoff: { ...offsetPlace(MARKET, index * 500), label } });
    }

    const labels = (await getFrequentTrips()).map(({ dropoff }) => dropoff.label);

    expect(labels).toEqual(['D', 'A', 'F', 'E', 'C']);
  });
});

describe('GET /frequent-trips after two school trips', () => {
  let schoolId: string;
  let childId: string;

  beforeEach(async () => {
    schoolId = (await createSchool(server)).id;
    childId = (await createChild(customer, schoolId)).id;
    await completeTrips(2, { service: 'school_depart', dropoff: SCHOOL, childId });
  });

  it('keeps the service and the child', async () => {
    expect(await getFrequentTrips()).toMatchObject([{ service: 'school_depart', childId }]);
  });

  it('offers a ride once the child is deleted', async () => {
    await customer.delete(`/children/${childId}`).expect(204);

    expect(await getFrequentTrips()).toMatchObject([{ service: 'ride', childId: null }]);
  });

  it("offers a ride once the child's school is elsewhere", async () => {
    await server.database.query('UPDATE schools SET place = $2 WHERE id = $1', [schoolId, MARKET]);

    expect(await getFrequentTrips()).toMatchObject([{ service: 'ride', childId: null }]);
  });
});
