import { useStore } from 'zustand';
import { QUIZ_ACTIVITIES } from '../../components/quiz/quizActivities';
import { findTypedFact } from '../../domain/factAttributes';
import { formatTopTypes, getInterestScores } from '../../domain/interestScores';
import { useMemoryFacts } from '../../queries/memory';
import { useSession } from '../../stores/sessionContext';

/** The progress of an unsaved attempt, else the saved result. Undefined when there is neither. */
export function useQuizSummary(): string | undefined {
  const ratingCount = useStore(useSession().stores.quizStore, ({ ratings }) => ratings.length);
  const scores = getInterestScores(findTypedFact(useMemoryFacts().data ?? [], 'interestScores'));
  if (ratingCount === QUIZ_ACTIVITIES.length) return 'Open it to save your result';
  if (ratingCount > 0) return `${ratingCount} of ${QUIZ_ACTIVITIES.length} answered`;
  return scores && formatTopTypes(scores);
}
