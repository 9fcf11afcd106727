import { getItems } from '@jekpas/client/src/api/client';
import { measureDistanceMeters, type Coordinates, type ServiceArea } from '@jekpas/contracts';

import { LANDMARKS } from '../sample-town/landmarks';

const SAMPLE_HOME: Coordinates = { lat: LANDMARKS.home.lat, lng: LANDMARKS.home.lng };
const SAMPLE_TOWN_RADIUS_METERS = 8000;

interface ServedMap {
  isSampleTown: boolean;
  /** Inside a service area. */
  defaultPosition: Coordinates;
}

let servedMap: ServedMap | undefined;

/** Finds out which map the dev server has imported. Needs a signed-in customer. */
export async function fetchServedMap(): Promise<ServedMap> {
  if (servedMap) return servedMap;
  const areas = await getItems<ServiceArea>('/service-areas');
  const center = areas[0]?.center ?? SAMPLE_HOME;
  const isSampleTown = measureDistanceMeters(center, SAMPLE_HOME) < SAMPLE_TOWN_RADIUS_METERS;
  servedMap = { isSampleTown, defaultPosition: isSampleTown ? SAMPLE_HOME : center };
  return servedMap;
}
