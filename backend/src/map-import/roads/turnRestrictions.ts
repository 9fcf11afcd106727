import type { OsmRelation, OsmTags, OsmWay } from '../osmExtract';

type Member = OsmRelation['members'][number];

/**
 * Rewrites a turn restriction for ways that were split into `partsByWayId`.
 * Returns undefined unless `relation` restricts a turn that a motorcycle could otherwise take.
 */
export function convertTurnRestriction(
  relation: OsmRelation,
  partsByWayId: Map<number, OsmWay[]>,
): OsmRelation | undefined {
  const restriction = getMotorcycleRestriction(relation.tags);
  if (!restriction) return undefined;

  const listMembers = (type: Member['type'], role: string): Member[] =>
    relation.members.filter((member) => member.type === type && member.role === role);
  const listParts = (role: string): OsmWay[] =>
    listMembers('way', role).flatMap((member) => partsByWayId.get(member.id) ?? []);

  const viaNodes = listMembers('node', 'via');
  const viaParts = listParts('via');
  const viaNodeIds = [...viaNodes.map(({ id }) => id), ...viaParts.flatMap((way) => way.nodeIds)];
  const from = listParts('from').find((part) => hasAnyNode(part, viaNodeIds));
  const to = listParts('to').findLast((part) => hasAnyNode(part, viaNodeIds));
  if (!from || !to) return undefined;

  const members = [
    createWayMember(from, 'from'),
    ...viaNodes,
    ...sortInTravelOrder(viaParts, from).map((part) => createWayMember(part, 'via')),
    createWayMember(to, 'to'),
  ];
  return { id: relation.id, members, tags: { type: 'restriction', restriction } };
}

function getMotorcycleRestriction(tags: OsmTags): string | undefined {
  if (tags.type !== 'restriction' && tags.type !== 'restriction:motorcycle') return undefined;
  if (tags.except?.includes('motorcycle')) return undefined;
  return tags['restriction:motorcycle'] ?? tags['restriction:motor_vehicle'] ?? tags.restriction;
}

function sortInTravelOrder(parts: OsmWay[], previous: OsmWay): OsmWay[] {
  const next = parts.find((part) => hasAnyNode(part, previous.nodeIds));
  if (!next) return [];
  const remainingParts = parts.filter((part) => part !== next);
  return [next, ...sortInTravelOrder(remainingParts, next)];
}

function hasAnyNode(way: OsmWay, nodeIds: number[]): boolean {
  return way.nodeIds.some((id) => nodeIds.includes(id));
}

function createWayMember(way: OsmWay, role: string): Member {
  return { type: 'way', id: way.id, role };
}
