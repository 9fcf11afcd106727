import type { SharedTrip } from '@jekpas/contracts';

import type { Dependencies } from '../dependencies';
import { findSharedTrip } from '../models/sharedTrips';
import { ApiError } from '../utils/apiError';

// A link that was pasted into a sentence often has punctuation after its token.
const SHARE_TOKEN_PATTERN = /^[0-9a-f]{32}\b/;

export async function getSharedTrip(
  { database }: Dependencies,
  linkSegment: string,
): Promise<SharedTrip> {
  const shareToken = linkSegment.match(SHARE_TOKEN_PATTERN)?.[0];
  const trip = shareToken && (await findSharedTrip(database, shareToken));
  if (!trip) throw new ApiError(404, 'not_found', 'shareToken matches no active order');
  return trip;
}
