import {
  ACTIVE_STATUSES,
  type Order,
  type OrderInput,
  type OrderStatus,
  type PayStatus,
  type Quote,
  type Service,
} from '@jekpas/contracts';

import { createNotFoundError } from '../utils/apiError';
import { getOnlyRow } from './rows';
import type { Queryable, Transaction } from './transaction';

const ORDER_COLUMNS = `
  id, user_id AS "userId", service, status, pickup, dropoff, item,
  route_meters AS "routeMeters", route_polyline AS "routePolyline",
  duration_seconds AS "durationSeconds", via_roads AS "viaRoads",
  tariff, base_fare AS "baseFare", distance_fare AS "distanceFare", trip_fare AS "tripFare",
  app_fee AS "appFee", rounding, total, pay_method AS "payMethod", pay_status AS "payStatus",
  share_token AS "shareToken", child_id AS "childId",
  to_iso_timestamp(deadline_at) AS "deadlineAt", to_iso_timestamp(completed_at) AS "completedAt",
  to_iso_timestamp(created_at) AS "createdAt", to_iso_timestamp(updated_at) AS "updatedAt",
  (SELECT nickname FROM children WHERE id = orders.child_id) AS "childNickname",
  (
    SELECT json_agg(
      json_build_object('status', status, 'at', to_iso_timestamp(at), 'lat', lat, 'lng', lng)
      ORDER BY id
    )
    FROM status_events WHERE order_id = orders.id
  ) AS "statusEvents",
  (
    SELECT json_build_object(
      'id', id, 'name', name, 'plate', plate,
      'rating', round(star_total::numeric / nullif(rating_count, 0), 1)
    )
    FROM partners WHERE id = orders.partner_id
  ) AS partner,
  (
    SELECT json_build_object(
      'orderId', order_id, 'lat', lat, 'lng', lng, 'heading', heading,
      'at', to_iso_timestamp(at), 'etaSeconds', eta_seconds
    )
    FROM partner_locations
    WHERE order_id = orders.id AND orders.status IN ('accepted', 'picked_up')
  ) AS "partnerLocation",
  (SELECT id FROM threads WHERE order_id = orders.id) AS "threadId",
  coalesce(
    (SELECT customer_unread_count FROM threads WHERE order_id = orders.id), 0
  ) AS "unreadMessageCount",
  (
    SELECT format('/orders/%s/proof-photo', order_id) FROM proof_photos WHERE order_id = orders.id
  ) AS "proofPhotoUrl",
  (
    SELECT json_build_object('stars', stars, 'comment', comment)
    FROM ratings WHERE order_id = orders.id
  ) AS rating`;

interface NewOrder extends Omit<OrderInput, 'quoteId'> {
  userId: string;
  quote: Quote;
  status: OrderStatus;
  payStatus: PayStatus;
  deadlineAt: Date | null;
  createdAt: Date;
}

interface OrderFilter {
  services?: readonly Service[];
  statuses?: readonly OrderStatus[];
  beforeOrderId?: string;
  limit: number;
}

export async function insertOrder(transaction: Transaction, order: NewOrder): Promise<string> {
  const { quote } = order;
  const result = await transaction.query<{ id: string }>(
    `INSERT INTO orders (
       user_id, child_id, item, pay_method, pay_status, status, deadline_at, created_at, updated_at,
       quote_id, service, pickup, dropoff, route_meters, route_polyline, duration_seconds,
       via_roads, tariff, base_fare, distance_fare, trip_fare, app_fee, rounding, total
     ) VALUES (
       $1, $2, $3, $4, $5, $6, $7, $8, $8,
       $9, $10, $11, $12, $13, $14, $15,
       $16, $17, $18, $19, $20, $21, $22, $23
     ) RETURNING id`,
    [
      order.userId,
      order.childId,
      order.item,
      order.payMethod,
      order.payStatus,
      order.status,
      order.deadlineAt,
      order.createdAt,
      quote.id,
      quote.service,
      quote.pickup,
      quote.dropoff,
      quote.routeMeters,
      quote.routePolyline,
      quote.durationSeconds,
      quote.viaRoads,
      quote.tariff,
      quote.baseFare,
      quote.distanceFare,
      quote.tripFare,
      quote.appFee,
      quote.rounding,
      quote.total,
    ],
  );
  return getOnlyRow(result).id;
}

/** @throws ApiError with code `not_found` unless `userId` owns the order. */
export async function getCustomerOrder(
  database: Queryable,
  userId: string,
  orderId: string,
): Promise<Order> {
  const { rows } = await database.query<Order>({
    name: 'get_customer_order',
    text: `SELECT ${ORDER_COLUMNS} FROM orders WHERE user_id = $1 AND id = $2`,
    values: [userId, orderId],
  });
  const [order] = rows;
  if (!order) throw createNotFoundError('orderId', orderId);
  return order;
}

export async function findOrderIdByQuote(
  database: Queryable,
  userId: string,
  quoteId: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM orders WHERE user_id = $1 AND quote_id = $2',
    [userId, quoteId],
  );
  return rows[0]?.id;
}

/** Newest first. A `beforeOrderId` that `userId` does not own matches no order. */
export async function findCustomerOrders(
  database: Queryable,
  userId: string,
  { services, statuses, beforeOrderId, limit }: OrderFilter,
): Promise<Order[]> {
  const { rows } = await database.query<Order>(
    `SELECT ${ORDER_COLUMNS} FROM orders
     WHERE user_id = $1
       AND ($2::text[] IS NULL OR service = ANY($2))
       AND ($3::text[] IS NULL OR status = ANY($3))
       AND ($4::uuid IS NULL OR sequence_number < (
         SELECT sequence_number FROM orders WHERE user_id = $1 AND id = $4
       ))
     ORDER BY sequence_number DESC LIMIT $5`,
    [userId, services, statuses, beforeOrderId, limit],
  );
  return rows;
}

export async function countActiveOrders(database: Queryable, userId: string): Promise<number> {
  const result = await database.query<{ orderCount: number }>(
    'SELECT count(*)::int AS "orderCount" FROM orders WHERE user_id = $1 AND status = ANY($2)',
    [userId, ACTIVE_STATUSES],
  );
  return getOnlyRow(result).orderCount;
}
