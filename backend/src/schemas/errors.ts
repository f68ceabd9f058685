import { z } from 'zod';

export const errorCodeSchema = z
  .enum([
    'validation_failed',
    'invalid_reset_code',
    'unauthorized',
    'invalid_credentials',
    'wrong_password',
    'not_found',
    'email_taken',
    'reply_in_progress',
    'message_id_conflict',
    'conversation_limit_reached',
    'fact_limit_reached',
    'plan_limit_reached',
    'plan_step_limit_reached',
    'payload_too_large',
    'daily_limit_reached',
    'too_many_requests',
    'internal_error',
    'model_unavailable',
    'password_reset_unavailable',
    'database_unavailable',
    'server_busy',
  ])
  .meta({ id: 'ErrorCode' });
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string().describe('For developers.'),
      fieldErrors: z
        .record(z.string(), z.string())
        .optional()
        .describe('Messages to show beside fields, keyed by path, such as `workEntries.0.title`.'),
    }),
  })
  .meta({ id: 'ErrorResponse' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
