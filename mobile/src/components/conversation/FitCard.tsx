import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatFitBasis } from '../../domain/replyLabels';
import type { CareerSuggestion, CareerSummary, FitBreakdown } from '../../generated/api';
import { MAX_DISPLAY_TEXT_LENGTH } from '../../theme/typography';
import { Button, Card, Icon, Text, Touchable, useIsCompact } from '../ui';
import { BrokenLimits } from './BrokenLimits';
import { FitFactorRow } from './FitFactorRow';
import { SuggestionHeader } from './SuggestionHeader';

interface FitCardProps {
  suggestion: CareerSuggestion;
  breakdown: FitBreakdown;
  canSend: boolean;
  onOpen: () => void;
  onAddFact: (draftPrefix: string) => void;
  onMakePlan: (career: CareerSummary) => void;
}

export function FitCard({
  suggestion,
  breakdown: { factors, mainGap, factCount },
  canSend,
  onOpen,
  onAddFact,
  onMakePlan,
}: FitCardProps): ReactElement {
  const isHeaderLarge = !useIsCompact() && suggestion.title.length <= MAX_DISPLAY_TEXT_LENGTH;
  const { career, brokenLimits } = suggestion;
  return (
    <View className="gap-3">
      <Card className="gap-3.5">
        <Touchable feedback="opacity" onPress={() => onOpen()}>
          <SuggestionHeader suggestion={suggestion} isLarge={isHeaderLarge} />
        </Touchable>
        {factors.map((factor) => (
          <FitFactorRow key={factor.name} factor={factor} onAddFact={onAddFact} />
        ))}
        {mainGap ? (
          <View accessible className="rounded-tile bg-blueTint px-3 py-2.5">
            <Text variant="small" weight="semibold" color="blueText">
              Main gap
            </Text>
            <Text variant="small">{mainGap}</Text>
          </View>
        ) : null}
        <BrokenLimits limits={brokenLimits} />
        {career && (
          <Button
            label="Make a plan"
            icon={ListChecks}
            variant="secondary"
            size="small"
            isDisabled={!canSend}
            onPress={() => onMakePlan(career)}
          />
        )}
      </Card>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={BookOpen} size="tag" color="secondary" />
        <Text variant="caption" color="secondary" className="flex-1">
          {formatFitBasis(factCount)}
        </Text>
      </View>
    </View>
  );
}
