import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import {
  bundledCareerSchema,
  catalogReleaseSchema,
  type CatalogData,
} from '../../schemas/catalog.ts';
import { counselorRecordSchema, type CounselorRecord } from '../../schemas/counselors.ts';

export const CATALOG_DIRECTORY = fileURLToPath(new URL('../../../catalog', import.meta.url));

async function readDataFile<Data>(relativePath: string, schema: z.ZodType<Data>): Promise<Data> {
  const result = schema.safeParse(
    JSON.parse(await readFile(path.join(CATALOG_DIRECTORY, relativePath), 'utf8')),
  );
  if (!result.success)
    throw new Error(`catalog/${relativePath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

async function readDataDirectory<Data>(
  directoryName: string,
  schema: z.ZodType<Data>,
): Promise<Data[]> {
  const fileNames = await readdir(path.join(CATALOG_DIRECTORY, directoryName), { recursive: true });
  const records: Data[] = [];
  for (const fileName of fileNames.filter((name) => name.endsWith('.json')).sort()) {
    records.push(await readDataFile(path.join(directoryName, fileName), schema));
  }
  return records;
}

export async function readBundledCatalog(): Promise<CatalogData> {
  const careers = await readDataDirectory('careers', bundledCareerSchema);
  return {
    release: await readDataFile('release.json', catalogReleaseSchema),
    careers: careers.map((career) => ({
      ...career,
      isBundled: true,
      reportedTitles: [],
      jobTitles: [],
      stateSalaries: {},
    })),
  };
}

export function readBundledCounselors(): Promise<CounselorRecord[]> {
  return readDataDirectory('counselors', counselorRecordSchema);
}
