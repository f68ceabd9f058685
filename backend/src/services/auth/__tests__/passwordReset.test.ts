import { describe, expect, it, vi } from 'vitest';
import {
  confirmReset,
  NEW_PASSWORD,
  requestResetCode,
  requestSignIn,
  updateUserDuringRequest,
} from '../../../../test/accountFixtures.ts';
import { ApiClient } from '../../../../test/ApiClient.ts';
import { selectUserRows } from '../../../../test/tableRows.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { MINUTE_MS } from '../../../domain/clock.ts';

const server = useTestServer();

function requestReset(email) {
  return server.anonymousClient.post('/auth/password-reset', { email });
}

async function createUserWithCode() {
  const user = await server.createUser();
  return { user, email: user.email, code: await requestResetCode(server, user.email) };
}

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

describe('POST /auth/password-reset', () => {
  it('returns 204 for an unknown email and sends nothing', async () => {
    const { status } = await requestReset('unknown@example.com');

    expect(status).toBe(204);
    expect(server.sentEmails.map(({ to }) => to)).not.toContain('unknown@example.com');
  });

  it('stores the code as an Argon2id hash', async () => {
    const { user } = await createUserWithCode();

    const [row] = await selectUserRows(server, 'password_reset_codes', user.id);

    expect(row.code_hash).toMatch(/^\$argon2id\$/);
  });

  it('sends no code to an address that the account gave up during the request', async () => {
    const user = await server.createUser();

    await updateUserDuringRequest(server, user.id, { email: 'moved@example.com' }, () =>
      requestReset(user.email),
    );

    expect(server.sentEmails.map(({ to }) => to)).not.toContain(user.email);
  });

  it('returns 204 and logs the failure when the mail server refuses the email', async () => {
    const user = await server.createUser();
    vi.spyOn(server.dependencies.mailer, 'sendEmail').mockRejectedValueOnce(new Error('550'));

    const { status } = await requestReset(user.email);

    expect(status).toBe(204);
    expect(server.logLines.join('')).toContain('Sending the reset code failed');
  });

  describe('without a mail server', () => {
    const serverWithoutMailer = useTestServer({ mailer: null });

    it('returns password_reset_unavailable', async () => {
      const { body } = await serverWithoutMailer.anonymousClient.post('/auth/password-reset', {
        email: 'any@example.com',
      });

      expect(body.error.code).toBe('password_reset_unavailable');
    });
  });
});

describe('POST /auth/password-reset/confirm', () => {
  it('replaces the password', async () => {
    const { email, code } = await createUserWithCode();

    await confirmReset(server, email, code);

    expect((await requestSignIn(server, email)).status).toBe(401);
    expect((await requestSignIn(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  it('returns a new token and revokes the earlier ones', async () => {
    const { user, email, code } = await createUserWithCode();

    const { body } = await confirmReset(server, email, code);

    expect((await new ApiClient(server.url, body.token).get('/account')).status).toBe(200);
    expect((await user.get('/account')).status).toBe(401);
  });

  it.each([' ', '-'])('accepts a code whose halves are separated by %j', async (separator) => {
    const { email, code } = await createUserWithCode();

    const typedCode = ` ${code.slice(0, 3)}${separator}${code.slice(3)} `;

    expect((await confirmReset(server, email, typedCode)).status).toBe(200);
  });

  it('accepts a code once, also from concurrent requests', async () => {
    const { email, code } = await createUserWithCode();

    const responses = await Promise.all([1, 2, 3].map(() => confirmReset(server, email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    { minutes: 14, expectedStatus: 200 },
    { minutes: 15, expectedStatus: 400 },
  ])('returns $expectedStatus after $minutes minutes', async ({ minutes, expectedStatus }) => {
    const { email, code } = await createUserWithCode();

    server.clock.advanceTime(minutes * MINUTE_MS);

    expect((await confirmReset(server, email, code)).status).toBe(expectedStatus);
  });

  it.each([
    { attemptCount: 4, expectedStatus: 200 },
    { attemptCount: 5, expectedStatus: 400 },
  ])(
    'returns $expectedStatus for the right code after $attemptCount concurrent wrong ones',
    async ({ attemptCount, expectedStatus }) => {
      const { email, code } = await createUserWithCode();

      await Promise.all(
        Array.from({ length: attemptCount }, () => confirmReset(server, email, getWrongCode(code))),
      );

      expect((await confirmReset(server, email, code)).status).toBe(expectedStatus);
    },
  );

  it('accepts a new code after the attempts on the previous one are used up', async () => {
    const { email, code } = await createUserWithCode();
    for (let count = 0; count < 5; count++) await confirmReset(server, email, getWrongCode(code));

    const newCode = await requestResetCode(server, email);

    expect((await confirmReset(server, email, newCode)).status).toBe(200);
  });

  it('refuses the code of another account', async () => {
    const { code } = await createUserWithCode();
    const otherUser = await server.createUser();

    expect((await confirmReset(server, otherUser.email, code)).status).toBe(400);
  });

  it('gives the same answer for an unknown email and a wrong code', async () => {
    const { email, code } = await createUserWithCode();

    const wrongCode = await confirmReset(server, email, getWrongCode(code));
    const unknownEmail = await confirmReset(server, 'unknown@example.com', code);

    expect(wrongCode.body.error.code).toBe('invalid_reset_code');
    expect(unknownEmail.body).toEqual(wrongCode.body);
  });
});
