import type { PlaceCategory } from '@jekpas/contracts';
import type { MultiLineString, Point } from 'geojson';

import { insertInBatches } from './insertInBatches';
import { MAX_STREET_DISTANCE_DEGREES, METERS_PER_DEGREE } from './places';
import { getOnlyRow } from './rows';
import type { Transaction } from './transaction';

/** One OpenStreetMap element of a place: a way of a street, or a building of a school. */
export interface PlacePart {
  osmId: string;
  label: string;
  alternativeNames: string[];
  /** Equal for every spelling of `label`. */
  nameKey: string;
  category: PlaceCategory;
  isSchool: boolean;
  terms: string[];
  keywordTerms: string[];
  addressTerms: string[];
  geometry: Point | MultiLineString;
}

export interface PlaceCounts {
  placeCount: number;
  streetCount: number;
  schoolCount: number;
}

const MAX_STREET_GAP_METERS = 1000;
const MAX_PLACE_GAP_METERS = 100;
const MAX_LANDMARK_DISTANCE_METERS = 1500;

async function stageParts(transaction: Transaction, parts: PlacePart[]): Promise<void> {
  await transaction.query(
    `CREATE TEMPORARY TABLE place_parts (
       osm_id text, label text, alternative_names text[], name_key text COLLATE "C", category text,
       is_school boolean, terms tsvector, keyword_terms text[], address_terms tsvector,
       geometry geometry
     ) ON COMMIT DROP`,
  );
  await insertInBatches(
    transaction,
    `INSERT INTO place_parts
     SELECT "osmId", label, "alternativeNames", "nameKey", category, "isSchool",
       array_to_tsvector(terms), "keywordTerms", array_to_tsvector("addressTerms"),
       ST_GeomFromGeoJSON(geometry)
     FROM json_to_recordset($1) AS parts (
       "osmId" text, label text, "alternativeNames" text[], "nameKey" text, category text,
       "isSchool" boolean, terms text[], "keywordTerms" text[], "addressTerms" text[], geometry json
     )`,
    parts,
  );
}

/**
 * Merges adjacent parts of one name and category, keeping the tags of the part with the most names.
 * The position is inside a place's outline, and on a street at the point nearest to its middle.
 */
async function insertMergedParts(transaction: Transaction): Promise<void> {
  await transaction.query(
    `WITH clustered_parts AS (
       SELECT osm_id, name_key, category, is_school, alternative_names, geometry,
         ST_ClusterDBSCAN(geometry, CASE category WHEN 'street' THEN $1::float8 ELSE $2 END, 1)
           OVER (PARTITION BY name_key, category, is_school) AS cluster_number
       FROM place_parts
     ), clusters AS (
       SELECT (array_agg(osm_id ORDER BY cardinality(alternative_names) DESC, osm_id))[1] AS osm_id,
         ST_CollectionExtract(ST_Collect(geometry)) AS outline
       FROM clustered_parts
       GROUP BY name_key, category, is_school, cluster_number
     )
     INSERT INTO places (osm_id, label, alternative_names, category, is_school, terms,
       keyword_terms, address_terms, position)
     SELECT osm_id, label, alternative_names, category, is_school, terms, keyword_terms,
       address_terms, ST_ReducePrecision(coalesce(
         CASE WHEN category <> 'street'
           THEN ST_PointOnSurface(ST_BuildArea(ST_UnaryUnion(outline))) END,
         ST_ClosestPoint(outline, ST_Centroid(outline))
       ), 1e-6)
     FROM clusters JOIN place_parts USING (osm_id)
     ON CONFLICT DO NOTHING`,
    [MAX_STREET_GAP_METERS / METERS_PER_DEGREE, MAX_PLACE_GAP_METERS / METERS_PER_DEGREE],
  );
}

/** Gives each place its street, and each street its nearest place. */
async function updateNearbyNames(transaction: Transaction): Promise<void> {
  await transaction.query(
    `UPDATE places SET nearby_name = street.name, address_terms = places.address_terms || street.terms
     FROM places AS place, LATERAL (
       SELECT name, terms FROM street_segments WHERE ST_DWithin(geometry, place.position, $1)
       ORDER BY geometry <-> place.position LIMIT 1
     ) AS street
     WHERE places.osm_id = place.osm_id AND place.category <> 'street'`,
    [MAX_STREET_DISTANCE_DEGREES],
  );
  await transaction.query(
    `UPDATE places SET nearby_name = (
       SELECT label FROM places AS landmarks
       WHERE category <> 'street' AND ST_DWithin(position, places.position, $1)
         AND label <> places.label
       ORDER BY position <-> places.position LIMIT 1
     )
     WHERE nearby_name IS NULL`,
    [MAX_LANDMARK_DISTANCE_METERS / METERS_PER_DEGREE],
  );
}

export async function replacePlaces(transaction: Transaction, parts: PlacePart[]): Promise<void> {
  // Unlike TRUNCATE, DELETE lets running servers read the previous map until the commit.
  await transaction.query(
    'DELETE FROM places; DELETE FROM street_segments; DELETE FROM search_terms',
  );
  await stageParts(transaction, parts);
  await insertMergedParts(transaction);
  await transaction.query(
    `INSERT INTO street_segments (name, terms, geometry)
     SELECT label, terms, geometry FROM place_parts WHERE category = 'street';
     INSERT INTO search_terms SELECT DISTINCT unnest(tsvector_to_array(terms)) FROM places;
     ANALYZE places, street_segments, search_terms`,
  );
  await updateNearbyNames(transaction);
}

export async function countPlaces(transaction: Transaction): Promise<PlaceCounts> {
  const result = await transaction.query<PlaceCounts>(
    `SELECT count(*) FILTER (WHERE category <> 'street')::integer AS "placeCount",
       count(*) FILTER (WHERE category = 'street')::integer AS "streetCount",
       count(*) FILTER (WHERE is_school)::integer AS "schoolCount"
     FROM places`,
  );
  return getOnlyRow(result);
}
