import { measureDistanceMeters, type Coordinates } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';

/** A shorter link would be hidden under its marker. */
const MIN_LINK_METERS = 5;

interface RouteShapesProps {
  /** Omitted once the trip has left it. */
  pickup?: Coordinates;
  dropoff: Coordinates;
  /** The road route. Empty while there is none: no straight line stands in for it. */
  path: Coordinates[];
}

function RoadLink({
  pin,
  roadPoint,
}: {
  pin: Coordinates;
  roadPoint?: Coordinates;
}): ReactElement | null {
  const { MapLine } = useAdapters().map;
  if (!roadPoint || measureDistanceMeters(pin, roadPoint) < MIN_LINK_METERS) return null;
  return <MapLine kind="link" path={[pin, roadPoint]} />;
}

export function RouteShapes({ pickup, dropoff, path }: RouteShapesProps): ReactElement {
  const { t } = useTranslation();
  const { MapLine, MapMarker } = useAdapters().map;
  return (
    <>
      {path.length > 0 && <MapLine kind="route" path={path} />}
      {pickup && <RoadLink pin={pickup} roadPoint={path[0]} />}
      <RoadLink pin={dropoff} roadPoint={path.at(-1)} />
      {pickup && (
        <MapMarker kind="pickup" position={pickup} accessibilityLabel={t('order.points.pickup')} />
      )}
      <MapMarker kind="dropoff" position={dropoff} accessibilityLabel={t('order.points.dropoff')} />
    </>
  );
}
