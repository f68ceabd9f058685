import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory.ts';
import { bundledCareerSchema } from '../../schemas/catalog.ts';
import { writeBundledFigures } from '../writeBundledFigures.ts';
import { buildBundledText } from './bundledText.ts';
import { writeJson } from './files.ts';
import { buildTables, importTables } from './sourceFiles.ts';

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function createCatalogs(careerFile = buildBundledText()) {
  const directory = await createTemporaryDirectory();
  const careerPath = await writeJson(
    join(directory, 'careers/arts_media/builder.json'),
    careerFile,
  );
  return { directory, careerPath, publishedCatalog: await importTables(buildTables()) };
}

describe('writeBundledFigures', () => {
  it.each([
    ['adds figures to a new career file', undefined],
    ['replaces the figures of a career file', { growthPercent: 99 }],
  ])('%s', async (_, figures) => {
    const { directory, careerPath, publishedCatalog } = await createCatalogs(
      buildBundledText({ figures }),
    );

    await writeBundledFigures(directory, publishedCatalog);

    expect(bundledCareerSchema.parse(await readJson(careerPath))).toEqual(
      buildBundledText({ figures: publishedCatalog.careers[0].figures }),
    );
  });

  it('writes release.json', async () => {
    const { directory, publishedCatalog } = await createCatalogs();

    await writeBundledFigures(directory, publishedCatalog);

    expect(await readJson(join(directory, 'release.json'))).toEqual(publishedCatalog.release);
  });

  it('writes nothing when the import lacks one bundled career', async () => {
    const { directory, careerPath, publishedCatalog } = await createCatalogs();
    await writeJson(
      join(directory, 'careers/arts_media/tailor.json'),
      buildBundledText({ id: '51-6901.00' }),
    );

    await expect(writeBundledFigures(directory, publishedCatalog)).rejects.toThrow(
      'tailor.json: the workbooks have no complete career 51-6901.00',
    );
    expect(await readJson(careerPath)).toEqual(buildBundledText());
  });
});
