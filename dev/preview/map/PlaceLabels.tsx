import { LABEL_TILE_SIZE, layOutLabels } from '@jekpas/client/src/adapters/map-common/labelLayout';
import { PlaceLabel } from '@jekpas/client/src/adapters/map-common/PlaceLabel';
import type { MapFrame } from '@jekpas/client/src/adapters/map-common/viewport';
import type { MapPlace } from '@jekpas/contracts';
import type { ReactElement } from 'react';

import { useMap } from './mapContext';
import { MapPortal } from './MapPortal';
import { useViewport } from './viewport';

interface PlaceLabelsProps {
  places: MapPlace[];
  frame: MapFrame;
  onPlacePress?: (place: MapPlace) => void;
}

export function PlaceLabels({ places, frame, onPlacePress }: PlaceLabelsProps): ReactElement[] {
  const viewport = useViewport(useMap());
  return layOutLabels(places, viewport, frame).map(({ place, box }) => (
    <MapPortal key={place.id} position={place} offset={[(box.width - LABEL_TILE_SIZE) / 2, 0]}>
      <div role="button" aria-label={place.label} onClick={() => onPlacePress?.(place)}>
        <PlaceLabel place={place} box={box} />
      </div>
    </MapPortal>
  ));
}
