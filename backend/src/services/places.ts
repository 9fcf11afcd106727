import {
  measureDistanceMeters,
  type Coordinates,
  type MapPlace,
  type NearbyPlaces,
  type Page,
  type School,
  type SearchQuery,
} from '@jekpas/contracts';

import type { Dependencies } from '../dependencies';
import { findNearestPlaces, findSurroundings, type StoredPlace } from '../models/places';
import { findSearchCandidates, type SearchScope } from '../models/placeSearch';
import { findSchoolsByOsmIds } from '../models/schools';
import {
  buildQueryTokens,
  isCorrectable,
  isDistinctive,
  tokenizeQuery,
} from './search/queryTokens';
import { rankCandidates } from './search/rankCandidates';
import { listSimilarTerms } from './search/similarTerms';

const MAX_SEARCH_RESULTS = 15;
const MAX_NEARBY_RESULTS = 12;
const NEARBY_CANDIDATE_COUNT = 60;
const NEARBY_RADIUS_METERS = 600;
/** Labels that are closer together would cover each other on the picker's map. */
const MIN_NEARBY_SPACING_METERS = 45;

function addDistance(place: StoredPlace, position?: Coordinates): MapPlace {
  const { id, label, category, nearbyName, lat, lng } = place;
  const distanceMeters = position ? Math.round(measureDistanceMeters(position, place)) : null;
  return { id, label, category, nearbyName, lat, lng, distanceMeters };
}

function getPosition({ lat, lng }: SearchQuery): Coordinates | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

async function findMatches(
  { database }: Pick<Dependencies, 'database'>,
  query: SearchQuery,
  scope: SearchScope,
): Promise<StoredPlace[]> {
  const texts = tokenizeQuery(query.q);
  if (texts.length === 0) return [];

  const position = getPosition(query);
  const similarTerms = await listSimilarTerms(database, texts.filter(isCorrectable));
  const tokens = buildQueryTokens(texts, similarTerms);
  const filters = tokens.map((token) => ({
    prefix: token.text,
    exactTerms: [token.text, ...token.compounds],
    correctedTerms: [...token.corrections.keys()],
    weight: token.weight,
    isSufficient: isDistinctive(token),
  }));
  const candidates = await findSearchCandidates(database, filters, scope, position);
  return rankCandidates(candidates, tokens, position).slice(0, MAX_SEARCH_RESULTS);
}

export async function searchPlaces(
  dependencies: Dependencies,
  query: SearchQuery,
): Promise<Page<MapPlace>> {
  const places = await findMatches(dependencies, query, 'places');
  return { items: places.map((place) => addDistance(place, getPosition(query))) };
}

export async function searchSchools(
  dependencies: Pick<Dependencies, 'database'>,
  query: SearchQuery,
): Promise<Page<School>> {
  const places = await findMatches(dependencies, query, 'schools');
  const osmIds = places.map(({ id }) => id);
  return { items: await findSchoolsByOsmIds(dependencies.database, osmIds) };
}

export async function getNearbyPlaces(
  { database }: Dependencies,
  position: Coordinates,
): Promise<NearbyPlaces> {
  const [places, surroundings] = await Promise.all([
    findNearestPlaces(database, position, NEARBY_RADIUS_METERS, NEARBY_CANDIDATE_COUNT),
    findSurroundings(database, position),
  ]);

  const items: MapPlace[] = [];
  for (const place of places) {
    const isCovered = items.some(
      (item) => measureDistanceMeters(item, place) < MIN_NEARBY_SPACING_METERS,
    );
    if (!isCovered) items.push(addDistance(place, position));
  }
  return { items: items.slice(0, MAX_NEARBY_RESULTS), ...surroundings };
}
