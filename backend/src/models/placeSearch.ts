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

/** Returns the indexed terms that share the most trigrams with `text`. */
export async function findSimilarTerms(database: Queryable, text: string): Promise<string[]> {
  const { rows } = await database.query<{ term: string }>(
    'SELECT term FROM search_terms ORDER BY term <-> $1 LIMIT $2',
    [text, SIMILAR_TERMS_PER_TOKEN],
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

/** SQL for the score of one token. $2, $3 and $4 are arrays with an element for each token. */
function buildTokenScore(_filter: TokenFilter, index: number): string {
  const subscript = index + 1;
  return `($4::float8[])[${subscript}] * CASE
    WHEN terms @@ ($2::tsquery[])[${subscript}] THEN 5
    WHEN terms @@ ($3::tsquery[])[${subscript}] THEN 4
    WHEN address_terms @@ ($3::tsquery[])[${subscript}] THEN 3
    ELSE 0 END`;
}

/** Of the places that match the most tokens, returns the nearest and the shortest named. */
export async function findSearchCandidates(
  database: Queryable,
  filters: TokenFilter[],
  scope: SearchScope,
  position?: Coordinates,
): Promise<SearchCandidate[]> {
  // The subquery hides $1 from the planner, which overestimates prefixes and would skip the index.
  const { rows } = await database.query<SearchCandidate>(
    `WITH matches AS (
       SELECT osm_id, length(label) AS label_length,
         position <#> ST_Point($6, $7, 4326) AS distance,
         ${filters.map(buildTokenScore).join(' + ')} AS score
       FROM places
       WHERE terms @@ (SELECT $1::tsquery) AND ($5 = 'places' OR is_school)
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
