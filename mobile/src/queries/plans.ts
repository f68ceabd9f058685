import {
  useMutation,
  useQuery,
  type MutationKey,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ignoreNotFound } from '../domain/errors';
import type {
  CreatePlanRequest,
  Plan,
  PlanStepDraft,
  UpdatePlanRequest,
  UpdatePlanStepRequest,
} from '../generated/api';
import { readData, type ApiClient } from '../services/apiClient';
import type { Session } from '../stores/session';
import { useSession } from '../stores/sessionContext';
import { getSerialOptions, usePendingVariables, type Mutation } from './mutation';
import { queryKeys } from './queryKeys';

const SET_DONE_MUTATION_KEY = ['setPlanStepDone'];

interface PlanParams {
  planId: string;
}

interface StepParams extends PlanParams {
  stepId: string;
}

interface StepChange extends StepParams {
  isDone: boolean;
}

interface PlanResponse {
  data?: Plan;
  response: Response;
}

export function getPlansOptions({ api }: Session): UseQueryOptions<Plan[]> {
  return {
    queryKey: queryKeys.plans,
    queryFn: async ({ signal }) => (await readData(api.GET('/plans', { signal }))).items,
  };
}

function applyStepChange(plans: Plan[], { stepId, isDone }: StepChange): Plan[] {
  return plans.map((plan) => ({
    ...plan,
    steps: plan.steps.map((step) => (step.id === stepId ? { ...step, isDone } : step)),
  }));
}

/** `select` receives the plans with pending step changes applied. */
function usePlansQuery<Data>(select: (plans: Plan[]) => Data): UseQueryResult<Data> {
  const changes = usePendingVariables<StepChange>(SET_DONE_MUTATION_KEY);
  return useQuery({
    ...getPlansOptions(useSession()),
    select: (plans) => select(changes.reduce(applyStepChange, plans)),
  });
}

/** Newest first. */
export function usePlans(): UseQueryResult<Plan[]> {
  return usePlansQuery((plans) => plans);
}

/** Selects from the list, so it works offline. `data` is null for an unknown id. */
export function usePlan(planId: string): UseQueryResult<Plan | null> {
  return usePlansQuery((plans) => plans.find(({ id }) => id === planId) ?? null);
}

function updateCachedPlans(queryClient: QueryClient, update: (plans: Plan[]) => Plan[]): void {
  queryClient.setQueryData<Plan[]>(queryKeys.plans, (plans) => plans && update(plans));
}

function upsertPlan(plans: Plan[], savedPlan: Plan): Plan[] {
  return plans.some(({ id }) => id === savedPlan.id)
    ? plans.map((plan) => (plan.id === savedPlan.id ? savedPlan : plan))
    : [savedPlan, ...plans];
}

/** A mutation whose response is the whole plan. */
function usePlanMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<PlanResponse>,
  mutationKey?: MutationKey,
): Mutation<Variables, Plan> {
  const { api, queryClient } = useSession();
  return useMutation({
    ...getSerialOptions(queryClient, queryKeys.plans),
    mutationKey,
    mutationFn: (variables) => readData(sendRequest(api, variables)),
    onSuccess: (plan) => updateCachedPlans(queryClient, (plans) => upsertPlan(plans, plan)),
  });
}

export function useCreatePlan(): Mutation<CreatePlanRequest, Plan> {
  return usePlanMutation((api, body) => api.POST('/plans', { body }));
}

export function useRenamePlan(): Mutation<PlanParams & UpdatePlanRequest, Plan> {
  return usePlanMutation((api, { planId: id, ...body }) =>
    api.PATCH('/plans/{id}', { params: { path: { id } }, body }),
  );
}

export function useDeletePlan(): Mutation<PlanParams> {
  const { api, queryClient } = useSession();
  return useMutation({
    ...getSerialOptions(queryClient, queryKeys.plans),
    mutationFn: ({ planId: id }) =>
      api.DELETE('/plans/{id}', { params: { path: { id } } }).catch(ignoreNotFound),
    onSuccess: (_, { planId }) =>
      updateCachedPlans(queryClient, (plans) => plans.filter(({ id }) => id !== planId)),
  });
}

export function useAddPlanStep(): Mutation<PlanParams & PlanStepDraft, Plan> {
  return usePlanMutation((api, { planId: id, ...body }) =>
    api.POST('/plans/{id}/steps', { params: { path: { id } }, body }),
  );
}

export function useDeletePlanStep(): Mutation<StepParams, Plan> {
  return usePlanMutation((api, { planId: id, stepId }) =>
    api.DELETE('/plans/{id}/steps/{stepId}', { params: { path: { id, stepId } } }),
  );
}

function updateStep(
  api: ApiClient,
  { planId: id, stepId, ...body }: StepParams & UpdatePlanStepRequest,
): Promise<PlanResponse> {
  return api.PATCH('/plans/{id}/steps/{stepId}', { params: { path: { id, stepId } }, body });
}

export function useUpdatePlanStep(): Mutation<StepParams & Partial<PlanStepDraft>, Plan> {
  return usePlanMutation(updateStep);
}

export function useSetPlanStepDone(): Mutation<StepChange, Plan> {
  return usePlanMutation<StepChange>(updateStep, SET_DONE_MUTATION_KEY);
}
