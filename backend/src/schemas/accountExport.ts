import { z } from 'zod';
import { accountSchema } from './account.ts';
import { careerIdSchema } from './careerEnums.ts';
import { savedCareerSchema } from './careers.ts';
import { timestampSchema } from './common.ts';
import { conversationSchema } from './conversations.ts';
import { memoryFactSchema } from './memory.ts';
import { messageSchema, reportReasonSchema } from './messages.ts';
import { planSchema } from './plans.ts';

export const accountExportSchema = z
  .object({
    exportedAt: timestampSchema,
    account: accountSchema,
    facts: z.array(memoryFactSchema),
    conversations: z.array(
      z.object({
        ...conversationSchema.shape,
        messages: z.array(messageSchema).describe('Oldest first.'),
      }),
    ),
    savedCareers: z.array(savedCareerSchema),
    fitScores: z.array(
      z.object({ careerId: careerIdSchema, title: z.string(), fitScore: z.int() }),
    ),
    plans: z.array(planSchema),
    reports: z.array(
      z.object({ reason: reportReasonSchema, replyText: z.string(), createdAt: timestampSchema }),
    ),
  })
  .meta({ id: 'AccountExport' });
export type AccountExport = z.infer<typeof accountExportSchema>;
