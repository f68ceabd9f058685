import type { CareerRecord } from '../../schemas/catalog.ts';
import { findCareers, type Catalog } from './catalog.ts';
import { compareEducationLevels, describeEntryEducation } from './education.ts';
import { getMedianDifference } from './salary.ts';

const MAX_NEXT_ROLE_COUNT = 4;

const listFormat = new Intl.ListFormat('en-US');

/** The bundled list where there is one, else related careers with a higher median. */
export function listNextRoles(catalog: Catalog, career: CareerRecord): CareerRecord[] {
  if (career.nextCareerIds.length > 0) return findCareers(catalog, career.nextCareerIds);
  return findCareers(catalog, career.figures.relatedCareerIds)
    .filter(
      (related) => (getMedianDifference(career.figures.salary, related.figures.salary) ?? 0) > 0,
    )
    .slice(0, MAX_NEXT_ROLE_COUNT);
}

export function listLicenseTitles(career: CareerRecord): string[] {
  return career.requirements.filter(({ kind }) => kind === 'license').map(({ title }) => title);
}

/** What entering `nextRole` takes beyond what `career` already required. */
export function describeAdditionalRequirement(
  career: CareerRecord,
  nextRole: CareerRecord,
): string {
  const { educationLevel, experienceLevel, trainingLevel } = nextRole.figures;
  const heldLicenses = listLicenseTitles(career);
  const requirements = [
    compareEducationLevels(educationLevel, career.figures.educationLevel) > 0 &&
      describeEntryEducation(nextRole),
    trainingLevel === 'apprenticeship' && 'an apprenticeship',
    trainingLevel === 'residency' && 'an internship or residency',
    listLicenseTitles(nextRole).some((title) => !heldLicenses.includes(title)) &&
      (heldLicenses.length > 0 ? 'its own license' : 'a license'),
    experienceLevel === 'under_five_years' && 'related experience',
    experienceLevel === 'five_years_or_more' && '5 or more years of experience',
  ].filter((requirement) => requirement !== false);
  return requirements.length > 0
    ? `Needs ${listFormat.format(requirements)}`
    : 'Needs new skills, but no higher degree';
}
