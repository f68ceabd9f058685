import type { FakeRoutes } from '../dev/fakeApi/routes';
import type { MemoryFact } from '../src/generated/api';
import { buildFact, buildPage } from './fixtures';

/** Routes over one list of facts, so a refetch returns what the test has changed. */
export function createMemoryRoutes(initialFacts: MemoryFact[] = []): FakeRoutes {
  let facts = initialFacts;
  return {
    'GET /memory': () => buildPage(facts),
    'POST /memory': ({ body }) => {
      const fact = buildFact({ source: 'manual', ...body });
      facts = [
        ...facts.filter(({ attribute }) => !attribute || attribute !== fact.attribute),
        fact,
      ];
      return fact;
    },
    'PATCH /memory/{id}': ({ params, body }) => {
      facts = facts.map((fact) =>
        fact.id === params.id ? { ...fact, ...body, source: 'manual' } : fact,
      );
      return facts.find(({ id }) => id === params.id);
    },
    'DELETE /memory': () => {
      facts = [];
    },
    'DELETE /memory/{id}': ({ params }) => {
      facts = facts.filter(({ id }) => id !== params.id);
    },
    'DELETE /messages/{id}': ({ params }) => {
      facts = facts.filter(({ sourceMessageId }) => sourceMessageId !== params.id);
    },
  };
}
