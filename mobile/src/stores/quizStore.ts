import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { UserStorage } from '../services/userStorage';

interface QuizState {
  /** The answers of the unsaved attempt, in the order of the activities. */
  ratings: number[];
  /** The activity on screen. It equals the activity count once the attempt is complete. */
  activityIndex: number;
  /** Rates the activity on screen and advances to the next one. */
  rateActivity: (rating: number) => void;
  showPreviousActivity: () => void;
  resetAttempt: () => void;
}

export type QuizStore = StoreApi<QuizState>;

/** Holds an attempt at the interest quiz until its scores are saved, also across restarts. */
export function createQuizStore(storage: UserStorage): QuizStore {
  return createStore<QuizState>()(
    persist(
      (set) => ({
        ratings: [],
        activityIndex: 0,
        rateActivity: (rating) =>
          set(({ ratings, activityIndex }) => ({
            ratings: [
              ...ratings.slice(0, activityIndex),
              rating,
              ...ratings.slice(activityIndex + 1),
            ],
            activityIndex: activityIndex + 1,
          })),
        showPreviousActivity: () =>
          set(({ activityIndex }) => ({ activityIndex: Math.max(activityIndex - 1, 0) })),
        resetAttempt: () => set({ ratings: [], activityIndex: 0 }),
      }),
      { name: 'quiz', storage: createJSONStorage(() => storage) },
    ),
  );
}
