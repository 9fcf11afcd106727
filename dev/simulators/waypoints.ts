import {
  convertToCoordinates,
  convertToLngLat,
  decodePolyline,
  getRemainingPath,
  type Coordinates,
} from '@jekpas/contracts';
import CheapRuler from 'cheap-ruler';

import type { RoutingEngine } from '../../backend/src/adapters/routingEngine';
import type { PartnerOrder } from '../../backend/src/services/partnerOrderViews';

const APPROACH_DISTANCE_METERS = 600;
const HEADING_SAMPLE_METERS = 5;

export interface Waypoint extends Coordinates {
  heading: number;
}

/** Returns `count` evenly spaced points of `path`, both ends included. */
export function sampleWaypoints(path: Coordinates[], count: number): Waypoint[] {
  const ruler = new CheapRuler(path[0]?.lat ?? 0, 'meters');
  const line = path.map(convertToLngLat);
  const spacingMeters = ruler.lineDistance(line) / (count - 1);

  return Array.from({ length: count }, (_, index) => {
    const distanceMeters = index * spacingMeters;
    const bearing = ruler.bearing(
      ruler.along(line, distanceMeters - HEADING_SAMPLE_METERS),
      ruler.along(line, distanceMeters + HEADING_SAMPLE_METERS),
    );
    const position = convertToCoordinates(ruler.along(line, distanceMeters));
    return { ...position, heading: Math.round(bearing + 360) % 360 };
  });
}

/** Starts at the last reported position or, without one, on the side opposite the dropoff. */
export async function findPathToPickup(
  routingEngine: RoutingEngine,
  { pickup, dropoff, lastPosition, routePolyline }: PartnerOrder,
): Promise<Coordinates[]> {
  const ruler = new CheapRuler(pickup.lat, 'meters');
  const bearing = ruler.bearing(convertToLngLat(dropoff), convertToLngLat(pickup));
  const origin = ruler.destination(convertToLngLat(pickup), APPROACH_DISTANCE_METERS, bearing);
  try {
    const route = await routingEngine.findRoute(
      lastPosition ?? convertToCoordinates(origin),
      pickup,
    );
    return decodePolyline(route.routePolyline);
  } catch {
    // At the edge of a town, `origin` has no road. The start of the order's route always has one.
    const line = decodePolyline(routePolyline).map(convertToLngLat);
    return ruler
      .lineSliceAlong(0, APPROACH_DISTANCE_METERS, line)
      .map(convertToCoordinates)
      .reverse();
  }
}

export function getPathToDropoff({ routePolyline, lastPosition }: PartnerOrder): Coordinates[] {
  const path = decodePolyline(routePolyline);
  return lastPosition ? getRemainingPath(path, lastPosition) : path;
}
