import { describe, expect, it } from 'vitest';
import { writeRecords } from '../../__tests__/files.ts';
import { buildProjectionRow, buildTotalProjectionRow } from '../../__tests__/sourceRows.ts';
import { readProjections } from '../readProjections.ts';

async function readProjection(rows, startYear = 2025) {
  const period = { startYear, endYear: startYear + 10 };
  const { projectionsByCode } = await readProjections(await writeRecords(rows), period);
  return projectionsByCode.get('47-2901');
}

function buildRowsForYear(startYear) {
  return [buildTotalProjectionRow({ startYear }), buildProjectionRow({ startYear })];
}

describe('readProjections', () => {
  it('converts thousands to whole numbers', async () => {
    const projection = await readProjection(buildRowsForYear(2025));

    expect(projection).toMatchObject({ employmentCount: 128_200, annualOpenings: 16_100 });
  });

  it('reads the headers of another period', async () => {
    const projection = await readProjection(buildRowsForYear(2027), 2027);

    expect(projection).toMatchObject({ employmentCount: 128_200, growthPercent: -1.5 });
  });

  it('rejects a file whose period differs from the manifest', async () => {
    await expect(readProjection(buildRowsForYear(2027), 2025)).rejects.toThrow(
      'has no column "Employment, 2025"',
    );
  });

  it('keeps a growth of 0', async () => {
    const rows = [buildTotalProjectionRow(), buildProjectionRow({ growthPercent: 0 })];

    expect((await readProjection(rows)).growthPercent).toBe(0);
  });

  it('reads None as a category', async () => {
    const rows = [buildTotalProjectionRow(), buildProjectionRow({ training: 'None' })];

    expect((await readProjection(rows)).trainingLevel).toBe('none');
  });

  it.each(['growthPercent', 'education'])('returns null when %s is a dash', async (key) => {
    const rows = [buildTotalProjectionRow(), buildProjectionRow({ [key]: '—' })];

    expect(await readProjection(rows)).toBeNull();
  });

  it('ignores a summary row that repeats a code', async () => {
    const rows = [
      ...buildRowsForYear(2025),
      buildProjectionRow({ type: 'Summary', growthPercent: 8 }),
    ];

    expect((await readProjection(rows)).growthPercent).toBe(-1.5);
  });

  it('rejects an unknown education category', async () => {
    const rows = [buildTotalProjectionRow(), buildProjectionRow({ education: 'Bootcamp' })];

    await expect(readProjection(rows)).rejects.toThrow(
      'row 3: column "Typical education needed for entry" must be one of',
    );
  });

  it('requires the row for all careers', async () => {
    await expect(readProjection([buildProjectionRow()])).rejects.toThrow('for code 00-0000');
  });
});
