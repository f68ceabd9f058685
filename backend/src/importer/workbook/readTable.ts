import { readFile } from 'node:fs/promises';
import readExcelFile, { type Row, type Sheet } from 'read-excel-file/node';
import type { z } from 'zod';
import { collapseWhitespace } from '../../domain/text/text.ts';
import { createFileError } from '../../files/createFileError.ts';
import { normalizeLabel } from './cells.ts';

/** A header row may follow this many title or empty rows. */
const MAX_TITLE_ROW_COUNT = 50;

/** A year or range of years in a header: "2025", "2025–35", "2025 - 2035". */
const YEAR_PATTERN = /\b20\d{2}( ?[-–—] ?\d{2,4})?\b/g;

interface Header {
  sheet: Sheet;
  rowIndex: number;
  /** For each requested column that the row has, the indexes of the cells that name it. */
  columnIndexes: Map<string, number[]>;
}

function formatCell(cell: Row[number] | undefined): string {
  return collapseWhitespace(String(cell ?? ''));
}

async function readSheets(filePath: string): Promise<Sheet[]> {
  try {
    return await readExcelFile(await readFile(filePath));
  } catch (error) {
    throw createFileError(filePath, 'an .xlsx workbook', error);
  }
}

/** A columnName without years matches a header with any; one with a year needs that year. */
function findColumnIndexes(row: Row, columnName: string): number[] {
  const expectedLabel = normalizeLabel(columnName);
  return row.map(formatCell).flatMap((text, index) => {
    const labels = [text, text.replace(YEAR_PATTERN, '')].map(normalizeLabel);
    return labels.includes(expectedLabel) ? [index] : [];
  });
}

/** Returns the first row, in any sheet, that names the most of columnNames. */
function findHeader(sheets: Sheet[], columnNames: string[]): Header | undefined {
  const candidates = sheets.flatMap((sheet) =>
    sheet.data.slice(0, MAX_TITLE_ROW_COUNT + 1).map((row, rowIndex) => {
      const entries = columnNames.map((name) => [name, findColumnIndexes(row, name)] as const);
      const columnIndexes = new Map(entries.filter(([, indexes]) => indexes.length > 0));
      return { sheet, rowIndex, columnIndexes };
    }),
  );
  return candidates.sort((left, right) => right.columnIndexes.size - left.columnIndexes.size)[0];
}

function getColumnIndex(filePath: string, header: Header, columnName: string): number {
  const [index, ...otherIndexes] = header.columnIndexes.get(columnName) ?? [];
  if (index === undefined) throw new Error(`${filePath} has no column "${columnName}"`);
  if (otherIndexes.length > 0) {
    throw new Error(`${filePath} has more than one column "${columnName}"`);
  }
  return index;
}

/** Empty rows and the publishers' footnotes fill at most one cell. */
function isDataRow(row: Row): boolean {
  return row.filter((cell) => cell !== null && cell !== '').length > 1;
}

/**
 * Reads a table from whichever sheet has its columns. The keys of rowSchema are the column
 * names, unless columnNamesByKey gives another. Every error names the file, and for an invalid
 * cell its row and column.
 */
export async function readTable<Schema extends z.ZodObject>(
  filePath: string,
  rowSchema: Schema,
  columnNamesByKey: Record<string, string> = {},
): Promise<z.output<Schema>[]> {
  const keys = Object.keys(rowSchema.shape);
  const getColumnName = (key: string): string => columnNamesByKey[key] ?? key;
  const header = findHeader(await readSheets(filePath), keys.map(getColumnName));
  if (!header) throw new Error(`${filePath} is empty`);
  const columns = keys.map((key) => ({
    key,
    index: getColumnIndex(filePath, header, getColumnName(key)),
  }));

  const rows = header.sheet.data.flatMap((row, rowIndex) => {
    if (rowIndex <= header.rowIndex || !isDataRow(row)) return [];
    const cells = Object.fromEntries(
      columns.map(({ key, index }) => [key, formatCell(row[index])]),
    );
    const result = rowSchema.safeParse(cells);
    if (result.success) return [result.data];
    const problems = result.error.issues.map(({ path, message }) => {
      const key = String(path[0]);
      return `column "${getColumnName(key)}" ${message}; received "${cells[key]}"`;
    });
    throw new Error(`${filePath}, row ${rowIndex + 1}: ${problems.join('\n')}`);
  });
  if (rows.length === 0) throw new Error(`${filePath} has no rows below its header`);
  return rows;
}
