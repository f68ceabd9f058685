import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { OutboxEntry } from '../domain/messageRows';
import type { UserStorage } from '../services/userStorage';

interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[];
  /** Replaces the entry with the same message id, if there is one. */
  putEntry: (entry: OutboxEntry) => void;
  removeEntry: (messageId: string) => void;
}

export type OutboxStore = StoreApi<OutboxState>;

function omitEntry(entries: OutboxEntry[], messageId: string): OutboxEntry[] {
  return entries.filter(({ request }) => request.id !== messageId);
}

/** Holds each sent message until its reply is known to be complete or failed, across restarts. */
export function createOutboxStore(storage: UserStorage): OutboxStore {
  return createStore<OutboxState>()(
    persist(
      (set) => ({
        entries: [],
        putEntry: (entry) =>
          set(({ entries }) => ({ entries: [...omitEntry(entries, entry.request.id), entry] })),
        removeEntry: (messageId) =>
          set(({ entries }) => ({ entries: omitEntry(entries, messageId) })),
      }),
      { name: 'outbox', storage: createJSONStorage(() => storage) },
    ),
  );
}
