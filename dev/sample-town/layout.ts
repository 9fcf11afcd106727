import type { Coordinates } from '@jekpas/contracts';

import type { OsmTags } from '../../backend/src/map-import/osmExtract';
import type { Point, Polygon, Segment } from './plane';

export interface Road {
  segment: Segment;
  tags: OsmTags;
}

/** In the sugar cane fields south of Indramayu, so that no real town lies under this one. */
const TOWN_CENTER: Coordinates = { lat: -6.57, lng: 108.2 };
export const METERS_PER_DEGREE = 110_600;

/** Bends the plane with sine waves, which turns straight roads and the river into curves. */
export function projectPoint({ x, y }: Point): Coordinates {
  const meander = (170 * Math.sin(y / 330) + 45 * Math.sin(y / 150)) * Math.exp(-((x / 520) ** 2));
  const east = x - 0.16 * y + meander + 120 * Math.sin(y / 740 + 1) + 20 * Math.sin((x + y) / 190);
  const north = y - 0.1 * x + 110 * Math.sin(x / 620) + 20 * Math.sin((x - 0.7 * y) / 170);
  return {
    lat: TOWN_CENTER.lat + north / METERS_PER_DEGREE,
    lng: TOWN_CENTER.lng + east / METERS_PER_DEGREE,
  };
}

type Position = [x: number, y: number];

function createPoint([x, y]: Position): Point {
  return { x, y };
}

function createPolygon(...positions: Position[]): Polygon {
  return positions.map(createPoint);
}

function createRoad(from: Position, to: Position, tags: OsmTags): Road {
  return { segment: [createPoint(from), createPoint(to)], tags };
}

/** The river runs along x = 0, between the two halves of the town. */
export const RIVER = createPolygon([-24, -6000], [24, -6000], [24, 6000], [-24, 6000]);
export const RIVER_BANKS = createPolygon([-52, -6000], [52, -6000], [52, 6000], [-52, 6000]);
export const TOWN_HALVES = [
  createPolygon([-70, -3300], [-70, 3300], [-2400, 2900], [-3500, 900], [-3000, -2500]),
  createPolygon([70, -3300], [2500, -3000], [3500, -900], [3100, 2500], [70, 3300]),
];

/** Each spans the whole town. The three that run from west to east are its only bridges. */
export const MAIN_ROADS = [
  createRoad([-4400, -500], [4400, 650], { highway: 'primary', name: 'Jalan Raya Wonoasri' }),
  createRoad([-3900, 2200], [3900, 1350], { highway: 'secondary', name: 'Jalan Diponegoro' }),
  createRoad([-3900, -1500], [3900, -1950], { highway: 'secondary', name: 'Jalan Ahmad Yani' }),
  createRoad([600, -3500], [1350, 3700], { highway: 'primary', name: 'Jalan Jenderal Sudirman' }),
  createRoad([-1750, -3300], [-650, 3700], { highway: 'secondary', name: 'Jalan Gajah Mada' }),
  createRoad([1850, -3400], [2550, 3200], { highway: 'secondary', name: 'Jalan Pemuda' }),
  createRoad([-2350, -3100], [-2150, 3300], { highway: 'secondary', name: 'Jalan Pahlawan' }),
];

/** It touches the northern ends of two main roads, so it would be a shortcut over the river. */
export const TOLL_ROAD = createRoad([-5000, 3700], [5000, 3700], {
  highway: 'motorway',
  toll: 'yes',
  oneway: 'no',
  name: 'Jalan Tol Lintas Utara',
});

/** The block that is nearest to this point becomes the gated estate. */
export const ESTATE_POINT: Point = { x: 1700, y: 900 };
