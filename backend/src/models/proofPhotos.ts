import type { Queryable } from './transaction';

export async function upsertProofPhoto(
  database: Queryable,
  orderId: string,
  jpeg: Buffer,
): Promise<void> {
  await database.query(
    `INSERT INTO proof_photos (order_id, jpeg) VALUES ($1, $2)
     ON CONFLICT (order_id) DO UPDATE SET jpeg = $2`,
    [orderId, jpeg],
  );
}

/** Returns undefined unless `userId` owns the order. */
export async function findProofPhoto(
  database: Queryable,
  userId: string,
  orderId: string,
): Promise<Buffer | undefined> {
  const { rows } = await database.query<{ jpeg: Buffer }>(
    'SELECT jpeg FROM proof_photos JOIN orders ON id = order_id WHERE user_id = $1 AND id = $2',
    [userId, orderId],
  );
  return rows[0]?.jpeg;
}
