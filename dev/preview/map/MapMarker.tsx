import type { MapMarkerProps } from '@jekpas/client/src/adapters/map';
import { MARKERS } from '@jekpas/client/src/adapters/map-common/appearance';
import { useGlidingPosition } from '@jekpas/client/src/adapters/map-common/useGlidingPosition';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { MapPortal } from './MapPortal';

export function MapMarker({ kind, position, accessibilityLabel }: MapMarkerProps): ReactElement {
  const { image, width, height, offsetY, zIndex } = MARKERS[kind];
  const drawnPosition = useGlidingPosition(position, kind === 'partner');
  return (
    <MapPortal position={drawnPosition} offset={[0, offsetY]} zIndex={zIndex}>
      <View role="img" aria-label={accessibilityLabel}>
        <Image source={image} style={{ width, height }} />
      </View>
    </MapPortal>
  );
}
