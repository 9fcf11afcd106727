import { MAX_TEXT_LENGTH } from '@jekpas/contracts';

import type { PlacePart } from '../../models/placeImport';
import { analyzeName, listSearchTerms } from '../../services/search/analyzeName';
import type { OsmFeature } from './osmFeatures';
import { findPlaceType } from './placeTypes';

const ALTERNATIVE_NAME_KEYS = [
  'alt_name',
  'short_name',
  'official_name',
  'loc_name',
  'old_name',
  'name:id',
  'name:en',
  'brand',
];
const ADDRESS_KEYS = ['addr:street', 'addr:suburb', 'addr:district', 'addr:city'];

/** Makes a tag value valid as the label of a Place, so that a search result can be booked. */
export function cleanName(value = ''): string {
  const name = value.replace(/[\s\p{Control}]+/gu, ' ');
  return [...name].slice(0, MAX_TEXT_LENGTH.placeLabel).join('').trim();
}

/** The most frequent `addr:city`. Few features have the tag, yet people add it to any query. */
export function findCityName(features: OsmFeature[]): string {
  const counts = new Map<string, number>();
  for (const { tags } of features) {
    const cityName = tags['addr:city'];
    if (cityName) counts.set(cityName, (counts.get(cityName) ?? 0) + 1);
  }
  const [mostFrequent] = [...counts].sort(([, first], [, second]) => second - first);
  return mostFrequent?.[0] ?? '';
}

/** Returns undefined for a feature that has no name or is no destination. */
export function buildPlacePart(feature: OsmFeature, cityName: string): PlacePart | undefined {
  const { osmId, tags, geometry } = feature;
  const label = cleanName(tags.name);
  const placeType = label ? findPlaceType(feature) : undefined;
  if (!placeType) return undefined;

  const { category, keywords = '', isSchool = false } = placeType;
  const alternativeNames = ALTERNATIVE_NAME_KEYS.flatMap((key) => tags[key]?.split(';') ?? []);
  return {
    osmId,
    label,
    alternativeNames: alternativeNames.map(cleanName),
    nameKey: analyzeName(label)
      .words.join(' ')
      .replace(/(?<!\d) | (?!\d)/g, ''),
    category,
    isSchool,
    terms: listSearchTerms([label, ...alternativeNames, keywords]),
    keywordTerms: listSearchTerms([keywords, cityName]),
    addressTerms: listSearchTerms([...ADDRESS_KEYS.flatMap((key) => tags[key] ?? []), cityName]),
    geometry,
  };
}
