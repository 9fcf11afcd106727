import { expect, inject, it } from 'vitest';

import { createValhallaEngine } from '../../backend/src/adapters/valhallaEngine';
import { readReferenceFile } from './setUpMapServer';

const engine = await createValhallaEngine(inject('graphDirectory'));
const trips = await readReferenceFile('reference-routes.json');
for (const trip of trips)
  trip.route = await engine.findRoute(trip.pickup, trip.dropoff).catch(() => null);

it('routes at least 99% of the reference trips', async ({ annotate }) => {
  const routedTrips = trips.filter(({ route }) => route);
  await annotate(`${routedTrips.length} of ${trips.length} routed`);

  expect(routedTrips.length / trips.length).toBeGreaterThanOrEqual(0.99);
});

it('is within 2% of at least 94% of the reference distances', async ({ annotate }) => {
  const comparableTrips = trips.filter(({ referenceMeters }) => referenceMeters);
  const closeTrips = comparableTrips.filter(
    ({ route, referenceMeters }) => Math.abs(route?.routeMeters / referenceMeters - 1) <= 0.02,
  );
  await annotate(`${closeTrips.length} of ${comparableTrips.length} within 2%`);

  expect(closeTrips.length / comparableTrips.length).toBeGreaterThanOrEqual(0.94);
});
