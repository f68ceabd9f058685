import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { PlanChecklist } from '../../components/plans/PlanChecklist';
import { StepSheet } from '../../components/plans/StepSheet';
import { ConfirmSheet } from '../../components/ui';
import { getErrorCodeMessage } from '../../domain/errorMessages';
import type { Plan, PlanStep } from '../../generated/api';
import { limits } from '../../generated/limits';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSheets } from '../../hooks/useSheets';
import {
  useAddPlanStep,
  useDeletePlanStep,
  useSetPlanStepDone,
  useUpdatePlanStep,
} from '../../queries/plans';
import { showErrorToast, showToast } from '../../services/toast';

/** A plan's checklist, with the sheets that add, edit and delete a step. */
export function PlanSteps({ plan: { id: planId, steps } }: { plan: Plan }): ReactElement {
  const isOnline = useIsOnline();
  const setStepDone = useSetPlanStepDone();
  const addStep = useAddPlanStep();
  const updateStep = useUpdatePlanStep();
  const deleteStep = useDeletePlanStep();
  const { openSheet, getSheetProps } = useSheets<'add' | 'edit' | 'delete'>();
  const [selectedStep, setSelectedStep] = useState<PlanStep>();

  function openAddSheet(): void {
    if (steps.length < limits.PlanDraft.steps.maxItems) openSheet('add');
    else showToast({ message: getErrorCodeMessage('plan_step_limit_reached'), icon: CircleAlert });
  }

  return (
    <>
      <PlanChecklist
        steps={steps}
        isDisabled={!isOnline}
        onChangeStep={(stepId, isDone) =>
          setStepDone.mutateAsync({ planId, stepId, isDone }).catch(showErrorToast)
        }
        onEditStep={(step) => {
          setSelectedStep(step);
          openSheet('edit');
        }}
        onAddStep={openAddSheet}
      />
      <StepSheet
        {...getSheetProps('add')}
        title="Add a step"
        onSave={(step) => addStep.mutateAsync({ planId, ...step })}
      />
      {selectedStep && (
        <>
          <StepSheet
            {...getSheetProps('edit')}
            title="Edit step"
            initialStep={selectedStep}
            onSave={(step) => updateStep.mutateAsync({ planId, stepId: selectedStep.id, ...step })}
            onDelete={() => openSheet('delete')}
          />
          <ConfirmSheet
            {...getSheetProps('delete')}
            title="Delete this step?"
            message={`“${selectedStep.text}” will be deleted. This can’t be undone.`}
            confirmLabel="Delete step"
            isDestructive
            onConfirm={() => deleteStep.mutateAsync({ planId, stepId: selectedStep.id })}
          />
        </>
      )}
    </>
  );
}
