import { z } from 'zod';
import { createPageSchema } from '../schemas/common.ts';
import { counselorIdSchema, counselorSchema } from '../schemas/counselors.ts';
import { getCounselor, listCounselors } from '../services/counselors/counselors.ts';
import { defineRoute, type Route } from './defineRoute.ts';

export const counselorRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/counselors',
      summary: 'List every counselor, the General counselor first',
      response: createPageSchema(counselorSchema),
    },
    (dependencies) => listCounselors(dependencies),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/counselors/:id',
      summary: 'Get a counselor',
      params: z.object({ id: counselorIdSchema }),
      response: counselorSchema,
    },
    (dependencies, { params }) => getCounselor(dependencies, params.id),
  ),
];
