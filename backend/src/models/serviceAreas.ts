import type { Coordinates, ServiceArea } from '@jekpas/contracts';

import type { Queryable, Transaction } from './transaction';

export type ServiceAreaInput = Omit<ServiceArea, 'id' | 'center'>;

export interface TripCoverage extends Pick<ServiceArea, 'cashAllowed' | 'maxKm'> {
  isDropoffCovered: boolean;
}

export async function findServiceAreas(database: Queryable): Promise<ServiceArea[]> {
  const { rows } = await database.query<ServiceArea>(
    `SELECT id, name, ST_AsGeoJSON(polygon, 6)::json AS polygon,
            json_build_object('lat', ST_Y(center), 'lng', ST_X(center)) AS center,
            cash_allowed AS "cashAllowed", max_km AS "maxKm"
     FROM service_areas, ST_PointOnSurface(polygon) AS center
     ORDER BY sequence_number`,
  );
  return rows;
}

/** Returns the rules of the pickup's area, or undefined if no area covers the pickup. */
export async function findTripCoverage(
  database: Queryable,
  pickup: Coordinates,
  dropoff: Coordinates,
): Promise<TripCoverage | undefined> {
  const { rows } = await database.query<TripCoverage>({
    name: 'find_trip_coverage',
    text: `SELECT cash_allowed AS "cashAllowed", max_km AS "maxKm",
                  EXISTS (
                    SELECT FROM service_areas WHERE ST_Intersects(polygon, ST_Point($3, $4, 4326))
                  ) AS "isDropoffCovered"
           FROM service_areas
           WHERE ST_Intersects(polygon, ST_Point($1, $2, 4326))
           ORDER BY sequence_number
           LIMIT 1`,
    values: [pickup.lng, pickup.lat, dropoff.lng, dropoff.lat],
  });
  return rows[0];
}

export async function replaceServiceAreas(
  transaction: Transaction,
  areas: ServiceAreaInput[],
): Promise<void> {
  await transaction.query('DELETE FROM service_areas');
  for (const { name, polygon, cashAllowed, maxKm } of areas) {
    // A hand-drawn outline often crosses itself, which the spatial predicates do not support.
    await transaction.query(
      `INSERT INTO service_areas (name, polygon, cash_allowed, max_km)
       VALUES ($1, ST_Multi(ST_CollectionExtract(ST_MakeValid(ST_GeomFromGeoJSON($2::json)), 3)), $3, $4)`,
      [name, polygon, cashAllowed, maxKm],
    );
  }
}
