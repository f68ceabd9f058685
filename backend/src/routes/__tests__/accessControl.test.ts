import { beforeAll, describe, expect, it } from 'vitest';
import { signInOnOtherDevice } from '../../../test/accountFixtures.ts';
import { ApiClient } from '../../../test/ApiClient.ts';
import { listOperationCases, sendValidRequest } from '../../../test/apiOperations.ts';
import { createPopulatedUser } from '../../../test/createPopulatedUser.ts';
import { selectAllUserRows } from '../../../test/tableRows.ts';
import { useTestServer } from '../../../test/useTestServer.ts';

/** Ids of careers and counselors belong to no user. Every other id counts as user-owned. */
const CATALOG_PATH_PATTERN = /^\/(careers|saved-careers|counselors)\/\{\w+\}$/;
const CATALOG_FIELD_PATTERN = /^(career|counselor)Ids?$/;

const server = useTestServer();
let owner;
let signedOutDevice;

beforeAll(async () => {
  owner = await createPopulatedUser(server);
  signedOutDevice = await signInOnOtherDevice(server, owner.email);
  await signedOutDevice.post('/auth/signout');
});

function hasUserOwnedId({ path, bodyFieldNames }) {
  return (
    (path.includes('{') && !CATALOG_PATH_PATTERN.test(path)) ||
    bodyFieldNames.some((name) => /Ids?$/.test(name) && !CATALOG_FIELD_PATTERN.test(name))
  );
}

describe('without a valid token', () => {
  it('only health checks, sign-up, sign-in and password reset are available', () => {
    expect(listOperationCases(({ isPublic }) => isPublic).map(([name]) => name)).toEqual([
      'GET /health',
      'GET /ready',
      'POST /auth/signup',
      'POST /auth/signin',
      'POST /auth/password-reset',
      'POST /auth/password-reset/confirm',
    ]);
  });

  it.each(listOperationCases(({ isPublic }) => !isPublic))(
    '%s returns 401 for a missing, unknown or revoked token',
    async (_name, operation) => {
      const clients = [
        server.anonymousClient,
        new ApiClient(server.url, 'unknown'),
        signedOutDevice,
      ];

      for (const client of clients) {
        expect(await sendValidRequest(client, operation, owner)).toMatchObject({
          status: 401,
          body: { error: { code: 'unauthorized' } },
        });
      }
    },
  );
});

describe('for another user', () => {
  it.each(listOperationCases(hasUserOwnedId))(
    '%s returns 404 and changes no row of the owner',
    async (_name, operation) => {
      const expectedRows = await selectAllUserRows(server, owner.id);

      const { status } = await sendValidRequest(await server.createUser(), operation, owner);

      expect(status).toBe(404);
      expect(await selectAllUserRows(server, owner.id)).toEqual(expectedRows);
    },
  );

  it.each(listOperationCases((operation) => !operation.isPublic && !hasUserOwnedId(operation)))(
    '%s neither returns nor changes a row of the owner',
    async (_name, operation) => {
      const { id, email, conversationId, messageId, factId, planId } = owner;
      const ownerPattern = new RegExp(
        [id, email, conversationId, messageId, factId, planId].join('|'),
      );
      const expectedRows = await selectAllUserRows(server, owner.id);

      const { status, body } = await sendValidRequest(await server.createUser(), operation, owner);

      expect(status).toBe(operation.successStatus);
      expect(JSON.stringify(body ?? null)).not.toMatch(ownerPattern);
      expect(await selectAllUserRows(server, owner.id)).toEqual(expectedRows);
    },
  );
});
