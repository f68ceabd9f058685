import { writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory.ts';
import { readManifest } from '../manifest.ts';
import { buildManifest } from './sourceFiles.ts';

async function writeManifestText(text) {
  const manifestPath = join(await createTemporaryDirectory(), 'manifest.json');
  await writeFile(manifestPath, text);
  return manifestPath;
}

function writeManifest(sectionName, overrides) {
  const manifest = buildManifest();
  Object.assign(manifest[sectionName], overrides);
  return writeManifestText(JSON.stringify(manifest));
}

describe('readManifest', () => {
  it('resolves paths against the directory of the manifest', async () => {
    const manifestPath = await writeManifest('crosswalk', { file: 'bls/codes.xlsx' });

    const manifest = await readManifest(manifestPath);

    expect(manifest.crosswalk.file).toBe(join(dirname(manifestPath), 'bls', 'codes.xlsx'));
  });

  it.each(['2026-36', '2026–36', '2026 - 2036'])(
    'parses the projection period %s',
    async (period) => {
      const manifest = await readManifest(await writeManifest('projections', { period }));

      expect(manifest.projections.period).toEqual({ startYear: 2026, endYear: 2036 });
    },
  );

  it('accepts a byte order mark', async () => {
    const manifestPath = await writeManifestText(`\uFEFF${JSON.stringify(buildManifest())}`);

    const manifest = await readManifest(manifestPath);

    expect(manifest.onet.release).toBe('31.0');
  });

  it.each([
    ['a missing key', 'wages', { nationalFile: undefined }, 'wages.nationalFile'],
    ['a misspelled optional key', 'wages', { statefile: 'state.xlsx' }, '"statefile"'],
    ['a date in another format', 'wages', { releaseDate: '05/06/2026' }, 'wages.releaseDate'],
    ['a period that is no range', 'projections', { period: '2025' }, 'projections.period'],
    ['a reversed period', 'projections', { period: '2035-25' }, 'projections.period'],
  ])('names %s', async (_, sectionName, overrides, expectedText) => {
    const manifestPath = await writeManifest(sectionName, overrides);

    await expect(readManifest(manifestPath)).rejects.toThrow(expectedText);
  });

  it('names a manifest that is not JSON', async () => {
    const manifestPath = await writeManifestText('onet: 31.0');

    await expect(readManifest(manifestPath)).rejects.toThrow(
      `${manifestPath} cannot be read as UTF-8 JSON`,
    );
  });

  it('names a manifest that does not exist', async () => {
    const manifestPath = join(await createTemporaryDirectory(), 'missing.json');

    await expect(readManifest(manifestPath)).rejects.toThrow(`${manifestPath} does not exist`);
  });
});
