import { spawnSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import packageJson from '../../package.json' with { type: 'json' };
import { createTemporaryDirectory } from '../../test/createTemporaryDirectory.ts';

describe('the start script', () => {
  it('replaces its shell with the server, because npm forwards SIGTERM only to that process', async () => {
    const directory = await createTemporaryDirectory();
    await mkdir(join(directory, 'dist'));
    await writeFile(join(directory, 'dist/main.js'), 'console.log(String(process.pid));');

    const shell = spawnSync(packageJson.scripts.start, { cwd: directory, shell: true });

    expect(String(shell.stdout).split('\n')).toContain(String(shell.pid));
  });
});
