import { describe, expect, it } from 'vitest';
import { requestSignIn, updateUserDuringRequest } from '../../../../test/accountFixtures.ts';
import { ApiClient, TEST_PASSWORD } from '../../../../test/ApiClient.ts';
import { selectUserRows } from '../../../../test/tableRows.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

function requestSignUp(email, password = TEST_PASSWORD) {
  return server.anonymousClient.post('/auth/signup', { email, password });
}

describe('POST /auth/signup', () => {
  it('returns a token for a new account that has not finished onboarding', async () => {
    const { status, body } = await requestSignUp('new@example.com');

    expect(status).toBe(201);
    expect(body.user).toMatchObject({
      email: 'new@example.com',
      displayName: null,
      onboardingDone: false,
      remainingMessageCount: 60,
    });
    expect((await new ApiClient(server.url, body.token).get('/account')).body).toEqual(body.user);
  });

  it('trims and lowercases the email', async () => {
    const { body } = await requestSignUp('  Mixed.Case+Tag@Example.COM ');

    expect(body.user.email).toBe('mixed.case+tag@example.com');
  });

  it('stores the password as a salted Argon2id hash', async () => {
    const [first] = await selectUserRows(server, 'users', (await server.createUser()).id);
    const [second] = await selectUserRows(server, 'users', (await server.createUser()).id);

    expect(first.password_hash).toMatch(/^\$argon2id\$/);
    expect(first.password_hash).not.toBe(second.password_hash);
  });

  it('returns 409 for an email that differs from a stored one only in letter case', async () => {
    const user = await server.createUser();

    const { status, body } = await requestSignUp(user.email.toUpperCase());

    expect(status).toBe(409);
    expect(body.error).toMatchObject({
      code: 'email_taken',
      fieldErrors: { email: 'An account with this email already exists.' },
    });
  });

  it('creates one account from concurrent requests with the same email', async () => {
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => requestSignUp('concurrent@example.com')),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  it('accepts an email with the punctuation that mail servers allow', async () => {
    const { status } = await requestSignUp("r&d=o'neil+jobs@example.com");

    expect(status).toBe(201);
  });

  it.each([
    '',
    'no-at-sign',
    'first.last@gmail',
    'two words@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('refuses the email %j', async (email) => {
    const { status, body } = await requestSignUp(email);

    expect(status).toBe(400);
    expect(body.error.fieldErrors).toEqual({ email: 'Enter a valid email address.' });
  });

  it.each([8, 128])('accepts a password of %i characters', async (length) => {
    const { status } = await requestSignUp(`length${length}@example.com`, 'p'.repeat(length));

    expect(status).toBe(201);
  });

  it.each([
    [7, 'Use at least 8 characters.'],
    [129, 'Use at most 128 characters.'],
  ])('refuses a password of %i characters', async (length, expectedMessage) => {
    const { body } = await requestSignUp('length@example.com', 'p'.repeat(length));

    expect(body.error.fieldErrors).toEqual({ password: expectedMessage });
  });
});

describe('POST /auth/signin', () => {
  it('accepts the email in any letter case and with spaces around it', async () => {
    const user = await server.createUser();

    const { body } = await requestSignIn(server, ` ${user.email.toUpperCase()} `);

    expect(body.user.id).toBe(user.id);
  });

  it('gives the same answer for an unknown email and a wrong password', async () => {
    const user = await server.createUser();

    const wrongPassword = await requestSignIn(server, user.email, 'wrong password');
    const unknownEmail = await requestSignIn(server, 'unknown@example.com');

    expect(wrongPassword.body.error.code).toBe('invalid_credentials');
    expect(unknownEmail).toMatchObject({ status: 401, body: wrongPassword.body });
  });

  it('treats spaces around a password as part of it', async () => {
    await requestSignUp('spaces@example.com', ` ${TEST_PASSWORD} `);

    expect((await requestSignIn(server, 'spaces@example.com', TEST_PASSWORD)).status).toBe(401);
  });

  it('accepts an accent that another keyboard encodes as a combining mark', async () => {
    await requestSignUp('accent@example.com', 'caf\u00e9 au lait');

    const { status } = await requestSignIn(server, 'accent@example.com', 'cafe\u0301 au lait');

    expect(status).toBe(200);
  });

  it('refuses a password that was replaced during its verification', async () => {
    const user = await server.createUser();

    const { status } = await updateUserDuringRequest(server, user.id, { passwordHash: 'new' }, () =>
      requestSignIn(server, user.email),
    );

    expect(status).toBe(401);
  });
});
