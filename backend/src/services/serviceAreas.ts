import {
  convertToLngLat,
  SECOND_MS,
  type Coordinates,
  type Page,
  type ServiceArea,
  type TripPoint,
} from '@jekpas/contracts';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';

import type { Dependencies } from '../dependencies';
import { findServiceAreas } from '../models/serviceAreas';
import { ApiError } from '../utils/apiError';

/** A running instance sees another instance's import after at most this time. */
const AREA_CACHE_TTL_MS = 5 * SECOND_MS;

const areaCache = new LRUCache<Pool, ServiceArea[]>({
  max: 1,
  ttl: AREA_CACHE_TTL_MS,
  ignoreFetchAbort: true,
  fetchMethod: (database) => findServiceAreas(database),
});

export async function listServiceAreas({ database }: Dependencies): Promise<Page<ServiceArea>> {
  return { items: await areaCache.forceFetch(database) };
}

function requireAreaAt(areas: ServiceArea[], point: TripPoint, position: Coordinates): ServiceArea {
  const area = areas.find(({ polygon }) =>
    booleanPointInPolygon(convertToLngLat(position), polygon),
  );
  if (area) return area;
  const message = `${point} (${position.lat}, ${position.lng}) is outside every service area`;
  throw new ApiError(422, 'outside_service_area', message, { point });
}

/**
 * Returns the rules of the pickup's area, which apply to the whole trip.
 * @throws ApiError with code `outside_service_area` unless both points are covered.
 */
export async function getAreaRules(
  dependencies: Dependencies,
  pickup: Coordinates,
  dropoff: Coordinates,
): Promise<Pick<ServiceArea, 'cashAllowed' | 'maxKm'>> {
  const { items: areas } = await listServiceAreas(dependencies);
  const pickupArea = requireAreaAt(areas, 'pickup', pickup);
  requireAreaAt(areas, 'dropoff', dropoff);
  return pickupArea;
}
