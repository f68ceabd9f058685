import type { Request, Response } from 'express';
import { z } from 'zod';
import { parseInput } from '../schemas/parseInput.ts';
import { authenticateToken, type Session } from '../services/auth/sessions.ts';
import type { Dependencies } from '../services/dependencies.ts';

type ParameterSchema<Output> = z.ZodObject & z.ZodType<Output>;

/** One declaration serves routing, validation, handler types and openapi.json. */
export interface RouteDefinition<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  params?: ParameterSchema<Params>;
  query?: ParameterSchema<Query>;
  body?: z.ZodType<Body>;
  /** The JSON response. */
  response?: z.ZodType<Result>;
  /** Each server-sent event, for a route whose handler writes the response itself. */
  event?: z.ZodType;
  status?: 201;
}

export interface Route {
  definition: RouteDefinition;
  isPublic: boolean;
  handleRequest(dependencies: Dependencies, request: Request, response: Response): Promise<unknown>;
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

type RouteHandler<Input, Result> = (
  dependencies: Dependencies,
  input: Input,
) => Promise<NoInfer<Result>>;

export function getSuccessStatus({ status, response, event }: RouteDefinition): number {
  return status ?? (response || event ? 200 : 204);
}

function parseRequest<Params, Query, Body>(
  definition: RouteDefinition<Params, Query, Body>,
  request: Request,
): RouteInput<Params, Query, Body> {
  // A part without a schema has the type `unknown`, which z.custom() passes through.
  return {
    params: parseInput<Params>(definition.params ?? z.custom<Params>(), request.params),
    query: parseInput<Query>(definition.query ?? z.custom<Query>(), request.query),
    body: parseInput(definition.body ?? z.custom<Body>(), request.body ?? {}),
  };
}

/** Defines a route that requires a bearer token. */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result>,
  handler: RouteHandler<RouteInput<Params, Query, Body> & Session & { response: Response }, Result>,
): Route {
  return {
    definition,
    isPublic: false,
    async handleRequest(dependencies, request, response) {
      const token = request.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
      const session = await authenticateToken(dependencies, token);
      return handler(dependencies, { ...parseRequest(definition, request), ...session, response });
    },
  };
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result>,
  handler: RouteHandler<RouteInput<Params, Query, Body>, Result>,
): Route {
  return {
    definition,
    isPublic: true,
    handleRequest: async (dependencies, request) =>
      handler(dependencies, parseRequest(definition, request)),
  };
}
