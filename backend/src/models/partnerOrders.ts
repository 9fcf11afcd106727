import type { Coordinates, DeliveryItem, ItemType, Order, Timestamp } from '@jekpas/contracts';

import { createNotFoundError } from '../utils/apiError';
import type { Queryable } from './transaction';

type OrderSummary = Pick<
  Order,
  'id' | 'service' | 'pickup' | 'dropoff' | 'routeMeters' | 'tripFare' | 'total' | 'payMethod'
>;

export interface NearbyOrder extends OrderSummary {
  itemType: ItemType | null;
  deadlineAt: Timestamp;
  /** Straight-line distance from the partner to the pickup. */
  distanceMeters: number;
}

/** Holds the customer's own text and number, so it is never sent to a partner as it is. */
export interface AssignedOrder
  extends OrderSummary, Pick<Order, 'status' | 'routePolyline' | 'childNickname'> {
  item: DeliveryItem | null;
  customerName: string;
  customerPhone: string;
  threadId: string;
  hasProofPhoto: boolean;
  lastPosition: Coordinates | null;
}

const SUMMARY_COLUMNS = `
  orders.id, service, pickup, dropoff, route_meters AS "routeMeters", trip_fare AS "tripFare",
  total, pay_method AS "payMethod"`;

const SELECT_ASSIGNED_ORDERS = `
  SELECT ${SUMMARY_COLUMNS}, status, item, route_polyline AS "routePolyline",
    users.name AS "customerName", users.phone AS "customerPhone", threads.id AS "threadId",
    (SELECT nickname FROM children WHERE id = orders.child_id) AS "childNickname",
    EXISTS (SELECT FROM proof_photos WHERE order_id = orders.id) AS "hasProofPhoto",
    (
      SELECT json_build_object('lat', lat, 'lng', lng)
      FROM partner_locations WHERE order_id = orders.id
    ) AS "lastPosition"
  FROM orders
  JOIN users ON users.id = orders.user_id
  JOIN threads ON threads.order_id = orders.id
  WHERE partner_id = $1`;

/** Returns the orders that are searching for a partner at `now`, nearest pickup first. */
export async function findNearbyOrders(
  database: Queryable,
  position: Coordinates,
  { now, radiusMeters, limit }: { now: Date; radiusMeters: number; limit: number },
): Promise<NearbyOrder[]> {
  const { rows } = await database.query<NearbyOrder>(
    `SELECT ${SUMMARY_COLUMNS}, item->>'type' AS "itemType",
       to_iso_timestamp(deadline_at) AS "deadlineAt", distance_meters::int AS "distanceMeters"
     FROM orders, ST_DistanceSphere(
       ST_MakePoint((pickup->'lng')::float8, (pickup->'lat')::float8), ST_MakePoint($1, $2)
     ) AS distance_meters
     WHERE status = 'searching' AND deadline_at > $3 AND distance_meters <= $4
     ORDER BY distance_meters, sequence_number LIMIT $5`,
    [position.lng, position.lat, now, radiusMeters, limit],
  );
  return rows;
}

/** @throws ApiError with code `not_found` unless the order is assigned to `partnerId`. */
export async function getAssignedOrder(
  database: Queryable,
  partnerId: string,
  orderId: string,
): Promise<AssignedOrder> {
  const { rows } = await database.query<AssignedOrder>(
    `${SELECT_ASSIGNED_ORDERS} AND orders.id = $2`,
    [partnerId, orderId],
  );
  const [order] = rows;
  if (!order) throw createNotFoundError('orderId', orderId);
  return order;
}

export async function findActiveAssignedOrders(
  database: Queryable,
  partnerId: string,
): Promise<AssignedOrder[]> {
  const { rows } = await database.query<AssignedOrder>(
    `${SELECT_ASSIGNED_ORDERS} AND status IN ('accepted', 'picked_up')`,
    [partnerId],
  );
  return rows;
}
