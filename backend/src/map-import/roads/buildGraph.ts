import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { writeRoadNames } from '../../adapters/roadNames';
import { createValhallaConfig } from '../../adapters/valhallaConfig';
import type { OsmExtract } from '../osmExtract';
import { writeOsmPbf } from '../osmPbfWriter';
import { createGraphInput } from './graphInput';
import type { RoadEdge } from './roadEdges';

const PACKAGE_DIRECTORY = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
const BUILDER_PATH = join(
  PACKAGE_DIRECTORY,
  process.platform,
  process.arch,
  'valhalla_build_tiles',
);

/** Builds Valhalla's tiles and the road names. `graphDirectory` appears only once it is complete. */
export async function buildGraph(
  edges: RoadEdge[],
  extract: OsmExtract,
  graphDirectory: string,
): Promise<void> {
  await mkdir(dirname(graphDirectory), { recursive: true });
  const temporaryDirectory = await mkdtemp(`${graphDirectory}-`);
  const inputPath = join(temporaryDirectory, 'roads.osm.pbf');
  const tileDirectory = join(temporaryDirectory, 'tiles');
  try {
    await writeOsmPbf(inputPath, createGraphInput(edges, extract));
    const config = JSON.stringify(createValhallaConfig(tileDirectory));
    await promisify(execFile)(BUILDER_PATH, ['--inline-config', config, inputPath]);
    await writeRoadNames(
      tileDirectory,
      edges.flatMap(({ way: { tags }, nodes }) =>
        tags.name ? { name: tags.name, path: nodes } : [],
      ),
    );
    await rename(tileDirectory, graphDirectory);
  } catch (error) {
    // A server of another database can share the cache, and finish the same graph first.
    if (!existsSync(graphDirectory)) throw error;
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
