import type { Order, PartnerLocation, Route, Timestamp, TripPoint } from '@jekpas/contracts';

import { createNotFoundError } from '../utils/apiError';
import { SOCKET_EVENT_CHANNEL, type SocketNotification } from './socketEvents';
import type { Queryable } from './transaction';

export type TimedRoute = Pick<Route, 'routePolyline' | 'durationSeconds'>;

/** The result of the last route request from the partner's position. */
export interface EtaRoute {
  target: TripPoint;
  requestedAt: Timestamp;
  /** Null if no request for `target` has succeeded. */
  route: TimedRoute | null;
}

export interface TrackedOrder extends TimedRoute, Pick<Order, 'id' | 'status' | TripPoint> {
  etaRoute: EtaRoute | null;
}

/** @throws ApiError with code `not_found` unless the order is assigned to `partnerId`. */
export async function getTrackedOrder(
  database: Queryable,
  partnerId: string,
  orderId: string,
): Promise<TrackedOrder> {
  const { rows } = await database.query<TrackedOrder>({
    name: 'get_tracked_order',
    text: `
      SELECT id, status, pickup, dropoff, route_polyline AS "routePolyline",
        duration_seconds AS "durationSeconds", eta_route AS "etaRoute"
      FROM orders LEFT JOIN partner_locations ON order_id = id
      WHERE partner_id = $1 AND id = $2`,
    values: [partnerId, orderId],
  });
  const [order] = rows;
  if (!order) throw createNotFoundError('orderId', orderId);
  return order;
}

/**
 * Does nothing if a newer location is stored or the order has left `order.status`.
 *
 * PostgreSQL commits notifying transactions one at a time, so this one does not wait for the disk.
 * After a database crash, the next location replaces a lost one.
 */
export async function saveAndPublishLocation(
  database: Queryable,
  order: TrackedOrder,
  location: PartnerLocation,
): Promise<void> {
  const notification: SocketNotification = {
    topicId: order.id,
    event: { type: 'partner.location', ...location },
  };
  await database.query({
    name: 'save_and_publish_location',
    text: `
      WITH saved_location AS (
        INSERT INTO partner_locations (order_id, eta_route, lat, lng, heading, eta_seconds, at)
        SELECT id, $3, $4, $5, $6, $7, $8 FROM orders WHERE id = $1 AND status = $2
        ON CONFLICT (order_id) DO UPDATE
          SET eta_route = $3, lat = $4, lng = $5, heading = $6, eta_seconds = $7, at = $8
          WHERE partner_locations.at <= $8
        RETURNING order_id
      )
      SELECT pg_notify($9, $10), set_config('synchronous_commit', 'off', true) FROM saved_location`,
    values: [
      order.id,
      order.status,
      order.etaRoute,
      location.lat,
      location.lng,
      location.heading,
      location.etaSeconds,
      location.at,
      SOCKET_EVENT_CHANNEL,
      JSON.stringify(notification),
    ],
  });
}

/** Replaces the time to the pickup with the duration of the order's own route. */
export async function resetEtaToDropoff(database: Queryable, orderId: string): Promise<void> {
  await database.query(
    `UPDATE partner_locations SET eta_seconds = duration_seconds
     FROM orders WHERE id = $1 AND order_id = $1`,
    [orderId],
  );
}
