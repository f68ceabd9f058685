import { useEffect } from 'react';
import { findReply, type OutboxEntry } from '../domain/messageRows';
import type { Message } from '../generated/api';
import { invalidateAfterReply } from '../queries/invalidation';
import { fetchMissedFacts } from '../queries/missedFacts';
import { useSession } from '../stores/sessionContext';
import { useSavedFactsToast } from './useSavedFactsToast';

/**
 * Does the work of a missed final event once a reload shows that the reply has ended. `messages`
 * is undefined while the cache may be behind the server.
 */
export function useOutboxReconciliation(
  entries: OutboxEntry[],
  messages: Message[] | undefined,
): void {
  const session = useSession();
  const showSavedFacts = useSavedFactsToast();

  useEffect(() => {
    if (!messages) return;
    const { outboxStore, replyStreamStore } = session.stores;
    for (const { conversation, request, isAccepted } of entries) {
      const openStream = replyStreamStore.getState().openStreams[conversation.id];
      const stream = openStream?.messageId === request.id ? openStream : undefined;
      const reply = findReply(messages, request.id);
      // An accepted message without a reply was deleted on another device.
      const hasEnded = reply ? reply.status !== 'streaming' : isAccepted && !stream;
      const isRetryStarting = stream && !isAccepted;
      if (!hasEnded || isRetryStarting) continue;

      stream?.abortController.abort();
      outboxStore.getState().removeEntry(request.id);
      invalidateAfterReply(session.queryClient, conversation.id);
      if (reply?.status === 'complete' && !reply.isCrisis) {
        void fetchMissedFacts(session, request.id).then(showSavedFacts);
      }
    }
  }, [entries, messages, session, showSavedFacts]);
}
