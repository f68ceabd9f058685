import { z } from 'zod';
import { educationLevelSchema } from './careerEnums.ts';
import { regionSchema } from './common.ts';
import {
  ageBandSchema,
  factTextSchema,
  jobTitleSchema,
  maxTrainingMonthsSchema,
} from './memory.ts';
import { minSalarySchema } from './salary.ts';

const YEARS_MESSAGE = 'Enter a number of years from 0 to 70.';

const workEntrySchema = z
  .object({
    title: jobTitleSchema,
    years: z.number(YEARS_MESSAGE).min(0, YEARS_MESSAGE).max(70, YEARS_MESSAGE).optional(),
    isCurrent: z.boolean().optional(),
  })
  .meta({ id: 'WorkEntry' });
export type WorkEntry = z.infer<typeof workEntrySchema>;

export const onboardingRequestSchema = z
  .object({
    interests: z.array(factTextSchema).max(40),
    personalityTraits: z.array(factTextSchema).max(5),
    personalityText: factTextSchema,
    ageBand: ageBandSchema,
    region: regionSchema,
    educationLevel: educationLevelSchema,
    workEntries: z
      .array(workEntrySchema)
      .max(10)
      .refine(
        (entries) => entries.filter((entry) => entry.isCurrent).length <= 1,
        'Mark only one job as current.',
      ),
    minSalary: minSalarySchema,
    maxTrainingMonths: maxTrainingMonthsSchema,
  })
  .partial()
  .meta({ id: 'OnboardingRequest' });
export type OnboardingRequest = z.infer<typeof onboardingRequestSchema>;
