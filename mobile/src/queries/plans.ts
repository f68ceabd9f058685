import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CreatePlanRequest, Plan, PlanStepDraft, UpdatePlanRequest } from '../generated/api';
import { readData, type ApiClient } from '../services/apiClient';
import type { Session } from '../stores/session';
import { useSession } from '../stores/sessionContext';
import { getSerialOptions, type Mutation } from './mutation';
import { queryKeys } from './queryKeys';

interface PlanParams {
  planId: string;
}

interface StepParams extends PlanParams {
  stepId: string;
}

export function getPlansOptions({ api }: Session): UseQueryOptions<Plan[]> {
  return {
    queryKey: queryKeys.plans,
    queryFn: async ({ signal }) => (await readData(api.GET('/plans', { signal }))).items,
  };
}

/** Newest first. */
export function usePlans(): UseQueryResult<Plan[]> {
  return useQuery(getPlansOptions(useSession()));
}

/** Selects from the list, so it works offline. `data` is null for an unknown id. */
export function usePlan(planId: string): UseQueryResult<Plan | null> {
  return useQuery({
    ...getPlansOptions(useSession()),
    select: (plans) => plans.find(({ id }) => id === planId) ?? null,
  });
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
  sendRequest: (
    api: ApiClient,
    variables: Variables,
  ) => Promise<{ data?: Plan; response: Response }>,
): Mutation<Variables, Plan> {
  const { api, queryClient } = useSession();
  return useMutation({
    ...getSerialOptions(queryClient, queryKeys.plans),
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
    mutationFn: ({ planId: id }) => api.DELETE('/plans/{id}', { params: { path: { id } } }),
    onSuccess: (_, { planId }) =>
      updateCachedPlans(queryClient, (plans) => plans.filter(({ id }) => id !== planId)),
  });
}

export function useAddPlanStep(): Mutation<PlanParams & PlanStepDraft, Plan> {
  return usePlanMutation((api, { planId: id, ...body }) =>
    api.POST('/plans/{id}/steps', { params: { path: { id } }, body }),
  );
}

export function useUpdatePlanStep(): Mutation<StepParams & Partial<PlanStepDraft>, Plan> {
  return usePlanMutation((api, { planId: id, stepId, ...body }) =>
    api.PATCH('/plans/{id}/steps/{stepId}', { params: { path: { id, stepId } }, body }),
  );
}

export function useDeletePlanStep(): Mutation<StepParams, Plan> {
  return usePlanMutation((api, { planId: id, stepId }) =>
    api.DELETE('/plans/{id}/steps/{stepId}', { params: { path: { id, stepId } } }),
  );
}

/** Optimistic. A failure reverts only its own step. */
export function useSetPlanStepDone(): Mutation<StepParams & { isDone: boolean }> {
  const { api, queryClient } = useSession();

  function setCachedState(stepId: string, isDone: boolean): void {
    updateCachedPlans(queryClient, (plans) =>
      plans.map((plan) => ({
        ...plan,
        steps: plan.steps.map((step) => (step.id === stepId ? { ...step, isDone } : step)),
      })),
    );
  }

  return useMutation({
    ...getSerialOptions(queryClient, queryKeys.plans),
    mutationFn: ({ planId: id, stepId, isDone }) =>
      api.PATCH('/plans/{id}/steps/{stepId}', {
        params: { path: { id, stepId } },
        body: { isDone },
      }),
    async onMutate({ stepId, isDone }) {
      await queryClient.cancelQueries({ queryKey: queryKeys.plans });
      setCachedState(stepId, isDone);
    },
    onError: (_, { stepId, isDone }) => setCachedState(stepId, !isDone),
  });
}
