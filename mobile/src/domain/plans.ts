import {
  timeframeValues,
  type Plan,
  type PlanStep,
  type PlanStepDraft,
  type Timeframe,
} from '../generated/api';

export const TIMEFRAME_LABELS: Record<Timeframe, string> = {
  this_week: 'This week',
  this_month: 'This month',
  this_year: 'This year',
};

interface StepGroup<Step> {
  label: string;
  steps: Step[];
}

export interface NextStep {
  plan: Plan;
  step: PlanStep;
}

/** Returns the timeframes that have steps, in chronological order. */
export function groupSteps<Step extends PlanStepDraft>(steps: Step[]): StepGroup<Step>[] {
  return timeframeValues
    .map((timeframe) => ({
      label: TIMEFRAME_LABELS[timeframe],
      steps: steps.filter((step) => step.timeframe === timeframe),
    }))
    .filter((group) => group.steps.length > 0);
}

export function countDoneSteps({ steps }: Plan): number {
  return steps.filter((step) => step.isDone).length;
}

export function isPlanFinished({ steps }: Plan): boolean {
  return steps.length > 0 && steps.every((step) => step.isDone);
}

export function isLastOpenStep({ steps }: Plan, stepId: string): boolean {
  const openSteps = steps.filter((step) => !step.isDone);
  return openSteps.length === 1 && openSteps[0]?.id === stepId;
}

/**
 * The first open step of the newest unfinished plan. `plans` must be ordered newest first. The step
 * with `retainedStepId` counts as open.
 */
export function findNextStep(plans: Plan[], retainedStepId?: string): NextStep | undefined {
  return plans
    .flatMap((plan) => plan.steps.map((step) => ({ plan, step })))
    .find(({ step }) => !step.isDone || step.id === retainedStepId);
}

export function formatStepCount(stepCount: number): string {
  return stepCount === 1 ? '1 step' : `${stepCount} steps`;
}

export function formatPlanProgress(plan: Plan): string {
  if (plan.steps.length === 0) return 'No steps yet';
  if (isPlanFinished(plan)) return 'Plan complete';
  return `${countDoneSteps(plan)} of ${formatStepCount(plan.steps.length)} done`;
}

/** The plan as plain text, for the system share sheet. */
export function formatPlanText({ title, steps }: Plan): string {
  const paragraphs = groupSteps(steps).map((group) => {
    const stepLines = group.steps.map(({ isDone, text }) => `${isDone ? '✓' : '○'} ${text}`);
    return [group.label, ...stepLines].join('\n');
  });
  return [title, ...paragraphs].join('\n\n');
}
