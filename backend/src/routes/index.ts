import { Router } from 'express';
import type { Dependencies } from '../services/dependencies.ts';
import { accountRoutes } from './account.ts';
import { authRoutes } from './auth.ts';
import { careerRoutes } from './careers.ts';
import { conversationRoutes } from './conversations.ts';
import { counselorRoutes } from './counselors.ts';
import { getSuccessStatus, type Route } from './defineRoute.ts';
import { healthRoutes } from './health.ts';
import { memoryRoutes } from './memory.ts';
import { messageRoutes } from './messages.ts';
import { planRoutes } from './plans.ts';
import { savedCareerRoutes } from './savedCareers.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...memoryRoutes,
  ...conversationRoutes,
  ...messageRoutes,
  ...careerRoutes,
  ...savedCareerRoutes,
  ...counselorRoutes,
  ...planRoutes,
];

export function createRouter(dependencies: Dependencies): Router {
  // Strict, so that DELETE /memory/ with an empty id does not reach DELETE /memory.
  const router = Router({ strict: true });
  for (const { definition, handleRequest } of routes) {
    router[definition.method](definition.path, async (request, response) => {
      const result = await handleRequest(dependencies, request, response);
      if (!definition.event) response.status(getSuccessStatus(definition)).json(result);
    });
  }
  return router;
}
