import type { OsmExtract, OsmNode, OsmWay } from '../osmExtract';
import { getNodeAccess, getWayAccess, isDirectionOpen } from './accessRules';

/** The part of a way between two junctions or barriers. */
export interface RoadEdge {
  way: OsmWay;
  /** In travel order if `isOneWay`. */
  nodes: OsmNode[];
  startNode: OsmNode;
  endNode: OsmNode;
  isOneWay: boolean;
  isPrivate: boolean;
}

/** Returns the edges of every way that a motorcycle may use. */
export function listRoadEdges(extract: OsmExtract): RoadEdge[] {
  const ways = extract.ways.filter((way) => getWayAccess(way.tags) !== 'closed');
  const junctionIds = findJunctionIds(ways);
  const isSplitNode = (node: OsmNode): boolean =>
    junctionIds.has(node.id) || getNodeAccess(node.tags) !== 'public';

  return ways.flatMap((way) => {
    const isForwardOpen = isDirectionOpen(way.tags, 'forward');
    const isBackwardOpen = isDirectionOpen(way.tags, 'backward');
    if (!isForwardOpen && !isBackwardOpen) return [];

    const nodeIds = isForwardOpen ? way.nodeIds : way.nodeIds.toReversed();
    const nodes = nodeIds.map((id) => extract.nodes.get(id));
    const isOneWay = isForwardOpen !== isBackwardOpen;
    const isPrivate = getWayAccess(way.tags) === 'private';
    return splitPath(nodes, isSplitNode).map((part) => ({ way, isOneWay, isPrivate, ...part }));
  });
}

function findJunctionIds(ways: OsmWay[]): Set<number> {
  const nodeIds = Float64Array.from(ways.flatMap((way) => way.nodeIds)).sort();
  return new Set(nodeIds.filter((id, index) => id === nodeIds[index - 1]));
}

/** An undefined node lies outside the extract. Joining its neighbours would invent a shortcut. */
function splitPath(
  path: (OsmNode | undefined)[],
  isSplitNode: (node: OsmNode) => boolean,
): Pick<RoadEdge, 'nodes' | 'startNode' | 'endNode'>[] {
  const parts = [];
  let nodes: OsmNode[] = [];
  for (const [index, node] of path.entries()) {
    if (!node) {
      nodes = [];
      continue;
    }
    const [startNode] = nodes;
    nodes.push(node);
    if (startNode && (isSplitNode(node) || !path[index + 1])) {
      parts.push({ nodes, startNode, endNode: node });
      nodes = [node];
    }
  }
  return parts;
}
