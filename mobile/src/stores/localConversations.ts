import type { Conversation } from '../generated/api';
import type { UserStores } from './userStores';

export function isEmptyConversation({ createdAt, lastMessageAt }: Conversation): boolean {
  return lastMessageAt === createdAt;
}

/** The copy of a conversation that its draft or an outbox entry holds. */
export function findLocalConversation(
  { draftStore, outboxStore }: UserStores,
  conversationId: string,
): Conversation | undefined {
  const draft = draftStore.getState().drafts[conversationId];
  const { entries } = outboxStore.getState();
  return (draft ?? entries.find((entry) => entry.conversation.id === conversationId))?.conversation;
}

/** Refreshes the copies of `conversation` that its draft and outbox entries hold. */
export function updateLocalConversation(
  { draftStore, outboxStore }: UserStores,
  conversation: Conversation,
): void {
  const { drafts, setDraft } = draftStore.getState();
  const draft = drafts[conversation.id];
  if (draft) setDraft(conversation, draft.text);

  const { entries } = outboxStore.getState();
  if (!entries.some((entry) => entry.conversation.id === conversation.id)) return;
  outboxStore.setState({
    entries: entries.map((entry) =>
      entry.conversation.id === conversation.id ? { ...entry, conversation } : entry,
    ),
  });
}

/** Removes a message from the outbox and aborts the stream of its reply. */
export function removeLocalMessage(
  { outboxStore, replyStreamStore }: UserStores,
  messageId: string,
): void {
  outboxStore.getState().removeEntry(messageId);
  Object.values(replyStreamStore.getState().openStreams)
    .find((stream) => stream?.messageId === messageId)
    ?.abortController.abort();
}

/** Removes the drafts and outbox entries of deleted conversations, and aborts their streams. */
export function removeLocalConversations(
  stores: UserStores,
  isDeleted: (conversationId: string) => boolean,
): void {
  const { drafts, setDraft } = stores.draftStore.getState();
  for (const draft of Object.values(drafts)) {
    if (draft && isDeleted(draft.conversation.id)) setDraft(draft.conversation, '');
  }
  for (const { conversation, request } of stores.outboxStore.getState().entries) {
    if (isDeleted(conversation.id)) removeLocalMessage(stores, request.id);
  }
}

/** Turns the unsent messages and the draft of `conversationId` into the draft of `target`. */
export function moveUnsentText(
  stores: UserStores,
  conversationId: string,
  target: Conversation,
): void {
  const { drafts, setDraft } = stores.draftStore.getState();
  const { entries } = stores.outboxStore.getState();
  const messageTexts = entries
    .filter(({ conversation }) => conversation.id === conversationId)
    .map(({ request }) => request.text);
  setDraft(target, messageTexts.concat(drafts[conversationId]?.text ?? []).join('\n\n'));
  removeLocalConversations(stores, (id) => id === conversationId);
}
