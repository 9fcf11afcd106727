import type { Message, SenderRole } from '@jekpas/contracts';

import { MESSAGE_COLUMNS } from './messages';
import type { Queryable, Transaction } from './transaction';

/** One side of an order or a thread. */
export interface Participant {
  role: SenderRole;
  id: string;
}

interface BaseThread {
  id: string;
  isOpen: boolean;
}

interface OrderThread extends BaseThread {
  counterpartRole: 'partner';
  orderId: string;
  childNickname: null;
  customerName: string;
  partnerFirstName: string;
}

interface ChildThread extends BaseThread {
  counterpartRole: 'school';
  orderId: null;
  childNickname: string;
  schoolName: string;
}

export type StoredThread = OrderThread | ChildThread;

export interface StoredSchoolThread {
  id: string;
  childNickname: string;
  grade: string;
  studentId: string | null;
  lastMessage: Message | null;
}

export async function insertOrderThread(database: Queryable, orderId: string): Promise<void> {
  await database.query(
    'INSERT INTO threads (user_id, order_id) SELECT user_id, id FROM orders WHERE id = $1',
    [orderId],
  );
}

/** Returns undefined unless `participant` is one of the thread's two sides. */
export async function findThread(
  database: Queryable,
  participant: Participant,
  threadId: string,
): Promise<StoredThread | undefined> {
  const { rows } = await database.query<StoredThread>({
    name: 'find_thread',
    text: `
      SELECT threads.id, threads.order_id AS "orderId", users.name AS "customerName",
        split_part(partners.name, ' ', 1) AS "partnerFirstName",
        children.nickname AS "childNickname", schools.name AS "schoolName",
        CASE WHEN threads.order_id IS NULL THEN 'school' ELSE 'partner' END AS "counterpartRole",
        CASE WHEN threads.order_id IS NULL
          THEN schools.chat_enabled AND children.school_id = threads.school_id
          ELSE orders.status IN ('accepted', 'picked_up')
        END AS "isOpen"
      FROM threads
      JOIN users ON users.id = threads.user_id
      LEFT JOIN orders ON orders.id = threads.order_id
      LEFT JOIN partners ON partners.id = orders.partner_id
      LEFT JOIN children ON children.id = threads.child_id
      LEFT JOIN schools ON schools.id = threads.school_id
      WHERE threads.id = $1 AND $2 IN (threads.user_id, orders.partner_id, threads.school_id)`,
    values: [threadId, participant.id],
  });
  return rows[0];
}

/** Returns undefined unless `participant` is the order's customer or partner. */
export async function findOrderParticipation(
  database: Queryable,
  participant: Participant,
  orderId: string,
): Promise<{ threadId: string | null } | undefined> {
  const { rows } = await database.query<{ threadId: string | null }>(
    `SELECT threads.id AS "threadId"
     FROM orders LEFT JOIN threads ON threads.order_id = orders.id
     WHERE orders.id = $1 AND $2 IN (orders.user_id, orders.partner_id)`,
    [orderId, participant.id],
  );
  return rows[0];
}

/** Serializes a thread's messages, so that they are delivered in the order they are stored. */
export async function lockThread(transaction: Transaction, threadId: string): Promise<void> {
  await transaction.query('SELECT FROM threads WHERE id = $1 FOR NO KEY UPDATE', [threadId]);
}

export async function incrementUnreadCount(database: Queryable, threadId: string): Promise<void> {
  await database.query(
    'UPDATE threads SET customer_unread_count = customer_unread_count + 1 WHERE id = $1',
    [threadId],
  );
}

export async function resetUnreadCount(database: Queryable, threadId: string): Promise<void> {
  await database.query('UPDATE threads SET customer_unread_count = 0 WHERE id = $1', [threadId]);
}

/** The thread with the newest message comes first. */
export async function findOpenSchoolThreads(
  database: Queryable,
  schoolId: string,
): Promise<StoredSchoolThread[]> {
  const { rows } = await database.query<StoredSchoolThread>(
    `SELECT threads.id, children.nickname AS "childNickname", children.grade,
       children.student_id AS "studentId",
       to_jsonb(last_message) - 'sequence_number' AS "lastMessage"
     FROM threads
     JOIN schools ON schools.id = threads.school_id AND schools.chat_enabled
     JOIN children ON children.id = threads.child_id AND children.school_id = threads.school_id
     LEFT JOIN LATERAL (
       SELECT sequence_number, ${MESSAGE_COLUMNS} FROM messages
       WHERE thread_id = threads.id ORDER BY sequence_number DESC LIMIT 1
     ) AS last_message ON true
     WHERE threads.school_id = $1
     ORDER BY last_message.sequence_number DESC NULLS LAST, children.nickname`,
    [schoolId],
  );
  return rows;
}
