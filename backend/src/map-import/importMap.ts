import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { lockMapImport, recordMapImport } from '../models/mapImport';
import { replaceServiceAreas } from '../models/serviceAreas';
import { runTransaction } from '../models/transaction';
import { MapDataError } from './mapDataError';
import { importPlaces } from './places/importPlaces';
import { hashMapData, readMapData } from './readMapData';
import { buildGraph } from './roads/buildGraph';
import { selectUsableEdges } from './roads/usableEdges';

/** Increment this when the same input must give a different graph or different rows. */
const IMPORT_FORMAT_VERSION = 1;

export interface MapImportOptions {
  database: Pool;
  logger: Logger;
  /** Holds map.osm.pbf and service-areas.geojson. It is only read. */
  mapDataDirectory: string;
  /** Holds the routing graph between starts. It is created if missing. */
  graphCacheDirectory: string;
}

export async function importMap({
  database,
  logger,
  mapDataDirectory,
  graphCacheDirectory,
}: MapImportOptions): Promise<{ graphDirectory: string }> {
  const contentHash = `v${IMPORT_FORMAT_VERSION}-${await hashMapData(mapDataDirectory)}`;
  const graphDirectory = resolve(graphCacheDirectory, contentHash);

  await runTransaction(database, async (transaction) => {
    const hasRows = (await lockMapImport(transaction)) === contentHash;
    const hasGraph = existsSync(graphDirectory);
    if (hasRows && hasGraph) return logger.info('Map import: input is unchanged');

    logger.info(`Map import: reading ${mapDataDirectory}`);
    const { areas, extract } = await readMapData(mapDataDirectory, logger);
    if (!hasGraph) {
      const edges = selectUsableEdges(extract);
      if (edges.length === 0) {
        throw new MapDataError(
          `map.osm.pbf in ${mapDataDirectory} has no motorcycle road in the service areas`,
        );
      }
      logger.info(`Map import: building the graph of ${edges.length} road segments`);
      await buildGraph(edges, extract, graphDirectory);
    }
    if (hasRows) return;

    logger.info('Map import: storing places, streets and schools');
    await replaceServiceAreas(transaction, areas);
    logger.info(await importPlaces(transaction, extract), 'Map import: finished');
    await recordMapImport(transaction, contentHash);
  });
  return { graphDirectory };
}
