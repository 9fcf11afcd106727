import type { Place } from '@jekpas/contracts';
import type { Pool } from 'pg';

export const HOME: Place = { lat: -7.28, lng: 112.76, label: 'Jalan Melati', landmarkNote: '' };
export const MARKET: Place = { lat: -7.26, lng: 112.74, label: 'Pasar Wage', landmarkNote: '' };
export const SCHOOL: Place = { lat: -7.27, lng: 112.77, label: 'SD Negeri 4', landmarkNote: '' };
export const CASHLESS_PLACE: Place = { ...HOME, lng: 112.68, label: 'Jalan Kenanga' };
export const UNSERVED_PLACE: Place = { ...HOME, lng: 113, label: 'Jalan Tambak' };

/** Inserts a cash area east of longitude 112.7 and a cashless area west of it. */
export async function insertServiceAreas(database: Pool): Promise<void> {
  await database.query(
    `INSERT INTO service_areas (name, polygon, cash_allowed, max_km) VALUES
       ('East', ST_Multi(ST_MakeEnvelope(112.7, -7.35, 112.85, -7.2, 4326)), true, 15),
       ('West', ST_Multi(ST_MakeEnvelope(112.6, -7.35, 112.7, -7.2, 4326)), false, 10)`,
  );
}
