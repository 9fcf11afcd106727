import type { SharedTrip } from '@jekpas/contracts';

import type { Queryable } from './transaction';

/** An order loses its `share_token` when it ends. */
export async function findSharedTrip(
  database: Queryable,
  shareToken: string,
): Promise<SharedTrip | undefined> {
  const { rows } = await database.query<SharedTrip>({
    name: 'find_shared_trip',
    text: `
      SELECT status,
        (
          SELECT json_build_object('firstName', split_part(name, ' ', 1), 'plate', plate)
          FROM partners WHERE id = orders.partner_id
        ) AS partner,
        (
          SELECT json_build_object(
            'lat', lat, 'lng', lng, 'at', to_iso_timestamp(at), 'etaSeconds', eta_seconds
          )
          FROM partner_locations WHERE order_id = orders.id
        ) AS location
      FROM orders WHERE share_token = $1`,
    values: [shareToken],
  });
  return rows[0];
}
