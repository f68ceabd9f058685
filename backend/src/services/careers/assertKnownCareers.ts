import type { Catalog } from '../../domain/careers/catalog.ts';
import { AppError } from '../../errors.ts';

/** Throws `validation_failed` for the request field `fieldName` if an id is not in the catalog. */
export function assertKnownCareers(catalog: Catalog, fieldName: string, careerIds: string[]): void {
  const unknownId = careerIds.find((careerId) => !catalog.careersById.has(careerId));
  if (!unknownId) return;
  throw new AppError('validation_failed', `${fieldName}: ${unknownId} is not in the catalog`, {
    fieldErrors: { [fieldName]: 'That career isn’t available.' },
  });
}
