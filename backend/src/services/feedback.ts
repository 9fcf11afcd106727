import type { FeedbackInput, Page } from '@jekpas/contracts';

import type { Dependencies } from '../dependencies';
import { insertFeedback, selectFeedback, type Feedback } from '../models/feedback';
import { runTransaction } from '../models/transaction';
import { lockUser } from '../models/users';
import { createPage } from '../utils/pagination';

const PAGE_SIZE = 50;

export function createFeedback(
  { database, clock }: Dependencies,
  userId: string,
  input: FeedbackInput,
): Promise<Feedback> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    return insertFeedback(transaction, userId, input, clock.getNow());
  });
}

export async function listFeedback(
  { database }: Dependencies,
  cursor?: string,
): Promise<Page<Feedback>> {
  return createPage(await selectFeedback(database, { cursor, limit: PAGE_SIZE + 1 }), PAGE_SIZE);
}
