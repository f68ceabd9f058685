import type { ErrorCode } from '../generated/api';
import { limits } from '../generated/limits';
import { ApiError, NetworkError, type NetworkErrorReason } from './errors';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: Record<ErrorCode, string> = {
  validation_failed: 'Check what you entered and try again.',
  invalid_reset_code: 'That code is wrong or has expired.',
  unauthorized: 'Your session has ended. Please sign in again.',
  invalid_credentials: 'That email and password don’t match.',
  wrong_password: 'That isn’t your current password.',
  not_found: 'This is no longer available.',
  email_taken: 'An account with this email already exists.',
  reply_in_progress: 'Wait for the current reply to finish.',
  message_id_conflict: 'This message couldn’t be sent. Send it as a new one.',
  conversation_limit_reached: 'You have too many chats. Delete some to continue.',
  fact_limit_reached: 'Memory is full. Delete something to add more.',
  plan_limit_reached: `You can keep up to ${limits.PlanList.items.maxItems} plans. Delete one to save another.`,
  plan_step_limit_reached: `A plan can have up to ${limits.PlanDraft.steps.maxItems} steps. Delete one to add another.`,
  payload_too_large: 'That’s too much to send at once.',
  daily_limit_reached: 'Daily limit reached, try again tomorrow.',
  too_many_requests: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'Something went wrong on our side. Please try again.',
  model_unavailable: 'Your counselor can’t reply right now. Try again in a moment.',
  password_reset_unavailable:
    'Password reset isn’t available right now, because we can’t send email.',
  database_unavailable: 'Metier is unavailable right now. Try again in a moment.',
  server_busy: 'Metier is busy right now. Try again in a moment.',
};

const MESSAGES_BY_REASON: Record<NetworkErrorReason, string> = {
  unreachable: 'Can’t reach Metier. Check your connection and try again.',
  timeout: 'That took too long. Please try again.',
  aborted: 'That was interrupted. Please try again.',
};

export function getErrorCodeMessage(code: ErrorCode): string {
  // A newer server can send a code that this build does not know.
  return MESSAGES_BY_CODE[code] ?? DEFAULT_MESSAGE;
}

/** The text to show the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return MESSAGES_BY_REASON[error.reason];
  if (error instanceof ApiError) {
    return Object.values(error.fieldErrors)[0] ?? getErrorCodeMessage(error.code);
  }
  return DEFAULT_MESSAGE;
}
