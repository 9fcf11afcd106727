import type { OsmTags } from './osmExtract';

const OPEN_ACCESS_VALUES = ['yes', 'designated', 'permissive'];

export function getRoadTags(tags: OsmTags): OsmTags | undefined {
  if (!tags.highway) return undefined;
  if (OPEN_ACCESS_VALUES.includes(tags.motorcycle ?? '')) {
    const generalKeys = ['access', 'vehicle', 'motor_vehicle', 'motorcar'];
    return Object.fromEntries(Object.entries(tags).filter(([key]) => !generalKeys.includes(key)));
  }
  return tags.highway.startsWith('motorway') || tags.toll === 'yes' ? undefined : tags;
}

export function getNodeTags(tags: OsmTags): OsmTags {
  return tags.barrier && tags.access === 'private' ? { ...tags, access: 'no' } : tags;
}
