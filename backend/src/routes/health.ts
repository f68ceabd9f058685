import { z } from 'zod';
import { checkReadiness } from '../services/operations/readiness.ts';
import { definePublicRoute, type Route } from './defineRoute.ts';

const statusSchema = z.object({ status: z.string() });

export const healthRoutes: Route[] = [
  definePublicRoute(
    {
      method: 'get',
      path: '/health',
      summary: 'Check that the process is up',
      response: statusSchema,
    },
    async () => ({ status: 'ok' }),
  ),
  definePublicRoute(
    {
      method: 'get',
      path: '/ready',
      summary: 'Check that the database answers',
      response: statusSchema,
    },
    async (dependencies) => {
      await checkReadiness(dependencies);
      return { status: 'ok' };
    },
  ),
];
