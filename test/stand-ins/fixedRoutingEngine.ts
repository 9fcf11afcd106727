import { encodePolyline } from '@jekpas/contracts';

import type { RoutingEngine } from '../../backend/src/adapters/routingEngine';

export const DEFAULT_ROUTE_METERS = 4300;
const METERS_PER_SECOND = 6;

export interface FixedRoutingEngine extends RoutingEngine {
  /** Sets the length of every later route, the error to throw, or an engine that answers instead. */
  setResult(result: number | Error | RoutingEngine): void;
}

/** Returns an L-shaped polyline with a preset length, whatever the distance between the points. */
export function createFixedRoutingEngine(): FixedRoutingEngine {
  let result: number | Error | RoutingEngine = DEFAULT_ROUTE_METERS;
  return {
    setResult(nextResult) {
      result = nextResult;
    },
    async findRoute(pickup, dropoff) {
      if (result instanceof Error) throw result;
      if (typeof result !== 'number') return result.findRoute(pickup, dropoff);
      return {
        routeMeters: result,
        routePolyline: encodePolyline([pickup, { lat: pickup.lat, lng: dropoff.lng }, dropoff]),
        durationSeconds: Math.round(result / METERS_PER_SECOND),
        viaRoads: ['Jalan Melati', 'Jalan Pahlawan'],
      };
    },
  };
}
