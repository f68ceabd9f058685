import type { CareerListQuery } from '../../schemas/careers.ts';
import type { CareerRecord } from '../../schemas/catalog.ts';
import { searchCareers } from '../search/searchCareers.ts';
import { requireCounselor, type Catalog } from './catalog.ts';
import { compareEducationLevels } from './education.ts';
import { getGrowthOutlook } from './growth.ts';
import { getAnnualMedian } from './salary.ts';

type CareerComparator = (first: CareerRecord, second: CareerRecord) => number;

const titleCollator = new Intl.Collator('en-US');

function compareDescending(getValue: (career: CareerRecord) => number): CareerComparator {
  return (first, second) => getValue(second) - getValue(first);
}

/** Total payroll puts careers that are both common and well paid first. */
function getBrowsingWeight(career: CareerRecord): number {
  // A group's employment says nothing about the size of one career within it.
  const employmentCount = career.figures.blsGroupTitle ? 1 : career.figures.employmentCount;
  return employmentCount * (getAnnualMedian(career, null) ?? 0);
}

function sortCareers(
  careers: CareerRecord[],
  query: CareerListQuery,
  region: string | null,
): CareerRecord[] {
  switch (query.sort ?? 'relevance') {
    case 'relevance':
      return query.query ? careers : careers.toSorted(compareDescending(getBrowsingWeight));
    case 'salary':
      return careers.toSorted(compareDescending((career) => getAnnualMedian(career, region) ?? 0));
    case 'growth':
      return careers.toSorted(compareDescending((career) => career.figures.growthPercent));
    case 'openings':
      return careers.toSorted(compareDescending((career) => career.figures.annualOpenings));
    case 'title':
      return careers.toSorted((first, second) => titleCollator.compare(first.title, second.title));
  }
}

/** Every career that matches the search text and filters, in the requested order. */
export function queryCareers(
  catalog: Catalog,
  query: CareerListQuery,
  region: string | null,
): CareerRecord[] {
  const { category, counselorId, minSalary, maxEducationLevel, growthOutlook } = query;
  const counselor = counselorId ? requireCounselor(catalog, counselorId) : null;
  const candidates = query.query
    ? searchCareers(catalog.searchIndex, query.query)
    : catalog.careers;
  const matches = candidates.filter(
    (career) =>
      (!category || career.category === category) &&
      (!counselor?.categories.length || counselor.categories.includes(career.category)) &&
      (!minSalary || (getAnnualMedian(career, region) ?? 0) >= minSalary) &&
      (!maxEducationLevel ||
        compareEducationLevels(career.figures.educationLevel, maxEducationLevel) <= 0) &&
      (!growthOutlook || getGrowthOutlook(career.figures.growthPercent) === growthOutlook),
  );
  return sortCareers(matches, query, region);
}
