import { compareEducationLevels } from '../../../src/domain/careers/education.ts';
import { listLicenseTitles } from '../../../src/domain/careers/nextRoles.ts';
import { addArticle, lowerCaseWords } from '../../../src/domain/matching/wording.ts';
import { getRegionName } from '../../../src/domain/regions/regions.ts';
import type { ContextCareer } from '../../../src/domain/replies/replyContext.ts';
import type { Requirement } from '../../../src/schemas/catalog.ts';
import type { OptionalText } from '../replyDraft.ts';
import type { Turn } from '../turn.ts';
import { formatName, formatRole, formatTerm, lowerCaseFirstLetter } from '../wording.ts';
import { hasRelatedExperience } from './planRoute.ts';

function findRequirement(
  { career }: ContextCareer,
  kind: Requirement['kind'],
): Requirement | undefined {
  return career.requirements.find((requirement) => requirement.kind === kind);
}

/** A license that none of the user's other jobs required, else the local postings. */
export function describeResearchStep({ profile }: Turn, subject: ContextCareer): string {
  const { region, jobs } = profile;
  const location = region?.startsWith('US-') ? `in ${getRegionName(region)}` : 'where you live';
  const heldTitles = jobs
    .filter(({ entry }) => entry.career !== subject.career)
    .flatMap(({ entry }) => listLicenseTitles(entry.career));
  const license = subject.career.requirements.find(
    ({ kind, title }) => kind === 'license' && !heldTitles.includes(title),
  );
  return license
    ? `Look up the rules for the ${formatTerm(license.title)} ${location}`
    : `Read five ${formatName(subject)} postings ${location} and note what they ask for`;
}

export function describeInterviewStep(subject: ContextCareer): OptionalText {
  const [responsibility] = subject.career.responsibilities;
  return (
    responsibility &&
    `Ask ${formatRole(subject)} what it takes to ${lowerCaseFirstLetter(responsibility).replace(/\.$/, '')}`
  );
}

export function describeProgramStep({ profile }: Turn, subject: ContextCareer): OptionalText {
  const { educationLevel } = subject.career.figures;
  const education = findRequirement(subject, 'education');
  if (!education || compareEducationLevels(educationLevel, 'high_school') <= 0) return null;
  const title = formatTerm(education.title);
  const program = /(school|college|courses)$/.test(title) ? title : addArticle(title);
  const needsBachelorFirst =
    compareEducationLevels(educationLevel, 'bachelor') > 0 &&
    compareEducationLevels(profile.assumedEducationLevel, 'bachelor') < 0;
  return needsBachelorFirst
    ? `Shortlist three bachelor’s programs that lead on to ${program}`
    : `Compare the cost and length of three options for ${program}`;
}

/** Null when the career asks for years in a related job and the user has them. */
export function describeExperienceStep(subject: ContextCareer): OptionalText {
  const experience = findRequirement(subject, 'experience');
  const isMet = subject.career.figures.experienceLevel !== 'none' && hasRelatedExperience(subject);
  return experience && !isMet
    ? `Work on what employers look for: ${formatTerm(experience.title)}`
    : null;
}

export function describeCertificationStep(subject: ContextCareer): OptionalText {
  const certification = findRequirement(subject, 'certification');
  if (!certification) return null;
  const title = formatTerm(certification.title);
  const endsInNoun = / [a-z]+$/.test(title);
  return `Look into the ${endsInNoun ? title : `${title} credential`}. ${certification.detail}`;
}

export function describeTrainingStep(subject: ContextCareer): OptionalText {
  const training = findRequirement(subject, 'training');
  return training && `Plan for the training: ${formatTerm(training.title)}. ${training.detail}`;
}

/** Somebody without related experience starts at the career's first level. */
export function describeApplicationStep(subject: ContextCareer): string {
  const [firstLevel] = hasRelatedExperience(subject) ? [] : subject.career.levels;
  const title = firstLevel ? lowerCaseWords(firstLevel.title) : formatName(subject);
  return `Apply to five ${title} openings a week, with a referral where you can`;
}
