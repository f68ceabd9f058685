import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { buildMessageRows, type MessageRow } from '../domain/messageRows';
import type { Message } from '../generated/api';
import { useMessages } from '../queries/messages';
import { useSession } from '../stores/sessionContext';
import { useIsOnline } from './useIsOnline';
import { useOutboxReconciliation } from './useOutboxReconciliation';

export interface MessageRows {
  /** Oldest first. A streamed token does not change them. */
  rows: MessageRow[];
  messagesQuery: UseInfiniteQueryResult<Message[]>;
  isReplyPending: boolean;
}

export function useMessageRows(conversationId: string): MessageRows {
  const { outboxStore, replyStreamStore } = useSession().stores;
  const outboxEntries = useStore(
    outboxStore,
    useShallow(({ entries }) =>
      entries.filter((entry) => entry.conversation.id === conversationId),
    ),
  );
  const streamingMessageId = useStore(
    replyStreamStore,
    ({ openStreams }) => openStreams[conversationId]?.messageId,
  );
  const hasOpenStream = streamingMessageId !== undefined;
  const messagesQuery = useMessages(conversationId, hasOpenStream);
  const { data: messages, fetchStatus, isSuccess, isRefetchError } = messagesQuery;
  const isServerReachable = useIsOnline() && !isRefetchError;
  useOutboxReconciliation(
    outboxEntries,
    isSuccess && fetchStatus === 'idle' ? messages : undefined,
  );

  const rows = useMemo(
    () =>
      buildMessageRows({
        messages: messages ?? [],
        outboxEntries,
        streamingMessageId,
        isServerReachable,
      }),
    [messages, outboxEntries, streamingMessageId, isServerReachable],
  );
  const isReplyPending = hasOpenStream || rows.some(({ type }) => type === 'pendingReply');
  return { rows, messagesQuery, isReplyPending };
}
