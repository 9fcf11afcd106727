import type { PlaceCategory } from '@jekpas/contracts';

import type { OsmFeature } from './osmFeatures';
import { applyTagRules, type TagRule } from './tagRules';

export interface PlaceType {
  category: PlaceCategory;
  /** Words that find the place although its name lacks them. */
  keywords?: string;
  /** Whether a child can be registered there. A university has the category but is not listed. */
  isSchool?: boolean;
}

const STREET: PlaceType = { category: 'street' };

/** Motorways are missing because no trip can start or end on one. */
const STREET_RULES: TagRule<PlaceType>[] = [
  ['highway', 'trunk primary secondary tertiary unclassified residential living_street', STREET],
  ['highway', 'trunk_link primary_link secondary_link tertiary_link', STREET],
  ['highway', 'road service pedestrian track path footway', STREET],
];

const RELIGION_RULES: TagRule<PlaceType>[] = [
  ['religion', 'muslim', { category: 'mosque', keywords: 'masjid' }],
  ['religion', 'christian', { category: 'church', keywords: 'gereja' }],
  ['religion', '*', { category: 'temple' }],
];

const PLACE_RULES: TagRule<PlaceType>[] = [
  ['amenity', 'school kindergarten', { category: 'school', keywords: 'sekolah', isSchool: true }],
  ['amenity', 'university college', { category: 'school', keywords: 'kampus' }],
  ['amenity', 'hospital', { category: 'health', keywords: 'rumah sakit' }],
  ['amenity', 'clinic doctors dentist', { category: 'health', keywords: 'klinik' }],
  ['amenity', 'pharmacy', { category: 'health', keywords: 'apotek' }],
  ['amenity', 'marketplace', { category: 'market', keywords: 'pasar' }],
  ['amenity', 'restaurant fast_food food_court', { category: 'food', keywords: 'restoran warung' }],
  ['amenity', 'cafe canteen ice_cream', { category: 'food', keywords: 'kafe' }],
  ['amenity', 'fuel', { category: 'transport', keywords: 'spbu pom bensin' }],
  ['amenity', 'bus_station', { category: 'transport', keywords: 'terminal' }],
  ['amenity', 'ferry_terminal', { category: 'transport', keywords: 'pelabuhan' }],
  ['amenity', 'police', { category: 'office', keywords: 'kantor polisi' }],
  ['amenity', 'post_office', { category: 'office', keywords: 'kantor pos' }],
  ['amenity', 'bank atm', { category: 'office', keywords: 'bank atm' }],
  ['amenity', 'townhall courthouse fire_station', { category: 'office' }],
  ['railway', 'station halt', { category: 'transport', keywords: 'stasiun' }],
  ['aeroway', 'aerodrome terminal', { category: 'transport', keywords: 'bandara' }],
  ['highway', 'bus_stop', { category: 'transport', keywords: 'halte' }],
  ['tourism', 'hotel motel hostel guest_house', { category: 'lodging', keywords: 'hotel' }],
  ['leisure', 'park garden playground pitch stadium nature_reserve', { category: 'park' }],
  ['shop', 'mall department_store', { category: 'shop', keywords: 'mal' }],
  ['shop', '*', { category: 'shop', keywords: 'toko' }],
  ['healthcare', '*', { category: 'health' }],
  ['office', '*', { category: 'office' }],
  ['place', 'suburb quarter neighbourhood village hamlet', { category: 'neighborhood' }],
  ['landuse', 'residential', { category: 'neighborhood', keywords: 'perumahan' }],
  ['landuse', 'cemetery', { category: 'other', keywords: 'makam' }],
  ['landuse', 'commercial retail industrial', { category: 'other' }],
  ['building', 'school', { category: 'school', keywords: 'sekolah', isSchool: true }],
  ['building', 'mosque', { category: 'mosque', keywords: 'masjid' }],
  ['building', 'church', { category: 'church', keywords: 'gereja' }],
  ['place', 'square', { category: 'park' }],
  ['amenity', '*', { category: 'other' }],
  ['tourism', '*', { category: 'other' }],
  ['leisure', '*', { category: 'other' }],
  ['historic', '*', { category: 'other' }],
  ['craft', '*', { category: 'other' }],
  ['building', '*', { category: 'other' }],
];

/** Returns undefined for a feature that is no destination, such as a river or a boundary. */
export function findPlaceType({ tags, geometry }: OsmFeature): PlaceType | undefined {
  const streetRules = geometry.type === 'Point' ? [] : STREET_RULES;
  const religionRules = tags.amenity === 'place_of_worship' ? RELIGION_RULES : [];
  return applyTagRules([...streetRules, ...religionRules, ...PLACE_RULES], tags);
}
