import { describe, expect, it, vi } from 'vitest';
import {
  buildManifest,
  buildRelatedRow,
  buildTables,
  importTables,
  RIGGER,
  STUNT_RIGGER,
} from './sourceFiles.ts';

const TAILOR = { id: '51-6901.00', title: 'Kite Tailors', blsCode: '51-6901' };

function removeCareerRows(tables, tableName, { id, blsCode }) {
  tables[tableName] = tables[tableName].filter(
    (row) => !Object.values(row).some((cell) => cell === id || cell === blsCode),
  );
}

describe('readPublishedCatalog', () => {
  it('joins the workbooks into the figures of a career', async () => {
    const { careers } = await importTables(buildTables());

    expect(careers[0].figures).toEqual({
      officialTitle: 'Kite Riggers',
      blsCode: '47-2901',
      blsGroupTitle: null,
      salary: { period: 'year', low: 41_600, median: 63_440, high: 93_600 },
      employmentCount: 128_200,
      growthPercent: -1.5,
      annualOpenings: 16_100,
      educationLevel: 'associate',
      experienceLevel: 'none',
      trainingLevel: 'apprenticeship',
      aiExposure: 'very_high',
      interestScores: {
        realistic: 100,
        investigative: 50,
        artistic: 0,
        social: 17,
        enterprising: 25,
        conventional: 75,
      },
      interestAreas: ['Nature/Outdoors'],
      workStyles: ['Attention to Detail'],
      ratedSkills: ['Equipment Maintenance', 'Active Listening'],
      knowledgeAreas: [],
      relatedCareerIds: [],
    });
  });

  it('builds the text of a career from O*NET', async () => {
    const { careers } = await importTables(buildTables());

    expect(careers[0]).toMatchObject({
      id: RIGGER.id,
      title: 'Kite rigger',
      category: 'skilled_trades',
      summary: 'Rig kites for U.S. festivals.',
      responsibilities: ['Tie bridles'],
      dailyTasks: ['Check the wind'],
      requirements: [{ title: 'Associate’s degree' }, { title: 'Apprenticeship' }],
      skills: ['Equipment maintenance', 'Active listening'],
      reportedTitles: ['Kite Hand', 'Bridler'],
      jobTitles: ['Kite Line Technician', 'KLT'],
      isLicenseRequired: null,
      isBundled: false,
    });
  });

  it('stores some college as the certificate level but words it exactly', async () => {
    const tables = buildTables();
    tables.projections[1]['Typical education needed for entry'] = 'Some college, no degree';

    const { careers } = await importTables(tables);

    expect(careers[0].figures.educationLevel).toBe('certificate');
    expect(careers[0].requirements[0].title).toBe('Some college');
  });

  it('attaches state salaries', async () => {
    const { careers } = await importTables(buildTables());

    expect(careers[0].stateSalaries['US-OH'].median).toBe(58_000);
  });

  it('describes the release', async () => {
    const { release } = await importTables(buildTables());

    expect(release).toEqual({
      onetRelease: '31.0',
      salarySurveyPeriod: 'May 2025',
      salaryReleaseDate: '2026-05-15',
      projectionStartYear: 2025,
      projectionEndYear: 2035,
      allCareersGrowthPercent: 2.9,
    });
  });

  it.each([
    ['a specialty', STUNT_RIGGER],
    ['a career merged into a combined BLS code', { ...RIGGER, blsCode: '47-2900' }],
  ])('names the wider BLS group of %s', async (_, career) => {
    const { careers } = await importTables(buildTables([career]));

    expect(careers[0].figures).toMatchObject({
      blsCode: career.blsCode,
      blsGroupTitle: 'Kite riggers',
    });
  });

  it.each([
    ['Task Statements', 'no O*NET task list'],
    ['Career Interest Types', 'no O*NET interest scores'],
    ['crosswalk', 'not in the BLS crosswalk'],
    ['national', 'no national BLS salary'],
    ['projections', 'no BLS projection'],
  ])('skips a career that is absent from %s', async (tableName, reason) => {
    const tables = buildTables([RIGGER, TAILOR]);
    removeCareerRows(tables, tableName, TAILOR);

    const { careers, skippedCareers } = await importTables(tables);

    expect(careers.map((career) => career.id)).toEqual([RIGGER.id]);
    expect(skippedCareers).toEqual([{ id: TAILOR.id, title: TAILOR.title, reason }]);
  });

  it('lists work styles as the skills of a career without skill ratings', async () => {
    const tables = buildTables([RIGGER, TAILOR]);
    removeCareerRows(tables, 'Essential Skills', RIGGER);
    removeCareerRows(tables, 'Transferable Skills', RIGGER);

    const { careers } = await importTables(tables);

    expect(careers[0]).toMatchObject({
      skills: ['Attention to detail'],
      figures: { ratedSkills: [] },
    });
  });

  it('lists imported primary related careers by index', async () => {
    const supplementalCareer = { ...RIGGER, id: '47-2901.02', title: 'Box Kite Riggers' };
    const tables = buildTables([RIGGER, STUNT_RIGGER, TAILOR, supplementalCareer]);
    tables['Related Occupations'] = [
      buildRelatedRow(STUNT_RIGGER.id, 10, 'Primary-Long'),
      buildRelatedRow('55-9901.00', 1),
      buildRelatedRow(TAILOR.id, 2),
      buildRelatedRow(supplementalCareer.id, 11, 'Supplemental'),
    ].map((row) => ({ 'O*NET-SOC Code': RIGGER.id, ...row }));

    const { careers } = await importTables(tables);

    expect(careers[0].figures.relatedCareerIds).toEqual([TAILOR.id, STUNT_RIGGER.id]);
  });

  it('uses full O*NET titles where shortened ones collide', async () => {
    const tables = buildTables([RIGGER, { ...TAILOR, title: 'Kite Riggers, Except Stunt' }]);

    const { careers } = await importTables(tables);

    expect(careers.map((career) => career.title)).toEqual([
      'Kite riggers',
      'Kite riggers, except stunt',
    ]);
  });

  it('imports without stateFile and aiExposureFile', async () => {
    const manifest = buildManifest();
    delete manifest.wages.stateFile;
    delete manifest.projections.aiExposureFile;

    const { careers } = await importTables(buildTables(), { manifest });

    expect(careers[0].stateSalaries).toEqual({});
    expect(careers[0].figures.aiExposure).toBeNull();
  });

  it('reports each workbook that it reads', async () => {
    const tables = buildTables();
    const onProgress = vi.fn();

    await importTables(tables, { onProgress });

    const expectedMessages = Object.keys(tables).map((name) => `Reading ${name}.xlsx`);
    expect(onProgress.mock.calls.flat().sort()).toEqual(expectedMessages.sort());
  });

  it('names a missing O*NET table', async () => {
    const tables = buildTables();
    delete tables['Work Styles'];

    await expect(importTables(tables)).rejects.toThrow('Work Styles.xlsx does not exist');
  });

  it('fails when no career is complete', async () => {
    const tables = buildTables();
    tables.national[0].A_MEDIAN = '*';

    await expect(importTables(tables)).rejects.toThrow(
      'yields no complete career: no national BLS salary',
    );
  });
});
