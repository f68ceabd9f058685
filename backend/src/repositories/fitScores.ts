import { executeStatement, selectRows, type Database } from '../db/queries.ts';
import type { StoredFitScore } from '../domain/fit/fitScore.ts';

/** Every stored score of the user, or only the score of `careerId`. */
export async function selectFitScores(
  database: Database,
  userId: string,
  careerId: string | null = null,
): Promise<StoredFitScore[]> {
  const rows = await selectRows<{ careerId: string; fitScore: number; factorScores: string }>(
    database,
    `SELECT career_id AS careerId, fit_score AS fitScore, factor_scores AS factorScores
     FROM fit_scores
     WHERE user_id = ? AND (? IS NULL OR career_id = ?)`,
    [userId, careerId, careerId],
  );
  return rows.map((row) => ({ ...row, factorScores: JSON.parse(row.factorScores) }));
}

export async function upsertFitScores(
  database: Database,
  userId: string,
  scores: StoredFitScore[],
): Promise<void> {
  if (scores.length === 0) return;
  await executeStatement(
    database,
    `INSERT INTO fit_scores (user_id, career_id, fit_score, factor_scores)
     VALUES ?
     ON DUPLICATE KEY UPDATE fit_score = VALUES(fit_score), factor_scores = VALUES(factor_scores)`,
    [
      scores.map((score) => [
        userId,
        score.careerId,
        score.fitScore,
        JSON.stringify(score.factorScores),
      ]),
    ],
  );
}

export async function deleteFitScores(database: Database, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM fit_scores WHERE user_id = ?', [userId]);
}
