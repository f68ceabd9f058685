import { createErrorResponse } from '../dev/fakeApi/responses';
import type { FakeRoutes } from '../dev/fakeApi/routes';
import type { CareerProfile } from '../src/generated/api';
import { createDeferred } from './createDeferred';
import { buildCareerSummary, buildConversation, buildPage, buildSavedCareer } from './fixtures';

function extractSummary(profile: CareerProfile) {
  return Object.fromEntries(Object.keys(buildCareerSummary()).map((key) => [key, profile[key]]));
}

/** Routes over a catalog of `profiles`, with saving and new conversations whose reply never arrives. */
export function createCareerRoutes(
  profiles: CareerProfile[],
  savedProfiles: CareerProfile[] = [],
): FakeRoutes {
  const savedIds = new Set(savedProfiles.map(({ id }) => id));
  const summaries = profiles.map(extractSummary);
  const conversation = buildConversation();
  return {
    'GET /careers': ({ query: { query = '' } }) =>
      buildPage(summaries.filter(({ title }) => title.toLowerCase().includes(query))),
    'GET /careers/{id}': ({ params }) =>
      profiles.find(({ id }) => id === params.id) ?? createErrorResponse(404, 'not_found'),
    'GET /saved-careers': () =>
      buildPage(summaries.filter(({ id }) => savedIds.has(id)).map(buildSavedCareer)),
    'PUT /saved-careers/{careerId}': ({ params }) => void savedIds.add(params.careerId),
    'DELETE /saved-careers/{careerId}': ({ params }) => void savedIds.delete(params.careerId),
    'POST /conversations': () => conversation,
    'GET /conversations/{id}': () => conversation,
    'GET /conversations/{id}/messages': () => buildPage([]),
    'POST /conversations/{id}/messages': () => createDeferred().promise,
  };
}
