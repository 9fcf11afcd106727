import type { PricedTrip } from '@jekpas/contracts';

import type { Transaction } from './transaction';

/** A pin dropped on a saved address rarely has its exact coordinates. */
const ADDRESS_MATCH_RADIUS_METERS = 25;

/** Counts one use of each saved address at either end of a trip. */
export async function incrementAddressUseCounts(
  transaction: Transaction,
  userId: string,
  { pickup, dropoff }: PricedTrip,
): Promise<void> {
  await transaction.query(
    `UPDATE saved_addresses SET use_count = use_count + 1
     WHERE user_id = $1 AND ST_DWithin(
       ST_MakePoint((place->'lng')::float8, (place->'lat')::float8)::geography,
       ST_Collect(ST_MakePoint($2, $3), ST_MakePoint($4, $5))::geography,
       $6
     )`,
    [userId, pickup.lng, pickup.lat, dropoff.lng, dropoff.lat, ADDRESS_MATCH_RADIUS_METERS],
  );
}
