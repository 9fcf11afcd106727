import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Feature, FeatureCollection } from 'geojson';

import { writeOsmPbf } from '../../backend/src/map-import/osmPbfWriter';
import { buildExtract } from './buildExtract';
import { generateTown } from './generateTown';

const SOUTH_LAT = -6.615;
const NORTH_LAT = -6.528;

function createServiceArea(
  name: string,
  westLng: number,
  eastLng: number,
  cashAllowed: boolean,
): Feature {
  const ring = [
    [westLng, SOUTH_LAT],
    [eastLng, SOUTH_LAT],
    [eastLng, NORTH_LAT],
    [westLng, NORTH_LAT],
    [westLng, SOUTH_LAT],
  ];
  return {
    type: 'Feature',
    properties: { name, cashAllowed, maxKm: 15 },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

const SERVICE_AREAS: FeatureCollection = {
  type: 'FeatureCollection',
  features: [
    createServiceArea('Wonoasri', 108.183, 108.24, true),
    createServiceArea('Wonoasri Kulon', 108.16, 108.183, false),
  ],
};

/** Writes the fictional town of Wonoasri as a map data directory. Every run gives the same bytes. */
export async function writeSampleTown(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await writeOsmPbf(join(outputDirectory, 'map.osm.pbf'), buildExtract(generateTown()));
  await writeFile(join(outputDirectory, 'service-areas.geojson'), JSON.stringify(SERVICE_AREAS));
}
