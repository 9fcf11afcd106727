import type { Coordinates } from '@jekpas/contracts';

import type { MapCamera, MapPadding } from '../map';

export interface ScreenPoint {
  x: number;
  y: number;
}

/** The size of a map view and its covered edges, in layout points. */
export interface MapFrame extends MapPadding {
  width: number;
  height: number;
}

/** What a north-up map shows. `center` is at the centre of the uncovered area. */
export interface Viewport {
  center: Coordinates;
  metersPerPoint: number;
}

const METERS_PER_LATITUDE_DEGREE = 111_320;
const STREET_METERS_PER_POINT = 1.5;
/** Keeps the markers at the ends of a fitted route whole. */
const FIT_MARGIN = 44;
/** Applies when the padding leaves almost nothing uncovered, as it does above a keyboard. */
const MIN_FIT_LENGTH = 48;

export function getMetersPerDegree({ lat }: Coordinates): { lat: number; lng: number } {
  return {
    lat: METERS_PER_LATITUDE_DEGREE,
    lng: METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180),
  };
}

function measureRange(values: number[]): { midpoint: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { midpoint: (min + max) / 2, span: max - min };
}

/** Returns null for a `fit` camera without points. */
export function calculateViewport(camera: MapCamera, frame: MapFrame): Viewport | null {
  const points = camera.type === 'center' ? [camera.center] : camera.points;
  if (points.length === 0) return null;
  const latitudes = measureRange(points.map(({ lat }) => lat));
  const longitudes = measureRange(points.map(({ lng }) => lng));
  const center = { lat: latitudes.midpoint, lng: longitudes.midpoint };
  const metersPerDegree = getMetersPerDegree(center);
  const width = Math.max(frame.width - 2 * FIT_MARGIN, MIN_FIT_LENGTH);
  const height = Math.max(frame.height - frame.top - frame.bottom - 2 * FIT_MARGIN, MIN_FIT_LENGTH);
  const metersPerPoint = Math.max(
    STREET_METERS_PER_POINT,
    (longitudes.span * metersPerDegree.lng) / width,
    (latitudes.span * metersPerDegree.lat) / height,
  );
  return { center, metersPerPoint };
}

/** Returns where `position` is within the map view. Accurate at city scale. */
export function projectPosition(
  position: Coordinates,
  { center, metersPerPoint }: Viewport,
  frame: MapFrame,
): ScreenPoint {
  const metersPerDegree = getMetersPerDegree(center);
  const eastMeters = (position.lng - center.lng) * metersPerDegree.lng;
  const northMeters = (position.lat - center.lat) * metersPerDegree.lat;
  return {
    x: frame.width / 2 + eastMeters / metersPerPoint,
    y: (frame.height + frame.top - frame.bottom) / 2 - northMeters / metersPerPoint,
  };
}
