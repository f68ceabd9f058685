import { timeframeSchema, type PlanStepDraft } from '../../schemas/plans.ts';

/** Orders by timeframe and keeps the order within one. */
export function sortPlanSteps<Step extends PlanStepDraft>(steps: Step[]): Step[] {
  return timeframeSchema.options.flatMap((timeframe) =>
    steps.filter((step) => step.timeframe === timeframe),
  );
}
