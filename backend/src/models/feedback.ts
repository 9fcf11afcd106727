import type { FeedbackInput, Timestamp } from '@jekpas/contracts';

import { getOnlyRow } from './rows';
import type { Queryable } from './transaction';

export interface Feedback extends FeedbackInput {
  id: string;
  userId: string;
  at: Timestamp;
}

const FEEDBACK_COLUMNS = `id, user_id AS "userId", text, app_version AS "appVersion",
  device_model AS "deviceModel", to_iso_timestamp(at) AS at`;

export async function insertFeedback(
  database: Queryable,
  userId: string,
  { text, appVersion, deviceModel }: FeedbackInput,
  now: Date,
): Promise<Feedback> {
  const result = await database.query<Feedback>(
    `INSERT INTO feedback (user_id, text, app_version, device_model, at)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${FEEDBACK_COLUMNS}`,
    [userId, text, appVersion, deviceModel, now],
  );
  return getOnlyRow(result);
}

/** Newest first. */
export async function selectFeedback(
  database: Queryable,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Feedback[]> {
  const { rows } = await database.query<Feedback>(
    `SELECT ${FEEDBACK_COLUMNS} FROM feedback
     WHERE $1::uuid IS NULL OR sequence_number < (SELECT sequence_number FROM feedback WHERE id = $1)
     ORDER BY sequence_number DESC LIMIT $2`,
    [cursor, limit],
  );
  return rows;
}
