import { randomUUID } from 'node:crypto';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { runTransaction } from '../../db/queries.ts';
import { AppError } from '../../errors.ts';
import { insertUser, runWithUserLock, selectUserByEmail } from '../../repositories/users.ts';
import type { AuthResponse, Credentials } from '../../schemas/account.ts';
import { getAccount } from '../account/account.ts';
import type { Dependencies } from '../dependencies.ts';
import { createSession } from './sessions.ts';

function throwInvalidCredentials(): never {
  throw new AppError('invalid_credentials', 'email and password do not match an account');
}

export async function signUp(
  dependencies: Dependencies,
  { email, password }: Credentials,
): Promise<AuthResponse> {
  const { pool, clock } = dependencies;
  // The library's defaults are Argon2id with 19 MiB, two passes and one lane.
  const user = {
    id: randomUUID(),
    email,
    passwordHash: await hashPassword(password),
    createdAt: clock.now(),
  };
  const token = await runTransaction(pool, async (transaction) => {
    await insertUser(transaction, user);
    return createSession(transaction, user.id, user.createdAt);
  });
  return { token, user: await getAccount(dependencies, user.id) };
}

export async function signIn(
  dependencies: Dependencies,
  { email, password }: Credentials,
): Promise<AuthResponse> {
  const { pool, clock, throttles } = dependencies;
  await throttles.passwordAttemptsByEmail.consumeAttempt(email);
  const user = await selectUserByEmail(pool, email);
  if (!user) {
    // Hashing makes an unknown email take as long as a wrong password.
    await hashPassword(password);
    throwInvalidCredentials();
  }
  if (!(await verifyPassword(user.passwordHash, password))) throwInvalidCredentials();

  const token = await runWithUserLock(pool, user.id, (transaction, lockedUser) =>
    // The password can have changed during verification.
    lockedUser.passwordHash === user.passwordHash
      ? createSession(transaction, user.id, clock.now())
      : throwInvalidCredentials(),
  );
  await throttles.passwordAttemptsByEmail.clearAttempts(email);
  return { token, user: await getAccount(dependencies, user.id) };
}
