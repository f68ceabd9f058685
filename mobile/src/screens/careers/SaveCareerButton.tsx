import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { IconButton, playHaptic } from '../../components/ui';
import type { CareerSummary } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ColorName } from '../../theme/colors';
import { useSavedCareerToggle } from '../shared/useSavedCareerToggle';

interface SaveCareerButtonProps {
  career: CareerSummary;
  /** `plain` is for one card among several, so its accessible name includes the career's title. */
  variant: 'raised' | 'plain';
  color?: ColorName;
}

export function SaveCareerButton({ career, variant, color }: SaveCareerButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const { isSaved, actionLabel, toggleSaved } = useSavedCareerToggle(career);
  return (
    <IconButton
      icon={Bookmark}
      label={variant === 'plain' ? `${actionLabel}: ${career.title}` : actionLabel}
      variant={variant}
      color={color}
      isFilled={isSaved}
      isDisabled={!isOnline}
      onPress={() => {
        playHaptic('selection');
        toggleSaved();
      }}
    />
  );
}
