import { deleteExpiredRows } from '../../repositories/expiredRows.ts';
import { deleteUser, selectDeletedUserIds } from '../../repositories/users.ts';
import type { ExternalDependencies } from '../dependencies.ts';

/** Also finishes account deletions that were interrupted. */
export async function purgeExpiredData({
  pool,
  clock,
}: Pick<ExternalDependencies, 'pool' | 'clock'>): Promise<void> {
  for (const userId of await selectDeletedUserIds(pool)) await deleteUser(pool, userId);
  await deleteExpiredRows(pool, clock.now());
}
