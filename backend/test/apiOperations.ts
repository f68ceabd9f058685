import { randomUUID } from 'node:crypto';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { NEW_PASSWORD } from './accountFixtures.ts';
import { TEST_PASSWORD, type ApiClient } from './ApiClient.ts';
import { NURSE_ID } from './catalogFixtures.ts';
import { PLAN_DRAFT, type PopulatedUser } from './createPopulatedUser.ts';

function listBodyFieldNames(requestBody): string[] {
  const schemaName = requestBody.content['application/json'].schema.$ref.split('/').at(-1);
  return Object.keys(openApiDocument.components.schemas[schemaName].properties);
}

/** Every operation of openapi.json. */
export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(
    ([method, { security, parameters = [], requestBody, responses }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      isPublic: security.length === 0,
      successStatus: Number(Object.keys(responses)[0]),
      queryNames: parameters
        .filter((parameter) => parameter.in === 'query')
        .map(({ name }) => name),
      bodyFieldNames: requestBody ? listBodyFieldNames(requestBody) : [],
    }),
  ),
);

type Operation = (typeof OPERATIONS)[number];

/** Rows for `it.each`, whose titles take the operation's name from `%s`. */
export function listOperationCases(predicate: (operation: Operation) => boolean) {
  return OPERATIONS.filter(predicate).map((operation) => [operation.name, operation] as const);
}

/** Throws for a path parameter without a sample, so that a new route cannot go untested. */
export function buildValidPath({ path }: Operation, user: PopulatedUser): string {
  const idsByCollection = {
    careers: NURSE_ID,
    'saved-careers': NURSE_ID,
    counselors: 'general',
    conversations: user.conversationId,
    messages: path.endsWith('/report') ? user.replyId : user.messageId,
    memory: user.factId,
    plans: user.planId,
    steps: user.stepId,
  };
  return path.replace(/([\w-]+)\/\{\w+\}/g, (_match, collection) => {
    if (!idsByCollection[collection]) throw new Error(`idsByCollection lacks ${collection}`);
    return `${collection}/${idsByCollection[collection]}`;
  });
}

/** Throws for a request body without a sample, so that a new route cannot go untested. */
export function buildValidBody({ name, bodyFieldNames }: Operation, user: PopulatedUser) {
  const { email, resetCode: code } = user;
  const bodiesByName = {
    'POST /auth/signup': { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD },
    'POST /auth/signin': { email, password: TEST_PASSWORD },
    'POST /auth/password-reset': { email },
    'POST /auth/password-reset/confirm': { email, code, newPassword: NEW_PASSWORD },
    'PATCH /account': { displayName: 'A name' },
    'PUT /account/password': { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD },
    'POST /onboarding': { interests: ['design'], workEntries: [{ title: 'Cook', years: 2 }] },
    'POST /memory': { category: 'interests', text: 'design' },
    'POST /memory/undo': { factIds: [user.factId] },
    'PATCH /memory/{id}': { value: 'US-UT' },
    'POST /conversations': { counselorId: 'general', planId: user.planId },
    'PATCH /conversations/{id}': { title: 'A title' },
    'POST /conversations/{id}/messages': { id: randomUUID(), text: 'Hi', careerIds: [NURSE_ID] },
    'POST /messages/{id}/report': { reason: 'other' },
    'POST /plans': { ...PLAN_DRAFT, sourceMessageId: user.replyId },
    'PATCH /plans/{id}': { title: 'A title' },
    'POST /plans/{id}/steps': PLAN_DRAFT.steps[0],
    'PATCH /plans/{id}/steps/{stepId}': { isDone: true },
  };
  if (bodyFieldNames.length > 0 && !bodiesByName[name])
    throw new Error(`bodiesByName lacks ${name}`);
  return bodiesByName[name];
}

/** Sends, as `client`, a request that succeeds when `owner` sends it. */
export function sendValidRequest(client: ApiClient, operation: Operation, owner: PopulatedUser) {
  const path = buildValidPath(operation, owner);
  return client.request(operation.method, path, buildValidBody(operation, owner));
}

/** Sends `body` as it is, without JSON encoding, and reads a JSON response. */
export async function sendRawBody(
  client: ApiClient,
  method: string,
  path: string,
  body: string | Uint8Array,
  headers: Record<string, string> = {},
) {
  const response = await fetch(`${client.baseUrl}${path}`, {
    method,
    headers: {
      Authorization: `Bearer ${client.token}`,
      'Content-Type': 'application/json',
      ...headers,
    },
    body,
  });
  return { status: response.status, body: await response.json() };
}
