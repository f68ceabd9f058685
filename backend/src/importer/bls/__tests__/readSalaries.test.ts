import { describe, expect, it } from 'vitest';
import { writeRecords } from '../../__tests__/files.ts';
import { buildSalaryRow, buildStateSalaryRow } from '../../__tests__/sourceRows.ts';
import { readNationalSalaries, readStateSalaries } from '../readSalaries.ts';

async function readNationalSalary(...rows) {
  return (await readNationalSalaries(await writeRecords(rows))).get('47-2901');
}

async function readRegions(...rows) {
  return Object.keys((await readStateSalaries(await writeRecords(rows))).get('47-2901'));
}

describe('readNationalSalaries', () => {
  it('reads amounts stored as text', async () => {
    const salary = await readNationalSalary(buildSalaryRow({ A_MEDIAN: '64,100' }));

    expect(salary).toEqual({ period: 'year', low: 41_600, median: 64_100, high: 93_600 });
  });

  it('ignores a broad row that repeats a detailed code', async () => {
    const salary = await readNationalSalary(
      buildSalaryRow({ A_MEDIAN: 64_100 }),
      buildSalaryRow({ O_GROUP: 'broad', A_MEDIAN: 50_000 }),
    );

    expect(salary.median).toBe(64_100);
  });

  it('replaces # with the top-code amount', async () => {
    const salary = await readNationalSalary(buildSalaryRow({ A_MEDIAN: '#', A_PCT90: '#' }));

    expect(salary).toMatchObject({
      median: 239_200,
      high: 239_200,
      topCodedFigures: ['median', 'high'],
    });
  });

  it('replaces an hourly # with the hourly top-code amount', async () => {
    const salary = await readNationalSalary(buildSalaryRow({ HOURLY: 'TRUE', H_PCT90: '#' }));

    expect(salary).toMatchObject({ high: 115, topCodedFigures: ['high'] });
  });

  it('keeps a published amount above the top-code amount', async () => {
    const salary = await readNationalSalary(buildSalaryRow({ A_PCT90: 410_000 }));

    expect(salary).toEqual({ period: 'year', low: 41_600, median: 63_440, high: 410_000 });
  });

  it.each(['TRUE', true])('reads hourly amounts when HOURLY is %j', async (flag) => {
    const salary = await readNationalSalary(buildSalaryRow({ HOURLY: flag, A_MEDIAN: '*' }));

    expect(salary).toEqual({ period: 'hour', low: 20, median: 30.5, high: 45 });
  });

  it.each(['*', null])('returns null when the median is %j', async (marker) => {
    expect(await readNationalSalary(buildSalaryRow({ A_MEDIAN: marker }))).toBeNull();
  });

  it.each(['about 60k', 0])('rejects the amount %j', async (amount) => {
    await expect(readNationalSalary(buildSalaryRow({ A_MEDIAN: amount }))).rejects.toThrow(
      'table.xlsx, row 2: column "A_MEDIAN" must be',
    );
  });

  it('rejects two detailed rows for one code', async () => {
    await expect(
      readNationalSalary(buildSalaryRow(), buildSalaryRow({ A_MEDIAN: 50_000 })),
    ).rejects.toThrow('has more than one row for 47-2901');
  });

  it('rejects the state file', async () => {
    await expect(readNationalSalary(buildStateSalaryRow())).rejects.toThrow(
      'has no detailed national rows',
    );
  });
});

describe('readStateSalaries', () => {
  it('keys salaries by region', async () => {
    const regions = await readRegions(
      buildStateSalaryRow(),
      buildStateSalaryRow({ PRIM_STATE: 'DC' }),
    );

    expect(regions).toEqual(['US-OH', 'US-DC']);
  });

  it('omits a state whose salary is withheld', async () => {
    const regions = await readRegions(
      buildStateSalaryRow(),
      buildStateSalaryRow({ PRIM_STATE: 'WY', A_MEDIAN: '*' }),
    );

    expect(regions).toEqual(['US-OH']);
  });

  it('includes territories', async () => {
    const regions = await readRegions(
      buildStateSalaryRow(),
      buildStateSalaryRow({ PRIM_STATE: 'PR', AREA_TYPE: '3' }),
    );

    expect(regions).toEqual(['US-OH', 'US-PR']);
  });

  it('rejects the national file', async () => {
    await expect(readRegions(buildSalaryRow())).rejects.toThrow('has no detailed state rows');
  });
});
