import type { Coordinates } from '@jekpas/contracts';

export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function calculateBoundingBox(positions: number[][], marginDegrees = 0): BoundingBox {
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lng = NaN, lat = NaN] of positions) {
    box.west = Math.min(box.west, lng - marginDegrees);
    box.south = Math.min(box.south, lat - marginDegrees);
    box.east = Math.max(box.east, lng + marginDegrees);
    box.north = Math.max(box.north, lat + marginDegrees);
  }
  return box;
}

export function isInBoundingBox(box: BoundingBox, { lat, lng }: Coordinates): boolean {
  return lng >= box.west && lng <= box.east && lat >= box.south && lat <= box.north;
}
