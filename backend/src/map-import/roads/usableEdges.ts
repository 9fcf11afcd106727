import type { OsmExtract } from '../osmExtract';
import { getNodeAccess } from './accessRules';
import { findComponents } from './components';
import { listRoadEdges, type RoadEdge } from './roadEdges';

/** A separate network that reaches either size is another town or island, not a stub. */
const MIN_NETWORK_METERS = 10_000;
const MIN_FRACTION_OF_LONGEST_NETWORK = 0.25;

/** Returns the edges that a motorcycle can both reach and leave. Pins snap only to these. */
export function selectUsableEdges(extract: OsmExtract): RoadEdge[] {
  const networks = findComponents(
    listRoadEdges(extract),
    (node) => getNodeAccess(node.tags) !== 'closed',
  );
  const longestMeters = networks[0]?.meters ?? 0;
  const minMeters = Math.min(MIN_NETWORK_METERS, longestMeters * MIN_FRACTION_OF_LONGEST_NETWORK);
  return networks
    .filter((network) => network.meters >= minMeters)
    .flatMap((network) => markGatedEdges(network.edges));
}

/** Marks every edge that lies behind a private gate or a private road as private itself. */
function markGatedEdges(edges: RoadEdge[]): RoadEdge[] {
  const [publicNetwork] = findComponents(
    edges.filter((edge) => !edge.isPrivate),
    (node) => getNodeAccess(node.tags) === 'public',
  );
  const publicEdges = new Set(publicNetwork?.edges);
  return edges.map((edge) => (publicEdges.has(edge) ? edge : { ...edge, isPrivate: true }));
}
