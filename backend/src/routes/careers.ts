import { z } from 'zod';
import { careerIdSchema } from '../schemas/careerEnums.ts';
import {
  careerListQuerySchema,
  careerProfileSchema,
  careerSummarySchema,
  recommendationListSchema,
} from '../schemas/careers.ts';
import { createPageSchema, pageLimitSchema, regionSchema } from '../schemas/common.ts';
import { getCareerProfile } from '../services/careers/getCareerProfile.ts';
import { listCareers } from '../services/careers/listCareers.ts';
import { listRecommendations } from '../services/careers/listRecommendations.ts';
import { defineRoute, type Route } from './defineRoute.ts';

export const careerRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/careers',
      summary: 'Search, filter and sort careers',
      query: careerListQuerySchema,
      response: createPageSchema(careerSummarySchema),
    },
    (dependencies, { userId, query }) => listCareers(dependencies, userId, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/careers/:id',
      summary: 'Get a career',
      params: z.object({ id: careerIdSchema }),
      query: z.object({ region: regionSchema.optional() }),
      response: careerProfileSchema,
    },
    (dependencies, { userId, params, query }) =>
      getCareerProfile(dependencies, userId, params.id, query.region),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/recommendations',
      summary: 'Rank careers for the user, without a model call',
      query: z.object({ limit: pageLimitSchema }),
      response: recommendationListSchema,
    },
    (dependencies, { userId, query }) => listRecommendations(dependencies, userId, query.limit),
  ),
];
