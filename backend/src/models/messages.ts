import type { Message } from '@jekpas/contracts';

import type { Queryable } from './transaction';

export const MESSAGE_COLUMNS = `
  id, thread_id AS "threadId", sender_role AS "senderRole", text, to_iso_timestamp(at) AS at`;

export async function insertMessage(database: Queryable, message: Message): Promise<void> {
  await database.query(
    'INSERT INTO messages (thread_id, id, sender_role, text, at) VALUES ($1, $2, $3, $4, $5)',
    [message.threadId, message.id, message.senderRole, message.text, message.at],
  );
}

export async function findMessage(
  database: Queryable,
  threadId: string,
  messageId: string,
): Promise<Message | undefined> {
  const { rows } = await database.query<Message>(
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE thread_id = $1 AND id = $2`,
    [threadId, messageId],
  );
  return rows[0];
}

/** Returns messages newest first, starting after the one whose id is `cursor`. */
export async function findMessages(
  database: Queryable,
  threadId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Message[]> {
  const { rows } = await database.query<Message>(
    `SELECT ${MESSAGE_COLUMNS} FROM messages
     WHERE thread_id = $1 AND ($2::uuid IS NULL OR sequence_number < (
       SELECT sequence_number FROM messages WHERE thread_id = $1 AND id = $2
     ))
     ORDER BY sequence_number DESC LIMIT $3`,
    [threadId, cursor, limit],
  );
  return rows;
}
