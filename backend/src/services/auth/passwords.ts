import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { AppError } from '../../errors.ts';
import { deleteResetCode } from '../../repositories/passwordResetCodes.ts';
import { deleteUserSessions } from '../../repositories/sessions.ts';
import { requireUser, runWithUserLock, updateUser, type User } from '../../repositories/users.ts';
import type { ChangePasswordRequest } from '../../schemas/account.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Session } from './sessions.ts';

export async function assertCurrentPassword(
  { throttles }: Dependencies,
  user: User,
  currentPassword: string,
): Promise<void> {
  await throttles.passwordAttemptsByEmail.consumeAttempt(user.email);
  if (!(await verifyPassword(user.passwordHash, currentPassword))) {
    throw new AppError('wrong_password', 'currentPassword is missing or wrong', {
      fieldErrors: { currentPassword: 'That isn’t your current password.' },
    });
  }
  await throttles.passwordAttemptsByEmail.clearAttempts(user.email);
}

export async function changePassword(
  dependencies: Dependencies,
  { userId, tokenHash }: Session,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  const { pool } = dependencies;
  await assertCurrentPassword(dependencies, await requireUser(pool, userId), currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await runWithUserLock(pool, userId, async (transaction, user) => {
    await updateUser(transaction, { ...user, passwordHash });
    await deleteUserSessions(transaction, userId, tokenHash);
    await deleteResetCode(transaction, userId);
  });
}
