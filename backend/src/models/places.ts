import type { Coordinates, MapPlace, NearbyPlaces } from '@jekpas/contracts';

import { getOnlyRow } from './rows';
import type { Queryable } from './transaction';

export type StoredPlace = Omit<MapPlace, 'distanceMeters'>;

/** True within 2% in every direction at Indonesia's latitudes, which suffices for search radii. */
export const METERS_PER_DEGREE = 110_600;
/** A position that is farther from every named street is on none. */
export const MAX_STREET_DISTANCE_DEGREES = 100 / METERS_PER_DEGREE;

export const PLACE_COLUMNS = `osm_id AS id, label, category, nearby_name AS "nearbyName",
  ST_Y(position) AS lat, ST_X(position) AS lng`;

/** Nearest first, without streets. */
export async function findNearestPlaces(
  database: Queryable,
  { lat, lng }: Coordinates,
  radiusMeters: number,
  limit: number,
): Promise<StoredPlace[]> {
  const { rows } = await database.query<StoredPlace>(
    `SELECT ${PLACE_COLUMNS} FROM places
     WHERE category <> 'street' AND ST_DWithin(position, ST_Point($1, $2, 4326), $3)
     ORDER BY ST_DistanceSphere(position, ST_Point($1, $2, 4326))
     LIMIT $4`,
    [lng, lat, radiusMeters / METERS_PER_DEGREE, limit],
  );
  return rows;
}

export async function findSurroundings(
  database: Queryable,
  { lat, lng }: Coordinates,
): Promise<Omit<NearbyPlaces, 'items'>> {
  const result = await database.query<Omit<NearbyPlaces, 'items'>>(
    `SELECT
       (SELECT name FROM street_segments WHERE ST_DWithin(geometry, pin, $3)
        ORDER BY geometry <-> pin LIMIT 1) AS "streetName",
       EXISTS (SELECT FROM service_areas WHERE ST_Intersects(polygon, pin)) AS "isInServiceArea"
     FROM ST_Point($1, $2, 4326) AS pin`,
    [lng, lat, MAX_STREET_DISTANCE_DEGREES],
  );
  return getOnlyRow(result);
}
