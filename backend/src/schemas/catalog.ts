import { z } from 'zod';
import {
  aiExposureSchema,
  careerCategorySchema,
  careerIdSchema,
  educationLevelSchema,
  experienceLevelSchema,
  interestScoresSchema,
  salaryPeriodSchema,
  trainingLevelSchema,
} from './careerEnums.ts';

const textSchema = z.string().min(1);

export const requirementSchema = z
  .strictObject({
    kind: z.enum(['education', 'license', 'certification', 'experience', 'training']),
    title: textSchema,
    detail: textSchema,
  })
  .meta({ id: 'Requirement' });
export type Requirement = z.infer<typeof requirementSchema>;

export const careerLevelSchema = z
  .strictObject({ title: textSchema, requirement: textSchema })
  .meta({ id: 'CareerLevel' });
export type CareerLevel = z.infer<typeof careerLevelSchema>;

/** The 10th, 50th and 90th percentiles in USD. A top-coded figure means "this amount or more". */
const salarySchema = z.strictObject({
  period: salaryPeriodSchema,
  low: z.number().positive(),
  median: z.number().positive(),
  high: z.number().positive(),
  topCodedFigures: z.array(z.enum(['low', 'median', 'high'])).optional(),
});
export type Salary = z.infer<typeof salarySchema>;

/** Values from O*NET and BLS. Each list is ordered by relevance, highest first. */
const careerFiguresSchema = z.strictObject({
  officialTitle: textSchema,
  blsCode: z.string().regex(/^\d{2}-\d{4}$/),
  /** The BLS title when its row describes a wider group than this career; otherwise null. */
  blsGroupTitle: textSchema.nullable(),
  salary: salarySchema,
  employmentCount: z.int().positive(),
  growthPercent: z.number(),
  annualOpenings: z.int().nonnegative(),
  educationLevel: educationLevelSchema,
  experienceLevel: experienceLevelSchema,
  trainingLevel: trainingLevelSchema,
  aiExposure: aiExposureSchema.nullable(),
  interestScores: interestScoresSchema,
  interestAreas: z.array(textSchema),
  workStyles: z.array(textSchema),
  ratedSkills: z.array(textSchema),
  knowledgeAreas: z.array(textSchema),
  relatedCareerIds: z.array(careerIdSchema),
});
export type CareerFigures = z.infer<typeof careerFiguresSchema>;

/** One file of catalog/careers. */
export const bundledCareerSchema = z.strictObject({
  id: careerIdSchema,
  title: textSchema.max(40),
  category: careerCategorySchema,
  summary: textSchema.max(140),
  responsibilities: z.array(textSchema).min(4).max(6),
  dailyTasks: z.array(textSchema).min(3).max(5),
  requirements: z.array(requirementSchema).min(1).max(4),
  skills: z.array(textSchema).min(4).max(7),
  alternateTitles: z.array(textSchema).min(3),
  fieldTerms: z.array(textSchema).min(1),
  hobbyTerms: z.array(textSchema),
  levels: z.array(careerLevelSchema).min(3).max(4),
  nextCareerIds: z.array(careerIdSchema).max(4),
  isLicenseRequired: z.boolean(),
  figures: careerFiguresSchema,
});
export type BundledCareer = z.infer<typeof bundledCareerSchema>;

/** A career as stored and served. Text of a career that is not bundled comes from O*NET. */
export interface CareerRecord extends Omit<BundledCareer, 'isLicenseRequired'> {
  /** Null when unknown: the publishers' files do not say which careers are licensed. */
  isLicenseRequired: boolean | null;
  isBundled: boolean;
  /** Titles that job holders report most often. Empty until an import. */
  reportedTitles: string[];
  /** Every other O*NET job title and abbreviation. Empty until an import. */
  jobTitles: string[];
  /** Keyed by region, such as `US-OH`. Empty until an import. */
  stateSalaries: Record<string, Salary>;
}

/** The publishers' releases that a catalog's figures come from. */
export const catalogReleaseSchema = z.strictObject({
  onetRelease: textSchema,
  salarySurveyPeriod: textSchema,
  salaryReleaseDate: z.iso.date(),
  projectionStartYear: z.int(),
  projectionEndYear: z.int(),
  allCareersGrowthPercent: z.number(),
});
export type CatalogRelease = z.infer<typeof catalogReleaseSchema>;

export interface CatalogData {
  release: CatalogRelease;
  careers: CareerRecord[];
}
