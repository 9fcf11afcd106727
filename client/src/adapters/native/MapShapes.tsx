import type { Coordinates } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Marker, Polyline, type LatLng } from 'react-native-maps';

import type { MapLineProps, MapMarkerProps } from '../map';
import { DOT_SPACING, LINE_STROKES, MARKERS } from '../map-common/appearance';
import { useGlidingPosition } from '../map-common/useGlidingPosition';

// Android measures a dash pattern in pixels.
const DOT_PATTERN = [
  0.1,
  Platform.OS === 'android' ? (DOT_SPACING / 2) * PixelRatio.get() : DOT_SPACING,
];

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** An image, because Android clips a marker that has child views. */
export function MapMarker({ kind, position, accessibilityLabel }: MapMarkerProps): ReactElement {
  const { image, height, offsetY, zIndex } = MARKERS[kind];
  const drawnPosition = useGlidingPosition(position, kind === 'partner');
  return (
    <Marker
      coordinate={convertToLatLng(drawnPosition)}
      image={image}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: 0.5 - offsetY / height }}
      centerOffset={{ x: 0, y: offsetY }}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
    />
  );
}

export function MapLine({ kind, path }: MapLineProps): ReactElement[] {
  const coordinates = path.map(convertToLatLng);
  return LINE_STROKES[kind].map(({ color, width, isDotted }, index) => (
    <Polyline
      key={color}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDotted ? DOT_PATTERN : undefined}
      zIndex={index + 1}
    />
  ));
}
