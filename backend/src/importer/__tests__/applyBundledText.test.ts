import { describe, expect, it } from 'vitest';
import { applyBundledText } from '../applyBundledText.ts';
import { buildBundledText } from './bundledText.ts';
import { buildTables, importTables, RIGGER, STUNT_RIGGER } from './sourceFiles.ts';

function buildBundledCareer(overrides = {}) {
  return {
    ...buildBundledText(overrides),
    isBundled: true,
    figures: { growthPercent: 99 },
    reportedTitles: [],
    jobTitles: [],
    stateSalaries: {},
  };
}

async function importCareers() {
  return (await importTables(buildTables([RIGGER, STUNT_RIGGER]))).careers;
}

describe('applyBundledText', () => {
  it('keeps the text of a bundled career', async () => {
    const [career] = applyBundledText(await importCareers(), [buildBundledCareer()]);

    expect(career).toMatchObject({ ...buildBundledText(), isBundled: true });
  });

  it('takes figures, job titles and state salaries from the import', async () => {
    const publishedCareers = await importCareers();

    const [career] = applyBundledText(publishedCareers, [buildBundledCareer()]);

    const { figures, reportedTitles, jobTitles, stateSalaries } = publishedCareers[0];
    expect(career).toMatchObject({ figures, reportedTitles, jobTitles, stateSalaries });
  });

  it('leaves a career that is not bundled unchanged', async () => {
    const publishedCareers = await importCareers();

    const careers = applyBundledText(publishedCareers, [buildBundledCareer()]);

    expect(careers[1]).toEqual(publishedCareers[1]);
  });

  it('renames an imported career whose title a bundled career has', async () => {
    const bundledCareer = buildBundledCareer({ title: 'Stunt kite rigger' });

    const careers = applyBundledText(await importCareers(), [bundledCareer]);

    expect(careers.map((career) => career.title)).toEqual([
      'Stunt kite rigger',
      'Stunt kite riggers',
    ]);
  });
});
