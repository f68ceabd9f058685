import { randomUUID } from 'node:crypto';
import { requireCounselor } from '../../domain/careers/catalog.ts';
import { sortPlanSteps } from '../../domain/plans/sortPlanSteps.ts';
import { AppError, createNotFoundError } from '../../errors.ts';
import { hasMessage } from '../../repositories/messages.ts';
import {
  deletePlan,
  insertPlan,
  requirePlan,
  selectPlans,
  updatePlan,
} from '../../repositories/plans.ts';
import { runWithUserLock } from '../../repositories/users.ts';
import type { Page } from '../../schemas/common.ts';
import { GENERAL_COUNSELOR_ID } from '../../schemas/counselors.ts';
import {
  MAX_PLAN_COUNT,
  type CreatePlanRequest,
  type Plan,
  type PlanStep,
  type PlanStepDraft,
} from '../../schemas/plans.ts';
import type { Dependencies } from '../dependencies.ts';

export function createPlanStep(draft: PlanStepDraft): PlanStep {
  return { id: randomUUID(), ...draft, isDone: false };
}

export async function listPlans({ pool }: Dependencies, userId: string): Promise<Page<Plan>> {
  return { items: await selectPlans(pool, userId), nextCursor: null };
}

export function getPlan({ pool }: Dependencies, userId: string, planId: string): Promise<Plan> {
  return requirePlan(pool, userId, planId);
}

export async function createPlan(
  { pool, clock, getCatalog }: Dependencies,
  userId: string,
  request: CreatePlanRequest,
): Promise<Plan> {
  const plan: Plan = {
    id: randomUUID(),
    title: request.title,
    counselorId: requireCounselor(getCatalog(), request.counselorId ?? GENERAL_COUNSELOR_ID).id,
    sourceMessageId: request.sourceMessageId ?? null,
    steps: sortPlanSteps(request.steps.map(createPlanStep)),
    createdAt: clock.now().toISOString(),
  };
  return runWithUserLock(pool, userId, async (transaction) => {
    const plans = await selectPlans(transaction, userId);
    const alreadySavedPlan = plans.find(
      ({ sourceMessageId }) => sourceMessageId === request.sourceMessageId,
    );
    if (alreadySavedPlan) return alreadySavedPlan;
    if (plan.sourceMessageId && !(await hasMessage(transaction, userId, plan.sourceMessageId)))
      throw createNotFoundError('message', plan.sourceMessageId);
    if (plans.length >= MAX_PLAN_COUNT)
      throw new AppError('plan_limit_reached', `A user can have at most ${MAX_PLAN_COUNT} plans`);
    await insertPlan(transaction, userId, plan);
    return plan;
  });
}

/** Reads, changes and writes a plan under the user lock, so concurrent edits are all kept. */
export function modifyPlan(
  { pool }: Dependencies,
  userId: string,
  planId: string,
  applyChange: (plan: Plan) => Plan,
): Promise<Plan> {
  return runWithUserLock(pool, userId, async (transaction) => {
    const changedPlan = applyChange(await requirePlan(transaction, userId, planId));
    const plan = { ...changedPlan, steps: sortPlanSteps(changedPlan.steps) };
    await updatePlan(transaction, userId, plan);
    return plan;
  });
}

export function renamePlan(
  dependencies: Dependencies,
  userId: string,
  planId: string,
  title: string,
): Promise<Plan> {
  return modifyPlan(dependencies, userId, planId, (plan) => ({ ...plan, title }));
}

export function removePlan({ pool }: Dependencies, userId: string, planId: string): Promise<void> {
  return runWithUserLock(pool, userId, (transaction) => deletePlan(transaction, userId, planId));
}
