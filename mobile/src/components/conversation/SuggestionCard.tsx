import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EDUCATION_LABELS } from '../../domain/careerLabels';
import { formatMedianSalary } from '../../domain/replyLabels';
import type { CareerSuggestion, CareerSummary, Region } from '../../generated/api';
import { OutlookTag } from '../careers/OutlookTag';
import { Card, Icon, joinClasses, playHaptic, Tag, Text, Touchable } from '../ui';
import { BrokenLimits } from './BrokenLimits';
import { SuggestionHeader } from './SuggestionHeader';

interface CardActionProps {
  label: string;
  'aria-label': string;
  icon: LucideIcon;
  isActive?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function CardAction({
  label,
  'aria-label': accessibleName,
  icon,
  isActive = false,
  isDisabled,
  onPress,
}: CardActionProps): ReactElement {
  const color = isActive ? 'primary' : 'secondary';
  return (
    <Touchable
      feedback="opacity"
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={joinClasses(
        'min-h-touch flex-row items-center gap-1.5',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} size="inline" color={color} isFilled={isActive} />
      <Text variant="small" weight="medium" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface SuggestionCardProps {
  suggestion: CareerSuggestion;
  userRegion: Region | null;
  isSaved: boolean;
  isRejected: boolean;
  isOnline: boolean;
  onOpen: () => void;
  onToggleSaved: (career: CareerSummary) => void;
  onReject: (career: CareerSummary) => void;
}

export function SuggestionCard({
  suggestion,
  userRegion,
  isSaved,
  isRejected,
  isOnline,
  onOpen,
  onToggleSaved,
  onReject,
}: SuggestionCardProps): ReactElement {
  const { career, title, reason, brokenLimits } = suggestion;
  return (
    <Card>
      <Touchable feedback="opacity" onPress={() => onOpen()} className="gap-2">
        <SuggestionHeader suggestion={suggestion} />
        <Text variant="small">{reason}</Text>
        {career && (
          <View className="flex-row flex-wrap gap-1.5">
            <Tag label={formatMedianSalary(career, userRegion)} />
            <OutlookTag outlook={career.growthOutlook} />
            <Tag label={EDUCATION_LABELS[career.educationLevel].short} />
          </View>
        )}
        <BrokenLimits limits={brokenLimits} />
      </Touchable>
      {career && (
        <View className="-mb-3 mt-0.5 flex-row flex-wrap items-center justify-between gap-x-4 px-1">
          <CardAction
            label={isSaved ? 'Saved' : 'Save'}
            aria-label={`${isSaved ? 'Remove from saved' : 'Save'}: ${title}`}
            icon={Bookmark}
            isActive={isSaved}
            isDisabled={!isOnline}
            onPress={() => onToggleSaved(career)}
          />
          {isRejected ? (
            <Text variant="small" color="secondary" className="py-3">
              Won’t suggest again
            </Text>
          ) : (
            <CardAction
              label="Not for me"
              aria-label={`Not for me: ${title}`}
              icon={ThumbsDown}
              isDisabled={!isOnline}
              onPress={() => onReject(career)}
            />
          )}
        </View>
      )}
    </Card>
  );
}
