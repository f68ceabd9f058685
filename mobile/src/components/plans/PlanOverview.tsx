import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countDoneSteps, isPlanFinished } from '../../domain/plans';
import type { Plan } from '../../generated/api';
import { MAX_DISPLAY_TEXT_LENGTH } from '../../theme/typography';
import { Card, Icon, ProgressBar, Text } from '../ui';

/** A plan's title and progress. */
export function PlanOverview({ plan }: { plan: Plan }): ReactElement {
  const doneCount = countDoneSteps(plan);
  const stepCount = plan.steps.length;
  return (
    <View className="gap-4">
      <Text
        role="heading"
        variant={plan.title.length > MAX_DISPLAY_TEXT_LENGTH ? 'title' : 'display'}
      >
        {plan.title}
      </Text>
      {stepCount > 0 && (
        <View className="flex-row items-center gap-3">
          <ProgressBar label="Plan progress" value={doneCount} max={stepCount} className="flex-1" />
          <Text variant="small" weight="medium" color="secondary">
            {doneCount} of {stepCount} done
          </Text>
        </View>
      )}
      {isPlanFinished(plan) && (
        <Card accessible tint="lime" className="flex-row items-center gap-3">
          <Icon icon={PartyPopper} color="limeText" />
          <View className="flex-1">
            <Text weight="semibold">You finished every step</Text>
            <Text variant="small" color="limeText">
              Check in to work out what comes next.
            </Text>
          </View>
        </Card>
      )}
    </View>
  );
}
