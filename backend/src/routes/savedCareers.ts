import { z } from 'zod';
import { careerIdSchema } from '../schemas/careerEnums.ts';
import { savedCareerSchema } from '../schemas/careers.ts';
import { createPageSchema } from '../schemas/common.ts';
import { listSavedCareers, saveCareer, unsaveCareer } from '../services/careers/savedCareers.ts';
import { defineRoute, type Route } from './defineRoute.ts';

const careerParamsSchema = z.object({ careerId: careerIdSchema });

export const savedCareerRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/saved-careers',
      summary: 'List every saved career, newest first',
      response: createPageSchema(savedCareerSchema),
    },
    (dependencies, { userId }) => listSavedCareers(dependencies, userId),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/saved-careers/:careerId',
      summary: 'Save a career',
      params: careerParamsSchema,
    },
    (dependencies, { userId, params }) => saveCareer(dependencies, userId, params.careerId),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/saved-careers/:careerId',
      summary: 'Remove a saved career',
      params: careerParamsSchema,
    },
    (dependencies, { userId, params }) => unsaveCareer(dependencies, userId, params.careerId),
  ),
];
