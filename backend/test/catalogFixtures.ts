import type { Pool } from 'mysql2/promise';
import type { CareerRecord, CatalogData } from '../src/schemas/catalog.ts';
import { readBundledCatalog } from '../src/services/catalog/bundledCatalog.ts';
import { saveImportedCatalog } from '../src/services/catalog/saveCatalog.ts';

export const NURSE_ID = '29-1141.00';
export const ELECTRICIAN_ID = '47-2111.00';
export const ACTOR_ID = '27-2011.00';
export const CASHIER_ID = '41-2011.00';
export const IMPORTED_CAREER_ID = '29-1141.01';

export const OHIO_NURSE_SALARY = { period: 'year', low: 60_000, median: 80_000, high: 100_000 };

/**
 * The bundled catalog as an import would extend it: a newer survey, state salaries and a new
 * growth figure for the nurse, and one career that is not bundled.
 */
export async function createImportedCatalog(): Promise<CatalogData> {
  const { release, careers } = await readBundledCatalog();
  const bundledNurse = careers.find(({ id }) => id === NURSE_ID);
  const nurse: CareerRecord = {
    ...bundledNurse,
    figures: { ...bundledNurse.figures, growthPercent: 9.9 },
    stateSalaries: {
      'US-OH': OHIO_NURSE_SALARY,
      'US-CA': { ...OHIO_NURSE_SALARY, high: 239_200, topCodedFigures: ['high'] },
    },
  };
  const addedCareer: CareerRecord = {
    ...bundledNurse,
    id: IMPORTED_CAREER_ID,
    title: 'Acute care nurse',
    alternateTitles: [],
    isBundled: false,
  };
  return {
    release: { ...release, salarySurveyPeriod: 'May 2030' },
    careers: [...careers.map((career) => (career === bundledNurse ? nurse : career)), addedCareer],
  };
}

/** Stores fixed figures for the registered nurse, as a catalog import does. */
export async function importNurseSalary(pool: Pool, median: number): Promise<void> {
  const { release, careers } = await readBundledCatalog();
  const nurse = careers.find(({ id }) => id === NURSE_ID)!;
  nurse.figures.salary = { period: 'year', low: 71_230, median, high: 141_320 };
  await saveImportedCatalog(pool, { release, careers: [nurse] });
}
