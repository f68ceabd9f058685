import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { NextStepCard } from '../../components/plans/NextStepCard';
import { findNextStep, isLastOpenStep } from '../../domain/plans';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlans, useSetPlanStepDone } from '../../queries/plans';
import { hideToast, showErrorToast, showToast } from '../../services/toast';

/** A completed step stays this long, so its tick is seen and a double tap cannot tick the next. */
const COMPLETED_STEP_DURATION_MS = 900;

/** The card atop the Chat tab. It renders nothing when no plan has an open step. */
export function NextPlanStep(): ReactElement | null {
  const isOnline = useIsOnline();
  const plans = usePlans().data ?? [];
  const { mutateAsync: setStepDone } = useSetPlanStepDone();
  const [completedStepId, setCompletedStepId] = useState<string>();
  useEffect(() => {
    if (!completedStepId) return undefined;
    const timer = setTimeout(() => setCompletedStepId(undefined), COMPLETED_STEP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [completedStepId]);

  const nextStep = findNextStep(plans, completedStepId);
  if (!nextStep) return null;
  const { plan, step } = nextStep;

  function saveStep(isDone: boolean): void {
    setStepDone({ planId: plan.id, stepId: step.id, isDone }).catch(showErrorToast);
  }

  function completeStep(): void {
    setCompletedStepId(step.id);
    saveStep(true);
    showToast({
      message: isLastOpenStep(plan, step.id) ? 'Plan complete' : 'Step done',
      icon: Check,
      action: { label: 'Undo', onPress: reopenStep },
    });
  }

  function reopenStep(): void {
    setCompletedStepId(undefined);
    saveStep(false);
    hideToast();
  }

  return (
    <View className="pb-5">
      <NextStepCard
        plan={plan}
        step={step}
        isDisabled={!isOnline}
        onChange={(isDone) => (isDone ? completeStep() : reopenStep())}
        onOpenPlan={() => router.navigate(`/plan/${plan.id}`)}
      />
    </View>
  );
}
