import { onlineManager } from '@tanstack/react-query';
import { hasErrorCode } from '../domain/errors';
import { findReply, type OutboxEntry } from '../domain/messageRows';
import type {
  Account,
  Conversation,
  MemoryFact,
  Message,
  ReplyEvent,
  SendMessageRequest,
} from '../generated/api';
import { streamReply } from '../services/replyStream';
import type { Session } from '../stores/session';
import { getCachedMessages, reloadMessages, upsertCachedMessages } from './cachedMessages';
import { invalidateAfterReply, invalidateConversation } from './invalidation';
import { fetchMissedFacts } from './missedFacts';
import { queryKeys } from './queryKeys';

function setRemainingMessageCount({ queryClient }: Session, remainingMessageCount: number): void {
  queryClient.setQueryData<Account>(
    queryKeys.account,
    (account) => account && { ...account, remainingMessageCount },
  );
}

/** Moves a message that the server refused to store from the outbox back to the composer. */
function restoreDraft({ stores }: Session, { conversation, request }: OutboxEntry): void {
  const { drafts, setDraft } = stores.draftStore.getState();
  const draftText = drafts[conversation.id]?.text ?? '';
  if (!draftText.includes(request.text)) {
    setDraft(conversation, `${request.text}\n\n${draftText}`.trimEnd());
  }
  stores.outboxStore.getState().removeEntry(request.id);
}

function handleRequestError(session: Session, entry: OutboxEntry, error: unknown): void {
  const { queryClient, stores } = session;
  const { conversation, request } = entry;
  stores.replyStreamStore.getState().setError(request.id, error);
  if (hasErrorCode(error, 'daily_limit_reached')) {
    const messages = getCachedMessages(queryClient, conversation.id);
    if (!messages.some(({ id }) => id === request.id)) restoreDraft(session, entry);
    setRemainingMessageCount(session, 0);
    stores.replyStreamStore.setState({ isDailyLimitReached: true });
  } else {
    // The server may have stored the message, or be generating another reply.
    void reloadMessages(queryClient, conversation.id);
  }
}

/**
 * Sends `request` and applies its reply to the session, whichever screen is open. It does nothing
 * while the conversation has an open stream, and never rejects. When the stream ends early, the
 * entry stays in the outbox until `useOutboxReconciliation` finds the reply's final state.
 */
export async function deliverMessage(
  session: Session,
  conversation: Conversation,
  request: SendMessageRequest,
  onFactsSaved: (facts: MemoryFact[]) => void,
): Promise<void> {
  const { queryClient, stores } = session;
  const outbox = stores.outboxStore.getState();
  const streams = stores.replyStreamStore.getState();
  const conversationId = conversation.id;
  if (streams.openStreams[conversationId]) return;

  const previousMessageAt =
    getCachedMessages(queryClient, conversationId)[0]?.createdAt ?? conversation.lastMessageAt;
  const entry = { conversation, request, previousMessageAt, isAccepted: false };
  const abortController = new AbortController();
  streams.openStream(conversationId, { messageId: request.id, abortController });
  outbox.putEntry(entry);
  const progress = { hasReplyEnded: false, isAwaitingFacts: false, isReplay: false };

  function endReply(reply: Message | undefined): void {
    progress.hasReplyEnded = true;
    if (reply) upsertCachedMessages(queryClient, conversationId, [reply]);
    outbox.removeEntry(request.id);
    streams.closeStream(conversationId);
    invalidateAfterReply(queryClient, conversationId);
  }

  function applyEvent(event: ReplyEvent): void {
    switch (event.type) {
      case 'accepted': {
        const { assistantMessage, userMessage } = event;
        progress.isReplay = assistantMessage.status === 'complete';
        upsertCachedMessages(queryClient, conversationId, [assistantMessage, userMessage]);
        outbox.putEntry({ ...entry, isAccepted: true });
        setRemainingMessageCount(session, event.remainingMessageCount);
        return invalidateConversation(queryClient, conversationId);
      }
      case 'delta':
        return streams.appendText(request.id, event.text);
      case 'completed':
        progress.isAwaitingFacts = !event.message.isCrisis;
        return endReply(event.message);
      case 'failed': {
        const reply = findReply(getCachedMessages(queryClient, conversationId), request.id);
        return endReply(reply && { ...reply, status: 'failed' });
      }
      case 'facts_saved':
        progress.isAwaitingFacts = false;
        return onFactsSaved(event.facts);
    }
  }

  // A socket can stay open without data after the network is lost.
  const unsubscribe = onlineManager.subscribe((isOnline) => {
    if (!isOnline) abortController.abort();
  });
  try {
    const signal = AbortSignal.any([abortController.signal, session.signal]);
    const options = { conversationId, request, signal, onEvent: applyEvent };
    const result = await streamReply(session.streamApi, options);
    if (!progress.hasReplyEnded) await reloadMessages(queryClient, conversationId);
    if (progress.isAwaitingFacts && (progress.isReplay || result === 'interrupted')) {
      void fetchMissedFacts(session, request.id).then(onFactsSaved);
    }
  } catch (error) {
    handleRequestError(session, entry, error);
  } finally {
    unsubscribe();
    if (!progress.hasReplyEnded) streams.closeStream(conversationId);
  }
}
