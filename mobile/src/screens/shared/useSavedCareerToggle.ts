import type { CareerSummary } from '../../generated/api';
import { useIsCareerSaved, useSetCareerSaved } from '../../queries/savedCareers';
import { showErrorToast } from '../../services/toast';

interface SavedCareerToggle {
  isSaved: boolean;
  actionLabel: string;
  toggleSaved: () => void;
}

export function useSavedCareerToggle(career: CareerSummary): SavedCareerToggle {
  const isSaved = useIsCareerSaved(career.id);
  const setCareerSaved = useSetCareerSaved();
  return {
    isSaved,
    actionLabel: isSaved ? 'Remove from saved' : 'Save',
    toggleSaved() {
      setCareerSaved.mutateAsync({ career, isSaved: !isSaved }).catch(showErrorToast);
    },
  };
}
