import { hash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { signInOnOtherDevice } from '../../../../test/accountFixtures.ts';
import { selectUserRows } from '../../../../test/tableRows.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { DAY_MS } from '../../../domain/clock.ts';

const server = useTestServer();

describe('a bearer token', () => {
  it('is stored only as its SHA-256 hash', async () => {
    const user = await server.createUser();

    expect(await selectUserRows(server, 'sessions', user.id)).toEqual([
      {
        token_hash: hash('sha256', user.token, 'buffer'),
        user_id: user.id,
        expires_at: expect.any(Date),
      },
    ]);
  });

  it('expires after 90 days without use', async () => {
    const user = await server.createUser();

    server.clock.advanceTime(90 * DAY_MS);

    expect((await user.get('/account')).status).toBe(401);
  });

  it('lasts 90 days from its latest use', async () => {
    const user = await server.createUser();
    server.clock.advanceTime(89 * DAY_MS);
    await user.get('/account');

    server.clock.advanceTime(89 * DAY_MS);

    expect((await user.get('/account')).status).toBe(200);
  });

  it('is revoked by a 21st sign-in when it is the least recently used', async () => {
    const activeDevice = await server.createUser();
    const idleDevice = await signInOnOtherDevice(server, activeDevice.email);
    server.clock.advanceTime(DAY_MS);
    await activeDevice.get('/account');

    for (let count = 0; count < 19; count++) await signInOnOtherDevice(server, activeDevice.email);

    expect(await selectUserRows(server, 'sessions', activeDevice.id)).toHaveLength(20);
    expect((await idleDevice.get('/account')).status).toBe(401);
  });
});

describe('POST /auth/signout', () => {
  it('revokes only the token of the request', async () => {
    const user = await server.createUser();
    const otherDevice = await signInOnOtherDevice(server, user.email);

    await user.post('/auth/signout');

    expect((await user.get('/account')).status).toBe(401);
    expect((await otherDevice.get('/account')).status).toBe(200);
  });
});
