import { measureDistanceMeters, type Coordinates, type SavedAddress } from '@jekpas/contracts';

import type { IconName } from '../constants/icons';

const SAME_ADDRESS_METERS = 15;

export function findAddressAt(
  addresses: SavedAddress[],
  position: Coordinates,
): SavedAddress | undefined {
  return addresses.find(
    ({ place }) => measureDistanceMeters(place, position) <= SAME_ADDRESS_METERS,
  );
}

export function getAddressIcon({ name }: Pick<SavedAddress, 'name'>): IconName {
  if (/^(home|rumah)$/i.test(name)) return 'home-outline';
  return /^(office|work|kantor)$/i.test(name) ? 'briefcase-outline' : 'bookmark-outline';
}
