import type { CareerSummary, SalaryRange } from '../../schemas/careers.ts';
import type { CareerRecord } from '../../schemas/catalog.ts';
import { getGrowthOutlook } from './growth.ts';
import { getRegionalSalary } from './salary.ts';

export function buildSalaryRange(career: CareerRecord, region: string | null): SalaryRange {
  const salary = getRegionalSalary(career, region);
  return {
    salaryLow: salary.low,
    salaryMedian: salary.median,
    salaryHigh: salary.high,
    topCodedFigures: salary.topCodedFigures ?? [],
    currency: 'USD',
    salaryPeriod: salary.period,
    region: salary.region,
  };
}

export function buildCareerSummary(career: CareerRecord, region: string | null): CareerSummary {
  return {
    id: career.id,
    title: career.title,
    category: career.category,
    summary: career.summary,
    ...buildSalaryRange(career, region),
    growthOutlook: getGrowthOutlook(career.figures.growthPercent),
    educationLevel: career.figures.educationLevel,
  };
}
