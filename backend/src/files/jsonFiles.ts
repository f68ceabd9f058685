import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { createFileError } from './createFileError.ts';

async function readJsonValue(filePath: string): Promise<unknown> {
  try {
    // TextDecoder drops the byte order mark that Windows editors add.
    return JSON.parse(new TextDecoder().decode(await readFile(filePath)));
  } catch (error) {
    throw createFileError(filePath, 'UTF-8 JSON', error);
  }
}

export async function readJsonFile<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const result = schema.safeParse(await readJsonValue(filePath));
  if (!result.success) {
    throw new Error(`${filePath} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Returns the sorted paths of the JSON files in `directory` and its subdirectories. */
export async function listJsonFiles(directory: string): Promise<string[]> {
  const relativePaths = await readdir(directory, { recursive: true });
  return relativePaths
    .filter((relativePath) => relativePath.endsWith('.json'))
    .map((relativePath) => join(directory, relativePath))
    .sort();
}
