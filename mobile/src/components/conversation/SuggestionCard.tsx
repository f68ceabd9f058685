import type { ReactElement, ReactNode } from 'react';
import type { CareerSuggestion, Region } from '../../generated/api';
import { CareerTags } from '../careers/CareerTags';
import { Card, Text, Touchable } from '../ui';
import { BrokenLimits } from './BrokenLimits';
import { SuggestionHeader } from './SuggestionHeader';

interface SuggestionCardProps {
  suggestion: CareerSuggestion;
  userRegion: Region | null;
  onOpen: () => void;
  actions: ReactNode;
}

export function SuggestionCard({
  suggestion,
  userRegion,
  onOpen,
  actions,
}: SuggestionCardProps): ReactElement {
  const { career, reason, brokenLimits } = suggestion;
  return (
    <Card>
      <Touchable feedback="opacity" onPress={() => onOpen()} className="gap-2">
        <SuggestionHeader suggestion={suggestion} />
        <Text variant="small">{reason}</Text>
        {career && <CareerTags career={career} userRegion={userRegion} />}
        <BrokenLimits limits={brokenLimits} />
      </Touchable>
      {actions}
    </Card>
  );
}
