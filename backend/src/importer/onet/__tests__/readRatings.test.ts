import { describe, expect, it } from 'vitest';
import { writeRecords } from '../../__tests__/files.ts';
import { buildRatingRows } from '../../__tests__/sourceRows.ts';
import { readImportanceRatings } from '../readRatings.ts';

const CAREER_ID = '47-2901.00';

async function readRatingsWith(otherRows) {
  const rows = [...buildRatingRows(CAREER_ID, 'IM', { Physics: 4 }), ...otherRows];
  return (await readImportanceRatings(await writeRecords(rows))).get(CAREER_ID);
}

describe('readImportanceRatings', () => {
  it('ignores values on other scales', async () => {
    const ratings = await readRatingsWith(buildRatingRows(CAREER_ID, 'LV', { Physics: 7 }));

    expect(ratings).toEqual([{ name: 'Physics', value: 4, meanValue: 4 }]);
  });

  it('drops only the values flagged for suppression', async () => {
    const ratings = await readRatingsWith([
      ...buildRatingRows(CAREER_ID, 'IM', { Design: 3 }, 'N'),
      ...buildRatingRows(CAREER_ID, 'IM', { Biology: 5 }, 'Y'),
    ]);

    expect(ratings.map((rating) => rating.name)).toEqual(['Physics', 'Design']);
  });

  it('averages each element over all careers', async () => {
    const ratings = await readRatingsWith(
      buildRatingRows('51-6901.00', 'IM', { Physics: 1, Design: 5 }),
    );

    expect(ratings[0].meanValue).toBe(2.5);
  });
});
