import type { SosAlert, SosInput } from '@jekpas/contracts';

import type { Queryable } from './transaction';

/** Returns the alert as first stored, or undefined if an alert of another order has `input.id`. */
export async function upsertSosAlert(
  database: Queryable,
  userId: string,
  input: SosInput,
  now: Date,
): Promise<SosAlert | undefined> {
  const { rows } = await database.query<SosAlert>(
    `INSERT INTO sos_alerts (id, order_id, user_id, lat, lng, at, received_at, next_delivery_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7)
     ON CONFLICT (id) DO UPDATE SET id = excluded.id WHERE sos_alerts.order_id = excluded.order_id
     RETURNING id, order_id AS "orderId", lat, lng, to_iso_timestamp(at) AS at, handled`,
    [input.id, input.orderId, userId, input.lat, input.lng, new Date(input.at ?? now), now],
  );
  return rows[0];
}

/** Returns the ids of alerts that are due for delivery, and postpones them to `retryAt`. */
export async function claimDueSosAlerts(
  database: Queryable,
  { now, retryAt, limit }: { now: Date; retryAt: Date; limit: number },
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `UPDATE sos_alerts SET next_delivery_at = $2
     WHERE id IN (
       SELECT id FROM sos_alerts WHERE next_delivery_at <= $1
       ORDER BY next_delivery_at LIMIT $3 FOR UPDATE SKIP LOCKED
     )
     RETURNING id`,
    [now, retryAt, limit],
  );
  return rows.map(({ id }) => id);
}

export async function markSosAlertDelivered(database: Queryable, alertId: string): Promise<void> {
  await database.query('UPDATE sos_alerts SET next_delivery_at = NULL WHERE id = $1', [alertId]);
}

export async function markSosAlertHandled(database: Queryable, alertId: string): Promise<void> {
  await database.query('UPDATE sos_alerts SET handled = true WHERE id = $1', [alertId]);
}
