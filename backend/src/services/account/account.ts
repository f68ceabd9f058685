import { getSpecialistId } from '../../domain/careers/catalog.ts';
import { buildCareerSummary } from '../../domain/careers/summary.ts';
import { getTypedValues } from '../../domain/memory/typedFacts.ts';
import { resolveJobTitle } from '../../domain/search/resolveJobTitle.ts';
import { selectTypedFacts } from '../../repositories/memoryFacts.ts';
import { deleteResetCode } from '../../repositories/passwordResetCodes.ts';
import { deleteUserSessions } from '../../repositories/sessions.ts';
import {
  deleteUser,
  markUserDeleted,
  requireUser,
  runWithUserLock,
  updateUser,
} from '../../repositories/users.ts';
import type { Account, UpdateAccountRequest } from '../../schemas/account.ts';
import { runWithVerifiedPassword } from '../auth/passwords.ts';
import type { Dependencies } from '../dependencies.ts';
import { getRemainingMessageCount } from '../replies/dailyLimit.ts';

export async function getAccount(
  { pool, clock, getCatalog }: Dependencies,
  userId: string,
): Promise<Account> {
  const [user, typedFacts, remainingMessageCount] = await Promise.all([
    requireUser(pool, userId),
    selectTypedFacts(pool, userId),
    getRemainingMessageCount(pool, userId, clock.now()),
  ]);
  const catalog = getCatalog();
  const { region, currentJobTitle } = getTypedValues(typedFacts);
  const currentCareer = currentJobTitle
    ? resolveJobTitle(catalog.searchIndex, currentJobTitle)
    : null;
  return {
    id: user.id,
    email: user.email,
    createdAt: user.createdAt.toISOString(),
    displayName: user.displayName,
    onboardingDone: user.onboardingDone === 1,
    remainingMessageCount,
    region,
    currentCareer: currentCareer && buildCareerSummary(currentCareer, region),
    specialistCounselorId: currentCareer && getSpecialistId(catalog, currentCareer),
  };
}

export async function updateAccount(
  dependencies: Dependencies,
  userId: string,
  { email, currentPassword = '', ...changes }: UpdateAccountRequest,
): Promise<Account> {
  const { pool } = dependencies;
  if (email && email !== (await requireUser(pool, userId)).email) {
    await runWithVerifiedPassword(
      dependencies,
      userId,
      currentPassword,
      async (transaction, user) => {
        await updateUser(transaction, { ...user, ...changes, email });
        // A code sent to the old address must stop working.
        await deleteResetCode(transaction, userId);
      },
    );
  } else {
    await runWithUserLock(pool, userId, (transaction, user) =>
      updateUser(transaction, { ...user, ...changes }),
    );
  }
  return getAccount(dependencies, userId);
}

export async function deleteAccount(
  { pool, clock, logger, throttles }: Dependencies,
  userId: string,
): Promise<void> {
  const { email } = await runWithUserLock(pool, userId, async (transaction, user) => {
    await markUserDeleted(transaction, userId, clock.now());
    await deleteUserSessions(transaction, userId);
    return user;
  });
  try {
    await deleteUser(pool, userId);
    await throttles.passwordAttemptsByEmail.clearAttempts(email);
    await throttles.resetRequestsByEmail.clearAttempts(email);
  } catch (error) {
    // The account is already closed, and the hourly purge erases what is left.
    logger.error({ error }, 'Erasing a deleted account failed');
  }
}
