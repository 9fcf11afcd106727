import type { Child, ChildInput } from '@jekpas/contracts';

import { getOnlyRow } from './rows';
import type { Queryable } from './transaction';

const SELECT_CHILDREN = `
  SELECT children.id, nickname, grade, children.school_id AS "schoolId", student_id AS "studentId",
    json_build_object(
      'id', schools.id, 'name', schools.name, 'place', schools.place,
      'chatEnabled', schools.chat_enabled
    ) AS school,
    home_place AS "homePlace", threads.id AS "threadId",
    coalesce(threads.customer_unread_count, 0) AS "unreadMessageCount"
  FROM children
  JOIN schools ON schools.id = children.school_id
  LEFT JOIN threads
    ON threads.child_id = children.id AND threads.school_id = schools.id AND schools.chat_enabled`;

export async function selectChildren(database: Queryable, userId: string): Promise<Child[]> {
  const { rows } = await database.query<Child>(
    `${SELECT_CHILDREN} WHERE children.user_id = $1 ORDER BY children.sequence_number`,
    [userId],
  );
  return rows;
}

export async function findChild(
  database: Queryable,
  userId: string,
  childId: string,
): Promise<Child | undefined> {
  const { rows } = await database.query<Child>(
    `${SELECT_CHILDREN} WHERE children.user_id = $1 AND children.id = $2`,
    [userId, childId],
  );
  return rows[0];
}

export async function isKnownSchool(database: Queryable, schoolId: string): Promise<boolean> {
  const { rowCount } = await database.query('SELECT FROM schools WHERE id = $1', [schoolId]);
  return rowCount === 1;
}

/** Returns the new child's id. */
export async function insertChild(
  database: Queryable,
  userId: string,
  { nickname, grade, schoolId, studentId }: ChildInput,
): Promise<string> {
  const result = await database.query<{ id: string }>(
    `INSERT INTO children (user_id, nickname, grade, school_id, student_id)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [userId, nickname, grade, schoolId, studentId],
  );
  return getOnlyRow(result).id;
}

export async function updateChild(
  database: Queryable,
  childId: string,
  { nickname, grade, schoolId, studentId }: ChildInput,
): Promise<void> {
  await database.query(
    'UPDATE children SET nickname = $2, grade = $3, school_id = $4, student_id = $5 WHERE id = $1',
    [childId, nickname, grade, schoolId, studentId],
  );
}

/** Each school gets its own thread, so a new school cannot read the messages to the previous one. */
export async function upsertSchoolThread(database: Queryable, childId: string): Promise<void> {
  await database.query(
    `INSERT INTO threads (user_id, child_id, school_id)
     SELECT user_id, id, school_id FROM children WHERE id = $1
     ON CONFLICT (child_id, school_id) DO NOTHING`,
    [childId],
  );
}

export async function deleteChild(database: Queryable, childId: string): Promise<void> {
  await database.query('DELETE FROM children WHERE id = $1', [childId]);
}
