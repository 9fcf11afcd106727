import type { ServiceArea } from '@jekpas/contracts';

import type { Queryable, Transaction } from './transaction';

export type ServiceAreaInput = Omit<ServiceArea, 'id' | 'center'>;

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
