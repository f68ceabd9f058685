import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { useLoopbackModelServer } from '../../../test/useLoopbackModelServer.ts';

const MAIN_PATH = fileURLToPath(new URL('../main.ts', import.meta.url));

const modelServer = await useLoopbackModelServer();

function runEvaluation(env) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', MAIN_PATH], { env });
}

describe('eval:model', () => {
  it('prints the total and exits with 1 when the configured model fails a scenario', async () => {
    await expect(
      runEvaluation({ MODEL_BASE_URL: modelServer.baseUrl, MODEL_NAME: 'canned' }),
    ).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringMatching(/PASS {2}not a crisis.*\d+ of 38 scenarios passed\n$/s),
    });
  });

  it('names the missing variables when no model is configured', async () => {
    await expect(runEvaluation({})).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('MODEL_BASE_URL: is required'),
    });
  });
});
