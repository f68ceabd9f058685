import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  confirmReset,
  NEW_PASSWORD,
  requestResetCode,
  requestSignIn,
} from '../../../../test/accountFixtures.ts';
import { TEST_PASSWORD } from '../../../../test/ApiClient.ts';
import { queryRows } from '../../../../test/tableRows.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { MINUTE_MS } from '../../../domain/clock.ts';

const server = useTestServer();

afterEach(() => vi.useRealTimers());

function failSignIns(email, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => requestSignIn(server, email, 'wrong password')),
  );
}

describe('password attempts per account', () => {
  it('verifies 10 of 14 concurrent attempts', async () => {
    const user = await server.createUser();

    const statuses = (await failSignIns(user.email, 14)).map(({ status }) => status);

    expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
  });

  it('refuses the right password after 10 failures, with Retry-After', async () => {
    const user = await server.createUser();
    await failSignIns(user.email, 10);

    const { body, headers } = await requestSignIn(server, user.email.toUpperCase());

    expect(body.error.code).toBe('too_many_requests');
    expect(headers.get('Retry-After')).toMatch(/^\d+$/);
  });

  it('throttles an unknown email like a known one', async () => {
    await failSignIns('unknown@example.com', 10);

    expect((await requestSignIn(server, 'unknown@example.com')).status).toBe(429);
  });

  it('leaves other accounts able to sign in', async () => {
    const otherUser = await server.createUser();
    await failSignIns((await server.createUser()).email, 11);

    expect((await requestSignIn(server, otherUser.email)).status).toBe(200);
  });

  it('allows sign-in again after 15 minutes', async () => {
    const user = await server.createUser();
    await failSignIns(user.email, 11);

    // The limiter reads the system time, not the server's Clock.
    vi.setSystemTime(Date.now() + 15 * MINUTE_MS);

    expect((await requestSignIn(server, user.email)).status).toBe(200);
  });

  it('restarts the count at a successful sign-in', async () => {
    const user = await server.createUser();
    await failSignIns(user.email, 9);
    await requestSignIn(server, user.email);
    await failSignIns(user.email, 9);

    expect((await requestSignIn(server, user.email)).status).toBe(200);
  });

  it('restarts the count at a password reset', async () => {
    const user = await server.createUser();
    await failSignIns(user.email, 11);

    await confirmReset(server, user.email, await requestResetCode(server, user.email));

    expect((await requestSignIn(server, user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('also counts wrong current passwords of a signed-in user', async () => {
    const user = await server.createUser();
    const changePassword = (currentPassword) =>
      user.put('/account/password', { currentPassword, newPassword: NEW_PASSWORD });
    await Promise.all(Array.from({ length: 10 }, () => changePassword('wrong password')));

    expect((await changePassword(TEST_PASSWORD)).status).toBe(429);
  });

  it('stores emails and addresses only as hashes', async () => {
    await failSignIns('hashed@example.com', 1);

    const keys = (await queryRows(server, 'SELECT * FROM rate_limits')).map(({ key }) => key);

    expect(keys.join(' ')).toMatch(/^(\w+:[0-9a-f]{64} ?)+$/);
  });
});

describe('reset requests per account', () => {
  it('sends at most 5 emails an hour', async () => {
    const { email } = await server.createUser();

    const responses = await Promise.all(
      Array.from({ length: 6 }, () =>
        server.anonymousClient.post('/auth/password-reset', { email }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
    expect(server.sentEmails.filter(({ to }) => to === email)).toHaveLength(5);
  });
});
