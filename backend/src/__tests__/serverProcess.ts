import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { ApiClient, signUpUser } from '../../test/ApiClient.ts';
import { Barrier } from '../../test/FakeModelClient.ts';
import { createCompletionFrames, respondWithStream } from '../../test/loopbackModelServer.ts';
import { useLoopbackModelServer } from '../../test/useLoopbackModelServer.ts';
import { useTestDatabase } from '../../test/useTestDatabase.ts';
import { waitUntil } from '../../test/waitUntil.ts';

/** Starting a process takes several seconds on a loaded machine. */
export const PROCESS_TEST_OPTIONS = { timeout: 120_000 };

export const BACKEND_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a TypeScript entry with only `environment`, and kills it at the end of the current test. */
export function spawnEntry(entryPath: string, environment: object) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: BACKEND_DIRECTORY,
    env: environment,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const exitCode = once(child, 'close').then(([code]) => code);

  async function killProcess() {
    child.kill('SIGKILL');
    await exitCode;
  }
  onTestFinished(killProcess);

  return {
    exitCode,
    killProcess,
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    getOutput: () => output,
    waitForOutput: (pattern: RegExp) =>
      waitUntil(() => {
        const match = pattern.exec(output);
        if (!match && child.stdout.closed) throw new Error(`The process exited:\n${output}`);
        return match;
      }),
  };
}

/** One database and one model server for a file whose tests start processes of src/main.ts. */
export async function useServerProcesses() {
  const { databaseConfig, pool } = useTestDatabase();
  const modelServer = await useLoopbackModelServer();
  const environment = {
    ...databaseConfig,
    MODEL_BASE_URL: modelServer.baseUrl,
    MODEL_NAME: 'test-model',
    HOST: '127.0.0.1',
    PORT: '0',
  };

  async function startInstance(overrides: NodeJS.ProcessEnv = {}) {
    const instance = spawnEntry('src/main.ts', { ...environment, ...overrides });
    const port = Number((await instance.waitForOutput(/"port":(\d+),/))[1]);
    const url = `http://127.0.0.1:${port}`;
    return {
      ...instance,
      port,
      createUser: () => signUpUser(url),
      createClient: (token?: string) => new ApiClient(url, token),
    };
  }

  /** Stalls replies after their text and before `finish_reason`. */
  function stallReplies() {
    const barrier = new Barrier();
    modelServer.replyResponder = respondWithStream(
      createCompletionFrames().toSpliced(-2, 0, barrier),
    );
    return barrier;
  }

  async function expireHeartbeats(conversationId: string) {
    await pool.query(
      `UPDATE messages SET heartbeat_at = heartbeat_at - INTERVAL 31 SECOND
       WHERE conversation_id = ?`,
      [conversationId],
    );
  }

  return {
    databaseConfig,
    pool,
    modelServer,
    environment,
    startInstance,
    stallReplies,
    expireHeartbeats,
  };
}
