import { createNotFoundError } from '../../errors.ts';
import type { CareerRecord, CatalogData } from '../../schemas/catalog.ts';
import { GENERAL_COUNSELOR_ID, type CounselorRecord } from '../../schemas/counselors.ts';
import { createMatchingIndex, type MatchingIndex } from '../matching/matchingIndex.ts';
import { createSearchIndex, type SearchIndex } from '../search/searchIndex.ts';

/** Every career and counselor with their indexes, as each instance holds them in memory. */
export interface Catalog extends CatalogData {
  careersById: Map<string, CareerRecord>;
  counselors: CounselorRecord[];
  searchIndex: SearchIndex;
  matchingIndex: MatchingIndex;
}

export function createCatalog(
  { release, careers }: CatalogData,
  counselors: CounselorRecord[],
): Catalog {
  const searchIndex = createSearchIndex(careers);
  return {
    release,
    careers,
    careersById: new Map(careers.map((career) => [career.id, career])),
    counselors: counselors.toSorted((first, second) => first.sortOrder - second.sortOrder),
    searchIndex,
    matchingIndex: createMatchingIndex(careers, searchIndex),
  };
}

/** Skips ids that are not in the catalog: a bundled career can be related to an imported one. */
export function findCareers(catalog: Catalog, careerIds: string[]): CareerRecord[] {
  return careerIds.flatMap((careerId) => catalog.careersById.get(careerId) ?? []);
}

export function requireCareer(catalog: Catalog, careerId: string): CareerRecord {
  const career = catalog.careersById.get(careerId);
  if (!career) throw createNotFoundError('career', careerId);
  return career;
}

export function requireCounselor(catalog: Catalog, counselorId: string): CounselorRecord {
  const counselor = catalog.counselors.find(({ id }) => id === counselorId);
  if (!counselor) throw createNotFoundError('counselor', counselorId);
  return counselor;
}

export function getSpecialistId(catalog: Catalog, career: CareerRecord): string {
  const specialist = catalog.counselors.find(
    ({ active, categories }) => active && categories.includes(career.category),
  );
  return specialist?.id ?? GENERAL_COUNSELOR_ID;
}
