import { compareEducationLevels } from '../careers/education.ts';
import { isNeighboringSupervisor, isNextRole, isRelatedCareer } from './carryOver.ts';
import type { Job } from './facts/jobs.ts';
import { getStrength, type Topic } from './facts/topics.ts';
import type { CareerEntry } from './matchingIndex.ts';
import type { UserProfile } from './userProfile.ts';

const MIN_RELATED_STRENGTH = 0.45;
const MIN_FIELD_EXPERIENCE_STRENGTH = 0.6;
/** Somebody this far into a job can plan for a role that asks for that level of experience. */
const MIN_JOB_MONTHS = { none: 0, under_five_years: 12, five_years_or_more: 36 };
/** The assumed time to gain each level of experience from nothing. */
const EXPERIENCE_MONTHS = { none: 0, under_five_years: 36, five_years_or_more: 60 };
const CHIEF_EXECUTIVE_BLS_CODE = '11-1011';
/** No merely related job gives flight hours, patrol years or the clinical years to teach health. */
const SPECIFIC_EXPERIENCE_CAREER_IDS = ['53-2011.00', '33-3021.00', '25-1071.00', '25-1072.00'];

/** Roles reached after years in a graduate profession: IT manager, art director, judge. */
function isSeniorRole({ career: { figures } }: CareerEntry): boolean {
  return (
    figures.experienceLevel === 'five_years_or_more' &&
    compareEducationLevels(figures.educationLevel, 'bachelor') >= 0
  );
}

/** Roles filled only from the rank below: chief executive, judge, principal, police supervisor. */
function isPromotionOnly(entry: CareerEntry): boolean {
  const { category, isLicenseRequired, figures } = entry.career;
  if (figures.blsCode === CHIEF_EXECUTIVE_BLS_CODE) return true;
  if (category === 'law_public_safety') return entry.isSupervisory || isSeniorRole(entry);
  return isSeniorRole(entry) && isLicenseRequired === true;
}

function isQualifyingJob(job: Job, target: CareerEntry): boolean {
  if (job.entry === target) return true;
  if (job.months !== null && job.months < MIN_JOB_MONTHS[target.career.figures.experienceLevel])
    return false;
  if (isNextRole(job.entry, target)) return true;
  if (isPromotionOnly(target) || SPECIFIC_EXPERIENCE_CAREER_IDS.includes(target.career.id))
    return false;
  const isSameCategory = job.entry.career.category === target.career.category;
  if (isSeniorRole(target)) return isSameCategory && isRelatedCareer(job.entry, target);
  if (isNeighboringSupervisor(job.entry, target)) return true;
  return (
    (isSameCategory || !target.isSupervisory) && getStrength(job, target) >= MIN_RELATED_STRENGTH
  );
}

/** "Ten years in retail" names no job, but covers both store manager and the roles below it. */
function isQualifyingField({ fact, strengths }: Topic, target: CareerEntry): boolean {
  const isCovered = (careerIndex: number): boolean =>
    (strengths[careerIndex] ?? 0) >= MIN_FIELD_EXPERIENCE_STRENGTH;
  const { careerIndex, previousRoleIndexes } = target;
  return (
    fact.category === 'experience' &&
    isCovered(careerIndex) &&
    previousRoleIndexes.filter(isCovered).length > previousRoleIndexes.length / 2
  );
}

/** True when entry takes experience in a related job and no fact shows any. */
export function lacksRequiredExperience(profile: UserProfile, entry: CareerEntry): boolean {
  if (entry.career.figures.experienceLevel === 'none' && !entry.isSupervisory) return false;
  if (profile.jobs.some((job) => isQualifyingJob(job, entry))) return false;
  if (isSeniorRole(entry) || isPromotionOnly(entry)) return true;
  return !profile.skills.some((skill) => isQualifyingField(skill, entry));
}

/**
 * Whether a career is worth suggesting to somebody who has yet to gain its experience, as chef is
 * to a student who loves cooking. A training limit must leave time to gain it.
 */
export function isLongTermOption(profile: UserProfile, entry: CareerEntry): boolean {
  if (isSeniorRole(entry) || isPromotionOnly(entry)) return false;
  const { experienceLevel } = entry.career.figures;
  if ((profile.maxTrainingMonths ?? Infinity) < EXPERIENCE_MONTHS[experienceLevel]) return false;
  if (profile.namedEntries.includes(entry)) return true;
  if (profile.jobs.length > 0) {
    return !entry.isSupervisory && experienceLevel === 'under_five_years';
  }
  // A first-line supervisor (not coded 11) is a promotion, never a career to aim for from outside.
  return !entry.isSupervisory || entry.career.id.startsWith('11-');
}
