import type { Coordinates, MapPlace } from '@jekpas/contracts';
import type { ComponentType, ReactNode } from 'react';

/** Centres one point at street level, or fits several points. */
export type MapCamera =
  { type: 'center'; center: Coordinates } | { type: 'fit'; points: Coordinates[] };

/** The heights of the map's edges that other views cover. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  /**
   * Applied to the area inside `padding`. The map moves whenever this object's identity changes,
   * so keep it in state or memoize it. A `fit` camera is applied again when `padding` changes.
   */
  camera: MapCamera;
  /** A change of padding keeps the same point at the centre of the uncovered area. */
  padding: MapPadding;
  accessibilityLabel: string;
  /** Defaults to true. */
  isInteractive?: boolean;
  /** Names to draw, most important first. A name that would overlap an earlier one is skipped. */
  places?: MapPlace[];
  onPlacePress?: (place: MapPlace) => void;
  /** Called when a gesture, not `camera`, starts to move the map. */
  onDragStart?: () => void;
  /** Called with the centre of the uncovered area when the map stops after a gesture. */
  onDragEnd?: (center: Coordinates) => void;
  /** `MapMarker` and `MapLine` elements, or components that render only those. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  /** A `partner` marker glides to each new position. */
  kind: 'pickup' | 'dropoff' | 'partner';
  position: Coordinates;
  accessibilityLabel: string;
}

export interface MapLineProps {
  /** `link` is the dotted line from an off-road pin to the road. */
  kind: 'route' | 'link';
  path: Coordinates[];
}

export interface MapAdapter {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapLine: ComponentType<MapLineProps>;
}
