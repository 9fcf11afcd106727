import type { Message, MessageInput, Page, SenderRole, Thread } from '@jekpas/contracts';

import type { Dependencies } from '../dependencies';
import { findMessage, findMessages, insertMessage } from '../models/messages';
import { publishSocketEvent } from '../models/socketEvents';
import {
  findThread,
  incrementUnreadCount,
  lockThread,
  resetUnreadCount,
  type Participant,
  type StoredThread,
} from '../models/threads';
import { runTransaction, type Queryable, type Transaction } from '../models/transaction';
import { ApiError, createNotFoundError } from '../utils/apiError';
import { createPage } from '../utils/pagination';
import { maskPhoneNumbers } from '../utils/phoneMasking';
import { getThreadAlias } from './aliases';

const MESSAGE_PAGE_SIZE = 50;

interface SendResult {
  message: Message;
  /** True if an earlier request stored the message. It is not published again. */
  isResend: boolean;
}

/** The sender reads the text as written. The other side reads the alias in place of a number. */
export function maskMessage(
  message: Message,
  senderAlias: string,
  viewerRole: SenderRole,
): Message {
  if (message.senderRole === viewerRole) return message;
  return { ...message, text: maskPhoneNumbers(message.text, senderAlias) };
}

export async function requireThread(
  database: Queryable,
  participant: Participant,
  threadId: string,
): Promise<StoredThread> {
  const thread = await findThread(database, participant, threadId);
  // A school loses access when its chat is disabled or the child moves to another school.
  if (!thread || (participant.role === 'school' && !thread.isOpen)) {
    throw createNotFoundError('threadId', threadId);
  }
  return thread;
}

export async function getCustomerThread(
  { database }: Dependencies,
  userId: string,
  threadId: string,
): Promise<Thread> {
  const thread = await requireThread(database, { role: 'customer', id: userId }, threadId);
  const { id, orderId, childNickname, isOpen, counterpartRole } = thread;
  return { id, alias: getThreadAlias(thread, counterpartRole), orderId, childNickname, isOpen };
}

export async function listMessages(
  { database }: Dependencies,
  viewer: Participant,
  threadId: string,
  cursor?: string,
): Promise<Page<Message>> {
  const thread = await requireThread(database, viewer, threadId);
  const messages = await findMessages(database, threadId, { cursor, limit: MESSAGE_PAGE_SIZE + 1 });
  const maskedMessages = messages.map((message) =>
    maskMessage(message, getThreadAlias(thread, message.senderRole), viewer.role),
  );
  return createPage(maskedMessages, MESSAGE_PAGE_SIZE);
}

export async function markThreadRead(
  { database }: Dependencies,
  userId: string,
  threadId: string,
): Promise<void> {
  await requireThread(database, { role: 'customer', id: userId }, threadId);
  await resetUnreadCount(database, threadId);
}

export async function sendMessage(
  { database, clock }: Dependencies,
  sender: Participant,
  threadId: string,
  { id, text }: MessageInput,
): Promise<SendResult> {
  return runTransaction(database, async (transaction) => {
    await lockThread(transaction, threadId);
    const thread = await requireThread(transaction, sender, threadId);

    const storedMessage = await findMessage(transaction, threadId, id);
    if (storedMessage?.senderRole === sender.role) {
      return { message: storedMessage, isResend: true };
    }
    if (storedMessage) {
      throw new ApiError(409, 'invalid_request', `id ${id} belongs to another sender's message`);
    }
    if (!thread.isOpen) throw new ApiError(409, 'thread_closed', `threadId ${threadId} is closed`);

    const at = clock.getNow().toISOString();
    const message = { id, threadId: thread.id, senderRole: sender.role, text, at };
    await insertMessage(transaction, message);
    if (sender.role !== 'customer') await incrementUnreadCount(transaction, threadId);
    await publishMessage(transaction, thread, message);
    return { message, isResend: false };
  });
}

async function publishMessage(
  transaction: Transaction,
  thread: StoredThread,
  message: Message,
): Promise<void> {
  const topicIds = thread.orderId ? [thread.id, thread.orderId] : [thread.id];
  for (const topicId of topicIds) {
    await publishSocketEvent(transaction, {
      topicId,
      event: { type: 'message.new', message },
      senderAlias: getThreadAlias(thread, message.senderRole),
    });
  }
}
