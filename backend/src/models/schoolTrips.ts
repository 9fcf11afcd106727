import type { Place } from '@jekpas/contracts';

import type { Queryable, Transaction } from './transaction';

export async function findChildSchoolPlace(
  database: Queryable,
  userId: string,
  childId: string,
): Promise<Place | undefined> {
  // The lock keeps the child from being deleted before a calling transaction has referenced it.
  const { rows } = await database.query<{ place: Place }>(
    `SELECT schools.place FROM children JOIN schools ON schools.id = children.school_id
     WHERE children.user_id = $1 AND children.id = $2 FOR KEY SHARE OF children`,
    [userId, childId],
  );
  return rows[0]?.place;
}

export async function updateChildHomePlace(
  transaction: Transaction,
  childId: string,
  homePlace: Place,
): Promise<void> {
  await transaction.query('UPDATE children SET home_place = $2 WHERE id = $1', [
    childId,
    homePlace,
  ]);
}
