import type {
  EmergencyContactInput,
  Order,
  Partner,
  PartnerLocation,
  Place,
  SosAlert,
  Timestamp,
  User,
} from '@jekpas/contracts';

import { createNotFoundError } from '../utils/apiError';
import type { Queryable } from './transaction';

/**
 * An SOS alert with what the operating team needs to act on it.
 * The position, `customer` and the order's places are null once the account has been deleted.
 */
export interface SosReport extends Omit<SosAlert, 'lat' | 'lng'> {
  lat: number | null;
  lng: number | null;
  receivedAt: Timestamp;
  customer: Omit<User, 'createdAt'> | null;
  emergencyContacts: EmergencyContactInput[];
  order: Pick<Order, 'service' | 'status' | 'childNickname'> & {
    pickup: Place | null;
    dropoff: Place | null;
  };
  partner: Omit<Partner, 'rating'> | null;
  partnerLocation: Pick<PartnerLocation, 'lat' | 'lng' | 'at'> | null;
}

export interface SosReportFilter {
  handled?: boolean;
  cursor?: string;
}

const SELECT_REPORTS = `
  SELECT id, order_id AS "orderId", lat, lng, to_iso_timestamp(at) AS at,
    to_iso_timestamp(received_at) AS "receivedAt", handled,
    (
      SELECT json_build_object('id', id, 'name', name, 'phone', phone)
      FROM users WHERE id = sos_alerts.user_id
    ) AS customer,
    ARRAY(
      SELECT json_build_object('name', name, 'phone', phone, 'relation', relation)
      FROM emergency_contacts WHERE user_id = sos_alerts.user_id ORDER BY sequence_number
    ) AS "emergencyContacts",
    (
      SELECT json_build_object(
        'service', service, 'status', status, 'pickup', pickup, 'dropoff', dropoff,
        'childNickname', (SELECT nickname FROM children WHERE id = orders.child_id)
      )
      FROM orders WHERE id = sos_alerts.order_id
    ) AS "order",
    (
      SELECT json_build_object('id', partners.id, 'name', name, 'plate', plate)
      FROM orders JOIN partners ON partners.id = orders.partner_id
      WHERE orders.id = sos_alerts.order_id
    ) AS partner,
    (
      SELECT json_build_object('lat', lat, 'lng', lng, 'at', to_iso_timestamp(at))
      FROM partner_locations WHERE order_id = sos_alerts.order_id
    ) AS "partnerLocation"
  FROM sos_alerts`;

export async function getSosReport(database: Queryable, alertId: string): Promise<SosReport> {
  const { rows } = await database.query<SosReport>(`${SELECT_REPORTS} WHERE id = $1`, [alertId]);
  const [report] = rows;
  if (!report) throw createNotFoundError('alertId', alertId);
  return report;
}

/** Newest first. */
export async function selectSosReports(
  database: Queryable,
  { handled, cursor }: SosReportFilter,
  limit: number,
): Promise<SosReport[]> {
  const { rows } = await database.query<SosReport>(
    `${SELECT_REPORTS}
     WHERE ($1::boolean IS NULL OR handled = $1)
       AND ($2::uuid IS NULL OR sequence_number < (
         SELECT sequence_number FROM sos_alerts WHERE id = $2
       ))
     ORDER BY sequence_number DESC LIMIT $3`,
    [handled, cursor, limit],
  );
  return rows;
}
