import type { Place } from '@jekpas/contracts';

import type { OsmNode, OsmTags } from '../../backend/src/map-import/osmExtract';
import { LANDMARKS } from './landmarks';
import { METERS_PER_DEGREE } from './layout';
import { MOSQUE_TAGS } from './names';

type LandmarkNode = Omit<OsmNode, 'id'>;

function createNode(origin: Place, tags: OsmTags, eastMeters = 0, northMeters = 0): LandmarkNode {
  return {
    lat: origin.lat + northMeters / METERS_PER_DEGREE,
    lng: origin.lng + eastMeters / METERS_PER_DEGREE,
    tags: { name: origin.label, ...tags },
  };
}

const { home, market } = LANDMARKS;

/** The searchable landmarks, and neighbors for the two at which most trips start and end. */
export const LANDMARK_NODES = [
  createNode(market, { amenity: 'marketplace' }),
  createNode(LANDMARKS.office, { office: 'company' }),
  createNode(LANDMARKS.postOffice, { amenity: 'post_office' }),
  createNode(LANDMARKS.hospital, { amenity: 'hospital' }),
  createNode(LANDMARKS.mosque, MOSQUE_TAGS),
  createNode(LANDMARKS.school, { amenity: 'school' }),
  createNode(LANDMARKS.cashlessPlace, { amenity: 'bus_station' }),
  createNode(home, { name: 'Warung Bu Ning', amenity: 'restaurant' }, -120, -70),
  createNode(home, { name: 'Apotek Waras', amenity: 'pharmacy' }, -140, 150),
  createNode(home, { name: 'Toko Podo Moro', shop: 'convenience' }, 30, -140),
  createNode(market, { name: 'Toko Emas Kencana', shop: 'jewelry' }, -110, 110),
  createNode(market, { name: 'Dawet Mbok Yem', amenity: 'cafe' }, 20, -90),
  createNode(market, { name: 'Koperasi Pedagang', amenity: 'bank' }, -140, -150),
];
