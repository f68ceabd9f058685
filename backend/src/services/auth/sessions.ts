import { hash, randomBytes } from 'node:crypto';
import type { Database } from '../../db/queries.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../domain/clock.ts';
import { AppError } from '../../errors.ts';
import {
  deleteLeastRecentSessions,
  deleteSession,
  insertSession,
  selectSession,
  updateSessionExpiry,
} from '../../repositories/sessions.ts';
import type { Dependencies } from '../dependencies.ts';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
/** The expiry slides at most this often, so most requests write nothing. */
const EXPIRY_UPDATE_INTERVAL_MS = HOUR_MS;
const MAX_SESSION_COUNT = 20;

export interface Session {
  userId: string;
  tokenHash: Buffer;
}

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await deleteLeastRecentSessions(transaction, userId, MAX_SESSION_COUNT - 1);
  await insertSession(transaction, hashToken(token), {
    userId,
    expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
  });
  return token;
}

export async function authenticateToken(
  { pool, clock }: Dependencies,
  token: string | undefined,
): Promise<Session> {
  if (!token)
    throw new AppError('unauthorized', 'The Authorization header must hold a bearer token');
  const now = clock.now();
  const tokenHash = hashToken(token);
  const session = await selectSession(pool, tokenHash);
  if (!session || session.expiresAt <= now)
    throw new AppError('unauthorized', 'The bearer token is unknown, revoked or expired');

  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (expiresAt > addMilliseconds(session.expiresAt, EXPIRY_UPDATE_INTERVAL_MS)) {
    await updateSessionExpiry(pool, tokenHash, expiresAt);
  }
  return { userId: session.userId, tokenHash };
}

export function revokeSession({ pool }: Dependencies, tokenHash: Buffer): Promise<void> {
  return deleteSession(pool, tokenHash);
}
