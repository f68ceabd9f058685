import { careerIdSchema } from '../../schemas/careerEnums.ts';
import {
  booleanCell,
  createLabelCell,
  numberCell,
  optionalTextCell,
  textCell,
} from '../workbook/cells.ts';
import { indexRows } from '../workbook/indexRows.ts';
import { readTable } from '../workbook/readTable.ts';
import { groupByCareer, ID_COLUMN, onetRowSchema } from './onetRow.ts';

export interface OnetCareer {
  id: string;
  officialTitle: string;
  description: string;
}

export interface Task {
  text: string;
  isCore: boolean;
}

const careerRowSchema = onetRowSchema.extend({ Title: textCell, Description: textCell });

const taskRowSchema = onetRowSchema.extend({
  Task: textCell,
  // The type is empty for careers that have not been surveyed yet.
  'Task Type': createLabelCell({
    Core: 'core',
    '': 'core',
    'n/a': 'core',
    Supplemental: 'supplemental',
  }),
});

const relatedCareerRowSchema = onetRowSchema.extend({
  'Related O*NET-SOC Code': careerIdSchema,
  'Relatedness Tier': createLabelCell({
    'Primary-Short': 'primary',
    'Primary-Long': 'primary',
    Supplemental: 'supplemental',
  }),
  Index: numberCell,
});

const jobTitleRowSchema = onetRowSchema.extend({
  'Job Title': textCell,
  'Short Title': optionalTextCell,
});

const reportedTitleRowSchema = onetRowSchema.extend({
  'Reported Job Title': textCell,
  'Shown in My Next Move': booleanCell,
});

export async function readOnetCareers(filePath: string): Promise<OnetCareer[]> {
  const rows = await readTable(filePath, careerRowSchema);
  const rowsById = indexRows(
    filePath,
    rows.map((row) => [row[ID_COLUMN], row]),
  );
  return [...rowsById].map(([id, row]) => ({
    id,
    officialTitle: row.Title,
    description: row.Description,
  }));
}

/** Keeps the file's order, which is by importance once a career has been surveyed. */
export async function readTasks(filePath: string): Promise<Map<string, Task[]>> {
  const rows = await readTable(filePath, taskRowSchema);
  return groupByCareer(rows, (row) => [{ text: row.Task, isCore: row['Task Type'] === 'core' }]);
}

/** Returns each career's primary related careers, closest first. */
export async function readRelatedCareerIds(filePath: string): Promise<Map<string, string[]>> {
  const rows = (await readTable(filePath, relatedCareerRowSchema))
    .filter((row) => row['Relatedness Tier'] === 'primary')
    .sort((left, right) => left.Index - right.Index);
  return groupByCareer(rows, (row) => [row['Related O*NET-SOC Code']]);
}

export async function readJobTitles(filePath: string): Promise<Map<string, string[]>> {
  const rows = await readTable(filePath, jobTitleRowSchema);
  return groupByCareer(rows, (row) => [row['Job Title'], row['Short Title']].filter(Boolean));
}

/** The titles that O*NET picks for its own career site come first. */
export async function readReportedTitles(filePath: string): Promise<Map<string, string[]>> {
  const rows = (await readTable(filePath, reportedTitleRowSchema)).sort(
    (left, right) => Number(right['Shown in My Next Move']) - Number(left['Shown in My Next Move']),
  );
  return groupByCareer(rows, (row) => [row['Reported Job Title']]);
}
