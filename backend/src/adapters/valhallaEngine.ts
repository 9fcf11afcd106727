import {
  decodePolyline,
  encodePolyline,
  MAX_ROAD_SNAP_METERS,
  type Route,
} from '@jekpas/contracts';

import { METERS_PER_KM } from '../services/fares';
import { ApiError } from '../utils/apiError';
import { listMainRoads, readRoadNames, type RoadNames } from './roadNames';
import type { RoutingEngine } from './routingEngine';
import { addRoutingQueue } from './routingQueue';
import {
  createValhallaClient,
  hasErrorCode,
  NO_PATH_ERROR_CODE,
  NO_ROAD_ERROR_CODE,
  type TripQuery,
  type ValhallaClient,
  type ValhallaTrip,
} from './valhallaClient';

/** About 22 km/h: a motorcycle in city traffic, stops included. */
const AVERAGE_METERS_PER_SECOND = 6;
const RETRY_MIN_REACHABILITY = 500;
/** Valhalla's shape has six decimals, and `decodePolyline` assumes five. */
const SHAPE_SCALE = 10;

/** @param graphDirectory The result of `importMap`. */
export async function createValhallaEngine(graphDirectory: string): Promise<RoutingEngine> {
  const client = createValhallaClient(graphDirectory);
  const roadNames = await readRoadNames(graphDirectory);
  return addRoutingQueue({
    findRoute: async (pickup, dropoff) =>
      convertToRoute(await requireTrip(client, { pickup, dropoff }), roadNames),
  });
}

async function requireTrip(client: ValhallaClient, query: TripQuery): Promise<ValhallaTrip> {
  // A pin's nearest road can belong to a separate network, or be cut off by turn restrictions.
  const trip =
    (await findLegalTrip(client, query)) ??
    (await findLegalTrip(client, { ...query, minReachability: RETRY_MIN_REACHABILITY }));
  if (!trip) throw new ApiError(502, 'routing_failed', 'No legal path connects pickup and dropoff');
  return trip;
}

async function findLegalTrip(
  client: ValhallaClient,
  query: TripQuery,
): Promise<ValhallaTrip | undefined> {
  const trip = await findTrip(client, query);
  if (!trip?.summary.has_toll) return trip;
  // Between pins on adjacent edges, Valhalla takes private roads as shortcuts. If no trip exists
  // without entering one, the dropoff itself is on a private road.
  return (await findTrip(client, { ...query, excludesPrivateRoads: true })) ?? trip;
}

/** Returns undefined if no path exists. */
async function findTrip(
  client: ValhallaClient,
  query: TripQuery,
): Promise<ValhallaTrip | undefined> {
  try {
    return await client.requestTrip(query);
  } catch (error) {
    if (hasErrorCode(error, NO_PATH_ERROR_CODE)) return undefined;
    if (!hasErrorCode(error, NO_ROAD_ERROR_CODE)) throw error;
    const point = (await client.hasRoadNearby(query.pickup)) ? 'dropoff' : 'pickup';
    const message = `${point} is over ${MAX_ROAD_SNAP_METERS} m from a usable road`;
    throw new ApiError(422, 'no_road_nearby', message, { point });
  }
}

function convertToRoute({ summary, shape }: ValhallaTrip, roadNames: RoadNames): Route {
  const routeMeters = Math.round(summary.length * METERS_PER_KM);
  const path = decodePolyline(shape).map(({ lat, lng }) => ({
    lat: lat / SHAPE_SCALE,
    lng: lng / SHAPE_SCALE,
  }));
  return {
    routeMeters,
    routePolyline: encodePolyline(path),
    durationSeconds: Math.round(routeMeters / AVERAGE_METERS_PER_SECOND),
    viaRoads: listMainRoads(roadNames, path),
  };
}
