import { afterAll, beforeEach } from 'vitest';
import { startLoopbackModelServer } from './loopbackModelServer.ts';

/** One model server for the tests of a file, reset before each test. */
export async function useLoopbackModelServer() {
  const modelServer = await startLoopbackModelServer();
  beforeEach(() => modelServer.resetState());
  afterAll(() => modelServer.stop());
  return modelServer;
}
