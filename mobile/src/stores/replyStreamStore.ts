import { createStore, type StoreApi } from 'zustand';

interface OpenStream {
  /** The id of the user message that is being answered. */
  messageId: string;
  abortController: AbortController;
}

interface ReplyStreamState {
  /** Keyed by conversation id. A stream counts as open until its reply ends. */
  openStreams: Partial<Record<string, OpenStream>>;
  /** The reply text received so far, keyed by user message id. A token changes only this field. */
  texts: Partial<Record<string, string>>;
  /** Why the last send request failed, keyed by user message id. */
  errors: Partial<Record<string, unknown>>;
  isDailyLimitReached: boolean;
  openStream: (conversationId: string, stream: OpenStream) => void;
  closeStream: (conversationId: string) => void;
  appendText: (messageId: string, text: string) => void;
  setError: (messageId: string, error: unknown) => void;
}

export type ReplyStreamStore = StoreApi<ReplyStreamState>;

/** Not persisted, so a streamed token writes nothing to storage. */
export function createReplyStreamStore(): ReplyStreamStore {
  return createStore<ReplyStreamState>((set) => ({
    openStreams: {},
    texts: {},
    errors: {},
    isDailyLimitReached: false,
    openStream: (conversationId, stream) =>
      set(({ openStreams, texts, errors }) => ({
        openStreams: { ...openStreams, [conversationId]: stream },
        texts: { ...texts, [stream.messageId]: undefined },
        errors: { ...errors, [stream.messageId]: undefined },
        isDailyLimitReached: false,
      })),
    closeStream: (conversationId) =>
      set(({ openStreams }) => ({ openStreams: { ...openStreams, [conversationId]: undefined } })),
    appendText: (messageId, text) =>
      set(({ texts }) => ({ texts: { ...texts, [messageId]: (texts[messageId] ?? '') + text } })),
    setError: (messageId, error) =>
      set(({ errors }) => ({ errors: { ...errors, [messageId]: error } })),
  }));
}
