import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { IconButton, playHaptic } from '../../components/ui';
import type { CareerSummary } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsCareerSaved, useSetCareerSaved } from '../../queries/savedCareers';
import { showErrorToast } from '../../services/toast';
import type { ColorName } from '../../theme/colors';

interface SaveCareerButtonProps {
  career: CareerSummary;
  /** `plain` is for one card among several, so its accessible name includes the career's title. */
  variant: 'raised' | 'plain';
  color?: ColorName;
}

export function SaveCareerButton({ career, variant, color }: SaveCareerButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const isSaved = useIsCareerSaved(career.id);
  const setCareerSaved = useSetCareerSaved();
  const action = isSaved ? 'Remove from saved' : 'Save';
  return (
    <IconButton
      icon={Bookmark}
      label={variant === 'plain' ? `${action}: ${career.title}` : action}
      variant={variant}
      color={color}
      isFilled={isSaved}
      isDisabled={!isOnline}
      onPress={() => {
        playHaptic('selection');
        setCareerSaved.mutateAsync({ career, isSaved: !isSaved }).catch(showErrorToast);
      }}
    />
  );
}
