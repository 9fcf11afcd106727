import { encodePolyline } from '@jekpas/contracts';

import type { RoutingEngine } from '../../backend/src/adapters/routingEngine';

export const DEFAULT_ROUTE_METERS = 4300;
const METERS_PER_SECOND = 6;

export interface FixedRoutingEngine extends RoutingEngine {
  /** Sets the length of every later route, or the error that `findRoute` throws. */
  setResult(result: number | Error): void;
}

/** Returns an L-shaped polyline with a preset length, whatever the distance between the points. */
export function createFixedRoutingEngine(): FixedRoutingEngine {
  let result: number | Error = DEFAULT_ROUTE_METERS;
  return {
    setResult(nextResult) {
      result = nextResult;
    },
    async findRoute(pickup, dropoff) {
      if (result instanceof Error) throw result;
      return {
        routeMeters: result,
        routePolyline: encodePolyline([pickup, { lat: pickup.lat, lng: dropoff.lng }, dropoff]),
        durationSeconds: Math.round(result / METERS_PER_SECOND),
        viaRoads: ['Jalan Melati', 'Jalan Pahlawan'],
      };
    },
  };
}
