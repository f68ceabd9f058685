import { createPageSchema, idParamsSchema } from '../schemas/common.ts';
import {
  createFactRequestSchema,
  memoryFactSchema,
  undoFactsRequestSchema,
  updateFactRequestSchema,
} from '../schemas/memory.ts';
import {
  addMemoryFact,
  clearMemory,
  editMemoryFact,
  listMemoryFacts,
  removeMemoryFact,
} from '../services/memory/memory.ts';
import { undoFacts } from '../services/memory/undoFacts.ts';
import { defineRoute, type Route } from './defineRoute.ts';

export const memoryRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/memory',
      summary: 'List every fact, oldest first',
      response: createPageSchema(memoryFactSchema),
    },
    (dependencies, { userId }) => listMemoryFacts(dependencies, userId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/memory',
      summary: 'Add a fact; a duplicate returns the existing fact',
      body: createFactRequestSchema,
      response: memoryFactSchema,
      status: 201,
    },
    (dependencies, { userId, body }) => addMemoryFact(dependencies, userId, body),
  ),
  defineRoute(
    { method: 'delete', path: '/memory', summary: 'Delete every fact and stored fit score' },
    (dependencies, { userId }) => clearMemory(dependencies, userId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/memory/undo',
      summary: 'Delete new facts and restore the facts that they replaced',
      body: undoFactsRequestSchema,
    },
    (dependencies, { userId, body }) => undoFacts(dependencies, userId, body.factIds),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/memory/:id',
      summary: 'Edit a fact',
      params: idParamsSchema,
      body: updateFactRequestSchema,
      response: memoryFactSchema,
    },
    (dependencies, { userId, params, body }) =>
      editMemoryFact(dependencies, userId, params.id, body),
  ),
  defineRoute(
    { method: 'delete', path: '/memory/:id', summary: 'Delete a fact', params: idParamsSchema },
    (dependencies, { userId, params }) => removeMemoryFact(dependencies, userId, params.id),
  ),
];
