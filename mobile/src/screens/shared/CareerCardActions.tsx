import Bookmark from 'lucide-react-native/icons/bookmark';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardAction } from '../../components/careers/CardAction';
import { Text } from '../../components/ui';
import type { CareerSummary } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSavedCareerToggle } from './useSavedCareerToggle';

interface CareerCardActionsProps {
  career: CareerSummary;
  isRejected?: boolean;
  onReject: (career: CareerSummary) => void;
}

/** The last row of a card that suggests a career: Save and "Not for me". */
export function CareerCardActions({
  career,
  isRejected = false,
  onReject,
}: CareerCardActionsProps): ReactElement {
  const isOnline = useIsOnline();
  const { isSaved, actionLabel, toggleSaved } = useSavedCareerToggle(career);
  return (
    <View className="-mb-3 mt-0.5 flex-row flex-wrap items-center justify-between gap-x-4 px-1">
      <CardAction
        label={isSaved ? 'Saved' : 'Save'}
        aria-label={`${actionLabel}: ${career.title}`}
        icon={Bookmark}
        isActive={isSaved}
        isDisabled={!isOnline}
        onPress={toggleSaved}
      />
      {isRejected ? (
        <Text variant="small" color="secondary" className="py-3">
          Won’t suggest again
        </Text>
      ) : (
        <CardAction
          label="Not for me"
          aria-label={`Not for me: ${career.title}`}
          icon={ThumbsDown}
          isDisabled={!isOnline}
          onPress={() => onReject(career)}
        />
      )}
    </View>
  );
}
