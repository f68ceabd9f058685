import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { NextStep } from '../../domain/plans';
import { Icon, Text, Touchable } from '../ui';
import { StepCheckbox } from './StepCheckbox';

interface NextStepCardProps extends NextStep {
  isDisabled: boolean;
  onChange: (isDone: boolean) => void;
  onOpenPlan: () => void;
}

export function NextStepCard({
  plan,
  onOpenPlan,
  ...checkboxProps
}: NextStepCardProps): ReactElement {
  return (
    <View className="flex-row rounded-card bg-limeTint">
      <StepCheckbox {...checkboxProps} className="justify-center pl-4 pr-3" />
      <Touchable
        aria-label={`Open plan: ${plan.title}`}
        feedback="opacity"
        onPress={onOpenPlan}
        className="flex-1 flex-row items-center gap-2 py-3.5 pr-4"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="caption" weight="medium" color="limeText" numberOfLines={1}>
            Next step · {plan.title}
          </Text>
          <Text weight="medium" numberOfLines={3}>
            {checkboxProps.step.text}
          </Text>
        </View>
        <Icon icon={ChevronRight} size="button" color="limeText" />
      </Touchable>
    </View>
  );
}
