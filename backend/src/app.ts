import express, { type Express } from 'express';
import helmet from 'helmet';
import { handleErrors, rejectUnknownRoute } from './middleware/handleErrors.ts';
import { logRequests } from './middleware/logRequests.ts';
import { throttleByAddress, THROTTLED_PATH_PREFIXES } from './middleware/throttleByAddress.ts';
import { createRouter } from './routes/index.ts';
import { createThrottles } from './services/auth/throttles.ts';
import { createCatalogCache } from './services/catalog/catalogCache.ts';
import type { Dependencies, ExternalDependencies } from './services/dependencies.ts';
import { createTaskTracker } from './services/operations/taskTracker.ts';

export interface App {
  requestHandler: Express;
  dependencies: Dependencies;
}

export async function createApp(externalDependencies: ExternalDependencies): Promise<App> {
  const { pool, logger, config } = externalDependencies;
  const dependencies: Dependencies = {
    ...externalDependencies,
    ...(await createCatalogCache(pool)),
    throttles: await createThrottles(pool, config),
    replyTasks: createTaskTracker(),
    emailTasks: createTaskTracker(),
  };

  const requestHandler = express();
  requestHandler.set('trust proxy', config.TRUST_PROXY_HOPS);
  requestHandler.set('etag', false);
  requestHandler.use(logRequests(logger));
  requestHandler.use(helmet());
  // A phone's HTTP cache would keep personal data after sign-out.
  requestHandler.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  requestHandler.use(THROTTLED_PATH_PREFIXES, throttleByAddress(dependencies));
  requestHandler.use(express.json({ limit: '100kb', type: () => true }));
  requestHandler.use(createRouter(dependencies));
  requestHandler.use(rejectUnknownRoute);
  requestHandler.use(handleErrors(logger));
  return { requestHandler, dependencies };
}
