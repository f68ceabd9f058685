import { executeStatement, selectRows, type Database } from '../db/queries.ts';

export function selectSavedCareers(
  database: Database,
  userId: string,
): Promise<{ careerId: string; savedAt: Date }[]> {
  return selectRows(
    database,
    `SELECT career_id AS careerId, saved_at AS savedAt
     FROM saved_careers
     WHERE user_id = ?
     ORDER BY saved_at DESC, career_id`,
    [userId],
  );
}

export async function insertSavedCareer(
  database: Database,
  userId: string,
  careerId: string,
  savedAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO saved_careers (user_id, career_id, saved_at)
     VALUES (?, ?, ?)
     ON DUPLICATE KEY UPDATE saved_at = saved_at`,
    [userId, careerId, savedAt],
  );
}

export async function deleteSavedCareer(
  database: Database,
  userId: string,
  careerId: string,
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM saved_careers WHERE user_id = ? AND career_id = ?',
    [userId, careerId],
  );
}
