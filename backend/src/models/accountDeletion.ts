import type { Transaction } from './transaction';

const IS_USER_ORDER = 'order_id IN (SELECT id FROM orders WHERE user_id = $1)';

// $1 is the user id. The statements that use IS_USER_ORDER must precede the update of orders.
const ERASURE_STATEMENTS = [
  `DELETE FROM partner_locations WHERE ${IS_USER_ORDER}`,
  `DELETE FROM proof_photos WHERE ${IS_USER_ORDER}`,
  `UPDATE status_events SET lat = NULL, lng = NULL WHERE ${IS_USER_ORDER}`,
  `UPDATE ratings SET comment = '' WHERE ${IS_USER_ORDER}`,
  `UPDATE orders
   SET user_id = NULL, quote_id = NULL, child_id = NULL, pickup = NULL, dropoff = NULL,
     item = NULL, route_polyline = NULL, via_roads = NULL, share_token = NULL
   WHERE user_id = $1`,
  'UPDATE sos_alerts SET user_id = NULL, lat = NULL, lng = NULL WHERE user_id = $1',
  'DELETE FROM threads WHERE user_id = $1',
  'DELETE FROM children WHERE user_id = $1',
  'DELETE FROM saved_addresses WHERE user_id = $1',
  'DELETE FROM emergency_contacts WHERE user_id = $1',
  'DELETE FROM feedback WHERE user_id = $1',
  'DELETE FROM quotes WHERE user_id = $1',
  'DELETE FROM sessions WHERE user_id = $1',
];

/** Orders keep their amounts, distance, service and times for accounting. */
export async function eraseUser(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  for (const statement of ERASURE_STATEMENTS) await transaction.query(statement, [userId]);
  await transaction.query(
    `UPDATE users SET phone = NULL, name = '', deleted_at = $2 WHERE id = $1`,
    [userId, now],
  );
}
