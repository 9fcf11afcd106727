import type { FrequentTrip, Place } from '@jekpas/contracts';

import type { Queryable } from './transaction';

export interface TripEnds {
  orderId: string;
  pickupLat: number;
  pickupLng: number;
  dropoffLat: number;
  dropoffLng: number;
}

export interface FrequentTripRow extends FrequentTrip {
  /** The current school of `childId`. */
  schoolPlace: Place | null;
}

/** Newest first. */
export async function findCompletedTripEnds(
  database: Queryable,
  userId: string,
  completedSince: Date,
): Promise<TripEnds[]> {
  const { rows } = await database.query<TripEnds>(
    `SELECT id AS "orderId",
       (pickup->'lat')::float8 AS "pickupLat", (pickup->'lng')::float8 AS "pickupLng",
       (dropoff->'lat')::float8 AS "dropoffLat", (dropoff->'lng')::float8 AS "dropoffLng"
     FROM orders WHERE user_id = $1 AND completed_at >= $2
     ORDER BY completed_at DESC, sequence_number DESC`,
    [userId, completedSince],
  );
  return rows;
}

/** Keeps the order of `trips`. */
export async function findFrequentTripRows(
  database: Queryable,
  trips: Pick<FrequentTrip, 'lastOrderId' | 'tripCount'>[],
): Promise<FrequentTripRow[]> {
  const { rows } = await database.query<FrequentTripRow>(
    `SELECT orders.id AS "lastOrderId", service, child_id AS "childId", pickup, dropoff,
       route_meters AS "routeMeters", trip_count AS "tripCount", schools.place AS "schoolPlace"
     FROM unnest($1::uuid[], $2::int[]) WITH ORDINALITY AS trips (order_id, trip_count, rank)
     JOIN orders ON orders.id = trips.order_id
     LEFT JOIN children ON children.id = orders.child_id
     LEFT JOIN schools ON schools.id = children.school_id
     ORDER BY rank`,
    [trips.map((trip) => trip.lastOrderId), trips.map((trip) => trip.tripCount)],
  );
  return rows;
}
