import { formatDuration } from '../../text/text.ts';
import type { Job } from '../facts/jobs.ts';
import {
  getMaxStrength,
  getStrength,
  listMatchingTopics,
  MIN_MATCH_STRENGTH,
  type Topic,
} from '../facts/topics.ts';
import type { CareerEntry } from '../matchingIndex.ts';
import { lacksRequiredExperience } from '../requiredExperience.ts';
import { interpolate, NEUTRAL_SCORE, scaleBetween } from '../scores.ts';
import type { UserProfile } from '../userProfile.ts';
import { capitalizeFirstLetter, formatJobTitle, joinLabels } from '../wording.ts';
import { countFacts, type Explanation } from './explanation.ts';

/** The score when nothing carries over to a career that hires beginners. */
const ENTRY_LEVEL_SCORE = 0.2;
const MISSING_EXPERIENCE_WEIGHT = 0.55;
const WEAKNESS_WEIGHT = 0.7;
const NEW_JOB_WEIGHT = 0.7;
const FULL_WEIGHT_JOB_MONTHS = 60;
const ASSUMED_JOB_MONTHS = 36;

function scoreJob(job: Job, entry: CareerEntry): number {
  const tenure = scaleBetween(job.months ?? ASSUMED_JOB_MONTHS, 0, FULL_WEIGHT_JOB_MONTHS);
  return getStrength(job, entry) * interpolate(NEW_JOB_WEIGHT, 1, tenure);
}

function scoreBackground(profile: UserProfile, entry: CareerEntry): number | null {
  const { jobs, studies, skills } = profile;
  if (jobs.length + studies.length + skills.length === 0) return null;
  const jobScore = jobs.reduce((best, job) => Math.max(best, scoreJob(job, entry)), 0);
  const carryOver = interpolate(jobScore, 1, profile.skillMatch.strengths[entry.careerIndex] ?? 0);
  return lacksRequiredExperience(profile, entry)
    ? carryOver * MISSING_EXPERIENCE_WEIGHT
    : interpolate(ENTRY_LEVEL_SCORE, 1, carryOver);
}

export function scoreExperience(profile: UserProfile, entry: CareerEntry): number | null {
  const backgroundScore = scoreBackground(profile, entry);
  const weaknessStrength = getMaxStrength(profile.weaknesses, entry);
  if (weaknessStrength < MIN_MATCH_STRENGTH) return backgroundScore;
  return (backgroundScore ?? NEUTRAL_SCORE) * (1 - WEAKNESS_WEIGHT * weaknessStrength);
}

function describeJob({ label, months }: Job): string {
  return `${months ? formatDuration(months) : 'your work'} as ${formatJobTitle(label)}`;
}

function describeSkill({ fact, label }: Topic): string {
  return `Your ${fact.category === 'skills' ? 'skill' : 'experience'}: ${label}`;
}

function describeGap(profile: UserProfile, entry: CareerEntry, weaknesses: Topic[]): string | null {
  if (lacksRequiredExperience(profile, entry)) {
    return entry.career.figures.experienceLevel === 'five_years_or_more'
      ? 'It usually takes 5 or more years in a related job first.'
      : 'It usually takes experience in a related job first.';
  }
  return weaknesses.length > 0
    ? `The work relies on something you find hard: ${joinLabels(weaknesses)}.`
    : null;
}

export function explainExperience(profile: UserProfile, entry: CareerEntry): Explanation {
  const [closestJob] = profile.jobs.toSorted(
    (first, second) => scoreJob(second, entry) - scoreJob(first, entry),
  );
  const jobs =
    closestJob && getStrength(closestJob, entry) >= MIN_MATCH_STRENGTH ? [closestJob] : [];
  const studies = listMatchingTopics(profile.studies, entry).slice(0, 1);
  const skills = listMatchingTopics(profile.skills, entry).slice(0, 2);
  const weaknesses = listMatchingTopics(profile.weaknesses, entry);
  const evidenceParts = [
    ...jobs.map(describeJob),
    ...studies.map(({ label }) => `your studies in ${label}`),
    ...skills.map(({ label }) => label),
    ...weaknesses.slice(0, 1).map(({ label }) => `you find ${label} hard`),
  ];
  return {
    evidence:
      capitalizeFirstLetter(evidenceParts.join(', ')) ||
      `Little carries over from ${closestJob ? describeJob(closestJob) : 'your background so far'}`,
    reasons: [
      ...jobs.map(({ label }) => `Builds on your work as ${formatJobTitle(label)}`),
      ...studies.map(({ label }) => `Builds on your studies in ${label}`),
      ...skills.map(describeSkill),
    ],
    gap: describeGap(profile, entry, weaknesses),
    factCount: countFacts([...profile.jobs, ...profile.studies, ...profile.skills, ...weaknesses]),
  };
}
