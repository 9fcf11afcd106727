import {
  decodePolyline,
  getRemainingPath,
  measureDistanceMeters,
  measurePathMeters,
  SECOND_MS,
  type Coordinates,
} from '@jekpas/contracts';
import { differenceInMilliseconds } from 'date-fns';
import pLimit, { type LimitFunction } from 'p-limit';

import type { Dependencies } from '../dependencies';
import type { EtaRoute, TimedRoute, TrackedOrder } from '../models/partnerLocations';
import { ApiError } from '../utils/apiError';

const MAX_ROUTE_DEVIATION_METERS = 60;
const MIN_REROUTE_INTERVAL_MS = 15 * SECOND_MS;
const MAX_QUEUED_ROUTE_REQUESTS = 2;

interface ArrivalEstimate {
  etaSeconds: number | null;
  etaRoute: EtaRoute | null;
}

/** Estimates share the routing engine with quotes, so they make one request at a time. */
export function createRouteQueue(): LimitFunction {
  return pLimit(1);
}

/** Measures along the last known route, and requests a new one only if `position` has left it. */
export async function estimateArrival(
  dependencies: Dependencies,
  routeQueue: LimitFunction,
  order: TrackedOrder,
  position: Coordinates,
): Promise<ArrivalEstimate> {
  const now = dependencies.clock.getNow();
  const target = order.status === 'accepted' ? 'pickup' : 'dropoff';
  const etaRoute = order.etaRoute?.target === target ? order.etaRoute : null;
  const bookedRoute = {
    routePolyline: order.routePolyline,
    durationSeconds: order.durationSeconds,
  };
  const knownRoute = etaRoute?.route ?? (target === 'dropoff' ? bookedRoute : null);

  const { etaSeconds, isOnRoute } = measureProgress(knownRoute, position);
  if (isOnRoute || !canRequestRoute(routeQueue, etaRoute, now)) return { etaSeconds, etaRoute };

  const newRoute = await routeQueue(() => findTimedRoute(dependencies, position, order[target]));
  const route = newRoute ?? knownRoute;
  return {
    etaSeconds: measureProgress(route, position).etaSeconds,
    etaRoute: { target, requestedAt: now.toISOString(), route },
  };
}

function measureProgress(
  route: TimedRoute | null,
  position: Coordinates,
): { etaSeconds: number | null; isOnRoute: boolean } {
  if (!route) return { etaSeconds: null, isOnRoute: false };
  const path = decodePolyline(route.routePolyline);
  const pathMeters = measurePathMeters(path);
  // The partner was already at the target when the route was requested.
  if (pathMeters === 0) return { etaSeconds: 0, isOnRoute: false };

  const remainingPath = getRemainingPath(path, position);
  return {
    etaSeconds: Math.round((route.durationSeconds * measurePathMeters(remainingPath)) / pathMeters),
    isOnRoute: measureDistanceMeters(position, remainingPath[0]) <= MAX_ROUTE_DEVIATION_METERS,
  };
}

function canRequestRoute(routeQueue: LimitFunction, etaRoute: EtaRoute | null, now: Date): boolean {
  if (routeQueue.pendingCount >= MAX_QUEUED_ROUTE_REQUESTS) return false;
  if (!etaRoute) return true;
  return differenceInMilliseconds(now, etaRoute.requestedAt) >= MIN_REROUTE_INTERVAL_MS;
}

/** Returns null on failure, since a location is useful without an estimate. */
async function findTimedRoute(
  { routingEngine, logger }: Dependencies,
  from: Coordinates,
  to: Coordinates,
): Promise<TimedRoute | null> {
  try {
    const { routePolyline, durationSeconds } = await routingEngine.findRoute(from, to);
    return { routePolyline, durationSeconds };
  } catch (error) {
    if (!(error instanceof ApiError)) logger.error({ err: error }, 'ETA route request failed');
    return null;
  }
}
