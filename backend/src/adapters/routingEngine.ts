import type { Coordinates, Route } from '@jekpas/contracts';

export interface RoutingEngine {
  /**
   * Finds the shortest legal motorcycle route.
   * @throws ApiError with code `no_road_nearby`, `routing_failed` or `server_busy`.
   */
  findRoute(pickup: Coordinates, dropoff: Coordinates): Promise<Route>;
}
