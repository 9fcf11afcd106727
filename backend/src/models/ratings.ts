import type { Rating } from '@jekpas/contracts';

import type { Transaction } from './transaction';

/** Returns false if the order already has a rating. */
export async function insertRating(
  transaction: Transaction,
  orderId: string,
  { stars, comment }: Rating,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'INSERT INTO ratings (order_id, stars, comment) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [orderId, stars, comment],
  );
  return rowCount === 1;
}

export async function addPartnerStars(
  transaction: Transaction,
  partnerId: string,
  stars: number,
): Promise<void> {
  await transaction.query(
    `UPDATE partners SET rating_count = rating_count + 1, star_total = star_total + $2
     WHERE id = $1`,
    [partnerId, stars],
  );
}
