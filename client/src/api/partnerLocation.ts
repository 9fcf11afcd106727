import type { Order, PartnerLocation } from '@jekpas/contracts';
import { skipToken, useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY, queryClient } from './queryClient';

// Cached apart from the order, so that a new position re-renders only the views that show it.
const LOCATION_KEY = 'partnerLocation';

queryClient.setQueryDefaults([LOCATION_KEY], PERSISTED_QUERY);

export function cachePartnerLocation(location: PartnerLocation): void {
  queryClient.setQueryData([LOCATION_KEY, location.orderId], location);
}

/** Returns the newer of the socket's last position and the one fetched with `order`. */
function selectNewerLocation(
  { partnerLocation }: Order,
  socketLocation?: PartnerLocation,
): PartnerLocation | null {
  if (!socketLocation) return partnerLocation;
  return partnerLocation && partnerLocation.at > socketLocation.at
    ? partnerLocation
    : socketLocation;
}

export function getPartnerLocation(order: Order): PartnerLocation | null {
  return selectNewerLocation(order, queryClient.getQueryData([LOCATION_KEY, order.id]));
}

export function usePartnerLocation(order: Order): PartnerLocation | null {
  const { data } = useQuery<PartnerLocation>({
    queryKey: [LOCATION_KEY, order.id],
    queryFn: skipToken,
  });
  return selectNewerLocation(order, data);
}
