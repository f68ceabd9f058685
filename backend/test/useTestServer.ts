import { afterAll, beforeAll, beforeEach } from 'vitest';
import { FakeClock } from './FakeClock.ts';
import { FakeModelClient } from './FakeModelClient.ts';
import { startTestServer, type TestServer, type TestServerOptions } from './startTestServer.ts';

/** One server for the tests of a file or suite. The fake model is reset before each test. */
export function useTestServer(options: Partial<TestServerOptions> = {}) {
  const fakes = { model: new FakeModelClient(), clock: new FakeClock() };
  const server = fakes as typeof fakes & TestServer;

  beforeAll(async () => {
    Object.assign(
      server,
      await startTestServer({ modelClient: fakes.model, clock: fakes.clock, ...options }),
    );
  });
  beforeEach(() => fakes.model.resetState());
  afterAll(() => server.stop());
  return server;
}
