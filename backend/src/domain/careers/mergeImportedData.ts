import type { CareerRecord } from '../../schemas/catalog.ts';

/** The bundled career's text with the imported career's figures, job titles and state salaries. */
export function mergeImportedData(
  bundledCareer: CareerRecord,
  importedCareer: CareerRecord,
): CareerRecord {
  const { figures, reportedTitles, jobTitles, stateSalaries } = importedCareer;
  return { ...bundledCareer, figures, reportedTitles, jobTitles, stateSalaries };
}
