import { requireCareer } from '../../domain/careers/catalog.ts';
import { buildCareerSummary } from '../../domain/careers/summary.ts';
import {
  deleteSavedCareer,
  insertSavedCareer,
  selectSavedCareers,
} from '../../repositories/savedCareers.ts';
import { runWithUserLock } from '../../repositories/users.ts';
import type { SavedCareer } from '../../schemas/careers.ts';
import type { Page } from '../../schemas/common.ts';
import type { Dependencies } from '../dependencies.ts';
import { loadUserRegion } from './loadUserRegion.ts';

export async function listSavedCareers(
  { pool, getCatalog }: Dependencies,
  userId: string,
): Promise<Page<SavedCareer>> {
  const [rows, region] = await Promise.all([
    selectSavedCareers(pool, userId),
    loadUserRegion(pool, userId),
  ]);
  const items = rows.flatMap(({ careerId, savedAt }) => {
    // Just after an import, another instance can know a career that this one has yet to load.
    const career = getCatalog().careersById.get(careerId);
    return career
      ? { careerId, savedAt: savedAt.toISOString(), career: buildCareerSummary(career, region) }
      : [];
  });
  return { items, nextCursor: null };
}

export async function saveCareer(
  { pool, clock, getCatalog }: Dependencies,
  userId: string,
  careerId: string,
): Promise<void> {
  requireCareer(getCatalog(), careerId);
  await runWithUserLock(pool, userId, (transaction) =>
    insertSavedCareer(transaction, userId, careerId, clock.now()),
  );
}

export function unsaveCareer(
  { pool }: Dependencies,
  userId: string,
  careerId: string,
): Promise<void> {
  return deleteSavedCareer(pool, userId, careerId);
}
