import type { OsmExtract } from './osmExtract';
import { getNodeTags, getRoadTags } from './roadRules';

export function selectRoadNetwork(extract: OsmExtract): OsmExtract {
  const network: OsmExtract = { nodes: new Map(), ways: [], relations: [] };
  for (const way of extract.ways) {
    const tags = getRoadTags(way.tags);
    if (!tags) continue;
    const nodes = way.nodeIds.flatMap((id) => extract.nodes.get(id) ?? []);
    for (const node of nodes) network.nodes.set(node.id, { ...node, tags: getNodeTags(node.tags) });
    network.ways.push({ id: way.id, nodeIds: nodes.map((node) => node.id), tags });
  }
  network.relations = extract.relations.filter(({ tags }) => tags.type === 'restriction');
  return network;
}
