import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Coordinates } from '@jekpas/contracts';

const FILE_NAME = 'road-names.json';
const MAX_MAIN_ROAD_COUNT = 3;
/** About 100 m. Near the equator, a degree is equally long in every direction. */
const SAMPLE_SPACING_DEGREES = 0.0009;
const MICRODEGREES_PER_DEGREE = 1e6;
/** Two values below this fit one number. Keys repeat only every 33 degrees. */
const KEY_PART_RANGE = 2 ** 26;

/**
 * The name of the road that each line segment belongs to. Valhalla's own directions are no
 * substitute: they drop the name of a road that continues straight on from another.
 */
export type RoadNames = Map<number, string>;

interface NamedRoad {
  name: string;
  path: Coordinates[];
}

function convertToMicrodegrees(degrees: number): number {
  return Math.round(degrees * MICRODEGREES_PER_DEGREE);
}

/** Valhalla returns six decimals, so a graph with no more than that comes back unchanged. */
export function roundCoordinate(degrees: number): number {
  return convertToMicrodegrees(degrees) / MICRODEGREES_PER_DEGREE;
}

/** The same for both directions of travel. */
function getSegmentKey(from: Coordinates, to: Coordinates): number {
  const latSum = convertToMicrodegrees(from.lat) + convertToMicrodegrees(to.lat);
  const lngSum = convertToMicrodegrees(from.lng) + convertToMicrodegrees(to.lng);
  return (latSum % KEY_PART_RANGE) * KEY_PART_RANGE + (lngSum % KEY_PART_RANGE);
}

function listSegments(path: Coordinates[]): [from: Coordinates, to: Coordinates][] {
  return path.slice(1).map((to, index) => [path[index] ?? to, to]);
}

export async function writeRoadNames(graphDirectory: string, roads: NamedRoad[]): Promise<void> {
  const entries = roads.map(({ name, path }) => [
    name,
    listSegments(path).map(([from, to]) => getSegmentKey(from, to)),
  ]);
  await writeFile(join(graphDirectory, FILE_NAME), JSON.stringify(entries));
}

export async function readRoadNames(graphDirectory: string): Promise<RoadNames> {
  const entries: [name: string, keys: number[]][] = JSON.parse(
    await readFile(join(graphDirectory, FILE_NAME), 'utf8'),
  );
  return new Map(entries.flatMap(([name, keys]) => keys.map((key) => [key, name])));
}

/** Samples `path` and returns its most frequent names, in travel order. A partial segment has none. */
export function listMainRoads(roadNames: RoadNames, path: Coordinates[]): string[] {
  const sampleCounts = new Map<string, number>();
  let unsampledLength = SAMPLE_SPACING_DEGREES / 2;
  for (const [from, to] of listSegments(path)) {
    unsampledLength += Math.sqrt((to.lat - from.lat) ** 2 + (to.lng - from.lng) ** 2);
    const sampleCount = Math.floor(unsampledLength / SAMPLE_SPACING_DEGREES);
    unsampledLength -= sampleCount * SAMPLE_SPACING_DEGREES;
    const name = sampleCount > 0 && roadNames.get(getSegmentKey(from, to));
    if (name) sampleCounts.set(name, (sampleCounts.get(name) ?? 0) + sampleCount);
  }
  const roads = [...sampleCounts].map(([name, sampleCount]) => ({ name, sampleCount }));
  const mainRoads = roads
    .toSorted((first, second) => second.sampleCount - first.sampleCount)
    .slice(0, MAX_MAIN_ROAD_COUNT);
  return roads.filter((road) => mainRoads.includes(road)).map((road) => road.name);
}
