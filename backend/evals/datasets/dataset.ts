import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import type { CareerRecord } from '../../src/schemas/catalog.ts';

const SOC_CODE_LENGTH = '29-1141'.length;

export interface Measurement {
  name: string;
  value: string;
}

function parseRow<Row>(line: string, location: string, rowSchema: z.ZodType<Row>): Row {
  try {
    return rowSchema.parse(JSON.parse(line));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : 'expected JSON';
    throw new Error(`${location} is invalid: ${reason}`, { cause: error });
  }
}

/** Reads a JSON Lines file. fileName includes the extension. */
export async function readDataset<Row>(
  directory: string,
  fileName: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const lines = (await readFile(path.join(directory, fileName), 'utf8')).split('\n');
  return lines.flatMap((line, lineIndex) =>
    line.trim() === '' ? [] : [parseRow(line, `${fileName} line ${lineIndex + 1}`, rowSchema)],
  );
}

export function hasExpectedCareer(careers: CareerRecord[], expectedSocCodes: string[]): boolean {
  return careers.some(({ id }) => expectedSocCodes.includes(id.slice(0, SOC_CODE_LENGTH)));
}

export function formatShare(hitCount: number, rowCount: number): string {
  if (rowCount === 0) return 'no rows';
  return `${((100 * hitCount) / rowCount).toFixed(1)}% (${hitCount} of ${rowCount})`;
}

export function measureShare<Row>(
  name: string,
  rows: Row[],
  isHit: (row: Row) => boolean,
): Measurement {
  return { name, value: formatShare(rows.filter(isHit).length, rows.length) };
}
