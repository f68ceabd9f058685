import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { z } from 'zod';
import { listJsonFiles, readJsonFile } from '../../files/jsonFiles.ts';
import {
  bundledCareerSchema,
  catalogReleaseSchema,
  type CatalogData,
} from '../../schemas/catalog.ts';
import { counselorRecordSchema, type CounselorRecord } from '../../schemas/counselors.ts';

export const CATALOG_DIRECTORY = fileURLToPath(new URL('../../../catalog', import.meta.url));

async function readDataDirectory<Data>(
  directoryName: string,
  schema: z.ZodType<Data>,
): Promise<Data[]> {
  const records: Data[] = [];
  for (const filePath of await listJsonFiles(path.join(CATALOG_DIRECTORY, directoryName))) {
    records.push(await readJsonFile(filePath, schema));
  }
  return records;
}

export async function readBundledCatalog(): Promise<CatalogData> {
  const careers = await readDataDirectory('careers', bundledCareerSchema);
  return {
    release: await readJsonFile(path.join(CATALOG_DIRECTORY, 'release.json'), catalogReleaseSchema),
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
