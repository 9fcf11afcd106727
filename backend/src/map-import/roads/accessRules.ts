import type { OsmTags } from '../osmExtract';

/** A `private` road or gate serves only trips that start or end behind it. */
export type Access = 'public' | 'private' | 'closed';

const ACCESS_VALUES: Record<Access, string[]> = {
  public: ['yes', 'designated', 'permissive', 'official', 'public'],
  private: ['private', 'destination', 'customers', 'delivery', 'permit', 'residents'],
  closed: ['no', 'military', 'emergency', 'agricultural', 'forestry', 'psv', 'dismount'],
};

/** Most specific first: `motorcycle=yes` overrides `access=no`. */
const ACCESS_KEYS = ['motorcycle', 'motor_vehicle', 'vehicle', 'access'];

const STREET_PATTERN =
  /^((trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service|road|track)$/;
const PATH_PATTERN = /^(path|footway|pedestrian|cycleway|bridleway)$/;
const MOTORWAY_PATTERN = /^motorway(_link)?$/;
// A bollard is not among them: it stops cars and lets motorcycles through.
const FIXED_BARRIER_PATTERN =
  /^(block|chain|bar|fence|wall|debris|(jersey|cycle|motorcycle)_barrier|kissing_gate|(turn)?stile)$/;

export function getWayAccess(tags: OsmTags): Access {
  const { highway = '', toll, area } = tags;
  const isMotorway = MOTORWAY_PATTERN.test(highway);
  const isPath = PATH_PATTERN.test(highway);
  if (area === 'yes' || !(isMotorway || isPath || STREET_PATTERN.test(highway))) return 'closed';

  // Indonesia bans motorcycles from toll roads, except on a lane built for them.
  if (isMotorway || toll === 'yes') return findTaggedAccess(tags, ['motorcycle']) ?? 'closed';
  if (isPath) return findTaggedAccess(tags, ['motorcycle', 'motor_vehicle']) ?? 'closed';
  return findTaggedAccess(tags, ACCESS_KEYS) ?? 'public';
}

export function getNodeAccess(tags: OsmTags): Access {
  // On other nodes, such as a car park, access tags describe the facility and not the road.
  if (!tags.barrier) return 'public';
  if (tags.locked === 'yes') return 'closed';
  const defaultAccess = FIXED_BARRIER_PATTERN.test(tags.barrier) ? 'closed' : 'public';
  return findTaggedAccess(tags, ACCESS_KEYS) ?? defaultAccess;
}

/** Whether a motorcycle may travel along the way's node order (`forward`) or against it. */
export function isDirectionOpen(tags: OsmTags, direction: 'forward' | 'backward'): boolean {
  const directionalKeys = ACCESS_KEYS.map((key) => `${key}:${direction}`);
  const taggedAccess = findTaggedAccess(tags, directionalKeys);
  if (taggedAccess) return taggedAccess !== 'closed';

  const oneway = tags['oneway:motorcycle'] ?? tags.oneway ?? getImpliedOneway(tags);
  // The direction of a reversible way depends on the time of day, which a fixed fare must not.
  if (oneway === 'reversible') return false;
  return direction === 'forward' ? oneway !== '-1' : !['yes', 'true', '1'].includes(oneway);
}

function getImpliedOneway({ highway, junction }: OsmTags): string {
  const isOneWay = highway === 'motorway' || junction === 'roundabout' || junction === 'circular';
  return isOneWay ? 'yes' : 'no';
}

function findTaggedAccess(tags: OsmTags, keys: string[]): Access | undefined {
  for (const value of keys.flatMap((key) => tags[key] ?? [])) {
    if (ACCESS_VALUES.public.includes(value)) return 'public';
    if (ACCESS_VALUES.private.includes(value)) return 'private';
    if (ACCESS_VALUES.closed.includes(value)) return 'closed';
  }
  return undefined;
}
