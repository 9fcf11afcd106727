import type { School } from '@jekpas/contracts';

import { METERS_PER_DEGREE } from './places';
import type { Queryable, Transaction } from './transaction';

const MAX_REDRAWN_DISTANCE_METERS = 300;

/** In the order of `osmIds`. */
export async function findSchoolsByOsmIds(
  database: Queryable,
  osmIds: string[],
): Promise<School[]> {
  const { rows } = await database.query<School>(
    `SELECT id, name, place, chat_enabled AS "chatEnabled" FROM schools
     WHERE osm_id = ANY ($1) ORDER BY array_position($1, osm_id)`,
    [osmIds],
  );
  return rows;
}

export async function findSchoolName(
  database: Queryable,
  schoolId: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ name: string }>(
    'SELECT name FROM schools WHERE id = $1',
    [schoolId],
  );
  return rows[0]?.name;
}

/** Returns false if no school has `schoolId`. */
export async function updateSchoolChat(
  database: Queryable,
  schoolId: string,
  isEnabled: boolean,
): Promise<boolean> {
  const { rowCount } = await database.query('UPDATE schools SET chat_enabled = $2 WHERE id = $1', [
    schoolId,
    isEnabled,
  ]);
  return rowCount === 1;
}

/** Mappers often replace a school's node with an outline, which has another OpenStreetMap id. */
async function relinkRedrawnSchools(transaction: Transaction): Promise<void> {
  await transaction.query(
    `UPDATE schools SET osm_id = redrawn.osm_id
     FROM (
       SELECT DISTINCT ON (places.osm_id) places.osm_id, schools.id
       FROM schools
       CROSS JOIN ST_Point((place->'lng')::float8, (place->'lat')::float8, 4326) AS old_position
       JOIN places ON is_school AND lower(label) = lower(name)
         AND ST_DWithin(position, old_position, $1)
       WHERE schools.osm_id NOT IN (SELECT osm_id FROM places WHERE is_school)
         AND places.osm_id NOT IN (SELECT osm_id FROM schools)
       ORDER BY places.osm_id, position <-> old_position
     ) AS redrawn
     WHERE schools.id = redrawn.id`,
    [MAX_REDRAWN_DISTANCE_METERS / METERS_PER_DEGREE],
  );
}

/** Adds and updates the schools in `places`. Existing schools keep `id` and `chat_enabled`. */
export async function upsertImportedSchools(transaction: Transaction): Promise<void> {
  await relinkRedrawnSchools(transaction);
  await transaction.query(
    `INSERT INTO schools (osm_id, name, place)
     SELECT osm_id, label, jsonb_strip_nulls(jsonb_build_object(
       'lat', ST_Y(position), 'lng', ST_X(position),
       'label', label, 'nearbyName', nearby_name, 'landmarkNote', ''
     ))
     FROM places WHERE is_school
     ON CONFLICT (osm_id) DO UPDATE SET name = excluded.name, place = excluded.place`,
  );
}
