import type { Database } from '../../db/queries.ts';
import { getTypedValues } from '../../domain/memory/typedFacts.ts';
import { selectTypedFacts } from '../../repositories/memoryFacts.ts';

export async function loadUserRegion(database: Database, userId: string): Promise<string | null> {
  return getTypedValues(await selectTypedFacts(database, userId)).region;
}
