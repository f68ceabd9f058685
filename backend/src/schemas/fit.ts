import { z } from 'zod';

export const fitLabelSchema = z.enum(['Low', 'Moderate', 'Strong']).meta({ id: 'FitLabel' });
export type FitLabel = z.infer<typeof fitLabelSchema>;

export const limitNameSchema = z.enum(['minSalary', 'maxTrainingMonths']).meta({ id: 'LimitName' });
export type LimitName = z.infer<typeof limitNameSchema>;

export const fitScoreSchema = z.object({
  fitScore: z.int().min(0).max(100),
  fitLabel: fitLabelSchema,
  isFirstGuess: z.boolean().describe('No factor was known when the score was given.'),
});
export type LabeledFitScore = z.infer<typeof fitScoreSchema>;

const fitFactorSchema = z
  .object({
    name: z
      .enum(['interests', 'personality', 'experience', 'education'])
      .meta({ id: 'FitFactorName' }),
    score: z.int().min(0).max(100).nullable().describe('Null when no fact bears on the factor.'),
    evidence: z.string().nullable(),
  })
  .meta({ id: 'FitFactor' });
export type FitFactor = z.infer<typeof fitFactorSchema>;

export const brokenLimitSchema = z
  .object({ name: limitNameSchema, description: z.string() })
  .meta({ id: 'BrokenLimit' });
export type BrokenLimit = z.infer<typeof brokenLimitSchema>;

export const fitBreakdownSchema = z
  .object({
    factors: z.array(fitFactorSchema),
    mainGap: z.string().nullable(),
    factCount: z.int().describe('The number of facts behind the factors.'),
  })
  .meta({ id: 'FitBreakdown' });
export type FitBreakdown = z.infer<typeof fitBreakdownSchema>;
