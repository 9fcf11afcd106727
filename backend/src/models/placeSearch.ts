import type { Coordinates } from '@jekpas/contracts';

import { PLACE_COLUMNS, type StoredPlace } from './places';
import type { Queryable } from './transaction';

export type SearchScope = 'places' | 'schools';

export interface SearchCandidate extends StoredPlace {
  alternativeNames: string[];
  keywordTerms: string[];
  addressTerms: string[];
}

/** The terms that match one query token. Each consists of letters or digits only. */
export interface TokenFilter {
  prefix: string;
  exactTerms: string[];
  correctedTerms: string[];
  weight: number;
  /** Whether a place that matches only this token is a candidate. */
  isSufficient: boolean;
}

const SIMILAR_TERMS_PER_TOKEN = 40;
const CANDIDATES_PER_ORDERING = 50;

/** Returns the indexed terms that share the most trigrams with each of `texts`. */
export async function findSimilarTerms(database: Queryable, texts: string[]): Promise<string[]> {
  const { rows } = await database.query<{ term: string }>(
    `SELECT DISTINCT term FROM unnest($1::text[]) AS token,
       LATERAL (SELECT term FROM search_terms ORDER BY term <-> token LIMIT $2) AS nearest`,
    [texts, SIMILAR_TERMS_PER_TOKEN],
  );
  return rows.map(({ term }) => term);
}

function buildExactQuery({ exactTerms }: TokenFilter): string {
  return exactTerms.join(' | ');
}

function buildLooseQuery({ prefix, exactTerms, correctedTerms }: TokenFilter): string {
  return `(${[`${prefix}:*`, ...exactTerms, ...correctedTerms].join(' | ')})`;
}

function buildCandidateQuery(filters: TokenFilter[]): string {
  const sufficientFilters = filters.filter(({ isSufficient }) => isSufficient);
  return sufficientFilters.length > 0
    ? sufficientFilters.map(buildLooseQuery).join(' | ')
    : filters.map(buildLooseQuery).join(' & ');
}

/** Of the places that match the most tokens, returns the nearest and the shortest named. */
export async function findSearchCandidates(
  database: Queryable,
  filters: TokenFilter[],
  scope: SearchScope,
  position?: Coordinates,
): Promise<SearchCandidate[]> {
  const { rows } = await database.query<SearchCandidate>(
    `WITH matches AS (
       SELECT osm_id, length(label) AS label_length,
         position <-> ST_Point($6, $7, 4326) AS distance,
         (SELECT sum(weight * CASE
            WHEN terms @@ exact_query THEN 5
            WHEN terms @@ loose_query THEN 4
            WHEN address_terms @@ loose_query THEN 3
            ELSE 0 END)
          FROM unnest($2::tsquery[], $3::tsquery[], $4::float8[])
            AS filters (exact_query, loose_query, weight)) AS score
       FROM places
       WHERE terms @@ $1::tsquery AND ($5 = 'places' OR is_school)
     )
     SELECT ${PLACE_COLUMNS}, alternative_names AS "alternativeNames",
       keyword_terms AS "keywordTerms", tsvector_to_array(address_terms) AS "addressTerms"
     FROM places
     WHERE osm_id = ANY (ARRAY(
       (SELECT osm_id FROM matches ORDER BY score DESC, distance, label_length LIMIT $8)
       UNION
       (SELECT osm_id FROM matches ORDER BY score DESC, label_length, distance LIMIT $8)
     ))
     ORDER BY length(label), label, osm_id`,
    [
      buildCandidateQuery(filters),
      filters.map(buildExactQuery),
      filters.map(buildLooseQuery),
      filters.map(({ weight }) => weight),
      scope,
      position?.lng,
      position?.lat,
      CANDIDATES_PER_ORDERING,
    ],
  );
  return rows;
}
