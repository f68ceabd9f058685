import { z } from 'zod';
import { careerIdSchema } from '../../schemas/careerEnums.ts';
import { blsCodeCell } from '../workbook/cells.ts';
import { indexRows } from '../workbook/indexRows.ts';
import { readTable } from '../workbook/readTable.ts';

const rowSchema = z.object({ 'O*NET-SOC code': careerIdSchema, 'NEM Code': blsCodeCell });

/**
 * Returns the BLS code of each career id. The id's first seven characters are no substitute:
 * BLS merges some careers into combined codes.
 */
export async function readCrosswalk(filePath: string): Promise<Map<string, string>> {
  const rows = await readTable(filePath, rowSchema);
  return indexRows(
    filePath,
    rows.map((row) => [row['O*NET-SOC code'], row['NEM Code']]),
  );
}
