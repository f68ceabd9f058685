import Sparkles from 'lucide-react-native/icons/sparkles';
import { useCallback } from 'react';
import { formatSavedFacts } from '../domain/replyLabels';
import type { MemoryFact } from '../generated/api';
import { invalidateMemory } from '../queries/invalidation';
import { useUndoFacts } from '../queries/memory';
import { showErrorToast, showToast } from '../services/toast';
import { useSession } from '../stores/sessionContext';

/** Returns the function that shows "Remembered: …" with Undo. It still works after unmounting. */
export function useSavedFactsToast(): (facts: MemoryFact[]) => void {
  const { queryClient, signal } = useSession();
  const { mutateAsync: undoFacts } = useUndoFacts();

  return useCallback(
    (facts) => {
      if (facts.length === 0 || signal.aborted) return;
      const factIds = facts.map(({ id }) => id);
      invalidateMemory(queryClient);
      showToast({
        message: formatSavedFacts(facts),
        icon: Sparkles,
        action: { label: 'Undo', onPress: () => void undoFacts({ factIds }).catch(showErrorToast) },
        isAnnouncementQueued: true,
      });
    },
    [queryClient, signal, undoFacts],
  );
}
