import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { createValhallaConfig } from '../adapters/valhallaConfig';
import type { OsmExtract } from './osmExtract';
import { writeOsmPbf } from './osmPbfWriter';

const PACKAGE_DIRECTORY = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
const BUILDER_PATH = join(
  PACKAGE_DIRECTORY,
  process.platform,
  process.arch,
  'valhalla_build_tiles',
);

/** Builds the routing graph of `network`. `graphDirectory` appears only once it is complete. */
export async function buildGraph(network: OsmExtract, graphDirectory: string): Promise<void> {
  await mkdir(dirname(graphDirectory), { recursive: true });
  const temporaryDirectory = await mkdtemp(`${graphDirectory}-`);
  const networkPath = join(temporaryDirectory, 'roads.osm.pbf');
  const tileDirectory = join(temporaryDirectory, 'tiles');
  try {
    await writeOsmPbf(networkPath, network);
    const config = JSON.stringify(createValhallaConfig(tileDirectory));
    await promisify(execFile)(BUILDER_PATH, ['--inline-config', config, networkPath]);
    await rename(tileDirectory, graphDirectory);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
