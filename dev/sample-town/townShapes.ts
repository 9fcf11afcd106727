import type { Coordinates } from '@jekpas/contracts';

import type { OsmTags } from '../../backend/src/map-import/osmExtract';
import { sampleSegment } from './buildExtract';
import { generateTown } from './generateTown';
import { projectPoint } from './layout';
import { listEdges, type Segment } from './plane';

export interface TownShape {
  path: Coordinates[];
  tags: OsmTags;
}

function buildShape(segments: Segment[], tags: OsmTags): TownShape {
  return { path: segments.flatMap((segment) => sampleSegment(segment)).map(projectPoint), tags };
}

/** The town as polylines and polygons, for a map without our tiles. It imports nothing of Node. */
export function buildTownShapes(): { roads: TownShape[]; areas: TownShape[] } {
  const { roads, areas } = generateTown();
  return {
    roads: roads.map(({ segment, tags }) => buildShape([segment], tags)),
    areas: areas.map(({ polygon, tags }) => buildShape(listEdges(polygon), tags)),
  };
}
