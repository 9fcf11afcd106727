import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';

import type { Logger } from 'pino';

import type { ServiceAreaInput } from '../models/serviceAreas';
import { calculateBoundingBox } from './boundingBox';
import { MapDataError } from './mapDataError';
import type { OsmExtract } from './osmExtract';
import { readOsmExtract } from './readOsmExtract';
import { readServiceAreas } from './readServiceAreas';

/** About 3 km. The shortest route between two served points can leave the service areas. */
const AREA_MARGIN_DEGREES = 0.03;

export interface MapData {
  areas: ServiceAreaInput[];
  extract: OsmExtract;
}

function getMapPaths(mapDataDirectory: string): { extractPath: string; areasPath: string } {
  return {
    extractPath: resolve(mapDataDirectory, 'map.osm.pbf'),
    areasPath: resolve(mapDataDirectory, 'service-areas.geojson'),
  };
}

export async function hashMapData(mapDataDirectory: string): Promise<string> {
  const hash = createHash('sha256');
  for (const path of Object.values(getMapPaths(mapDataDirectory))) {
    try {
      for await (const chunk of createReadStream(path)) hash.update(chunk);
    } catch (error) {
      throw new MapDataError(`${path} cannot be read (${error})`);
    }
  }
  return hash.digest('hex');
}

export async function readMapData(mapDataDirectory: string, logger: Logger): Promise<MapData> {
  const { extractPath, areasPath } = getMapPaths(mapDataDirectory);
  const areas = await readServiceAreas(areasPath);
  const boxes = areas
    .flatMap((area) => area.polygon.coordinates)
    .map((rings) => calculateBoundingBox(rings.flat(), AREA_MARGIN_DEGREES));
  return { areas, extract: await readOsmExtract(extractPath, boxes, logger) };
}
