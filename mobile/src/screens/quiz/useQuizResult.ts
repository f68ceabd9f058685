import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { QUIZ_ACTIVITIES } from '../../components/quiz/quizActivities';
import { findTypedFact } from '../../domain/factAttributes';
import { computeInterestScores, getInterestScores } from '../../domain/interestScores';
import type { InterestScores } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMemoryFacts, useSaveQuizScores } from '../../queries/memory';
import { useSession } from '../../stores/sessionContext';

export interface QuizResultState {
  scores: InterestScores;
  isSaved: boolean;
  /** When this screen last sent the scores, as epoch milliseconds; 0 if it has not. */
  submittedAt: number;
  saveError: Error | null;
  retrySave: () => void;
  /** The saved result stays in memory until the new attempt is complete. */
  retakeQuiz: () => void;
}

/**
 * The result to show, or null while there are activities to rate. A complete attempt is saved as
 * soon as the device is online, and stays in the store until that succeeds.
 */
export function useQuizResult(): QuizResultState | null {
  const { ratings, activityIndex } = useStore(useSession().stores.quizStore);
  const isOnline = useIsOnline();
  const facts = useMemoryFacts().data ?? [];
  const saveScores = useSaveQuizScores();
  const [isRetaking, setIsRetaking] = useState(false);
  const isComplete = activityIndex >= QUIZ_ACTIVITIES.length;
  if (isRetaking && isComplete) setIsRetaking(false);

  function saveAttempt(): void {
    if (!saveScores.isPending) saveScores.mutate(computeInterestScores(QUIZ_ACTIVITIES, ratings));
  }

  const handleComplete = useEffectEvent(saveAttempt);
  useEffect(() => {
    if (isComplete && isOnline) handleComplete();
  }, [isComplete, isOnline]);

  if (!isComplete && (isRetaking || ratings.length > 0)) return null;
  const scores = isComplete
    ? computeInterestScores(QUIZ_ACTIVITIES, ratings)
    : (saveScores.variables ?? getInterestScores(findTypedFact(facts, 'interestScores')));
  if (!scores) return null;
  return {
    scores,
    isSaved: !isComplete,
    submittedAt: saveScores.submittedAt,
    saveError: saveScores.error,
    retrySave: saveAttempt,
    retakeQuiz: () => setIsRetaking(true),
  };
}
