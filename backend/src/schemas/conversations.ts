import { z } from 'zod';
import { createTextSchema, pageLimitSchema, timestampSchema, uuidSchema } from './common.ts';
import { counselorIdSchema } from './counselors.ts';

export const MAX_CONVERSATION_TITLE_LENGTH = 60;

const conversationStatusSchema = z.enum(['active', 'archived']).meta({ id: 'ConversationStatus' });

export const conversationSchema = z
  .object({
    id: uuidSchema,
    counselorId: counselorIdSchema,
    planId: uuidSchema.nullable(),
    title: z.string(),
    snippet: z.string(),
    status: conversationStatusSchema,
    createdAt: timestampSchema,
    lastMessageAt: timestampSchema.describe('Equals `createdAt` until the first message.'),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationListQuerySchema = z.object({
  status: conversationStatusSchema.optional(),
  cursor: z
    .string()
    .regex(/^\d{1,13}_[0-9a-f-]{36}$/, 'must be the nextCursor of an earlier page')
    .optional(),
  limit: pageLimitSchema,
});
export type ConversationListQuery = z.infer<typeof conversationListQuerySchema>;

export const createConversationRequestSchema = z
  .object({
    counselorId: counselorIdSchema,
    planId: uuidSchema
      .optional()
      .describe('Puts this plan and its progress in every reply’s context.'),
  })
  .meta({ id: 'CreateConversationRequest' });
export type CreateConversationRequest = z.infer<typeof createConversationRequestSchema>;

export const updateConversationRequestSchema = z
  .object({
    title: createTextSchema(MAX_CONVERSATION_TITLE_LENGTH),
    status: conversationStatusSchema,
  })
  .partial()
  .meta({ id: 'UpdateConversationRequest' });
export type UpdateConversationRequest = z.infer<typeof updateConversationRequestSchema>;
