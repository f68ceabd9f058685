import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatStepCount, groupSteps } from '../../domain/plans';
import type { PlanDraft } from '../../generated/api';
import { Card, IconTile, Text } from '../ui';

interface PlanDraftCardProps {
  plan: PlanDraft;
  isSaved: boolean;
  /** The button under the steps. */
  children: ReactNode;
}

export function PlanDraftCard({ plan, isSaved, children }: PlanDraftCardProps): ReactElement {
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={ListChecks} />
        <View className="flex-1">
          <Text role="heading" weight="semibold">
            {plan.title}
          </Text>
          <Text variant="small" color="secondary">
            {formatStepCount(plan.steps.length)} · {isSaved ? 'Saved' : 'Not saved yet'}
          </Text>
        </View>
      </View>
      {groupSteps(plan.steps).map(({ label, steps }) => (
        <View key={label} className="gap-1.5">
          <Text variant="small" weight="semibold">
            {label}
          </Text>
          {steps.map((step, index) => (
            <View key={index} className="flex-row gap-2.5">
              <Text aria-hidden variant="small" color="secondary">
                •
              </Text>
              <Text variant="small" className="flex-1">
                {step.text}
              </Text>
            </View>
          ))}
        </View>
      ))}
      {children}
    </Card>
  );
}
