import { z } from 'zod';
import { careerIdSchema } from '../../schemas/careerEnums.ts';

export const ID_COLUMN = 'O*NET-SOC Code';

/** The column that every O*NET table shares. */
export const onetRowSchema = z.object({ [ID_COLUMN]: careerIdSchema });

/** Concatenates the values of each career's rows, in row order. */
export function groupByCareer<Row extends z.infer<typeof onetRowSchema>, Value>(
  rows: Row[],
  getValues: (row: Row) => Value[],
): Map<string, Value[]> {
  const valuesByCareerId = new Map<string, Value[]>();
  for (const row of rows) {
    const values = valuesByCareerId.get(row[ID_COLUMN]) ?? [];
    values.push(...getValues(row));
    valuesByCareerId.set(row[ID_COLUMN], values);
  }
  return valuesByCareerId;
}
