import type { Coordinates } from '@jekpas/contracts';
import { Marker } from 'maplibre-gl';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { useMap } from './mapContext';

interface MapPortalProps {
  position: Coordinates;
  /** From `position` to the centre of `children`. */
  offset: [x: number, y: number];
  zIndex?: number;
  children: ReactNode;
}

/** Renders `children` in an element that MapLibre keeps at `position`. */
export function MapPortal({
  position,
  offset,
  zIndex = 0,
  children,
}: MapPortalProps): ReactElement {
  const map = useMap();
  const [marker] = useState(
    () => new Marker({ element: document.createElement('div'), subpixelPositioning: true }),
  );

  useLayoutEffect(() => {
    marker.setLngLat(position).setOffset(offset);
    marker.getElement().style.setProperty('z-index', String(zIndex));
  }, [marker, position, offset, zIndex]);

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(children, marker.getElement());
}
