import { randomUUID } from 'node:crypto';
import { DEMO_CREDENTIALS, seedDemoAccount } from '../../backend/dev/demoAccount.ts';
import { ApiClient } from '../../backend/test/ApiClient.ts';
import type { TestServer } from '../../backend/test/startTestServer.ts';

export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

/** An account that has skipped onboarding and has no data. */
export async function createEmptyUser(server: TestServer): Promise<TestUser> {
  const user = await server.createUser();
  await user.post('/onboarding', {});
  return user;
}

/** A new copy of the demo account. The previous copy gives up the demo email. */
export async function createDemoUser(server: TestServer): Promise<TestUser> {
  const { email } = DEMO_CREDENTIALS;
  await server.pool.query('UPDATE users SET email = ? WHERE email = ?', [
    `${randomUUID()}@example.com`,
    email,
  ]);
  await seedDemoAccount(server.dependencies);
  const { body } = await server.anonymousClient.post('/auth/signin', DEMO_CREDENTIALS);
  return Object.assign(new ApiClient(server.url, body.token), { id: body.user.id, email });
}
