import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { groupSteps } from '../../domain/plans';
import type { PlanStep } from '../../generated/api';
import {
  Button,
  EmptyState,
  Icon,
  joinClasses,
  ListGroup,
  SectionHeader,
  Text,
  Touchable,
} from '../ui';
import { PlanStepRow } from './PlanStepRow';

interface PlanChecklistProps {
  steps: PlanStep[];
  isDisabled: boolean;
  onChangeStep: (stepId: string, isDone: boolean) => void;
  onEditStep: (step: PlanStep) => void;
  onAddStep: () => void;
}

export function PlanChecklist({
  steps,
  isDisabled,
  onChangeStep,
  onEditStep,
  onAddStep,
}: PlanChecklistProps): ReactElement {
  if (steps.length === 0) {
    return (
      <EmptyState
        icon={ListChecks}
        title="No steps yet"
        message="Start with one small thing you can do this week."
        action={<Button label="Add a step" isDisabled={isDisabled} onPress={onAddStep} />}
      />
    );
  }
  return (
    <>
      {groupSteps(steps).map((group) => (
        <View key={group.label}>
          <SectionHeader variant="label" title={group.label} />
          <ListGroup role="group" aria-label={group.label}>
            {group.steps.map((step) => (
              <PlanStepRow
                key={step.id}
                step={step}
                isDisabled={isDisabled}
                onChange={(isDone) => onChangeStep(step.id, isDone)}
                onEdit={() => onEditStep(step)}
              />
            ))}
          </ListGroup>
        </View>
      ))}
      <Touchable
        feedback="opacity"
        disabled={isDisabled}
        onPress={onAddStep}
        className={joinClasses(
          'mt-1 min-h-control flex-row items-center gap-3 px-4',
          isDisabled && 'opacity-40',
        )}
      >
        <View className="w-mark items-center">
          <Icon icon={Plus} size="button" color="secondary" />
        </View>
        <Text weight="medium" color="secondary">
          Add a step
        </Text>
      </Touchable>
    </>
  );
}
