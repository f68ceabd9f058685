import type { CatalogData } from '../schemas/catalog.ts';
import { buildCareer, joinCareer, type SkippedCareer } from './buildCareer.ts';
import { readManifest } from './manifest.ts';
import { readSourceTables, type ProgressListener } from './readSourceTables.ts';
import { resolveDuplicateTitles } from './text/resolveDuplicateTitles.ts';

interface PublishedCatalog extends CatalogData {
  skippedCareers: SkippedCareer[];
}

/** Builds a catalog from the O*NET and BLS workbooks that the manifest lists. */
export async function readPublishedCatalog(
  manifestPath: string,
  onProgress: ProgressListener,
): Promise<PublishedCatalog> {
  const manifest = await readManifest(manifestPath);
  const tables = await readSourceTables(manifest, onProgress);

  const results = tables.careers.map((career) => joinCareer(career, tables));
  const joinedCareers = results.filter((result) => 'blsCode' in result);
  const skippedCareers = results.filter((result) => 'reason' in result);
  if (joinedCareers.length === 0) {
    const reasons = new Set(skippedCareers.map((career) => career.reason));
    throw new Error(`${manifestPath} yields no complete career: ${[...reasons].join(', ')}`);
  }

  const importedIds = new Set(joinedCareers.map((career) => career.id));
  const careers = joinedCareers.map((career) => buildCareer(career, tables, importedIds));
  return {
    release: {
      onetRelease: manifest.onet.release,
      salarySurveyPeriod: manifest.wages.period,
      salaryReleaseDate: manifest.wages.releaseDate,
      projectionStartYear: manifest.projections.period.startYear,
      projectionEndYear: manifest.projections.period.endYear,
      allCareersGrowthPercent: tables.projections.allCareersGrowthPercent,
    },
    careers: resolveDuplicateTitles(careers),
    skippedCareers,
  };
}
