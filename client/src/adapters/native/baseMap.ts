import type { MapStyleElement, MapViewProps } from 'react-native-maps';

import { COLORS } from '../../constants/theme';
import { LAND_COLOR } from '../map-common/appearance';

function paintFeature(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  paintFeature('landscape', 'geometry.fill', LAND_COLOR),
  paintFeature('poi.park', 'geometry', '#D3EAD3'),
  paintFeature('water', 'geometry', '#BBD9F2'),
  paintFeature('road', 'geometry.fill', COLORS.white),
  paintFeature('road', 'labels.text.fill', COLORS.muted),
  paintFeature('road.arterial', 'geometry.fill', '#FFF5D6'),
  paintFeature('road.highway', 'geometry.fill', '#FDE7B0'),
];

/** A flat, north-up map without the provider's place names, which come from our server instead. */
export const BASE_MAP_PROPS = {
  customMapStyle: GOOGLE_MAP_STYLE,
  showsPointsOfInterests: false,
  showsBuildings: false,
  showsIndoors: false,
  userInterfaceStyle: 'light',
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
} satisfies MapViewProps;
