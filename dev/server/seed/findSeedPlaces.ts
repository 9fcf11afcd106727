import {
  MIN_ROUTE_METERS,
  type Coordinates,
  type Place,
  type PlaceCategory,
} from '@jekpas/contracts';

import type { Dependencies } from '../../../backend/src/dependencies';
import { findServiceAreas } from '../../../backend/src/models/serviceAreas';
import { METERS_PER_KM } from '../../../backend/src/services/fares';

const CANDIDATE_COUNT = 10;

export type SeedPlaceName = 'home' | 'office' | 'market' | 'hospital' | 'school';

/** A small map can lack a place. The addresses and trips that need it are left out. */
export type SeedPlaces = Partial<Record<SeedPlaceName, Place>>;

interface PlaceCriteria {
  category: PlaceCategory;
  /** Labels that match this regular expression are preferred. */
  labelPattern: string;
  /** The preferred straight-line distance from the origin. */
  distanceMeters: number;
}

const PLACE_CRITERIA: Record<SeedPlaceName, PlaceCriteria> = {
  home: { category: 'street', labelPattern: '^Jalan', distanceMeters: 0 },
  office: { category: 'office', labelPattern: 'Graha|Gedung|Kantor', distanceMeters: 2500 },
  market: { category: 'market', labelPattern: '^Pasar', distanceMeters: 3000 },
  hospital: { category: 'health', labelPattern: '^(RS|Rumah Sakit)', distanceMeters: 2000 },
  school: { category: 'school', labelPattern: '^SD', distanceMeters: 1200 },
};

async function findCandidates(
  { database }: Dependencies,
  { lat, lng }: Coordinates,
  { category, labelPattern, distanceMeters }: PlaceCriteria,
): Promise<Place[]> {
  const { rows } = await database.query<Place>(
    `SELECT ST_Y(position) AS lat, ST_X(position) AS lng, label, '' AS "landmarkNote"
     FROM places
     WHERE category = $3 AND is_school = (category = 'school')
       AND EXISTS (SELECT FROM service_areas WHERE ST_Intersects(polygon, position))
     ORDER BY label !~* $4, abs(ST_DistanceSphere(position, ST_Point($1, $2, 4326)) - $5)
     LIMIT $6`,
    [lng, lat, category, labelPattern, distanceMeters, CANDIDATE_COUNT],
  );
  return rows;
}

/** Returns the best candidate that can be quoted both from and to `home`. */
async function findDestination(
  dependencies: Dependencies,
  home: Place,
  criteria: PlaceCriteria,
  maxMeters: number,
): Promise<Place | undefined> {
  const { routingEngine } = dependencies;
  for (const candidate of await findCandidates(dependencies, home, criteria)) {
    const results = await Promise.allSettled([
      routingEngine.findRoute(home, candidate),
      routingEngine.findRoute(candidate, home),
    ]);
    const canBeQuoted = results.every((result) => {
      if (result.status === 'rejected') return false;
      const { routeMeters } = result.value;
      return routeMeters >= MIN_ROUTE_METERS && routeMeters <= maxMeters;
    });
    if (canBeQuoted) return candidate;
  }
  return undefined;
}

/** Chooses a home in the middle of the first service area, and destinations around it. */
export async function findSeedPlaces(dependencies: Dependencies): Promise<SeedPlaces> {
  const areas = await findServiceAreas(dependencies.database);
  if (!areas[0]) return {};
  const [home] = await findCandidates(dependencies, areas[0].center, PLACE_CRITERIA.home);
  if (!home) return {};

  const maxMeters = Math.min(...areas.map(({ maxKm }) => maxKm)) * METERS_PER_KM;
  const places: SeedPlaces = { home };
  for (const name of ['office', 'market', 'hospital', 'school'] as const) {
    places[name] = await findDestination(dependencies, home, PLACE_CRITERIA[name], maxMeters);
  }
  return places;
}
