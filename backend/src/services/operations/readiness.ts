import { requireCatalogState } from '../../repositories/catalog.ts';
import type { Dependencies } from '../dependencies.ts';

/** Throws unless the database answers and holds a catalog. */
export async function checkReadiness({ pool }: Dependencies): Promise<void> {
  await requireCatalogState(pool);
}
