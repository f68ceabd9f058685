import { mergeImportedData } from '../domain/careers/mergeImportedData.ts';
import type { CareerRecord } from '../schemas/catalog.ts';
import { resolveDuplicateTitles } from './text/resolveDuplicateTitles.ts';

/** Returns publishedCareers, each with the text of the bundled career that has its id. */
export function applyBundledText(
  publishedCareers: CareerRecord[],
  bundledCareers: CareerRecord[],
): CareerRecord[] {
  const bundledCareersById = new Map(bundledCareers.map((career) => [career.id, career]));
  const careers = publishedCareers.map((publishedCareer) => {
    const bundledCareer = bundledCareersById.get(publishedCareer.id);
    return bundledCareer ? mergeImportedData(bundledCareer, publishedCareer) : publishedCareer;
  });
  return resolveDuplicateTitles(careers);
}
