import {
  measureDistanceMeters,
  type Coordinates,
  type MapPlace,
  type Place,
} from '@jekpas/contracts';
import { useMemo, useState } from 'react';

import type { MapCamera } from '../../adapters/map';
import { useNearbyPlaces, useServiceAreas } from '../../api/places';
import { useDevicePosition } from '../../hooks/useDevicePosition';

const MIN_DRAG_METERS = 1;
/** A place that is further from the pin is no help as a landmark. */
const MAX_LANDMARK_METERS = 200;

export type PinnedPlace = Omit<Place, 'landmarkNote'>;

export interface Pin {
  /** Where the pin is. Null until the map has a position to show. */
  position: Coordinates | null;
  /** `unset` means that the position is only where the map happened to open. */
  status: 'unset' | 'moving' | 'loading' | 'outsideArea' | 'ready';
  /** Null unless `status` is `outsideArea` or `ready`. */
  place: PinnedPlace | null;
  nearbyPlaces: MapPlace[];
  camera: MapCamera;
  /** Moves the map to `place`. An empty label is replaced with the street's name. */
  moveToPlace: (place: PinnedPlace) => void;
  handleDragStart: () => void;
  handleDragEnd: (center: Coordinates) => void;
}

/** Native maps repeat region events with rounding noise, and can report (0, 0) while laying out. */
function isSpuriousDrag(from: Coordinates | null, to: Coordinates): boolean {
  if (to.lat === 0 && to.lng === 0) return true;
  return from !== null && measureDistanceMeters(from, to) < MIN_DRAG_METERS;
}

export function usePin(initialPlace: Place | undefined, defaultsToDevicePosition: boolean): Pin {
  const devicePosition = useDevicePosition();
  const areaCenter = useServiceAreas().data?.[0]?.center ?? null;
  const [selection, setSelection] = useState<PinnedPlace | null>(initialPlace ?? null);
  const [cameraTarget, setCameraTarget] = useState<Coordinates | null>(initialPlace ?? null);
  const [isMoving, setIsMoving] = useState(false);

  const center = cameraTarget ?? devicePosition ?? areaCenter;
  const camera = useMemo<MapCamera>(
    () => (center ? { type: 'center', center } : { type: 'fit', points: [] }),
    [center],
  );
  const position = selection ?? center;
  const nearby = useNearbyPlaces(position);
  const nearbyPlaces = nearby.data?.items ?? [];

  function getStatus(): Pin['status'] {
    if (isMoving) return 'moving';
    if (!selection && !(defaultsToDevicePosition && center && center !== areaCenter))
      return 'unset';
    if (nearby.isPending || nearby.isPlaceholderData) return 'loading';
    // If the request failed, the quote still checks the service area.
    return nearby.data?.isInServiceArea === false ? 'outsideArea' : 'ready';
  }

  function describePosition({ lat, lng }: Coordinates): PinnedPlace {
    if (selection?.label)
      return { lat, lng, label: selection.label, nearbyName: selection.nearbyName };
    const landmark = nearbyPlaces.find(
      (place) => measureDistanceMeters(place, { lat, lng }) <= MAX_LANDMARK_METERS,
    );
    return { lat, lng, label: nearby.data?.streetName ?? '', nearbyName: landmark?.label };
  }

  const status = getStatus();
  return {
    position,
    status,
    place:
      position && (status === 'ready' || status === 'outsideArea')
        ? describePosition(position)
        : null,
    nearbyPlaces,
    camera,
    moveToPlace(place) {
      setSelection(place);
      setCameraTarget({ lat: place.lat, lng: place.lng });
    },
    handleDragStart() {
      setIsMoving(true);
      // From here on, a late GPS fix must not move the map.
      setCameraTarget(center);
    },
    handleDragEnd(dragCenter) {
      setIsMoving(false);
      if (!isSpuriousDrag(position, dragCenter)) setSelection({ ...dragCenter, label: '' });
    },
  };
}
