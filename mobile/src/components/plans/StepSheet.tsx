import { useState, type ReactElement } from 'react';
import { TIMEFRAME_LABELS } from '../../domain/plans';
import { timeframeValues, type PlanStepDraft } from '../../generated/api';
import { limits } from '../../generated/limits';
import {
  Chip,
  ChipGroup,
  SectionHeader,
  Sheet,
  TextEditContent,
  type SheetControlProps,
} from '../ui';

const EMPTY_STEP: PlanStepDraft = { text: '', timeframe: 'this_week' };

interface StepSheetProps extends SheetControlProps {
  title: string;
  initialStep?: PlanStepDraft;
  /** The sheet closes on success; on a rejection it keeps the input. */
  onSave: (step: PlanStepDraft) => Promise<unknown>;
  onDelete?: () => void;
}

function StepForm({
  initialStep = EMPTY_STEP,
  onSave,
  ...contentProps
}: Omit<StepSheetProps, 'isOpen'>): ReactElement {
  const [timeframe, setTimeframe] = useState(initialStep.timeframe);
  return (
    <TextEditContent
      {...contentProps}
      label="Step"
      placeholder="What will you do?"
      multiline
      initialValue={initialStep.text}
      maxLength={limits.PlanStepDraft.text.maxLength}
      hasOtherChanges={timeframe !== initialStep.timeframe}
      onSave={(text) => onSave({ text, timeframe })}
    >
      <SectionHeader variant="label" title="When" />
      <ChipGroup label="When">
        {timeframeValues.map((value) => (
          <Chip
            key={value}
            variant="filter"
            label={TIMEFRAME_LABELS[value]}
            isSelected={value === timeframe}
            onPress={() => setTimeframe(value)}
          />
        ))}
      </ChipGroup>
    </TextEditContent>
  );
}

export function StepSheet({ isOpen, ...formProps }: StepSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose}>
      <StepForm {...formProps} />
    </Sheet>
  );
}
