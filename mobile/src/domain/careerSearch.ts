import {
  educationLevelValues,
  type CareerCategory,
  type CareerSort,
  type CareerSummary,
  type EducationLevel,
  type GrowthOutlook,
} from '../generated/api';
import { limits } from '../generated/limits';
import { matchesQuery } from './search';

export const QUERY_LIMITS = limits['GET /careers'].query;

/** The choices of the filter sheet. An undefined field is at its default. */
export interface SheetFilters {
  minSalary?: number;
  maxEducationLevel?: EducationLevel;
  growthOutlook?: GrowthOutlook;
  sort?: CareerSort;
}

export interface SearchFilters extends SheetFilters {
  category?: CareerCategory;
}

export function countActiveFilters(filters: SearchFilters): number {
  return Object.values(filters).filter((value) => value !== undefined).length;
}

/** Returns undefined when `text` is too short to search for. */
export function parseSearchQuery(text: string): string | undefined {
  // Counting code points keeps the truncation from splitting a surrogate pair.
  const codePoints = [...text.trim()].slice(0, QUERY_LIMITS.maxLength);
  return codePoints.length >= QUERY_LIMITS.minLength ? codePoints.join('') : undefined;
}

function matchesFilters(career: CareerSummary, filters: SearchFilters): boolean {
  const { category, minSalary, maxEducationLevel, growthOutlook } = filters;
  const educationIndex = educationLevelValues.indexOf(career.educationLevel);
  return (
    (!category || career.category === category) &&
    (!minSalary || (career.salaryPeriod === 'year' && career.salaryMedian >= minSalary)) &&
    (!maxEducationLevel || educationIndex <= educationLevelValues.indexOf(maxEducationLevel)) &&
    (!growthOutlook || career.growthOutlook === growthOutlook)
  );
}

/** The offline search. It matches titles only, and sorts by title whatever `filters.sort` is. */
export function filterCareers(
  careers: CareerSummary[],
  query: string,
  filters: SearchFilters,
): CareerSummary[] {
  return careers
    .filter((career) => matchesQuery(career.title, query) && matchesFilters(career, filters))
    .sort((first, second) => (first.title.toLowerCase() < second.title.toLowerCase() ? -1 : 1));
}
