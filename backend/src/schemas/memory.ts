import { z } from 'zod';
import { careerIdSchema, educationLevelSchema, interestScoresSchema } from './careerEnums.ts';
import {
  allowNull,
  createTextSchema,
  regionSchema,
  timestampSchema,
  uuidSchema,
} from './common.ts';
import { minSalarySchema } from './salary.ts';

export const MAX_FACT_COUNT = 200;

export const factCategorySchema = z
  .enum(['personality', 'demographics', 'interests', 'experience', 'goals', 'skills'])
  .meta({ id: 'FactCategory' });
export type FactCategory = z.infer<typeof factCategorySchema>;

export const factAttributeSchema = z
  .enum([
    'ageBand',
    'region',
    'educationLevel',
    'currentJobTitle',
    'minSalary',
    'maxTrainingMonths',
    'interestScores',
  ])
  .meta({ id: 'FactAttribute' });
export type FactAttribute = z.infer<typeof factAttributeSchema>;

const factSourceSchema = z.enum(['onboarding', 'chat', 'manual']).meta({ id: 'FactSource' });

export const factTextSchema = createTextSchema(200);

export const ageBandSchema = z
  .enum(['13-17', '18-24', '25-34', '35-44', '45-54', '55+'])
  .meta({ id: 'AgeBand' });

export const jobTitleSchema = createTextSchema(100);

export const maxTrainingMonthsSchema = z.int().min(0).max(240);

export const typedValueSchema = z.discriminatedUnion('attribute', [
  z.object({ attribute: z.literal('ageBand'), value: ageBandSchema }),
  z.object({ attribute: z.literal('region'), value: regionSchema }),
  z.object({ attribute: z.literal('educationLevel'), value: educationLevelSchema }),
  z.object({ attribute: z.literal('currentJobTitle'), value: jobTitleSchema }),
  z.object({ attribute: z.literal('minSalary'), value: minSalarySchema }),
  z.object({ attribute: z.literal('maxTrainingMonths'), value: maxTrainingMonthsSchema }),
  z.object({ attribute: z.literal('interestScores'), value: interestScoresSchema }),
]);
export type TypedValue = z.infer<typeof typedValueSchema>;

const factValueSchema = z.union([z.null(), z.string(), z.number(), interestScoresSchema]);

export const memoryFactSchema = z
  .object({
    id: uuidSchema,
    category: factCategorySchema,
    text: z.string(),
    isDislike: z.boolean(),
    attribute: allowNull(factAttributeSchema),
    value: factValueSchema,
    careerId: careerIdSchema.nullable().describe('The one career that the fact is about, if any.'),
    source: factSourceSchema,
    sourceMessageId: uuidSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema.describe('When the user last stated or edited the fact.'),
  })
  .meta({ id: 'MemoryFact' });
export type MemoryFact = z.infer<typeof memoryFactSchema>;

/** What a fact says, without its identity and origin. */
export type FactContent = Pick<
  MemoryFact,
  'category' | 'text' | 'isDislike' | 'attribute' | 'value' | 'careerId'
>;

export const createFactRequestSchema = z
  .object({
    category: factCategorySchema,
    text: factTextSchema
      .optional()
      .describe(
        'Required without `attribute`. A typed fact gets its text from `value`, except that ' +
          '`currentJobTitle` keeps a text that contains the title, such as "Baker, 6 years".',
      ),
    isDislike: z.boolean().optional(),
    attribute: allowNull(factAttributeSchema).optional(),
    value: factValueSchema.optional().describe('`minSalary` also takes text, such as "60k".'),
    careerId: careerIdSchema.nullish().describe('With `isDislike`, excludes exactly this career.'),
  })
  .meta({ id: 'CreateFactRequest' });
export type CreateFactRequest = z.infer<typeof createFactRequestSchema>;

export const updateFactRequestSchema = createFactRequestSchema
  .pick({ category: true, text: true, isDislike: true, value: true })
  .partial()
  .meta({ id: 'UpdateFactRequest' });
export type UpdateFactRequest = z.infer<typeof updateFactRequestSchema>;

export const savedFactsSchema = z
  .object({ facts: z.array(memoryFactSchema), replacedFacts: z.array(memoryFactSchema) })
  .meta({ id: 'SavedFacts' });
export type SavedFacts = z.infer<typeof savedFactsSchema>;

export const undoFactsRequestSchema = z
  .object({ factIds: z.array(uuidSchema).min(1).max(MAX_FACT_COUNT) })
  .meta({ id: 'UndoFactsRequest' });
