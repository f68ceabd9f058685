import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeExcelFile from 'write-excel-file/node';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory.ts';

/** Turns objects keyed by column name into a header row and data rows. */
export function convertToSheetRows(records) {
  const columnNames = Object.keys(records[0]);
  return [columnNames, ...records.map((record) => columnNames.map((name) => record[name]))];
}

/** Writes table.xlsx with one sheet for each argument and returns its path. */
export async function writeWorkbook(...sheets) {
  const filePath = join(await createTemporaryDirectory(), 'table.xlsx');
  await writeExcelFile(sheets.map((data, index) => ({ sheet: `Sheet ${index + 1}`, data }))).toFile(
    filePath,
  );
  return filePath;
}

export function writeRecords(records) {
  return writeWorkbook(convertToSheetRows(records));
}

export async function writeJson(filePath, value) {
  await mkdir(dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value));
  return filePath;
}
