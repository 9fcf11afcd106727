import type { OsmExtract, OsmNode, OsmTags } from '../../backend/src/map-import/osmExtract';
import type { Town } from './generateTown';
import { LANDMARK_NODES } from './landmarkNodes';
import { projectPoint, type Road } from './layout';
import {
  findIntersectionFraction,
  interpolatePoint,
  listEdges,
  measureLength,
  type Point,
  type Segment,
} from './plane';

const MAX_NODE_SPACING_METERS = 40;

/** The junctions of `segment` with `roads`, and enough points between them for a smooth curve. */
export function sampleSegment(segment: Segment, roads: Road[] = []): Point[] {
  const stepCount = Math.ceil(measureLength(segment) / MAX_NODE_SPACING_METERS);
  const fractions = Array.from({ length: stepCount + 1 }, (_, index) => index / stepCount);
  for (const road of roads) {
    const fraction = findIntersectionFraction(segment, road.segment);
    if (fraction !== null) fractions.push(fraction);
  }
  return fractions
    .sort((first, second) => first - second)
    .map((fraction) => interpolatePoint(segment, fraction));
}

/** Converts `town` to OpenStreetMap elements, in which roads that meet share a node. */
export function buildExtract(town: Town): OsmExtract {
  const extract: OsmExtract = { nodes: new Map(), ways: [], relations: [] };
  const nodeIdsByPosition = new Map<string, number>();

  function addNode(node: Omit<OsmNode, 'id'>): number {
    const id = extract.nodes.size + 1;
    extract.nodes.set(id, { id, ...node });
    return id;
  }

  function findOrAddNode(point: Point, tags: OsmTags = {}): number {
    const position = `${Math.round(point.x)},${Math.round(point.y)}`;
    const id = nodeIdsByPosition.get(position) ?? addNode({ ...projectPoint(point), tags });
    nodeIdsByPosition.set(position, id);
    return id;
  }

  function addWay(points: Point[], tags: OsmTags): void {
    const nodeIds = points
      .map((point) => findOrAddNode(point))
      .filter((id, index, ids) => id !== ids[index - 1]);
    extract.ways.push({ id: extract.ways.length + 1, nodeIds, tags });
  }

  for (const node of LANDMARK_NODES) addNode(node);
  for (const { point, tags } of town.points) findOrAddNode(point, tags);
  for (const { segment, tags } of town.roads) addWay(sampleSegment(segment, town.roads), tags);
  for (const { polygon, tags } of town.areas) {
    const outline = listEdges(polygon).flatMap((edge) => sampleSegment(edge));
    addWay(outline, tags);
  }
  return extract;
}
