import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import { useState } from 'react';
import type { CareerSummary } from '../generated/api';
import { useCreateFact, useMemoryFacts, useUndoFacts } from '../queries/memory';
import { showErrorToast, showToast } from '../services/toast';

type CareerReference = Pick<CareerSummary, 'id' | 'title'>;

interface CareerRejection {
  rejectCareer: (career: CareerReference) => void;
  /** Includes the careers whose dislike is still being saved. */
  rejectedCareerIds: Set<string>;
}

/** "Not for me": saves a dislike that excludes one career from suggestions, and offers Undo. */
export function useRejectCareer(): CareerRejection {
  const facts = useMemoryFacts().data ?? [];
  const createFact = useCreateFact();
  const undoFacts = useUndoFacts();
  const [pendingIds, setPendingIds] = useState<string[]>([]);
  const dislikedIds = facts.flatMap(({ isDislike, careerId }) =>
    isDislike && careerId ? [careerId] : [],
  );
  const rejectedCareerIds = new Set([...dislikedIds, ...pendingIds]);

  async function saveDislike({ id, title }: CareerReference): Promise<void> {
    const fact = await createFact.mutateAsync({
      category: 'interests',
      text: `not interested in ${title}`,
      isDislike: true,
      careerId: id,
    });
    showToast({
      message: `We won’t suggest ${title} again`,
      icon: ThumbsDown,
      action: {
        label: 'Undo',
        onPress: () => void undoFacts.mutateAsync({ factIds: [fact.id] }).catch(showErrorToast),
      },
    });
  }

  function rejectCareer(career: CareerReference): void {
    if (rejectedCareerIds.has(career.id)) return;
    setPendingIds((ids) => [...ids, career.id]);
    saveDislike(career)
      .catch(showErrorToast)
      .finally(() => setPendingIds((ids) => ids.filter((id) => id !== career.id)));
  }

  return { rejectCareer, rejectedCareerIds };
}
