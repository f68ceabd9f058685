import { describeEntryEducation, EDUCATION_PHRASES } from '../../careers/education.ts';
import { formatDuration } from '../../text/text.ts';
import type { CareerEntry } from '../matchingIndex.ts';
import { EDUCATION_MONTHS, hasHeldCareer, type Training } from '../training.ts';
import type { UserProfile } from '../userProfile.ts';
import type { Explanation } from './explanation.ts';

const HALF_SCORE_MONTHS = 30;
/** A paid month of training on the job weighs less than a month of study. */
const ON_THE_JOB_WEIGHT = 0.25;
/** The effort of a high school equivalency, which does not count toward the training limit. */
const DIPLOMA_MONTHS = 6;

function lacksDiploma(profile: UserProfile, entry: CareerEntry): boolean {
  return (
    profile.educationLevel === 'none' &&
    entry.career.figures.educationLevel !== 'none' &&
    !hasHeldCareer(profile, entry)
  );
}

/** 1 when the user could start now, falling toward 0 with the training that remains. */
export function scoreReadiness(
  profile: UserProfile,
  entry: CareerEntry,
  training: Training,
): number {
  const months =
    training.studyMonths +
    ON_THE_JOB_WEIGHT * training.onTheJobMonths +
    (lacksDiploma(profile, entry) ? DIPLOMA_MONTHS : 0);
  return HALF_SCORE_MONTHS / (HALF_SCORE_MONTHS + months);
}

export function scoreEducation(
  profile: UserProfile,
  entry: CareerEntry,
  training: Training,
): number | null {
  return profile.educationLevel === null ? null : scoreReadiness(profile, entry, training);
}

/** "a master’s" for "a master’s degree". */
function shortenDegree(phrase: string): string {
  return phrase.replace('’s degree', '’s');
}

function describeRequirement(profile: UserProfile, entry: CareerEntry, training: Training): string {
  const { educationLevel } = entry.career.figures;
  const levelMonths =
    EDUCATION_MONTHS[educationLevel] - EDUCATION_MONTHS[profile.assumedEducationLevel];
  const needsOwnProgram = training.studyMonths > Math.max(0, levelMonths);
  return needsOwnProgram && entry.program
    ? entry.program.description
    : shortenDegree(describeEntryEducation(entry.career));
}

function describeEvidence(profile: UserProfile, entry: CareerEntry, training: Training): string {
  const { educationLevel, trainingLevel } = entry.career.figures;
  if (hasHeldCareer(profile, entry)) return 'You have already worked in this career';
  if (educationLevel === 'none') return 'Needs no diploma';
  const requirement =
    trainingLevel === 'apprenticeship'
      ? 'an apprenticeship'
      : describeRequirement(profile, entry, training);
  const heldLevel = shortenDegree(EDUCATION_PHRASES[profile.assumedEducationLevel]);
  return requirement === heldLevel
    ? `Needs ${requirement}, which you have`
    : `Needs ${requirement}; you have ${heldLevel}`;
}

function describeGap(profile: UserProfile, entry: CareerEntry, training: Training): string | null {
  const { studyMonths, onTheJobMonths } = training;
  if (studyMonths > 0) {
    const residency = entry.isPhysician ? ', then a residency' : '';
    const requirement = describeRequirement(profile, entry, training);
    return profile.educationLevel === null
      ? `It usually takes ${requirement}${residency}.`
      : `You would need ${requirement}, which can take ${formatDuration(studyMonths)}${residency}.`;
  }
  if (lacksDiploma(profile, entry)) return 'You would need a high school diploma or GED.';
  if (onTheJobMonths > 0) return `Training on the job can take ${formatDuration(onTheJobMonths)}.`;
  // A level that only a job implies is an estimate, so the requirement is still named.
  const isLevelUnconfirmed =
    profile.educationLevel === null &&
    EDUCATION_MONTHS[entry.career.figures.educationLevel] > 0 &&
    !hasHeldCareer(profile, entry);
  return isLevelUnconfirmed
    ? `You would need ${describeRequirement(profile, entry, training)}, if you don’t have that yet.`
    : null;
}

export function explainEducation(
  profile: UserProfile,
  entry: CareerEntry,
  training: Training,
): Explanation {
  return {
    evidence: describeEvidence(profile, entry, training),
    reasons: [],
    gap: describeGap(profile, entry, training),
    factCount: profile.educationLevel === null ? 0 : 1,
  };
}
