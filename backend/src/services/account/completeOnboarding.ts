import { listOnboardingFacts } from '../../domain/memory/onboardingFacts.ts';
import { runWithUserLock, updateUser } from '../../repositories/users.ts';
import type { Account } from '../../schemas/account.ts';
import type { OnboardingRequest } from '../../schemas/onboarding.ts';
import type { Dependencies } from '../dependencies.ts';
import { writeEnteredFacts } from '../memory/writeFacts.ts';
import { getAccount } from './account.ts';

export async function completeOnboarding(
  dependencies: Dependencies,
  userId: string,
  request: OnboardingRequest,
): Promise<Account> {
  const { pool, clock } = dependencies;
  await runWithUserLock(pool, userId, async (transaction, user) => {
    await writeEnteredFacts(
      transaction,
      userId,
      listOnboardingFacts(request),
      'onboarding',
      clock.now(),
    );
    await updateUser(transaction, { ...user, onboardingDone: 1 });
  });
  return getAccount(dependencies, userId);
}
