import { z } from 'zod';
import {
  aiExposureSchema,
  careerCategorySchema,
  careerIdSchema,
  educationLevelSchema,
  experienceLevelSchema,
  growthOutlookSchema,
  salaryPeriodSchema,
  trainingLevelSchema,
} from './careerEnums.ts';
import { careerLevelSchema, requirementSchema } from './catalog.ts';
import {
  allowNull,
  createTextSchema,
  pageLimitSchema,
  regionSchema,
  timestampSchema,
} from './common.ts';
import { counselorIdSchema } from './counselors.ts';
import { fitScoreSchema, limitNameSchema } from './fit.ts';
import { salaryFilterSchema } from './salary.ts';

const salaryRangeSchema = z
  .object({
    salaryLow: z.number(),
    salaryMedian: z.number(),
    salaryHigh: z.number(),
    topCodedFigures: z
      .array(z.enum(['low', 'median', 'high']))
      .describe('The figures that mean "this amount or more".'),
    currency: z.literal('USD'),
    salaryPeriod: salaryPeriodSchema,
    region: regionSchema,
  })
  .meta({
    id: 'SalaryRange',
    description: '`region` is where the figures apply: a state or `US`.',
  });
export type SalaryRange = z.infer<typeof salaryRangeSchema>;

export const careerSummarySchema = z
  .object({
    id: careerIdSchema,
    title: z.string(),
    category: careerCategorySchema,
    summary: z.string(),
    ...salaryRangeSchema.shape,
    growthOutlook: growthOutlookSchema,
    educationLevel: educationLevelSchema,
  })
  .meta({ id: 'CareerSummary' });
export type CareerSummary = z.infer<typeof careerSummarySchema>;

const nextRoleSchema = z
  .object({
    career: careerSummarySchema,
    salaryDifference: z
      .number()
      .nullable()
      .describe('Between US medians; negative for a cut. Null when the salary periods differ.'),
    additionalRequirement: z.string(),
  })
  .meta({ id: 'NextRole' });

const careerFitSchema = z
  .object({
    ...fitScoreSchema.shape,
    isOutdated: z.boolean().describe('The factors have changed since the score was given.'),
  })
  .meta({ id: 'CareerFit' });
export type CareerFit = z.infer<typeof careerFitSchema>;

export const careerProfileSchema = z
  .object({
    ...careerSummarySchema.shape,
    responsibilities: z.array(z.string()),
    dailyTasks: z.array(z.string()),
    requirements: z.array(requirementSchema),
    qualifications: z.array(z.string()).describe('`requirements` as plain lines.'),
    skills: z.array(z.string()),
    levels: z.array(careerLevelSchema),
    isLicenseRequired: z.boolean().nullable().describe('Null when unknown.'),
    experienceLevel: experienceLevelSchema,
    trainingLevel: trainingLevelSchema,
    nationalSalary: salaryRangeSchema,
    requestedRegion: regionSchema,
    availableRegions: z.array(regionSchema).describe('The states that have salary figures.'),
    blsGroupTitle: z
      .string()
      .nullable()
      .describe('Set when salary, growth, openings and education describe this wider group.'),
    growthPercent: z.number(),
    allCareersGrowthPercent: z.number(),
    projectionEndYear: z.int(),
    growthNote: z.string(),
    annualOpenings: z.int(),
    aiExposure: allowNull(aiExposureSchema),
    nextRoles: z.array(nextRoleSchema),
    relatedCareers: z.array(careerSummarySchema),
    dataAsOf: z.iso.date(),
    salarySurveyPeriod: z.string(),
    sources: z.array(z.string()),
    counselorId: counselorIdSchema.describe('The specialist for this career.'),
    fit: allowNull(careerFitSchema),
    isEducationMet: z.boolean().nullable().describe('Null when the user’s education is unknown.'),
  })
  .meta({
    id: 'CareerProfile',
    description:
      '`requestedRegion` is the `region` parameter, else the user’s region, else `US`. ' +
      'When it has no figures, `region` is `US`.',
  });
export type CareerProfile = z.infer<typeof careerProfileSchema>;

export const careerListQuerySchema = z.object({
  query: createTextSchema(100).min(2, 'Type at least 2 characters.').optional(),
  category: careerCategorySchema.optional(),
  counselorId: counselorIdSchema
    .optional()
    .describe('Only the careers that this counselor covers.'),
  minSalary: salaryFilterSchema.optional(),
  maxEducationLevel: educationLevelSchema.optional(),
  growthOutlook: growthOutlookSchema.optional(),
  sort: z
    .enum(['relevance', 'salary', 'growth', 'openings', 'title'])
    .meta({ id: 'CareerSort' })
    .optional(),
  cursor: careerIdSchema.optional(),
  limit: pageLimitSchema,
});
export type CareerListQuery = z.infer<typeof careerListQuerySchema>;

export const savedCareerSchema = z
  .object({ careerId: careerIdSchema, savedAt: timestampSchema, career: careerSummarySchema })
  .meta({ id: 'SavedCareer' });
export type SavedCareer = z.infer<typeof savedCareerSchema>;

const recommendationSchema = z
  .object({ career: careerSummarySchema, reasons: z.array(z.string()) })
  .meta({ id: 'Recommendation' });

export const recommendationListSchema = z
  .object({
    items: z.array(recommendationSchema),
    nextCursor: z.null(),
    isPersonalized: z.boolean().describe('False when no fact bears on the ranking.'),
    blockingLimits: z.array(limitNameSchema).describe('The limits to relax when `items` is empty.'),
  })
  .meta({ id: 'RecommendationList' });
export type RecommendationList = z.infer<typeof recommendationListSchema>;
