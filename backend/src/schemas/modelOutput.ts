import { z } from 'zod';
import { factAttributeSchema, factCategorySchema } from './memory.ts';
import { timeframeSchema } from './plans.ts';

// These schemas are sent to the model as JSON Schema. Defaults accept output from servers that do
// not enforce it.

export const modelSuggestionSchema = z.object({
  careerId: z.string().nullable().default(null),
  title: z.string(),
  fitScore: z.number(),
  reason: z.string(),
});
export type ModelSuggestion = z.infer<typeof modelSuggestionSchema>;

export const modelPlanSchema = z.object({
  title: z.string(),
  steps: z.array(z.object({ text: z.string(), timeframe: timeframeSchema })),
});

/** `isCrisis` is first so that it is known before any text is forwarded. */
export const modelReplySchema = z.object({
  isCrisis: z.boolean().default(false),
  text: z.string(),
  suggestions: z.array(modelSuggestionSchema),
  plan: modelPlanSchema.nullable(),
});
export type ModelReply = z.infer<typeof modelReplySchema>;

export const modelFactSchema = z.object({
  category: factCategorySchema,
  text: z.string(),
  sourceExcerpt: z.string(),
  isDislike: z.boolean().default(false),
  attribute: factAttributeSchema.nullable().default(null),
  value: z.union([z.string(), z.number(), z.null()]).default(null),
  replacesFactId: z.string().nullable().default(null),
});
export type ModelFact = z.infer<typeof modelFactSchema>;

export const modelFactsSchema = z.object({ facts: z.array(modelFactSchema) });
