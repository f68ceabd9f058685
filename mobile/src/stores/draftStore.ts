import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Conversation } from '../generated/api';
import type { UserStorage } from '../services/userStorage';

interface Draft {
  /** A copy, because the server does not list a conversation before its first message. */
  conversation: Conversation;
  text: string;
}

interface DraftState {
  /** Keyed by conversation id. */
  drafts: Partial<Record<string, Draft>>;
  /** An empty `text` removes the draft. */
  setDraft: (conversation: Conversation, text: string) => void;
}

export type DraftStore = StoreApi<DraftState>;

export function createDraftStore(storage: UserStorage): DraftStore {
  return createStore<DraftState>()(
    persist(
      (set) => ({
        drafts: {},
        setDraft: (conversation, text) =>
          set(({ drafts }) => ({
            drafts: { ...drafts, [conversation.id]: text ? { conversation, text } : undefined },
          })),
      }),
      { name: 'drafts', storage: createJSONStorage(() => storage) },
    ),
  );
}
