import { getRemainingPath, type Coordinates, type Order } from '@jekpas/contracts';
import { useState } from 'react';

import type { MapCamera } from '../../adapters/map';
import { getPartnerLocation } from '../../api/partnerLocation';
import { useRouteView } from '../../hooks/useRouteView';

interface TripCamera {
  path: Coordinates[];
  camera: MapCamera;
  resetCamera: () => void;
}

/** Fits what is left of the trip when its status changes, and leaves the map alone in between. */
export function useTripCamera(order: Order): TripCamera {
  const { pickup, dropoff, routePolyline, status } = order;
  const { path, camera: routeCamera } = useRouteView(pickup, dropoff, routePolyline);

  function createCamera(): MapCamera {
    const partnerLocation = getPartnerLocation(order);
    if (partnerLocation && status === 'accepted')
      return { type: 'fit', points: [partnerLocation, pickup] };
    if (partnerLocation && status === 'picked_up') {
      return {
        type: 'fit',
        points: [partnerLocation, dropoff, ...getRemainingPath(path, partnerLocation)],
      };
    }
    // A copy, because the map moves only for a new object.
    return { ...routeCamera };
  }

  const [view, setView] = useState(() => ({ status, camera: createCamera() }));
  const resetCamera = (): void => setView({ status, camera: createCamera() });
  if (view.status !== status) resetCamera();

  return { path, camera: view.camera, resetCamera };
}
