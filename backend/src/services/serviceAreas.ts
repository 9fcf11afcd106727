import type { Coordinates, Page, ServiceArea, TripPoint } from '@jekpas/contracts';

import type { Dependencies } from '../dependencies';
import { findServiceAreas, findTripCoverage } from '../models/serviceAreas';
import { ApiError } from '../utils/apiError';

export async function listServiceAreas({ database }: Dependencies): Promise<Page<ServiceArea>> {
  return { items: await findServiceAreas(database) };
}

/**
 * Returns the rules of the pickup's area, which apply to the whole trip.
 * @throws ApiError with code `outside_service_area` unless both points are covered.
 */
export async function getAreaRules(
  { database }: Dependencies,
  pickup: Coordinates,
  dropoff: Coordinates,
): Promise<Pick<ServiceArea, 'cashAllowed' | 'maxKm'>> {
  const coverage = await findTripCoverage(database, pickup, dropoff);
  if (!coverage) throw createOutsideAreaError('pickup', pickup);
  if (!coverage.isDropoffCovered) throw createOutsideAreaError('dropoff', dropoff);
  return coverage;
}

function createOutsideAreaError(point: TripPoint, { lat, lng }: Coordinates): ApiError {
  const message = `${point} (${lat}, ${lng}) is outside every service area`;
  return new ApiError(422, 'outside_service_area', message, { point });
}
