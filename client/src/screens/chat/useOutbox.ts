import { SECOND_MS, type MessageInput } from '@jekpas/contracts';
import { useEffect, useState } from 'react';

import { useMessages } from '../../api/threads';
import { sendTopicEvent, subscribeToTopic } from '../../api/topicSockets';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10 * SECOND_MS;

export interface UnsentMessage extends MessageInput {
  status: 'sending' | 'failed';
}

interface Outbox {
  /** The messages that the server has not stored yet, newest first. */
  unsentMessages: UnsentMessage[];
  /** Also resends: the server stores one message for each id. */
  sendMessage: (input: MessageInput) => void;
}

/** Marks the message `messageId` as failed, or every message if there is no id. */
function markAsFailed(messages: UnsentMessage[], messageId?: string): UnsentMessage[] {
  return messages.map((message) =>
    !messageId || message.id === messageId ? { ...message, status: 'failed' } : message,
  );
}

export function useOutbox(threadId: string): Outbox {
  const { data: storedMessages = [] } = useMessages(threadId);
  const [attempts, setAttempts] = useState<UnsentMessage[]>([]);
  const unsentMessages = attempts.filter(
    ({ id }) => !storedMessages.some((message) => message.id === id),
  );
  const oldestPendingId = unsentMessages.findLast(({ status }) => status === 'sending')?.id;

  useEffect(
    () =>
      subscribeToTopic({ type: 'thread', id: threadId }, (event) => {
        if (event.type === 'error')
          setAttempts((messages) => markAsFailed(messages, event.messageId));
        if (event.type === 'disconnected') setAttempts(markAsFailed);
      }),
    [threadId],
  );

  useEffect(() => {
    if (!oldestPendingId) return;
    const timeout = setTimeout(() => setAttempts(markAsFailed), ACKNOWLEDGEMENT_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [oldestPendingId]);

  function sendMessage({ id, text }: MessageInput): void {
    setAttempts((messages) => [
      { id, text, status: 'sending' },
      ...messages.filter((message) => message.id !== id),
    ]);
    sendTopicEvent(threadId, { type: 'message.send', id, text });
  }

  return { unsentMessages, sendMessage };
}
