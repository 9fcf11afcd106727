import type { Thread } from '@jekpas/contracts';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useIsInForeground, useIsOnline } from '../../api/connectivity';
import { useMarkThreadRead, useMessages } from '../../api/threads';
import { useTopicSocket } from '../../api/topicSockets';
import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';
import { useOutbox } from './useOutbox';

export const MESSAGES_SKELETON = (
  <Skeleton>
    <SkeletonBlock className="mx-4 mt-4 h-11 w-3/5" />
    <SkeletonBlock className="mx-4 mt-4 h-11 w-2/5 self-end" />
  </Skeleton>
);

export function Conversation({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { paddingBottom, keyboardOverlap } = useBottomPadding();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const socketStatus = useTopicSocket({ type: 'thread', id: thread.id });
  const messages = useMessages(thread.id);
  const { unsentMessages, sendMessage } = useOutbox(thread.id);
  const { mutate: markAsRead } = useMarkThreadRead(thread);
  const [draft, setDraft] = useState('');

  const counterpart = thread.orderId ? 'partner' : 'school';
  const canSend = thread.isOpen && isOnline && socketStatus === 'connected';
  const lastReceivedId = messages.data?.find(({ senderRole }) => senderRole !== 'customer')?.id;

  useEffect(() => {
    if (lastReceivedId && isInForeground && isOnline) markAsRead();
  }, [lastReceivedId, isInForeground, isOnline, markAsRead]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-keyboardOverlap}
      style={{ flex: 1 }}
    >
      <View className="flex-1 overflow-hidden">
        <QueryContent query={messages} skeleton={MESSAGES_SKELETON}>
          {(storedMessages) =>
            storedMessages.length + unsentMessages.length === 0 ? (
              <EmptyState
                illustration="chat"
                title={t('chat.emptyTitle')}
                message={t(`chat.${counterpart}.emptyMessage`)}
              />
            ) : (
              <FlatList
                inverted
                data={[...unsentMessages, ...storedMessages]}
                renderItem={({ item }) => (
                  <MessageBubble
                    message={item}
                    alias={thread.alias}
                    onResend={canSend ? () => sendMessage(item) : undefined}
                  />
                )}
                onEndReached={() =>
                  messages.hasNextPage && !messages.isFetching && messages.fetchNextPage()
                }
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="px-4 py-2"
              />
            )
          }
        </QueryContent>
      </View>
      <View className="gap-2 px-4 pt-1" style={{ paddingBottom }}>
        {thread.isOpen && (socketStatus === 'disconnected' || !isOnline) && (
          <Notice tone="warning" icon="sync" message={t('chat.disconnected')} />
        )}
        {thread.isOpen ? (
          <Composer
            draft={draft}
            quickReplies={t(`chat.${counterpart}.quickReplies`, {
              returnObjects: true,
              name: thread.childNickname,
            })}
            isEnabled={canSend}
            onDraftChange={setDraft}
            onSend={(text) => sendMessage({ id: randomUUID(), text })}
          />
        ) : (
          <Notice tone="info" icon="lock" message={t(`chat.${counterpart}.ended`)} />
        )}
      </View>
      <DiscardChangesSheet
        hasChanges={thread.isOpen && (draft.trim() !== '' || unsentMessages.length > 0)}
      />
    </KeyboardAvoidingView>
  );
}
