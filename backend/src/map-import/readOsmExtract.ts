import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { OSMTransform } from 'osm-pbf-parser-node';
import type { Logger } from 'pino';

import { isInBoundingBox, type BoundingBox } from './boundingBox';
import { MapDataError } from './mapDataError';
import type { OsmExtract, OsmTags } from './osmExtract';

const CHUNK_BYTES = 2 ** 20;
const PROGRESS_INTERVAL_BYTES = 16 * CHUNK_BYTES;
/** Most nodes have no tags, and sharing one object saves memory. */
const NO_TAGS: OsmTags = Object.freeze({});

type ParsedElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: ParsedElement['type']; ref: number; role: string }[] }
);

/**
 * Reads the nodes inside `boxes`, and the ways and relations that use them.
 * Memory use therefore follows the size of the boxes, not of the file.
 */
export async function readOsmExtract(
  path: string,
  boxes: BoundingBox[],
  logger: Logger,
): Promise<OsmExtract> {
  try {
    return await pipeline(readChunks(path, logger), new OSMTransform(), (batches) =>
      collectElements(batches, boxes),
    );
  } catch (error) {
    throw new MapDataError(`${path} is corrupt, truncated or not an OSM PBF file (${error})`);
  }
}

// OSMTransform throws from `write`. `pipeline` catches that only when its source is a generator.
async function* readChunks(path: string, logger: Logger): AsyncGenerator<Buffer> {
  const { size } = await stat(path);
  let readBytes = 0;
  for await (const chunk of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
    yield chunk;
    readBytes += chunk.length;
    if (readBytes % PROGRESS_INTERVAL_BYTES === 0) {
      logger.info(`Map import: read ${Math.round((100 * readBytes) / size)}%`);
    }
  }
}

async function collectElements(
  batches: AsyncIterable<ParsedElement[]>,
  boxes: BoundingBox[],
): Promise<OsmExtract> {
  const { nodes, ways, relations }: OsmExtract = { nodes: new Map(), ways: [], relations: [] };
  const keptIds = { node: nodes, way: new Set<number>(), relation: new Set<number>() };

  for await (const batch of batches) {
    for (const element of batch) {
      const { id, tags = NO_TAGS } = element;
      if (element.type === 'node') {
        const node = { id, lat: element.lat, lng: element.lon, tags };
        if (boxes.some((box) => isInBoundingBox(box, node))) nodes.set(id, node);
      } else if (element.type === 'way') {
        if (!element.refs.some((nodeId) => nodes.has(nodeId))) continue;
        ways.push({ id, nodeIds: element.refs, tags });
        keptIds.way.add(id);
      } else if (element.type === 'relation') {
        const members = element.members.map(({ type, ref, role }) => ({ type, id: ref, role }));
        if (!members.some((member) => keptIds[member.type].has(member.id))) continue;
        relations.push({ id, members, tags });
        keptIds.relation.add(id);
      }
    }
  }
  return { nodes, ways, relations };
}
