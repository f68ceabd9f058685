import type { CareerProfile } from '../../schemas/careers.ts';
import type { CareerRecord, CatalogRelease } from '../../schemas/catalog.ts';
import { findCareers, getSpecialistId, type Catalog } from './catalog.ts';
import { describeGrowth } from './growth.ts';
import { describeAdditionalRequirement, listNextRoles } from './nextRoles.ts';
import { getMedianDifference, NATIONAL_REGION } from './salary.ts';
import { buildCareerSummary, buildSalaryRange } from './summary.ts';

const MAX_RELATED_CAREER_COUNT = 4;

export function listQualifications(career: CareerRecord): string[] {
  return career.requirements.map(({ title, detail }) => `${title}: ${detail}`);
}

function listSources(release: CatalogRelease): string[] {
  return [
    `U.S. Bureau of Labor Statistics, Occupational Employment and Wage Statistics, ${release.salarySurveyPeriod}`,
    `U.S. Bureau of Labor Statistics, Employment Projections, ${release.projectionStartYear}–${release.projectionEndYear}`,
    `O*NET ${release.onetRelease} Database, U.S. Department of Labor (USDOL/ETA), CC BY 4.0, modified by Metier`,
  ];
}

/** The part of a career's detail that depends on no fact but the region. */
export function buildCareerProfile(
  catalog: Catalog,
  career: CareerRecord,
  region: string | null,
): Omit<CareerProfile, 'fit' | 'isEducationMet'> {
  const { release } = catalog;
  const { figures } = career;
  const nextRoles = listNextRoles(catalog, career);
  return {
    ...buildCareerSummary(career, region),
    responsibilities: career.responsibilities,
    dailyTasks: career.dailyTasks,
    requirements: career.requirements,
    qualifications: listQualifications(career),
    skills: career.skills,
    levels: career.levels,
    isLicenseRequired: career.isLicenseRequired,
    experienceLevel: figures.experienceLevel,
    trainingLevel: figures.trainingLevel,
    nationalSalary: buildSalaryRange(career, null),
    requestedRegion: region ?? NATIONAL_REGION,
    availableRegions: Object.keys(career.stateSalaries),
    blsGroupTitle: figures.blsGroupTitle,
    growthPercent: figures.growthPercent,
    allCareersGrowthPercent: release.allCareersGrowthPercent,
    projectionEndYear: release.projectionEndYear,
    growthNote: describeGrowth(figures.growthPercent, release),
    annualOpenings: figures.annualOpenings,
    aiExposure: figures.aiExposure,
    nextRoles: nextRoles.map((nextRole) => ({
      career: buildCareerSummary(nextRole, region),
      salaryDifference: getMedianDifference(figures.salary, nextRole.figures.salary),
      additionalRequirement: describeAdditionalRequirement(career, nextRole),
    })),
    relatedCareers: findCareers(catalog, figures.relatedCareerIds)
      .filter((related) => !nextRoles.includes(related))
      .slice(0, MAX_RELATED_CAREER_COUNT)
      .map((related) => buildCareerSummary(related, region)),
    dataAsOf: release.salaryReleaseDate,
    salarySurveyPeriod: release.salarySurveyPeriod,
    sources: listSources(release),
    counselorId: getSpecialistId(catalog, career),
  };
}
