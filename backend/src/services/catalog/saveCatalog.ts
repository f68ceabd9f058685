import { isDeepStrictEqual } from 'node:util';
import type { Pool } from 'mysql2/promise';
import { runTransaction, type Database } from '../../db/queries.ts';
import { mergeImportedData } from '../../domain/careers/mergeImportedData.ts';
import {
  incrementCatalogVersion,
  requireCatalogState,
  selectCatalogRecords,
  updateCatalogState,
  upsertCatalogRecords,
} from '../../repositories/catalog.ts';
import type { CareerRecord, CatalogData } from '../../schemas/catalog.ts';
import { readBundledCatalog, readBundledCounselors } from './bundledCatalog.ts';

interface ImportCounts {
  addedCount: number;
  changedCount: number;
  unchangedCount: number;
  /** Stored careers that the import lacks. They stay, because users may have saved them. */
  retainedCount: number;
}

async function loadCareersById(database: Database): Promise<Map<string, CareerRecord>> {
  const careers = await selectCatalogRecords(database, 'careers');
  return new Map(careers.map((career) => [career.id, career]));
}

/** Stores the bundled careers and counselors. After an import, only their text is written. */
export async function seedCatalog(
  pool: Pool,
): Promise<{ careerCount: number; counselorCount: number }> {
  const { release, careers } = await readBundledCatalog();
  const counselors = await readBundledCounselors();
  await runTransaction(pool, async (transaction) => {
    await incrementCatalogVersion(transaction, release);
    await upsertCatalogRecords(transaction, 'counselors', counselors);
    if ((await requireCatalogState(transaction)).isImported) {
      const storedCareers = await loadCareersById(transaction);
      const mergedCareers = careers.map((career) =>
        mergeImportedData(career, storedCareers.get(career.id) ?? career),
      );
      await upsertCatalogRecords(transaction, 'careers', mergedCareers);
    } else {
      await upsertCatalogRecords(transaction, 'careers', careers);
      await updateCatalogState(transaction, { isImported: false, release });
    }
  });
  return { careerCount: careers.length, counselorCount: counselors.length };
}

export function saveImportedCatalog(
  pool: Pool,
  { release, careers }: CatalogData,
): Promise<ImportCounts> {
  return runTransaction(pool, async (transaction) => {
    await incrementCatalogVersion(transaction, release);
    const storedCareers = await loadCareersById(transaction);
    const modifiedCareers = careers.filter(
      (career) => !isDeepStrictEqual(career, storedCareers.get(career.id)),
    );
    await upsertCatalogRecords(transaction, 'careers', modifiedCareers);
    await updateCatalogState(transaction, { isImported: true, release });

    const addedCount = careers.filter((career) => !storedCareers.has(career.id)).length;
    return {
      addedCount,
      changedCount: modifiedCareers.length - addedCount,
      unchangedCount: careers.length - modifiedCareers.length,
      retainedCount: storedCareers.size + addedCount - careers.length,
    };
  });
}
