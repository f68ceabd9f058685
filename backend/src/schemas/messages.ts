import { z } from 'zod';
import { careerIdSchema } from './careerEnums.ts';
import { careerSummarySchema } from './careers.ts';
import {
  allowNull,
  createTextSchema,
  pageLimitSchema,
  timestampSchema,
  uuidSchema,
} from './common.ts';
import { brokenLimitSchema, fitBreakdownSchema, fitScoreSchema } from './fit.ts';
import { planDraftSchema } from './plans.ts';

export const MAX_CONTEXT_CAREER_COUNT = 5;
export const MAX_SUGGESTION_REASON_LENGTH = 300;

const messageIntentSchema = z
  .enum(['suggest_careers', 'assess_fit', 'advise_advancement', 'compare_careers', 'create_plan'])
  .meta({ id: 'MessageIntent' });
export type MessageIntent = z.infer<typeof messageIntentSchema>;

const careerSuggestionSchema = z
  .object({
    careerId: careerIdSchema.nullable().describe('Null for a career outside the catalog.'),
    title: z.string(),
    ...fitScoreSchema.shape,
    reason: z.string().max(MAX_SUGGESTION_REASON_LENGTH),
    career: allowNull(careerSummarySchema),
    brokenLimits: z.array(brokenLimitSchema),
    breakdown: allowNull(fitBreakdownSchema),
  })
  .meta({ id: 'CareerSuggestion', description: '`breakdown` is set on the card of a fit check.' });
export type CareerSuggestion = z.infer<typeof careerSuggestionSchema>;

const figureSourceSchema = z
  .object({ careerId: careerIdSchema, title: z.string(), citation: z.string() })
  .meta({ id: 'FigureSource', description: 'A career whose figures the reply quotes.' });
export type FigureSource = z.infer<typeof figureSourceSchema>;

/** The fields of a message that are stored together as JSON. */
export const messageDetailsSchema = z.object({
  intent: allowNull(messageIntentSchema),
  careerIds: z
    .array(careerIdSchema)
    .describe('As sent, on a user message; the careers under discussion, on a reply.'),
  suggestions: z.array(careerSuggestionSchema).nullable(),
  plan: allowNull(planDraftSchema),
  sources: z.array(figureSourceSchema),
});

export const messageSchema = z
  .object({
    id: uuidSchema,
    conversationId: uuidSchema,
    role: z.enum(['user', 'assistant']).meta({ id: 'MessageRole' }),
    text: z.string(),
    status: z.enum(['sending', 'streaming', 'complete', 'failed']).meta({ id: 'MessageStatus' }),
    isCrisis: z.boolean(),
    replyToMessageId: uuidSchema.nullable().describe('Retry sends this user message again.'),
    ...messageDetailsSchema.shape,
    createdAt: timestampSchema,
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const messageListQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'must be the nextCursor of an earlier page')
    .optional(),
  limit: pageLimitSchema,
});
export type MessageListQuery = z.infer<typeof messageListQuerySchema>;

export const sendMessageRequestSchema = z
  .object({
    id: uuidSchema,
    text: createTextSchema(2_000),
    intent: messageIntentSchema.optional(),
    careerIds: z.array(careerIdSchema).max(MAX_CONTEXT_CAREER_COUNT).optional(),
  })
  .meta({ id: 'SendMessageRequest' });
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;

export const reportReasonSchema = z
  .enum(['inaccurate', 'unhelpful', 'offensive', 'unsafe', 'other'])
  .meta({ id: 'ReportReason' });
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportMessageRequestSchema = z
  .object({ reason: reportReasonSchema })
  .meta({ id: 'ReportMessageRequest' });
