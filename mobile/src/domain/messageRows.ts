import type { Conversation, Message, SendMessageRequest } from '../generated/api';

export interface OutboxEntry {
  /** A copy, because the server does not list a conversation before its first message. */
  conversation: Conversation;
  request: SendMessageRequest;
  /** The `createdAt` of the message before it, so its position does not depend on the device clock. */
  previousMessageAt: string;
  /** The server has confirmed the latest attempt to send it. */
  isAccepted: boolean;
}

/** A reply keeps its `key` from `pendingReply` to `reply`, so the list updates it in place. */
export type MessageRow = { key: string } & (
  | { type: 'userMessage'; messageId: string; text: string }
  | { type: 'pendingReply'; userMessageId: string }
  | { type: 'failedReply'; request: SendMessageRequest; isSent: boolean }
  | { type: 'reply'; message: Message }
);

interface ConversationState {
  /** Newest first. */
  messages: Message[];
  outboxEntries: OutboxEntry[];
  /** The user message whose stream is open on this device. */
  streamingMessageId: string | undefined;
  isServerReachable: boolean;
}

export function findReply(messages: Message[], userMessageId: string): Message | undefined {
  return messages.find(({ replyToMessageId }) => replyToMessageId === userMessageId);
}

export function isCrisisReply(row: MessageRow | undefined): boolean {
  return row?.type === 'reply' && row.message.isCrisis;
}

function getReplyKey(userMessageId: string): string {
  return `reply:${userMessageId}`;
}

function buildUserRow({ id, text }: Pick<Message, 'id' | 'text'>): MessageRow {
  return { key: id, type: 'userMessage', messageId: id, text };
}

function buildIncompleteRow(
  request: SendMessageRequest,
  { isPending, isSent }: { isPending: boolean; isSent: boolean },
): MessageRow {
  const key = getReplyKey(request.id);
  return isPending
    ? { key, type: 'pendingReply', userMessageId: request.id }
    : { key, type: 'failedReply', request, isSent };
}

function buildStoredRows(message: Message, state: ConversationState): MessageRow[] {
  if (message.role === 'user') return [buildUserRow(message)];
  if (message.status === 'complete') {
    return [{ key: getReplyKey(message.replyToMessageId ?? message.id), type: 'reply', message }];
  }
  const userMessage = state.messages.find(({ id }) => id === message.replyToMessageId);
  // Retry needs the user message, which can be on a page that has not loaded yet.
  if (!userMessage) return [];
  const { id, text, intent, careerIds } = userMessage;
  const request = { id, text, intent: intent ?? undefined, careerIds };
  const isPending =
    id === state.streamingMessageId || (message.status === 'streaming' && state.isServerReachable);
  return [buildIncompleteRow(request, { isPending, isSent: true })];
}

/** Merges the stored messages with those that only this device has. The result is oldest first. */
export function buildMessageRows(state: ConversationState): MessageRow[] {
  const groups = state.messages
    .map((message) => ({ createdAt: message.createdAt, rows: buildStoredRows(message, state) }))
    .reverse();

  for (const { request, previousMessageAt, isAccepted } of state.outboxEntries) {
    if (isAccepted || state.messages.some(({ id }) => id === request.id)) continue;
    const isPending = request.id === state.streamingMessageId;
    const laterIndex = groups.findIndex(({ createdAt }) => createdAt > previousMessageAt);
    groups.splice(laterIndex === -1 ? groups.length : laterIndex, 0, {
      createdAt: previousMessageAt,
      rows: [buildUserRow(request), buildIncompleteRow(request, { isPending, isSent: false })],
    });
  }
  return groups.flatMap(({ rows }) => rows);
}
