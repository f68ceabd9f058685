import { z } from 'zod';

export const careerIdSchema = z
  .string()
  .regex(/^\d{2}-\d{4}\.\d{2}$/, 'must be an O*NET-SOC code such as 29-1141.00');

export const careerCategorySchema = z
  .enum([
    'agriculture',
    'arts_media',
    'business_finance',
    'education',
    'healthcare',
    'hospitality_services',
    'law_public_safety',
    'manufacturing',
    'office_support',
    'sales_marketing',
    'science_engineering',
    'skilled_trades',
    'social_services',
    'technology',
    'transportation',
  ])
  .meta({ id: 'CareerCategory' });
export type CareerCategory = z.infer<typeof careerCategorySchema>;

/** In ascending order. */
export const educationLevelSchema = z
  .enum(['none', 'high_school', 'certificate', 'associate', 'bachelor', 'master', 'doctorate'])
  .meta({ id: 'EducationLevel' });
export type EducationLevel = z.infer<typeof educationLevelSchema>;

/** Work experience in a related occupation that entry typically requires. */
export const experienceLevelSchema = z
  .enum(['none', 'under_five_years', 'five_years_or_more'])
  .meta({ id: 'ExperienceLevel' });
export type ExperienceLevel = z.infer<typeof experienceLevelSchema>;

/** On-the-job training that competency typically requires. */
export const trainingLevelSchema = z
  .enum(['none', 'short_term', 'moderate_term', 'long_term', 'apprenticeship', 'residency'])
  .meta({ id: 'TrainingLevel' });
export type TrainingLevel = z.infer<typeof trainingLevelSchema>;

export const growthOutlookSchema = z
  .enum(['declining', 'stable', 'growing', 'fast_growing'])
  .meta({ id: 'GrowthOutlook' });
export type GrowthOutlook = z.infer<typeof growthOutlookSchema>;

export const aiExposureSchema = z
  .enum(['low', 'moderate', 'high', 'very_high'])
  .meta({ id: 'AiExposure' });
export type AiExposure = z.infer<typeof aiExposureSchema>;

export const salaryPeriodSchema = z.enum(['year', 'hour']).meta({ id: 'SalaryPeriod' });
export type SalaryPeriod = z.infer<typeof salaryPeriodSchema>;

export const interestTypeSchema = z
  .enum(['realistic', 'investigative', 'artistic', 'social', 'enterprising', 'conventional'])
  .meta({ id: 'InterestType' });
export type InterestType = z.infer<typeof interestTypeSchema>;

const interestScoreSchema = z.number().min(0).max(100);

export const interestScoresSchema = z
  .object({
    realistic: interestScoreSchema,
    investigative: interestScoreSchema,
    artistic: interestScoreSchema,
    social: interestScoreSchema,
    enterprising: interestScoreSchema,
    conventional: interestScoreSchema,
  })
  .meta({ id: 'InterestScores' });
export type InterestScores = z.infer<typeof interestScoresSchema>;
