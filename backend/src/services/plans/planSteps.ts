import { AppError, createNotFoundError } from '../../errors.ts';
import {
  MAX_PLAN_STEP_COUNT,
  type Plan,
  type PlanStepDraft,
  type UpdatePlanStepRequest,
} from '../../schemas/plans.ts';
import type { Dependencies } from '../dependencies.ts';
import { createPlanStep, modifyPlan } from './plans.ts';

function assertHasStep(plan: Plan, stepId: string): void {
  if (!plan.steps.some(({ id }) => id === stepId)) throw createNotFoundError('step', stepId);
}

export function addPlanStep(
  dependencies: Dependencies,
  userId: string,
  planId: string,
  draft: PlanStepDraft,
): Promise<Plan> {
  return modifyPlan(dependencies, userId, planId, (plan) => {
    if (plan.steps.length >= MAX_PLAN_STEP_COUNT) {
      throw new AppError(
        'plan_step_limit_reached',
        `A plan can have at most ${MAX_PLAN_STEP_COUNT} steps`,
      );
    }
    return { ...plan, steps: [...plan.steps, createPlanStep(draft)] };
  });
}

export function editPlanStep(
  dependencies: Dependencies,
  userId: string,
  planId: string,
  stepId: string,
  changes: UpdatePlanStepRequest,
): Promise<Plan> {
  return modifyPlan(dependencies, userId, planId, (plan) => {
    assertHasStep(plan, stepId);
    return {
      ...plan,
      steps: plan.steps.map((step) => (step.id === stepId ? { ...step, ...changes } : step)),
    };
  });
}

export function removePlanStep(
  dependencies: Dependencies,
  userId: string,
  planId: string,
  stepId: string,
): Promise<Plan> {
  return modifyPlan(dependencies, userId, planId, (plan) => {
    assertHasStep(plan, stepId);
    return { ...plan, steps: plan.steps.filter(({ id }) => id !== stepId) };
  });
}
