import { writeFile } from 'node:fs/promises';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import { getSuccessStatus, type Route, type RouteDefinition } from '../src/routes/defineRoute.ts';
import { routes } from '../src/routes/index.ts';
import { errorResponseSchema } from '../src/schemas/errors.ts';

function describeSuccessContent({
  event,
  response,
}: RouteDefinition): ZodContentObject | undefined {
  if (event) return { 'text/event-stream': { schema: event } };
  return response && { 'application/json': { schema: response } };
}

function describeRoute({ definition, isPublic }: Route): RouteConfig {
  const { method, path, summary, params, query, body } = definition;
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    security: isPublic ? [] : [{ bearerToken: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: {
      [getSuccessStatus(definition)]: {
        description: 'Success',
        content: describeSuccessContent(definition),
      },
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
for (const route of routes) registry.registerPath(describeRoute(route));

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Metier API', version: '1.0.0' },
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
