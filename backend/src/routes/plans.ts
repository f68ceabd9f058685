import { z } from 'zod';
import { idParamsSchema, uuidSchema } from '../schemas/common.ts';
import {
  createPlanRequestSchema,
  planListSchema,
  planSchema,
  planStepDraftSchema,
  updatePlanRequestSchema,
  updatePlanStepRequestSchema,
} from '../schemas/plans.ts';
import { createPlan, getPlan, listPlans, removePlan, renamePlan } from '../services/plans/plans.ts';
import { addPlanStep, editPlanStep, removePlanStep } from '../services/plans/planSteps.ts';
import { defineRoute, type Route } from './defineRoute.ts';

const stepParamsSchema = z.object({ id: uuidSchema, stepId: uuidSchema });

export const planRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/plans',
      summary: 'List every plan, newest first',
      response: planListSchema,
    },
    (dependencies, { userId }) => listPlans(dependencies, userId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/plans',
      summary: 'Save a plan',
      body: createPlanRequestSchema,
      response: planSchema,
      status: 201,
    },
    (dependencies, { userId, body }) => createPlan(dependencies, userId, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/plans/:id',
      summary: 'Get a plan',
      params: idParamsSchema,
      response: planSchema,
    },
    (dependencies, { userId, params }) => getPlan(dependencies, userId, params.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/plans/:id',
      summary: 'Rename a plan',
      params: idParamsSchema,
      body: updatePlanRequestSchema,
      response: planSchema,
    },
    (dependencies, { userId, params, body }) =>
      renamePlan(dependencies, userId, params.id, body.title),
  ),
  defineRoute(
    { method: 'delete', path: '/plans/:id', summary: 'Delete a plan', params: idParamsSchema },
    (dependencies, { userId, params }) => removePlan(dependencies, userId, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/plans/:id/steps',
      summary: 'Add a step',
      params: idParamsSchema,
      body: planStepDraftSchema,
      response: planSchema,
      status: 201,
    },
    (dependencies, { userId, params, body }) => addPlanStep(dependencies, userId, params.id, body),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/plans/:id/steps/:stepId',
      summary: 'Edit or complete a step',
      params: stepParamsSchema,
      body: updatePlanStepRequestSchema,
      response: planSchema,
    },
    (dependencies, { userId, params, body }) =>
      editPlanStep(dependencies, userId, params.id, params.stepId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/plans/:id/steps/:stepId',
      summary: 'Delete a step',
      params: stepParamsSchema,
      response: planSchema,
    },
    (dependencies, { userId, params }) =>
      removePlanStep(dependencies, userId, params.id, params.stepId),
  ),
];
