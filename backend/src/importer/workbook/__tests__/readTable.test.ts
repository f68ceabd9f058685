import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createTemporaryDirectory } from '../../../../test/createTemporaryDirectory.ts';
import { writeWorkbook } from '../../__tests__/files.ts';
import { blsCodeCell, numberCell } from '../cells.ts';
import { readTable } from '../readTable.ts';

const rowSchema = z.object({ Code: blsCodeCell, 'On-the-job hours': numberCell });
const HEADER = ['Code', 'On-the-job hours'];
const DATA_ROW = ['47-2901', 1200];
const EXPECTED_ROW = { Code: '47-2901', 'On-the-job hours': 1200 };

async function readSheets(...sheets) {
  return readTable(await writeWorkbook(...sheets), rowSchema);
}

describe('readTable', () => {
  it('finds columns in any order among others', async () => {
    const rows = await readSheets([
      ['Notes', 'On-the-job hours', null, 'Code'],
      ['New', 1200, null, '47-2901'],
    ]);

    expect(rows).toEqual([EXPECTED_ROW]);
  });

  it.each([
    'ON-THE-JOB HOURS',
    ' On the job\nhours ',
    'On–the–job hours',
    'On-the-job hours, 2026–36',
    '2024 On-the-job hours',
  ])('matches the header %j', async (header) => {
    expect(await readSheets([['Code', header], DATA_ROW])).toEqual([EXPECTED_ROW]);
  });

  it('skips title rows above the header', async () => {
    const rows = await readSheets([['Table 1'], [null], ['Code', 'see below'], HEADER, DATA_ROW]);

    expect(rows).toEqual([EXPECTED_ROW]);
  });

  it('reads past empty rows', async () => {
    const rows = await readSheets([HEADER, DATA_ROW, [null, null], [' ', ' '], DATA_ROW]);

    expect(rows).toEqual([EXPECTED_ROW, EXPECTED_ROW]);
  });

  it('skips footnotes', async () => {
    expect(await readSheets([HEADER, DATA_ROW, ['Source: a survey.']])).toEqual([EXPECTED_ROW]);
  });

  it('selects the sheet that has every column', async () => {
    const rows = await readSheets(
      [
        ['Code', 'Title'],
        ['11-9901', 'Other'],
      ],
      [HEADER, DATA_ROW],
    );

    expect(rows).toEqual([EXPECTED_ROW]);
  });

  it('names the file, row and column of an invalid cell', async () => {
    await expect(readSheets([['Table 1'], HEADER, [null], ['47-2901', 'many']])).rejects.toThrow(
      'table.xlsx, row 4: column "On-the-job hours" must be a number; received "many"',
    );
  });

  it('rejects a code that a spreadsheet converted to a date', async () => {
    const dateCell = { value: new Date('2011-11-01'), type: Date, format: 'mm-yyyy' };

    await expect(readSheets([HEADER, [dateCell, 1200]])).rejects.toThrow(
      'row 2: column "Code" must be a BLS code',
    );
  });

  it('names a missing column', async () => {
    await expect(readSheets([['Code', 'Hours'], DATA_ROW])).rejects.toThrow(
      'table.xlsx has no column "On-the-job hours"',
    );
  });

  it('rejects two columns with a required name', async () => {
    await expect(readSheets([[...HEADER, 'code'], DATA_ROW])).rejects.toThrow(
      'table.xlsx has more than one column "Code"',
    );
  });

  it('rejects a table without rows', async () => {
    await expect(readSheets([HEADER])).rejects.toThrow('table.xlsx has no rows below its header');
  });

  it('names a file that is not a workbook', async () => {
    const filePath = join(await createTemporaryDirectory(), 'table.xlsx');
    await writeFile(filePath, '<html>Access denied</html>');

    await expect(readTable(filePath, rowSchema)).rejects.toThrow(
      `${filePath} cannot be read as an .xlsx workbook`,
    );
  });
});
