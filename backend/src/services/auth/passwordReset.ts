import { randomInt } from 'node:crypto';
import { hash as hashSecret, verify as verifySecret } from '@node-rs/argon2';
import { addMilliseconds, MINUTE_MS } from '../../domain/clock.ts';
import { AppError } from '../../errors.ts';
import {
  deleteResetCode,
  selectResetCode,
  upsertResetCode,
} from '../../repositories/passwordResetCodes.ts';
import { deleteUserSessions } from '../../repositories/sessions.ts';
import { runWithUserLock, selectUserByEmail, updateUser } from '../../repositories/users.ts';
import {
  RESET_CODE_LENGTH,
  type AuthResponse,
  type ConfirmPasswordResetRequest,
} from '../../schemas/account.ts';
import { getAccount } from '../account/account.ts';
import type { Dependencies } from '../dependencies.ts';
import { createSession } from './sessions.ts';

const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;

function throwInvalidCode(): never {
  throw new AppError('invalid_reset_code', 'code is wrong, expired or already used', {
    fieldErrors: { code: 'That code is wrong or has expired.' },
  });
}

export async function requestPasswordReset(
  { pool, mailer, clock, logger, throttles, emailTasks }: Dependencies,
  email: string,
): Promise<void> {
  if (!mailer) throw new AppError('password_reset_unavailable', 'SMTP_URL is not configured');
  await throttles.resetRequestsByEmail.consumeAttempt(email);

  // The response time must not tell a known email from an unknown one, so the code is hashed for
  // both and the response does not wait for the mail server.
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const codeHash = await hashSecret(code);
  const user = await selectUserByEmail(pool, email);
  if (!user) return;

  const expiresAt = addMilliseconds(clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS);
  const isStored = await runWithUserLock(pool, user.id, async (transaction, lockedUser) => {
    if (lockedUser.email !== email) return false;
    await upsertResetCode(transaction, user.id, { codeHash, attemptCount: 0, expiresAt });
    return true;
  });
  if (!isStored) return;

  const delivery = mailer.sendEmail({
    to: email,
    subject: 'Your Metier password reset code',
    text:
      `Your code is ${code}. Enter it in the Metier app within ${CODE_LIFETIME_MINUTES} minutes.\n\n` +
      'If you didn’t ask to reset your password, you can ignore this email.',
  });
  emailTasks
    .trackTask(delivery)
    .catch((error: unknown) => logger.error({ error }, 'Sending the reset code failed'));
}

export async function confirmPasswordReset(
  dependencies: Dependencies,
  { email, code, newPassword }: ConfirmPasswordResetRequest,
): Promise<AuthResponse> {
  const { pool, clock, throttles } = dependencies;
  const { id: userId } = (await selectUserByEmail(pool, email)) ?? throwInvalidCode();

  // A wrong code returns null instead of throwing, so that its attempt is committed.
  const token = await runWithUserLock(pool, userId, async (transaction, user) => {
    const storedCode = await selectResetCode(transaction, userId);
    if (
      !storedCode ||
      storedCode.expiresAt <= clock.now() ||
      storedCode.attemptCount >= MAX_ATTEMPT_COUNT
    )
      return null;
    if (!(await verifySecret(storedCode.codeHash, code))) {
      await upsertResetCode(transaction, userId, {
        ...storedCode,
        attemptCount: storedCode.attemptCount + 1,
      });
      return null;
    }
    await updateUser(transaction, { ...user, passwordHash: await hashSecret(newPassword) });
    await deleteResetCode(transaction, userId);
    await deleteUserSessions(transaction, userId);
    return createSession(transaction, userId, clock.now());
  });
  if (!token) throwInvalidCode();

  await throttles.passwordAttemptsByEmail.clearAttempts(email);
  return { token, user: await getAccount(dependencies, userId) };
}
