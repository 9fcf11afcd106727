import { CAMERA_DURATION_MS } from '@jekpas/client/src/adapters/map-common/appearance';
import {
  getMetersPerDegree,
  type MapFrame,
  type Viewport,
} from '@jekpas/client/src/adapters/map-common/viewport';
import type { Coordinates } from '@jekpas/contracts';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useLayoutEffect, useState } from 'react';

const WORLD_POINTS_AT_ZOOM_0 = 512;

function getMetersPerPointAtZoom0(center: Coordinates): number {
  return (360 * getMetersPerDegree(center).lng) / WORLD_POINTS_AT_ZOOM_0;
}

export function readViewport(map: MapLibreMap): Viewport {
  const { lat, lng } = map.getCenter();
  const center = { lat, lng };
  return { center, metersPerPoint: getMetersPerPointAtZoom0(center) / 2 ** map.getZoom() };
}

export function showViewport(
  map: MapLibreMap,
  { center, metersPerPoint }: Viewport,
  { top, bottom }: MapFrame,
  isAnimated: boolean,
): void {
  map.easeTo({
    center,
    zoom: Math.log2(getMetersPerPointAtZoom0(center) / metersPerPoint),
    padding: { top, bottom, left: 0, right: 0 },
    duration: isAnimated ? CAMERA_DURATION_MS : 0,
  });
}

/** Renders the calling component again whenever the map moves. */
export function useViewport(map: MapLibreMap): Viewport {
  const [viewport, setViewport] = useState(() => readViewport(map));
  useLayoutEffect(() => map.on('move', () => setViewport(readViewport(map))).unsubscribe, [map]);
  return viewport;
}
