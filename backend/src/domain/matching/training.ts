import type { EducationLevel, TrainingLevel } from '../../schemas/careerEnums.ts';
import type { Program } from './entryRequirements.ts';
import { isOwnProgram } from './facts/studies.ts';
import { getMaxStrength } from './facts/topics.ts';
import type { CareerEntry, MatchingIndex } from './matchingIndex.ts';
import type { UserProfile } from './userProfile.ts';

/** Months of study after high school. */
export const EDUCATION_MONTHS: Record<EducationLevel, number> = {
  none: 0,
  high_school: 0,
  certificate: 12,
  associate: 24,
  bachelor: 48,
  master: 72,
  doctorate: 96,
};

const ON_THE_JOB_MONTHS: Partial<Record<TrainingLevel, number>> = {
  apprenticeship: 48,
  long_term: 18,
};
const MEDICAL_RESIDENCY_MONTHS = 36;
/** The least strength at which a field of study or a job counts as the career's own field. */
const MIN_OWN_FIELD_STRENGTH = 0.55;

/** What stands between the user and entry to a career. */
export interface Training {
  studyMonths: number;
  onTheJobMonths: number;
}

export function hasHeldCareer(profile: UserProfile, entry: CareerEntry): boolean {
  return profile.jobs.some((job) => job.entry === entry);
}

function hasCompletedProgram(profile: UserProfile, entry: CareerEntry, program: Program): boolean {
  const { jobs, studies } = profile;
  if (program.isMandatory) {
    return (
      studies.some((study) => isOwnProgram(study, entry)) ||
      jobs.some(
        ({ entry: job }) =>
          job.program?.id === program.id || job.program?.prerequisiteId === entry.career.id,
      )
    );
  }
  if (jobs.length === 0 && studies.length === 0) return true;
  return (
    Math.max(getMaxStrength(jobs, entry), getMaxStrength(studies, entry)) >= MIN_OWN_FIELD_STRENGTH
  );
}

function getProgramMonths(index: MatchingIndex, profile: UserProfile, entry: CareerEntry): number {
  const { program } = entry;
  if (!program || hasCompletedProgram(profile, entry, program)) return 0;
  const prerequisite = program.prerequisiteId && index.entriesById.get(program.prerequisiteId);
  return program.months + (prerequisite ? getProgramMonths(index, profile, prerequisite) : 0);
}

export function estimateTraining(
  index: MatchingIndex,
  profile: UserProfile,
  entry: CareerEntry,
): Training {
  if (hasHeldCareer(profile, entry)) return { studyMonths: 0, onTheJobMonths: 0 };
  const { educationLevel, trainingLevel } = entry.career.figures;
  const levelMonths =
    EDUCATION_MONTHS[educationLevel] - EDUCATION_MONTHS[profile.assumedEducationLevel];
  return {
    studyMonths: Math.max(levelMonths, getProgramMonths(index, profile, entry)),
    onTheJobMonths: entry.isPhysician
      ? MEDICAL_RESIDENCY_MONTHS
      : (ON_THE_JOB_MONTHS[trainingLevel] ?? 0),
  };
}

export function getTotalMonths({ studyMonths, onTheJobMonths }: Training): number {
  return studyMonths + onTheJobMonths;
}
