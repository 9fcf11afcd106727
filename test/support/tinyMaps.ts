import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Coordinates } from '@jekpas/contracts';
import { afterAll } from 'vitest';

import type { OsmExtract, OsmRelation, OsmTags } from '../../backend/src/map-import/osmExtract';
import { writeOsmPbf } from '../../backend/src/map-import/osmPbfWriter';

/** Tiny maps lie at the equator, where a degree is equally long in both directions. */
const METERS_PER_DEGREE = 111_320;
const ORIGIN = { lat: 0.1, lng: 109.3 };

/** Nodes are named by one letter, and a way by the letters of its nodes. */
export interface TinyMap {
  nodes: Record<string, [eastMeters: number, northMeters: number, tags?: OsmTags]>;
  /** `highway` defaults to `residential`. */
  ways: Record<string, OsmTags>;
  restriction?: { from: string; via: string; to: string; tags: OsmTags };
}

const temporaryDirectories: string[] = [];
afterAll(() => Promise.all(temporaryDirectories.map((path) => rm(path, { recursive: true }))));

export function getPosition(eastMeters: number, northMeters: number): Coordinates {
  return {
    lat: ORIGIN.lat + northMeters / METERS_PER_DEGREE,
    lng: ORIGIN.lng + eastMeters / METERS_PER_DEGREE,
  };
}

/** The text of a service-areas.geojson that covers every tiny map. */
export function buildServiceAreas(properties: object = { cashAllowed: true }): string {
  const ring = [
    [109.2, 0],
    [109.4, 0],
    [109.4, 0.2],
    [109.2, 0.2],
    [109.2, 0],
  ];
  const geometry = { type: 'Polygon', coordinates: [ring] };
  return JSON.stringify({
    type: 'FeatureCollection',
    features: [{ type: 'Feature', properties, geometry }],
  });
}

function buildRelations({ ways, restriction }: TinyMap): OsmRelation[] {
  if (!restriction) return [];
  const getWayId = (name: string): number => Object.keys(ways).indexOf(name) + 1;
  const members: OsmRelation['members'] = [
    { type: 'way', id: getWayId(restriction.from), role: 'from' },
    { type: 'node', id: restriction.via.charCodeAt(0), role: 'via' },
    { type: 'way', id: getWayId(restriction.to), role: 'to' },
  ];
  return [{ id: 1, members, tags: { type: 'restriction', ...restriction.tags } }];
}

function buildExtract(map: TinyMap): OsmExtract {
  const nodes = Object.entries(map.nodes).map(([name, [east, north, tags = {}]]) => ({
    id: name.charCodeAt(0),
    ...getPosition(east, north),
    tags,
  }));
  const ways = Object.entries(map.ways).map(([name, tags], index) => ({
    id: index + 1,
    nodeIds: [...name].map((nodeName) => nodeName.charCodeAt(0)),
    tags: { highway: 'residential', ...tags },
  }));
  return {
    nodes: new Map(nodes.map((node) => [node.id, node])),
    ways,
    relations: buildRelations(map),
  };
}

/** Writes a map data directory that is removed after the test file. */
export async function writeTinyMap(
  map: TinyMap,
): Promise<{ mapDataDirectory: string; graphCacheDirectory: string }> {
  const mapDataDirectory = await mkdtemp(join(tmpdir(), 'jekpas-map-'));
  temporaryDirectories.push(mapDataDirectory);
  await writeOsmPbf(join(mapDataDirectory, 'map.osm.pbf'), buildExtract(map));
  await writeFile(join(mapDataDirectory, 'service-areas.geojson'), buildServiceAreas());
  return { mapDataDirectory, graphCacheDirectory: join(mapDataDirectory, 'graphs') };
}
