import {
  buildConversation,
  buildCounselor,
  buildPage,
  buildPlanStep,
} from '../../../../test/fixtures';
import { createDeferred } from '../../../../test/createDeferred';
import { renderApp } from '../../../../test/renderApp';
import type { Plan } from '../../../generated/api';

const counselors = [
  buildCounselor(),
  buildCounselor({ id: 'healthcare', name: 'Flo' }),
  buildCounselor({ id: 'technology', name: 'Ada', active: false }),
];

/** Renders the app with one plan, and routes that keep its changes. */
export function renderPlan(initialPlan: Plan, url = `/plan/${initialPlan.id}`) {
  let plan = initialPlan;

  function updatePlan(changes: Partial<Plan>) {
    plan = { ...plan, ...changes };
    return plan;
  }

  return renderApp({
    url,
    routes: {
      'GET /counselors': () => buildPage(counselors),
      'GET /plans': () => buildPage(plan ? [plan] : []),
      'PATCH /plans/{id}': ({ body }) => updatePlan(body),
      'DELETE /plans/{id}': () => {
        plan = undefined;
      },
      'POST /plans/{id}/steps': ({ body }) =>
        updatePlan({ steps: [...plan.steps, buildPlanStep(body)] }),
      'PATCH /plans/{id}/steps/{stepId}': ({ params, body }) =>
        updatePlan({
          steps: plan.steps.map((step) =>
            step.id === params.stepId ? { ...step, ...body } : step,
          ),
        }),
      'DELETE /plans/{id}/steps/{stepId}': ({ params }) =>
        updatePlan({ steps: plan.steps.filter(({ id }) => id !== params.stepId) }),
      'POST /conversations': ({ body }) => buildConversation(body),
      'POST /conversations/{id}/messages': () => createDeferred().promise,
    },
  });
}
