import { executeStatement, selectRow, type Database } from '../db/queries.ts';

interface StoredSession {
  userId: string;
  expiresAt: Date;
}

export function selectSession(
  database: Database,
  tokenHash: Buffer,
): Promise<StoredSession | null> {
  return selectRow(
    database,
    'SELECT user_id AS userId, expires_at AS expiresAt FROM sessions WHERE token_hash = ?',
    [tokenHash],
  );
}

export async function insertSession(
  database: Database,
  tokenHash: Buffer,
  session: StoredSession,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES (?, ?, ?)',
    [tokenHash, session.userId, session.expiresAt],
  );
}

export async function updateSessionExpiry(
  database: Database,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(database, 'UPDATE sessions SET expires_at = ? WHERE token_hash = ?', [
    expiresAt,
    tokenHash,
  ]);
}

export async function deleteSession(database: Database, tokenHash: Buffer): Promise<void> {
  await executeStatement(database, 'DELETE FROM sessions WHERE token_hash = ?', [tokenHash]);
}

export async function deleteUserSessions(
  database: Database,
  userId: string,
  retainedTokenHash: Buffer | null = null,
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM sessions WHERE user_id = ? AND NOT (token_hash <=> ?)',
    [userId, retainedTokenHash],
  );
}

export async function deleteLeastRecentSessions(
  database: Database,
  userId: string,
  retainedCount: number,
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM sessions
     WHERE user_id = ? AND token_hash NOT IN (
       SELECT token_hash FROM (
         SELECT token_hash FROM sessions WHERE user_id = ? ORDER BY expires_at DESC LIMIT ?
       ) AS recent_sessions
     )`,
    [userId, userId, retainedCount],
  );
}
