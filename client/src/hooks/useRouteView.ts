import { decodePolyline, type Coordinates } from '@jekpas/contracts';
import { useMemo } from 'react';

import type { MapCamera } from '../adapters/map';

interface RouteView {
  path: Coordinates[];
  camera: MapCamera;
}

/** Returns the decoded route and a camera that fits it and both pins. */
export function useRouteView(
  pickup: Coordinates,
  dropoff: Coordinates,
  routePolyline = '',
): RouteView {
  return useMemo(() => {
    const path = decodePolyline(routePolyline);
    return { path, camera: { type: 'fit', points: [pickup, dropoff, ...path] } };
  }, [pickup, dropoff, routePolyline]);
}
