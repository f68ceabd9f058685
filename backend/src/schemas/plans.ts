import { z } from 'zod';
import { createTextSchema, timestampSchema, uuidSchema } from './common.ts';
import { counselorIdSchema } from './counselors.ts';

export const MAX_PLAN_COUNT = 10;
export const MAX_PLAN_STEP_COUNT = 30;
export const MAX_PLAN_STEP_LENGTH = 200;
export const MAX_PLAN_TITLE_LENGTH = 80;
export const MIN_PROPOSED_STEP_COUNT = 4;
export const MAX_PROPOSED_STEP_COUNT = 8;

/** In chronological order. */
export const timeframeSchema = z
  .enum(['this_week', 'this_month', 'this_year'])
  .meta({ id: 'Timeframe' });

const planTitleSchema = createTextSchema(MAX_PLAN_TITLE_LENGTH);

export const planStepDraftSchema = z
  .object({ text: createTextSchema(MAX_PLAN_STEP_LENGTH), timeframe: timeframeSchema })
  .meta({ id: 'PlanStepDraft' });
export type PlanStepDraft = z.infer<typeof planStepDraftSchema>;

export const planDraftSchema = z
  .object({
    title: planTitleSchema,
    steps: z
      .array(planStepDraftSchema)
      .max(MAX_PLAN_STEP_COUNT, `A plan can have at most ${MAX_PLAN_STEP_COUNT} steps.`),
  })
  .meta({ id: 'PlanDraft', description: 'A plan that a counselor proposed; not yet saved.' });
export type PlanDraft = z.infer<typeof planDraftSchema>;

const planStepSchema = z
  .object({ id: uuidSchema, ...planStepDraftSchema.shape, isDone: z.boolean() })
  .meta({ id: 'PlanStep' });
export type PlanStep = z.infer<typeof planStepSchema>;

export const planSchema = z
  .object({
    id: uuidSchema,
    title: z.string(),
    counselorId: counselorIdSchema,
    sourceMessageId: uuidSchema.nullable(),
    steps: z.array(planStepSchema).describe('Ordered by timeframe, then by creation.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Plan' });
export type Plan = z.infer<typeof planSchema>;

export const planListSchema = z
  .object({ items: z.array(planSchema).max(MAX_PLAN_COUNT), nextCursor: z.string().nullable() })
  .meta({ id: 'PlanList' });

export const createPlanRequestSchema = z
  .object({
    ...planDraftSchema.shape,
    counselorId: counselorIdSchema.optional(),
    sourceMessageId: uuidSchema
      .optional()
      .describe('The reply that proposed the plan. Saving it again returns the saved plan.'),
  })
  .meta({ id: 'CreatePlanRequest' });
export type CreatePlanRequest = z.infer<typeof createPlanRequestSchema>;

export const updatePlanRequestSchema = z
  .object({ title: planTitleSchema })
  .meta({ id: 'UpdatePlanRequest' });

export const updatePlanStepRequestSchema = planStepSchema
  .omit({ id: true })
  .partial()
  .meta({ id: 'UpdatePlanStepRequest' });
export type UpdatePlanStepRequest = z.infer<typeof updatePlanStepRequestSchema>;
