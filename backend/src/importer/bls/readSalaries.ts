import { z } from 'zod';
import type { SalaryPeriod } from '../../schemas/careerEnums.ts';
import type { Salary } from '../../schemas/catalog.ts';
import {
  blsCodeCell,
  booleanCell,
  createLabelCell,
  missingValueCell,
  numberCell,
} from '../workbook/cells.ts';
import { indexRows } from '../workbook/indexRows.ts';
import { readTable } from '../workbook/readTable.ts';

/** BLS prints this marker for a salary at or above TOP_CODE_AMOUNTS. */
const TOP_CODE_MARKER = '#';
const TOP_CODE_AMOUNTS: Record<SalaryPeriod, number> = { year: 239_200, hour: 115 };

/** The state file also covers territories, as AREA_TYPE 3. */
const AREA_TYPES = { national: [1], state: [2, 3] };

const SALARY_FIGURES = ['low', 'median', 'high'] as const;

const amountCell = z.union(
  [
    numberCell.pipe(z.number().positive('must be above 0')),
    z.literal(TOP_CODE_MARKER),
    missingValueCell,
  ],
  'must be a number above 0, "*" or "#"',
);

const rowSchema = z.object({
  AREA_TYPE: numberCell,
  PRIM_STATE: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'must be a two-letter code'),
  OCC_CODE: blsCodeCell,
  O_GROUP: createLabelCell({
    total: 'summary',
    major: 'summary',
    minor: 'summary',
    broad: 'summary',
    detailed: 'detailed',
  }),
  A_PCT10: amountCell,
  A_MEDIAN: amountCell,
  A_PCT90: amountCell,
  H_PCT10: amountCell,
  H_MEDIAN: amountCell,
  H_PCT90: amountCell,
  HOURLY: booleanCell,
});
type SalaryRow = z.infer<typeof rowSchema>;

/** Returns null unless all three percentiles are published. */
function buildSalary(row: SalaryRow): Salary | null {
  const period = row.HOURLY ? 'hour' : 'year';
  const cells = row.HOURLY
    ? { low: row.H_PCT10, median: row.H_MEDIAN, high: row.H_PCT90 }
    : { low: row.A_PCT10, median: row.A_MEDIAN, high: row.A_PCT90 };
  const [low, median, high] = SALARY_FIGURES.map((figure) => {
    const cell = cells[figure];
    return cell === TOP_CODE_MARKER ? TOP_CODE_AMOUNTS[period] : cell;
  });
  if (!low || !median || !high) return null;
  const topCodedFigures = SALARY_FIGURES.filter((figure) => cells[figure] === TOP_CODE_MARKER);
  return { period, low, median, high, ...(topCodedFigures.length > 0 && { topCodedFigures }) };
}

/** Summary rows are dropped because some repeat the code of a detailed row. */
async function readDetailedRows(
  filePath: string,
  scope: keyof typeof AREA_TYPES,
): Promise<SalaryRow[]> {
  const rows = (await readTable(filePath, rowSchema)).filter(
    (row) => row.O_GROUP === 'detailed' && AREA_TYPES[scope].includes(row.AREA_TYPE),
  );
  if (rows.length === 0) {
    throw new Error(
      `${filePath} has no detailed ${scope} rows (AREA_TYPE ${AREA_TYPES[scope].join(' or ')})`,
    );
  }
  return rows;
}

/** Returns the national salary of each BLS code, null where BLS withholds it. */
export async function readNationalSalaries(filePath: string): Promise<Map<string, Salary | null>> {
  const rows = await readDetailedRows(filePath, 'national');
  return indexRows(
    filePath,
    rows.map((row) => [row.OCC_CODE, buildSalary(row)]),
  );
}

/** Returns the published salaries of each BLS code, keyed by region, such as `US-OH`. */
export async function readStateSalaries(
  filePath: string,
): Promise<Map<string, Record<string, Salary>>> {
  const rows = await readDetailedRows(filePath, 'state');
  const uniqueRows = indexRows(
    filePath,
    rows.map((row) => [`${row.OCC_CODE} in ${row.PRIM_STATE}`, row]),
  );
  const salariesByCode = new Map<string, Record<string, Salary>>();
  for (const row of uniqueRows.values()) {
    const salary = buildSalary(row);
    if (!salary) continue;
    const stateSalaries = salariesByCode.get(row.OCC_CODE) ?? {};
    stateSalaries[`US-${row.PRIM_STATE}`] = salary;
    salariesByCode.set(row.OCC_CODE, stateSalaries);
  }
  return salariesByCode;
}
