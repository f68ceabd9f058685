import { z } from 'zod';
import type {
  AiExposure,
  EducationLevel,
  ExperienceLevel,
  TrainingLevel,
} from '../../schemas/careerEnums.ts';
import type { ProjectionPeriod } from '../manifest.ts';
import {
  blsCodeCell,
  createLabelCell,
  missingValueCell,
  numberCell,
  textCell,
} from '../workbook/cells.ts';
import { indexRows } from '../workbook/indexRows.ts';
import { readTable } from '../workbook/readTable.ts';

/** BLS has one more category than EducationLevel. */
export type EntryEducation = EducationLevel | 'some_college';

export interface Projection {
  blsTitle: string;
  employmentCount: number;
  growthPercent: number;
  annualOpenings: number;
  entryEducation: EntryEducation;
  experienceLevel: ExperienceLevel;
  trainingLevel: TrainingLevel;
}

export interface Projections {
  allCareersGrowthPercent: number;
  /** Null where a figure of the row is not published. */
  projectionsByCode: Map<string, Projection | null>;
}

const ALL_CAREERS_CODE = '00-0000';

const CODE_COLUMN = 'National Employment Matrix code';
const TITLE_COLUMN = 'National Employment Matrix title';
const GROWTH_COLUMN = 'Employment change, percent';
const OPENINGS_COLUMN = 'Occupational openings, annual average';
const EDUCATION_COLUMN = 'Typical education needed for entry';
const EXPERIENCE_COLUMN = 'Work experience in a related occupation';
const TRAINING_COLUMN = 'Typical on-the-job training needed to attain competency in the occupation';

const figureCell = z.union([numberCell, missingValueCell], 'must be a number or "—"');

const projectionRowSchema = z.object({
  [CODE_COLUMN]: blsCodeCell,
  [TITLE_COLUMN]: textCell,
  'Occupation type': createLabelCell({ 'Line item': 'line_item', Summary: 'summary' }),
  employment: figureCell,
  [GROWTH_COLUMN]: figureCell,
  [OPENINGS_COLUMN]: figureCell,
  [EDUCATION_COLUMN]: createLabelCell<EntryEducation | null>({
    'No formal educational credential': 'none',
    'High school diploma or equivalent': 'high_school',
    'Some college, no degree': 'some_college',
    'Postsecondary nondegree award': 'certificate',
    "Associate's degree": 'associate',
    "Bachelor's degree": 'bachelor',
    "Master's degree": 'master',
    'Doctoral or professional degree': 'doctorate',
    '—': null,
  }),
  [EXPERIENCE_COLUMN]: createLabelCell<ExperienceLevel | null>({
    None: 'none',
    'Less than 5 years': 'under_five_years',
    '5 years or more': 'five_years_or_more',
    '—': null,
  }),
  [TRAINING_COLUMN]: createLabelCell<TrainingLevel | null>({
    None: 'none',
    'Short-term on-the-job training': 'short_term',
    'Moderate-term on-the-job training': 'moderate_term',
    'Long-term on-the-job training': 'long_term',
    Apprenticeship: 'apprenticeship',
    'Internship/residency': 'residency',
    '—': null,
  }),
});

const aiExposureRowSchema = z.object({
  [CODE_COLUMN]: blsCodeCell,
  'Relative AI exposure': createLabelCell<AiExposure | null>({
    Low: 'low',
    Moderate: 'moderate',
    High: 'high',
    'Very high': 'very_high',
    '—': null,
  }),
});

function convertFromThousands(thousands: number): number {
  return Math.round(thousands * 1000);
}

function buildProjection(row: z.infer<typeof projectionRowSchema>): Projection | null {
  const { employment, [GROWTH_COLUMN]: growthPercent, [OPENINGS_COLUMN]: openings } = row;
  const entryEducation = row[EDUCATION_COLUMN];
  const experienceLevel = row[EXPERIENCE_COLUMN];
  const trainingLevel = row[TRAINING_COLUMN];
  if (!employment || growthPercent === null || openings === null) return null;
  if (!entryEducation || !experienceLevel || !trainingLevel) return null;
  return {
    blsTitle: row[TITLE_COLUMN],
    employmentCount: convertFromThousands(employment),
    growthPercent,
    annualOpenings: convertFromThousands(openings),
    entryEducation,
    experienceLevel,
    trainingLevel,
  };
}

export async function readProjections(
  filePath: string,
  period: ProjectionPeriod,
): Promise<Projections> {
  // Only the year tells current from projected employment. It also proves the manifest's period.
  const rows = await readTable(filePath, projectionRowSchema, {
    employment: `Employment, ${period.startYear}`,
  });
  const totalRow = rows.find((row) => row[CODE_COLUMN] === ALL_CAREERS_CODE);
  const allCareersGrowthPercent = totalRow?.[GROWTH_COLUMN];
  if (typeof allCareersGrowthPercent !== 'number') {
    throw new Error(`${filePath} has no "${GROWTH_COLUMN}" for code ${ALL_CAREERS_CODE}`);
  }
  const lineItems = rows.filter((row) => row['Occupation type'] === 'line_item');
  const projectionsByCode = indexRows(
    filePath,
    lineItems.map((row) => [row[CODE_COLUMN], buildProjection(row)]),
  );
  return { allCareersGrowthPercent, projectionsByCode };
}

export async function readAiExposures(filePath: string): Promise<Map<string, AiExposure | null>> {
  const rows = await readTable(filePath, aiExposureRowSchema);
  return indexRows(
    filePath,
    rows.map((row) => [row[CODE_COLUMN], row['Relative AI exposure']]),
  );
}
