import type { Pool } from 'mysql2/promise';
import { createCatalog, type Catalog } from '../../domain/careers/catalog.ts';
import { requireCatalogState, selectCatalogRecords } from '../../repositories/catalog.ts';

export interface CatalogCache {
  getCatalog(): Catalog;
  /** Reloads the catalog if its version in the database has changed. */
  refreshCatalog(): Promise<void>;
}

async function loadCatalog(pool: Pool): Promise<{ version: number; catalog: Catalog }> {
  // The version is read first, so a write between these reads causes one more reload.
  const { version, release } = await requireCatalogState(pool);
  const careers = await selectCatalogRecords(pool, 'careers');
  const counselors = await selectCatalogRecords(pool, 'counselors');
  if (counselors.length === 0)
    throw new Error('The catalog has no counselors; run "npm run db:seed"');
  return { version, catalog: createCatalog({ release, careers }, counselors) };
}

export async function createCatalogCache(pool: Pool): Promise<CatalogCache> {
  let cached = await loadCatalog(pool);
  return {
    getCatalog: () => cached.catalog,
    async refreshCatalog() {
      const { version } = await requireCatalogState(pool);
      if (version !== cached.version) cached = await loadCatalog(pool);
    },
  };
}
