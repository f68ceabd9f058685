import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { listJsonFiles, readJsonFile } from '../files/jsonFiles.ts';
import { bundledCareerSchema, type CatalogData } from '../schemas/catalog.ts';

/** The file of a newly written career has no figures yet. */
const careerFileSchema = bundledCareerSchema.extend({ figures: z.unknown().optional() });

function writeJsonFile(filePath: string, value: object): Promise<void> {
  return writeFile(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

/**
 * Rewrites release.json and the figures of every career file, and returns the career count.
 * Nothing is written unless every file is valid and has a published career.
 */
export async function writeBundledFigures(
  catalogDirectory: string,
  publishedCatalog: CatalogData,
): Promise<number> {
  const figuresById = new Map(publishedCatalog.careers.map(({ id, figures }) => [id, figures]));
  const careersByPath = new Map<string, object>();
  for (const filePath of await listJsonFiles(join(catalogDirectory, 'careers'))) {
    const career = await readJsonFile(filePath, careerFileSchema);
    const figures = figuresById.get(career.id);
    if (!figures)
      throw new Error(`${filePath}: the workbooks have no complete career ${career.id}`);
    careersByPath.set(filePath, { ...career, figures });
  }

  for (const [filePath, career] of careersByPath) await writeJsonFile(filePath, career);
  await writeJsonFile(join(catalogDirectory, 'release.json'), publishedCatalog.release);
  return careersByPath.size;
}
