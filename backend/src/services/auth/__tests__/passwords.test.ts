import { describe, expect, it } from 'vitest';
import {
  confirmReset,
  NEW_PASSWORD,
  requestResetCode,
  requestSignIn,
  signInOnOtherDevice,
  updateUserDuringRequest,
} from '../../../../test/accountFixtures.ts';
import { TEST_PASSWORD } from '../../../../test/ApiClient.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

function changePassword(user, currentPassword = TEST_PASSWORD) {
  return user.put('/account/password', { currentPassword, newPassword: NEW_PASSWORD });
}

describe('PUT /account/password', () => {
  it('replaces the password', async () => {
    const user = await server.createUser();

    await changePassword(user);

    expect((await requestSignIn(server, user.email, TEST_PASSWORD)).status).toBe(401);
    expect((await requestSignIn(server, user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('revokes only the other tokens of the user', async () => {
    const user = await server.createUser();
    const otherDevice = await signInOnOtherDevice(server, user.email);
    const otherUser = await server.createUser();

    await changePassword(user);

    expect((await otherDevice.get('/account')).status).toBe(401);
    expect((await user.get('/account')).status).toBe(200);
    expect((await otherUser.get('/account')).status).toBe(200);
  });

  it('returns 403 for a wrong current password and keeps the password', async () => {
    const user = await server.createUser();

    const { status, body } = await changePassword(user, 'wrong password');

    expect(status).toBe(403);
    expect(body.error.fieldErrors).toHaveProperty('currentPassword');
    expect((await requestSignIn(server, user.email, TEST_PASSWORD)).status).toBe(200);
  });

  it('invalidates a pending reset code', async () => {
    const user = await server.createUser();
    const code = await requestResetCode(server, user.email);

    await changePassword(user);

    expect((await confirmReset(server, user.email, code)).status).toBe(400);
  });

  it('refuses a current password that was reset during its verification', async () => {
    const user = await server.createUser();

    const { status } = await updateUserDuringRequest(server, user.id, { passwordHash: 'new' }, () =>
      changePassword(user),
    );

    expect(status).toBe(403);
  });
});
