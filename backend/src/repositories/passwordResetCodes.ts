import { executeStatement, selectRow, type Database } from '../db/queries.ts';

interface ResetCode {
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export function selectResetCode(database: Database, userId: string): Promise<ResetCode | null> {
  return selectRow(
    database,
    `SELECT code_hash AS codeHash, attempt_count AS attemptCount, expires_at AS expiresAt
     FROM password_reset_codes
     WHERE user_id = ?`,
    [userId],
  );
}

export async function upsertResetCode(
  database: Database,
  userId: string,
  code: ResetCode,
): Promise<void> {
  await executeStatement(
    database,
    `REPLACE INTO password_reset_codes (user_id, code_hash, attempt_count, expires_at)
     VALUES (?, ?, ?, ?)`,
    [userId, code.codeHash, code.attemptCount, code.expiresAt],
  );
}

export async function deleteResetCode(database: Database, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM password_reset_codes WHERE user_id = ?', [userId]);
}
