import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';

import type { Coordinates } from './place';

type LngLat = [lng: number, lat: number];

export function convertToLngLat({ lat, lng }: Coordinates): LngLat {
  return [lng, lat];
}

export function convertToCoordinates([lng, lat]: LngLat): Coordinates {
  return { lat, lng };
}

export function decodePolyline(encodedPolyline: string): Coordinates[] {
  return polyline.decode(encodedPolyline).map(([lat, lng]) => ({ lat, lng }));
}

export function encodePolyline(path: Coordinates[]): string {
  return polyline.encode(path.map(({ lat, lng }) => [lat, lng]));
}

/** Straight-line distance, accurate at city scale. A fare never uses it. */
export function measureDistanceMeters(from: Coordinates, to: Coordinates): number {
  return measurePathMeters([from, to]);
}

export function measurePathMeters(path: Coordinates[]): number {
  return new CheapRuler(path[0]?.lat ?? 0, 'meters').lineDistance(path.map(convertToLngLat));
}

/** Returns `path` from its point nearest to `position` to its end. */
export function getRemainingPath(
  path: Coordinates[],
  position: Coordinates,
): [Coordinates, ...Coordinates[]] {
  const ruler = new CheapRuler(position.lat, 'meters');
  const { point, index } = ruler.pointOnLine(path.map(convertToLngLat), convertToLngLat(position));
  return [convertToCoordinates(point), ...path.slice(index + 1)];
}
