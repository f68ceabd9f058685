import type { UserStorage } from '../services/userStorage';
import { createDraftStore, type DraftStore } from './draftStore';
import { createOutboxStore, type OutboxStore } from './outboxStore';
import { createQuizStore, type QuizStore } from './quizStore';
import { createReplyStreamStore, type ReplyStreamStore } from './replyStreamStore';

/** The zustand stores that hold one user's client state. They end with the session. */
export interface UserStores {
  draftStore: DraftStore;
  outboxStore: OutboxStore;
  quizStore: QuizStore;
  replyStreamStore: ReplyStreamStore;
}

/** A store that must survive a restart persists to `storage`, which sign-out clears. */
export function createUserStores(storage: UserStorage): UserStores {
  return {
    draftStore: createDraftStore(storage),
    outboxStore: createOutboxStore(storage),
    quizStore: createQuizStore(storage),
    replyStreamStore: createReplyStreamStore(),
  };
}
