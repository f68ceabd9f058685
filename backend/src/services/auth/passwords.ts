import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import type { Database } from '../../db/queries.ts';
import { AppError } from '../../errors.ts';
import { deleteResetCode } from '../../repositories/passwordResetCodes.ts';
import { deleteUserSessions } from '../../repositories/sessions.ts';
import { requireUser, runWithUserLock, updateUser, type User } from '../../repositories/users.ts';
import type { ChangePasswordRequest } from '../../schemas/account.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Session } from './sessions.ts';

function throwWrongPassword(): never {
  throw new AppError('wrong_password', 'currentPassword is missing or wrong', {
    fieldErrors: { currentPassword: 'That isn’t your current password.' },
  });
}

/** Verifies `currentPassword`, then runs `operation` under the user lock. */
export async function runWithVerifiedPassword(
  { pool, throttles }: Dependencies,
  userId: string,
  currentPassword: string,
  operation: (transaction: Database, user: User) => Promise<void>,
): Promise<void> {
  const { email, passwordHash } = await requireUser(pool, userId);
  await throttles.passwordAttemptsByEmail.consumeAttempt(email);
  if (!(await verifyPassword(passwordHash, currentPassword))) throwWrongPassword();
  await throttles.passwordAttemptsByEmail.clearAttempts(email);

  await runWithUserLock(pool, userId, (transaction, user) =>
    // A reset can have replaced the password during verification.
    user.passwordHash === passwordHash ? operation(transaction, user) : throwWrongPassword(),
  );
}

export function changePassword(
  dependencies: Dependencies,
  { userId, tokenHash }: Session,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  return runWithVerifiedPassword(
    dependencies,
    userId,
    currentPassword,
    async (transaction, user) => {
      await updateUser(transaction, { ...user, passwordHash: await hashPassword(newPassword) });
      await deleteUserSessions(transaction, userId, tokenHash);
      await deleteResetCode(transaction, userId);
    },
  );
}
