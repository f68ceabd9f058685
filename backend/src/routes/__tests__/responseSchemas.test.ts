import { describe, expect, it } from 'vitest';
import { listOperationCases, OPERATIONS, sendValidRequest } from '../../../test/apiOperations.ts';
import { createPopulatedUser } from '../../../test/createPopulatedUser.ts';
import { OHIO_FACT, sendWithFacts } from '../../../test/memoryFixtures.ts';
import { useTestServer } from '../../../test/useTestServer.ts';
import { errorResponseSchema } from '../../schemas/errors.ts';
import { replyEventSchema } from '../../schemas/replyEvents.ts';
import { routes } from '../index.ts';

const server = useTestServer();

const definitionsByName = new Map(
  routes.map(({ definition }) => [
    `${definition.method.toUpperCase()} ${definition.path.replace(/:(\w+)/g, '{$1}')}`,
    definition,
  ]),
);

/** Parsing removes undeclared fields, so equality also shows that the value has none. */
function expectConformance(schema, value) {
  expect(schema?.parse(value)).toEqual(value);
}

describe('openapi.json', () => {
  it('lists exactly the routes that the server mounts', () => {
    expect(new Set(OPERATIONS.map(({ name }) => name))).toEqual(new Set(definitionsByName.keys()));
  });

  it.each(listOperationCases(() => true))(
    'describes the response of %s',
    async (name, operation) => {
      const user = await createPopulatedUser(server);

      const { status, body } = await sendValidRequest(user, operation, user);

      expect(status).toBe(operation.successStatus);
      expectConformance(definitionsByName.get(name).response, body);
    },
  );

  it('describes every type of reply event', async () => {
    const user = await createPopulatedUser(server);
    const completedTurn = await sendWithFacts(server, user, 'I live in Ohio', [OHIO_FACT]);
    server.model.failReplies();
    const failedTurn = await user.sendInNewConversation('Hello');

    const events = [...completedTurn.events, ...failedTurn.events];

    expect(new Set(events.map(({ type }) => type)).size).toBe(replyEventSchema.options.length);
    expectConformance(replyEventSchema.array(), events);
  });

  it.each(['/unknown', '/careers?limit=0'])('describes the error of GET %s', async (path) => {
    const { body } = await (await server.createUser()).get(path);

    expectConformance(errorResponseSchema, body);
  });
});

describe('a JSON response', () => {
  it('forbids caching and content sniffing', async () => {
    const { headers } = await (await server.createUser()).get('/memory');

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/json; charset=utf-8',
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });
});
