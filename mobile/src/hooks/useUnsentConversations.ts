import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Conversation } from '../generated/api';
import { useConversations } from '../queries/conversations';
import { isEmptyConversation } from '../stores/localConversations';
import { useSession } from '../stores/sessionContext';

const MAX_PREVIEW_WORD_COUNT = 20;

function skipSubscription(): () => void {
  return () => undefined;
}

function formatPreview(text: string): string {
  return text.trim().split(/\s+/, MAX_PREVIEW_WORD_COUNT).join(' ');
}

/**
 * The conversations that the server does not list because they have no message yet, but that hold
 * a draft or an unsent message on this device. Newest first.
 */
export function useUnsentConversations(): Conversation[] {
  const { draftStore, outboxStore, replyStreamStore } = useSession().stores;
  const listedConversations = useConversations('active').data ?? [];
  const entries = useStore(outboxStore, (state) => state.entries);
  const openStreams = useStore(replyStreamStore, (state) => state.openStreams);
  // The list stays mounted under the composer, and must not render on each keystroke.
  const drafts = useSyncExternalStore(
    useIsFocused() ? draftStore.subscribe : skipSubscription,
    () => draftStore.getState().drafts,
  );

  const conversationsById = new Map<string, Conversation>();
  for (const draft of Object.values(drafts)) {
    if (!draft?.text.trim()) continue;
    const snippet = `Draft: ${formatPreview(draft.text)}`;
    conversationsById.set(draft.conversation.id, { ...draft.conversation, snippet });
  }
  for (const { conversation, request, isAccepted } of entries) {
    const prefix = isAccepted || openStreams[conversation.id] ? '' : 'Not sent: ';
    const snippet = prefix + formatPreview(request.text);
    conversationsById.set(conversation.id, { ...conversation, snippet });
  }
  listedConversations.forEach(({ id }) => conversationsById.delete(id));

  return [...conversationsById.values()]
    .filter(isEmptyConversation)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}
