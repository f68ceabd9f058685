import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PlanStep } from '../../generated/api';
import { IconButton, Text } from '../ui';
import { StepCheckbox } from './StepCheckbox';

interface PlanStepRowProps {
  step: PlanStep;
  isDisabled: boolean;
  onChange: (isDone: boolean) => void;
  onEdit: () => void;
}

export function PlanStepRow({ onEdit, ...checkboxProps }: PlanStepRowProps): ReactElement {
  const { step, isDisabled } = checkboxProps;
  return (
    <View className="flex-row items-center bg-fill pr-1">
      <StepCheckbox
        {...checkboxProps}
        className="min-h-control flex-1 flex-row items-center gap-3 py-3.5 pl-4"
      >
        <Text color={step.isDone ? 'secondary' : 'primary'} className="flex-1">
          {step.text}
        </Text>
      </StepCheckbox>
      <IconButton
        icon={Pencil}
        label={`Edit step: ${step.text}`}
        variant="plain"
        color="secondary"
        isDisabled={isDisabled}
        onPress={onEdit}
      />
    </View>
  );
}
