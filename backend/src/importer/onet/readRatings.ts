import type { z } from 'zod';
import { booleanCell, numberCell, textCell } from '../workbook/cells.ts';
import { readTable } from '../workbook/readTable.ts';
import { groupByCareer, onetRowSchema } from './onetRow.ts';

/** How one element, such as a skill, is rated for one career. */
export interface Rating {
  name: string;
  value: number;
  /** The element's mean value over all careers. */
  meanValue: number;
}

/** Occupational interest (1 to 7), work style impact (-3 to 3) and importance (1 to 5). */
type ScaleId = 'OI' | 'WI' | 'IM';

const ratingRowSchema = onetRowSchema.extend({
  'Element Name': textCell,
  'Scale ID': textCell.toUpperCase(),
  'Data Value': numberCell,
});
type RatingRow = z.infer<typeof ratingRowSchema>;

const surveyedRatingRowSchema = ratingRowSchema.extend({ 'Recommend Suppress': booleanCell });

function computeMeanValues(rows: RatingRow[]): Map<string, number> {
  const totals = new Map<string, { sum: number; count: number }>();
  for (const row of rows) {
    const { sum, count } = totals.get(row['Element Name']) ?? { sum: 0, count: 0 };
    totals.set(row['Element Name'], { sum: sum + row['Data Value'], count: count + 1 });
  }
  return new Map([...totals].map(([name, { sum, count }]) => [name, sum / count]));
}

/** Every rating table mixes scales in its Data Value column, so one must be selected. */
function groupRatings(rows: RatingRow[], scaleId: ScaleId): Map<string, Rating[]> {
  const scaleRows = rows.filter((row) => row['Scale ID'] === scaleId);
  const meanValues = computeMeanValues(scaleRows);
  return groupByCareer(scaleRows, ({ 'Element Name': name, 'Data Value': value }) => [
    { name, value, meanValue: meanValues.get(name) ?? value },
  ]);
}

export async function readInterestRatings(filePath: string): Promise<Map<string, Rating[]>> {
  return groupRatings(await readTable(filePath, ratingRowSchema), 'OI');
}

export async function readWorkStyleRatings(filePath: string): Promise<Map<string, Rating[]>> {
  return groupRatings(await readTable(filePath, ratingRowSchema), 'WI');
}

/** Reads skills or knowledge, without the estimates that O*NET flags as imprecise. */
export async function readImportanceRatings(filePath: string): Promise<Map<string, Rating[]>> {
  const rows = await readTable(filePath, surveyedRatingRowSchema);
  const preciseRows = rows.filter((row) => !row['Recommend Suppress']);
  return groupRatings(preciseRows, 'IM');
}
