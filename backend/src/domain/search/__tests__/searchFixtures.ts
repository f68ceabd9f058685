import type { CareerRecord } from '../../../schemas/catalog.ts';
import { readBundledCatalog } from '../../../services/catalog/bundledCatalog.ts';
import { createSearchIndex } from '../searchIndex.ts';

export const { careers } = await readBundledCatalog();
export const index = createSearchIndex(careers);

/** Indexes the bundled catalog and one small career as an import would add it. */
export function createIndexWithImportedCareer(
  overrides: Partial<CareerRecord> & { title: string },
) {
  const [template] = careers;
  return createSearchIndex([
    ...careers,
    {
      ...template,
      id: '99-9999.00',
      isBundled: false,
      alternateTitles: [],
      fieldTerms: [],
      hobbyTerms: [],
      figures: { ...template.figures, officialTitle: overrides.title, employmentCount: 2400 },
      ...overrides,
    },
  ]);
}

export function getTitles(records: CareerRecord[]) {
  return records.map((career) => career.title);
}
