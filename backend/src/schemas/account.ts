import { z } from 'zod';
import { careerSummarySchema } from './careers.ts';
import {
  allowNull,
  createTextSchema,
  isStorableText,
  regionSchema,
  timestampSchema,
  UNSTORABLE_TEXT_MESSAGE,
  uuidSchema,
} from './common.ts';
import { counselorIdSchema } from './counselors.ts';

const EMAIL_MESSAGE = 'Enter a valid email address.';

const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .check(z.email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE, abort: true }))
  // The HTML pattern accepts a host without a top-level domain, as in "name@gmail".
  .refine((email) => /\.[^@]{2,}$/.test(email), EMAIL_MESSAGE);

function createPasswordSchema(minLength: number, tooShortMessage: string): z.ZodString {
  return z
    .string(tooShortMessage)
    .min(minLength, tooShortMessage)
    .max(128, 'Use at most 128 characters.')
    .refine(isStorableText, UNSTORABLE_TEXT_MESSAGE)
    .normalize();
}

const newPasswordSchema = createPasswordSchema(8, 'Use at least 8 characters.');
const currentPasswordSchema = createPasswordSchema(1, 'Enter your password.');

export const accountSchema = z
  .object({
    id: uuidSchema,
    email: z.string(),
    createdAt: timestampSchema,
    displayName: z.string().nullable(),
    onboardingDone: z.boolean(),
    remainingMessageCount: z.int(),
    region: allowNull(regionSchema),
    currentCareer: allowNull(careerSummarySchema),
    specialistCounselorId: counselorIdSchema
      .nullable()
      .describe('The specialist for `currentCareer`.'),
  })
  .meta({ id: 'Account', description: '`region` and `currentCareer` derive from memory facts.' });
export type Account = z.infer<typeof accountSchema>;

export const authResponseSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: 'AuthResponse' });
export type AuthResponse = z.infer<typeof authResponseSchema>;

export const signUpRequestSchema = z
  .object({ email: emailSchema, password: newPasswordSchema })
  .meta({ id: 'SignUpRequest' });

export const signInRequestSchema = z
  .object({ email: emailSchema, password: currentPasswordSchema })
  .meta({ id: 'SignInRequest' });
export type Credentials = z.infer<typeof signInRequestSchema>;

export const passwordResetRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'PasswordResetRequest' });

export const RESET_CODE_LENGTH = 6;

export const confirmPasswordResetRequestSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .length(RESET_CODE_LENGTH, `Enter the ${RESET_CODE_LENGTH}-digit code from the email.`),
    newPassword: newPasswordSchema,
  })
  .meta({ id: 'ConfirmPasswordResetRequest' });
export type ConfirmPasswordResetRequest = z.infer<typeof confirmPasswordResetRequestSchema>;

export const changePasswordRequestSchema = z
  .object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ChangePasswordRequest' });
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const updateAccountRequestSchema = z
  .object({
    displayName: createTextSchema(60).nullable(),
    email: emailSchema,
    currentPassword: currentPasswordSchema.describe('Required to change `email`.'),
  })
  .partial()
  .meta({ id: 'UpdateAccountRequest' });
export type UpdateAccountRequest = z.infer<typeof updateAccountRequestSchema>;
