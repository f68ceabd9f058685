import { runWithUserLock, updateUser, type User } from '../src/repositories/users.ts';
import { ApiClient, TEST_PASSWORD } from './ApiClient.ts';
import type { TestServer } from './startTestServer.ts';
import { queryRows } from './tableRows.ts';
import { waitUntil } from './waitUntil.ts';

export const NEW_PASSWORD = 'a brand new password';

export function requestSignIn(server: TestServer, email: string, password = TEST_PASSWORD) {
  return server.anonymousClient.post('/auth/signin', { email, password });
}

export async function signInOnOtherDevice(server: TestServer, email: string) {
  return new ApiClient(server.url, (await requestSignIn(server, email)).body.token);
}

/** Returns the code in the email that the request sends. */
export async function requestResetCode(server: TestServer, email: string): Promise<string> {
  await server.anonymousClient.post('/auth/password-reset', { email });
  return server.sentEmails.findLast(({ to }) => to === email).text.match(/\d{6}/)[0];
}

export function confirmReset(server: TestServer, email: string, code: string) {
  return server.anonymousClient.post('/auth/password-reset/confirm', {
    email,
    code,
    newPassword: NEW_PASSWORD,
  });
}

async function hasLockWaiter(server: TestServer): Promise<boolean> {
  const rows = await queryRows(
    server,
    "SELECT id FROM information_schema.processlist WHERE db = DATABASE() AND info LIKE '%FOR UPDATE'",
  );
  return rows.length > 0;
}

/** Commits `changes` to the user after the request has read the user and before it writes. */
export async function updateUserDuringRequest<Response>(
  server: TestServer,
  userId: string,
  changes: Partial<User>,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  const { response } = await runWithUserLock(server.pool, userId, async (transaction, user) => {
    const pendingRequest = { response: sendRequest() };
    await waitUntil(() => hasLockWaiter(server));
    await updateUser(transaction, { ...user, ...changes });
    return pendingRequest;
  });
  return response;
}
