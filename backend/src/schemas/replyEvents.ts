import { z } from 'zod';
import { errorCodeSchema } from './errors.ts';
import { savedFactsSchema } from './memory.ts';
import { messageSchema } from './messages.ts';

export const replyEventSchema = z
  .discriminatedUnion('type', [
    z
      .object({
        type: z.literal('accepted'),
        userMessage: messageSchema,
        assistantMessage: messageSchema,
        remainingMessageCount: z.int(),
      })
      .meta({ id: 'AcceptedEvent' }),
    z.object({ type: z.literal('delta'), text: z.string() }).meta({ id: 'DeltaEvent' }),
    z
      .object({ type: z.literal('completed'), message: messageSchema })
      .meta({ id: 'CompletedEvent' }),
    z.object({ type: z.literal('failed'), code: errorCodeSchema }).meta({ id: 'FailedEvent' }),
    z
      .object({ type: z.literal('facts_saved'), ...savedFactsSchema.shape })
      .meta({ id: 'FactsSavedEvent' }),
  ])
  .meta({ id: 'ReplyEvent', description: 'An open stream also sends a comment line every 10 s.' });
export type ReplyEvent = z.infer<typeof replyEventSchema>;

export type EmitReplyEvent = (event: ReplyEvent) => void;
