import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { PlanStep } from '../../generated/api';
import { playHaptic, SelectionMark, Touchable } from '../ui';

interface StepCheckboxProps {
  step: PlanStep;
  /** Dims only the mark, so the step stays readable offline. */
  isDisabled: boolean;
  onChange: (isDone: boolean) => void;
  className: string;
  /** Shown after the mark, inside the touch target. */
  children?: ReactNode;
}

export function StepCheckbox({
  step,
  isDisabled,
  onChange,
  className,
  children,
}: StepCheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={step.text}
      aria-checked={step.isDone}
      feedback="opacity"
      disabled={isDisabled}
      className={className}
      onPress={() => {
        playHaptic('selection');
        onChange(!step.isDone);
      }}
    >
      <View className={isDisabled ? 'opacity-40' : 'opacity-100'}>
        <SelectionMark isChecked={step.isDone} />
      </View>
      {children}
    </Touchable>
  );
}
