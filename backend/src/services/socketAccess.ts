import type { Dependencies } from '../dependencies';
import { findApiTokenOwnerId } from '../models/apiTokens';
import { findSessionUserId } from '../models/sessions';
import { findOrderParticipation, type Participant } from '../models/threads';
import { ApiError, createNotFoundError } from '../utils/apiError';
import { requireThread } from './chat';

/** The order or thread that a socket follows. */
export interface Topic {
  type: 'order' | 'thread';
  id: string;
}

/** A socket's path names no role, so the role is that of `token`. */
export async function authenticateParticipant(
  { database }: Dependencies,
  token: string,
): Promise<Participant> {
  const userId = await findSessionUserId(database, token);
  if (userId) return { role: 'customer', id: userId };

  for (const role of ['partner', 'school'] as const) {
    const id = await findApiTokenOwnerId(database, role, token);
    if (id) return { role, id };
  }
  throw new ApiError(401, 'unauthorized', 'token is not valid for a customer, partner or school');
}

/** Returns the id of the topic's thread, or null for an order that has no partner yet. */
export async function authorizeTopic(
  { database }: Dependencies,
  participant: Participant,
  topic: Topic,
): Promise<{ threadId: string | null }> {
  if (topic.type === 'thread') {
    const thread = await requireThread(database, participant, topic.id);
    return { threadId: thread.id };
  }
  const participation = await findOrderParticipation(database, participant, topic.id);
  if (!participation) throw createNotFoundError('orderId', topic.id);
  return participation;
}
