import { roundCoordinate } from '../../adapters/roadNames';
import type { OsmExtract, OsmNode, OsmTags, OsmWay } from '../osmExtract';
import { getNodeAccess } from './accessRules';
import type { RoadEdge } from './roadEdges';
import { convertTurnRestriction } from './turnRestrictions';

const OPEN_NODE_TAGS: OsmTags = {};
const CLOSED_NODE_TAGS: OsmTags = { barrier: 'gate', access: 'no' };

/**
 * Describes `edges` to Valhalla with the fewest possible tags. Its own reading of the original
 * tags would allow toll roads and private gates, and would avoid alleys that are closed to cars.
 */
export function createGraphInput(edges: RoadEdge[], extract: OsmExtract): OsmExtract {
  const partsByWayId = new Map<number, OsmWay[]>();
  const ways = edges.map((edge, index) => {
    const part = { id: index + 1, nodeIds: edge.nodes.map(({ id }) => id), tags: getTags(edge) };
    partsByWayId.set(edge.way.id, [...(partsByWayId.get(edge.way.id) ?? []), part]);
    return part;
  });
  const relations = extract.relations.flatMap(
    (relation) => convertTurnRestriction(relation, partsByWayId) ?? [],
  );
  return { nodes: createNodes(edges), ways, relations };
}

function getTags({ isOneWay, isPrivate }: RoadEdge): OsmTags {
  return {
    highway: 'service',
    oneway: isOneWay ? 'yes' : 'no',
    // Toll is a flag that Valhalla reports and can exclude, which `destination` is not.
    ...(isPrivate && { access: 'destination', toll: 'yes' }),
  };
}

function createNodes(edges: RoadEdge[]): Map<number, OsmNode> {
  const privateNodes = new Set(
    edges.filter((edge) => edge.isPrivate).flatMap(({ nodes }) => nodes),
  );
  const nodes = new Map<number, OsmNode>();
  for (const node of edges.flatMap((edge) => edge.nodes)) {
    const access = getNodeAccess(node.tags);
    // A private gate between two public roads serves no address, so no trip needs it.
    const isOpen = access === 'public' || (access === 'private' && privateNodes.has(node));
    nodes.set(node.id, {
      id: node.id,
      lat: roundCoordinate(node.lat),
      lng: roundCoordinate(node.lng),
      tags: isOpen ? OPEN_NODE_TAGS : CLOSED_NODE_TAGS,
    });
  }
  return nodes;
}
