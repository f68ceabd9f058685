import type { Pool } from 'mysql2/promise';
import {
  executeStatement,
  isDuplicateKeyError,
  runTransaction,
  selectRow,
  selectRows,
  type Database,
} from '../db/queries.ts';
import { AppError } from '../errors.ts';

export interface User {
  id: string;
  email: string;
  passwordHash: string;
  displayName: string | null;
  onboardingDone: 0 | 1;
  memoryClearedAt: Date | null;
  createdAt: Date;
}

const SELECT_ACTIVE_USER = `
  SELECT id, email, password_hash AS passwordHash, display_name AS displayName,
    onboarding_done AS onboardingDone, memory_cleared_at AS memoryClearedAt,
    created_at AS createdAt
  FROM users
  WHERE deleted_at IS NULL`;

function throwAccountDeleted(): never {
  throw new AppError('unauthorized', 'The account was deleted');
}

function rethrowEmailConflict(error: unknown): never {
  if (!isDuplicateKeyError(error)) throw error;
  throw new AppError('email_taken', 'email belongs to an existing account', {
    fieldErrors: { email: 'An account with this email already exists.' },
  });
}

/**
 * Runs `operation` in a transaction that first locks the user's row. Writes of one user are then
 * serial, so their limits hold under concurrency and they cannot deadlock with each other.
 */
export function runWithUserLock<Result>(
  pool: Pool,
  userId: string,
  operation: (transaction: Database, user: User) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async (transaction) => {
    const user = await selectRow<User>(transaction, `${SELECT_ACTIVE_USER} AND id = ? FOR UPDATE`, [
      userId,
    ]);
    return operation(transaction, user ?? throwAccountDeleted());
  });
}

export async function requireUser(database: Database, userId: string): Promise<User> {
  const user = await selectRow<User>(database, `${SELECT_ACTIVE_USER} AND id = ?`, [userId]);
  return user ?? throwAccountDeleted();
}

export function selectUserByEmail(database: Database, email: string): Promise<User | null> {
  return selectRow<User>(database, `${SELECT_ACTIVE_USER} AND email = ?`, [email]);
}

export async function insertUser(
  database: Database,
  user: Pick<User, 'id' | 'email' | 'passwordHash' | 'createdAt'>,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO users (id, email, password_hash, created_at) VALUES (?, ?, ?, ?)',
    [user.id, user.email, user.passwordHash, user.createdAt],
  ).catch(rethrowEmailConflict);
}

/** Writes every mutable column, so `user` must have been read under the user lock. */
export async function updateUser(transaction: Database, user: User): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE users
     SET email = ?, password_hash = ?, display_name = ?, onboarding_done = ?, memory_cleared_at = ?
     WHERE id = ?`,
    [
      user.email,
      user.passwordHash,
      user.displayName,
      user.onboardingDone,
      user.memoryClearedAt,
      user.id,
    ],
  ).catch(rethrowEmailConflict);
}

export async function markUserDeleted(
  database: Database,
  userId: string,
  deletedAt: Date,
): Promise<void> {
  await executeStatement(database, 'UPDATE users SET deleted_at = ?, email = NULL WHERE id = ?', [
    deletedAt,
    userId,
  ]);
}

export async function selectDeletedUserIds(database: Database): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    database,
    'SELECT id FROM users WHERE deleted_at IS NOT NULL',
  );
  return rows.map((row) => row.id);
}

/** Foreign keys cascade to every row that the user owns. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM users WHERE id = ?', [userId]);
}
