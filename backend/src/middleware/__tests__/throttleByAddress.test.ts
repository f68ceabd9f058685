import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '../../../test/useTestServer.ts';

function useThrottledServer(proxyHopCount) {
  const server = useTestServer({
    config: { AUTH_MAX_REQUESTS_PER_WINDOW: 1, TRUST_PROXY_HOPS: proxyHopCount },
  });
  beforeEach(async () => {
    await server.pool.query('DELETE FROM rate_limits');
  });
  return server;
}

async function isSignInThrottled(server, forwardedAddress) {
  const response = await fetch(`${server.url}/auth/signin`, {
    method: 'POST',
    headers: { 'X-Forwarded-For': forwardedAddress },
  });
  return (await response.json()).error.code === 'too_many_requests';
}

describe('throttleByAddress without a proxy', () => {
  const server = useThrottledServer(0);

  it.each([
    '/auth/signup',
    '/auth/signin',
    '/AUTH/SignIn',
    '/auth/password-reset',
    '/auth/password-reset/confirm',
  ])('returns 429 for %s once the address has used its requests', async (path) => {
    await server.createUser();

    const { status, headers } = await server.anonymousClient.post(path, {});

    expect(status).toBe(429);
    expect(headers.get('Retry-After')).toMatch(/^\d+$/);
  });

  it('lets a signed-in user at a throttled address sign out', async () => {
    const user = await server.createUser();

    expect((await user.post('/auth/signout')).status).toBe(204);
  });

  it('ignores X-Forwarded-For', async () => {
    expect(await isSignInThrottled(server, '192.0.2.1')).toBe(false);
    expect(await isSignInThrottled(server, '192.0.2.2')).toBe(true);
  });
});

describe('throttleByAddress behind one proxy', () => {
  const server = useThrottledServer(1);

  it.each([
    ['192.0.2.1', '192.0.2.2'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
    ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ])('counts %s and %s separately', async (firstAddress, secondAddress) => {
    expect(await isSignInThrottled(server, firstAddress)).toBe(false);
    expect(await isSignInThrottled(server, secondAddress)).toBe(false);
  });

  it.each([
    ['192.0.2.1:50001', '192.0.2.1:50002'],
    ['192.0.2.1', '::ffff:192.0.2.1'],
    ['192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1'],
    ['[2001:db8::1]:50001', '2001:db8::1'],
    ['2001:db8:0:1::1', '2001:db8:0:1:a:b:c:d'],
    ['unknown', 'unknown'],
  ])('counts %s and %s as one client', async (firstAddress, secondAddress) => {
    expect(await isSignInThrottled(server, firstAddress)).toBe(false);
    expect(await isSignInThrottled(server, secondAddress)).toBe(true);
  });
});
