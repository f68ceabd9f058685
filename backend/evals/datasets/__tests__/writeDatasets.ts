import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes JSON Lines files to a temporary directory and returns its path. */
export async function writeDatasets(rowsByFileName: Record<string, object[]>) {
  const directory = await mkdtemp(path.join(tmpdir(), 'metier-datasets-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [fileName, rows] of Object.entries(rowsByFileName)) {
    const lines = rows.map((row) => `${JSON.stringify(row)}\n`);
    await writeFile(path.join(directory, fileName), lines.join(''));
  }
  return directory;
}
