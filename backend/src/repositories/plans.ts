import { executeStatement, selectRow, selectRows, type Database } from '../db/queries.ts';
import { createNotFoundError } from '../errors.ts';
import { planSchema, type Plan } from '../schemas/plans.ts';

interface PlanRow extends Omit<Plan, 'steps' | 'createdAt'> {
  steps: string;
  createdAt: Date;
}

const SELECT_USER_PLANS = `
  SELECT id, title, counselor_id AS counselorId, source_message_id AS sourceMessageId, steps,
    created_at AS createdAt
  FROM plans
  WHERE user_id = ?`;

function mapPlan(row: PlanRow): Plan {
  return {
    ...row,
    steps: planSchema.shape.steps.parse(JSON.parse(row.steps)),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function selectPlans(database: Database, userId: string): Promise<Plan[]> {
  const rows = await selectRows<PlanRow>(database, `${SELECT_USER_PLANS} ORDER BY sequence DESC`, [
    userId,
  ]);
  return rows.map(mapPlan);
}

export async function requirePlan(
  database: Database,
  userId: string,
  planId: string,
): Promise<Plan> {
  const row = await selectRow<PlanRow>(database, `${SELECT_USER_PLANS} AND id = ?`, [
    userId,
    planId,
  ]);
  if (!row) throw createNotFoundError('plan', planId);
  return mapPlan(row);
}

export async function insertPlan(database: Database, userId: string, plan: Plan): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO plans (id, user_id, counselor_id, source_message_id, title, steps, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      plan.id,
      userId,
      plan.counselorId,
      plan.sourceMessageId,
      plan.title,
      JSON.stringify(plan.steps),
      new Date(plan.createdAt),
    ],
  );
}

export async function updatePlan(database: Database, userId: string, plan: Plan): Promise<void> {
  await executeStatement(
    database,
    'UPDATE plans SET title = ?, steps = ? WHERE user_id = ? AND id = ?',
    [plan.title, JSON.stringify(plan.steps), userId, plan.id],
  );
}

export async function deletePlan(
  database: Database,
  userId: string,
  planId: string,
): Promise<void> {
  const rowCount = await executeStatement(
    database,
    'DELETE FROM plans WHERE user_id = ? AND id = ?',
    [userId, planId],
  );
  if (rowCount === 0) throw createNotFoundError('plan', planId);
}
