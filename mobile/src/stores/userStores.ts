import type { UserStorage } from '../services/userStorage';

/** The zustand stores that hold one user's client state. They end with the session. */
export type UserStores = Record<never, never>;

/** A store that must survive a restart persists to `storage`, which sign-out clears. */
export function createUserStores(storage: UserStorage): UserStores {
  return {};
}
