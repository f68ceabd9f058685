import { describe, expect, it } from 'vitest';
import {
  confirmReset,
  requestResetCode,
  requestSignIn,
  updateUserDuringRequest,
} from '../../../../test/accountFixtures.ts';
import { TEST_PASSWORD } from '../../../../test/ApiClient.ts';
import { NURSE_ID } from '../../../../test/catalogFixtures.ts';
import { addFact, createJobFact, OHIO_FACT } from '../../../../test/memoryFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

function changeEmail(user, email) {
  return user.patch('/account', { email, currentPassword: TEST_PASSWORD });
}

describe('GET /account', () => {
  it('derives the region, career and specialist from the facts', async () => {
    const user = await server.createUser();
    await addFact(user, OHIO_FACT);
    await addFact(user, createJobFact('RN'));

    expect((await user.get('/account')).body).toMatchObject({
      region: 'US-OH',
      currentCareer: { id: NURSE_ID },
      specialistCounselorId: 'healthcare',
    });
  });

  it('has no career or specialist for a job title outside the catalog', async () => {
    const user = await server.createUser();
    await addFact(user, createJobFact('Zorblax'));

    expect((await user.get('/account')).body).toMatchObject({
      currentCareer: null,
      specialistCounselorId: null,
    });
  });
});

describe('PATCH /account', () => {
  it('stores a trimmed display name without a password', async () => {
    const user = await server.createUser();

    await user.patch('/account', { displayName: '  Zoë 🥾 ', email: user.email });

    expect((await user.get('/account')).body.displayName).toBe('Zoë 🥾');
  });

  it('removes the display name for null', async () => {
    const user = await server.createUser();
    await user.patch('/account', { displayName: 'Zoë' });

    expect((await user.patch('/account', { displayName: null })).body.displayName).toBeNull();
  });

  it('moves sign-in to the new email', async () => {
    const user = await server.createUser();

    await changeEmail(user, ' Changed@Example.com');

    expect((await requestSignIn(server, user.email)).status).toBe(401);
    expect((await requestSignIn(server, 'changed@example.com')).body.user.id).toBe(user.id);
  });

  it.each([undefined, 'wrong password'])(
    'returns 403 and changes nothing for a new email with the password %j',
    async (currentPassword) => {
      const user = await server.createUser();
      const changes = { email: 'refused@example.com', displayName: 'Zoë', currentPassword };

      const { status } = await user.patch('/account', changes);

      expect(status).toBe(403);
      expect((await user.get('/account')).body).toMatchObject({
        email: user.email,
        displayName: null,
      });
    },
  );

  it('returns email_taken for the email of another account', async () => {
    const user = await server.createUser();
    const otherUser = await server.createUser();

    expect((await changeEmail(user, otherUser.email)).body.error.code).toBe('email_taken');
  });

  it('invalidates a reset code that was sent to the old email', async () => {
    const user = await server.createUser();
    const code = await requestResetCode(server, user.email);

    await changeEmail(user, 'moved@example.com');

    expect((await confirmReset(server, 'moved@example.com', code)).status).toBe(400);
  });

  it('refuses a new email when the password was reset during its verification', async () => {
    const user = await server.createUser();

    const { status } = await updateUserDuringRequest(server, user.id, { passwordHash: 'new' }, () =>
      changeEmail(user, 'late@example.com'),
    );

    expect(status).toBe(403);
  });
});
