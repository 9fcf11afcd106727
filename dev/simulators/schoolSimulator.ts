import type { Dependencies } from '../../backend/src/dependencies';
import { findSchoolIdsWithThreads, issueSchoolToken } from './accounts';
import { createSchoolClient, type SchoolClient } from './apiClients';
import { chooseSchoolReply, isReplyDue } from './replies';

/** Returns a function that replies to the parents of every school that has a thread. */
export function createSchoolSimulator(
  { database, clock }: Dependencies,
  apiUrl: string,
): () => Promise<void> {
  const clientsBySchoolId = new Map<string, SchoolClient>();

  return async () => {
    for (const schoolId of await findSchoolIdsWithThreads(database)) {
      if (clientsBySchoolId.has(schoolId)) continue;
      const token = await issueSchoolToken(database, schoolId);
      clientsBySchoolId.set(schoolId, createSchoolClient(apiUrl, token));
    }
    for (const client of clientsBySchoolId.values()) await replyToParents(client, clock.getNow());
  };
}

async function replyToParents(client: SchoolClient, now: Date): Promise<void> {
  for (const { id, lastMessage } of await client.listThreads()) {
    if (lastMessage && isReplyDue(lastMessage, now)) {
      await client.sendMessage(id, chooseSchoolReply(lastMessage.text));
    }
  }
}
