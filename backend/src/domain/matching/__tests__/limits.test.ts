import { describe, expect, it } from 'vitest';
import {
  assessCareer,
  createIndex,
  getCareer,
  getRecommendations,
  listAllTitles,
  listTitles,
} from './fixtures.ts';

describe('limits', () => {
  it('compares minSalary with the median of the user’s state', () => {
    const ohioSalary = { period: 'year', low: 30_000, median: 40_000, high: 60_000 };
    const index = createIndex([
      { ...getCareer('Accountant'), stateSalaries: { 'US-OH': ohioSalary } },
    ]);

    expect(listTitles({ minSalary: 50_000, region: 'US-OH' }, {}, index)).toEqual([]);
    expect(listTitles({ minSalary: 50_000, region: 'US-TX' }, {}, index)).toEqual(['Accountant']);
  });

  it('accepts a career that is exactly at both limits', () => {
    const minSalary = getCareer('Truck driver').figures.salary.median;

    expect(assessCareer({ minSalary, maxTrainingMonths: 12 }, 'Truck driver').brokenLimits).toEqual(
      [],
    );
  });

  it('never counts an hourly-only career as meeting minSalary', () => {
    expect(listAllTitles({ interests: ['music'], minSalary: 1_000 })).not.toContain(
      'Musician or singer',
    );
  });

  it('drops a career that takes years of experience once there is a training limit', () => {
    expect(listTitles({ interests: ['cooking'] })).toContain('Chef');
    expect(listAllTitles({ interests: ['cooking'], maxTrainingMonths: 12 })).not.toContain('Chef');
  });

  it('keeps such a career when the training limit leaves time for the experience', () => {
    expect(listTitles({ interests: ['cooking'], maxTrainingMonths: 96 })).toContain('Chef');
  });

  it.each([
    [['minSalary'], { minSalary: 900_000 }],
    [['minSalary'], { minSalary: 900_000, maxTrainingMonths: 12 }],
    [['minSalary', 'maxTrainingMonths'], { minSalary: 200_000, maxTrainingMonths: 0 }],
  ])('returns no career and blockingLimits %j for %j', (blockingLimits, user) => {
    expect(getRecommendations(user)).toMatchObject({ recommendations: [], blockingLimits });
  });

  it('names only the limit that blocks the requested category', () => {
    const result = getRecommendations(
      { minSalary: 30_000, maxTrainingMonths: 0 },
      { categories: ['technology'] },
    );

    expect(result).toMatchObject({ recommendations: [], blockingLimits: ['maxTrainingMonths'] });
  });

  it('returns no blockingLimits while a career qualifies', () => {
    expect(getRecommendations({ minSalary: 200_000 }).blockingLimits).toEqual([]);
  });

  it('describes each limit that an assessed career breaks', () => {
    const { brokenLimits } = assessCareer(
      { minSalary: 90_000, maxTrainingMonths: 6 },
      'Graphic designer',
    );

    expect(brokenLimits).toEqual([
      {
        name: 'minSalary',
        description: expect.stringMatching(
          /^The median of \$[\d,]+ a year is below your minimum of \$90,000 a year\.$/,
        ),
      },
      {
        name: 'maxTrainingMonths',
        description: 'Training can take 4 years, more than your limit of 6 months.',
      },
    ]);
  });
});
