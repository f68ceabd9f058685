import type { EducationLevel } from '../../schemas/careerEnums.ts';
import type { CareerRecord } from '../../schemas/catalog.ts';
import type { FactContent } from '../../schemas/memory.ts';
import { compareEducationLevels } from '../careers/education.ts';
import { createUntypedFactContent } from '../memory/factContent.ts';
import { getTypedValues, type TypedValues } from '../memory/typedFacts.ts';
import { resolveJob, type Job } from './facts/jobs.ts';
import { readTextFacts, type TextFacts } from './facts/readTextFacts.ts';
import { combineTopics, type Topic, type TopicMatch } from './facts/topics.ts';
import { createInterestVector } from './interestVector.ts';
import type { CareerEntry, MatchingIndex } from './matchingIndex.ts';

/** The user's facts, read against the careers of one `MatchingIndex`. */
export interface UserProfile extends TypedValues, TextFacts {
  currentCareer: CareerRecord | null;
  /** The stated level, else the highest that a job implies, else high school. */
  assumedEducationLevel: EducationLevel;
  /** What a ranking rests on: a stated interest, trait or experience, else the quiz. */
  basis: 'statements' | 'quiz' | 'none';
  interestVector: number[] | null;
  interestMatch: TopicMatch;
  /** Of `skills` and `studies`. */
  skillMatch: TopicMatch;
  /** The careers that an interest or a goal names. */
  namedEntries: CareerEntry[];
  /** The BLS rows of the careers marked "Not for me". */
  rejectedBlsCodes: Set<string>;
}

function assumeEducationLevel(jobs: Job[]): EducationLevel {
  return jobs
    .map(({ entry }) => entry.career.figures.educationLevel)
    .reduce(
      (highest, level) => (compareEducationLevels(level, highest) > 0 ? level : highest),
      'high_school',
    );
}

function findRejectedBlsCodes(index: MatchingIndex, facts: FactContent[]): Set<string> {
  return new Set(
    facts.flatMap((fact) => {
      const entry = fact.isDislike && fact.careerId && index.entriesById.get(fact.careerId);
      return entry ? [entry.career.figures.blsCode] : [];
    }),
  );
}

function resolveCurrentJob(
  index: MatchingIndex,
  facts: FactContent[],
  title: string | null,
): Job | null {
  const fact = facts.findLast(({ attribute }) => attribute === 'currentJobTitle');
  return fact && title ? resolveJob(index, fact, title) : null;
}

function getBasis(topics: Topic[], interestVector: number[] | null): UserProfile['basis'] {
  if (topics.length > 0) return 'statements';
  return interestVector ? 'quiz' : 'none';
}

export function buildUserProfile(index: MatchingIndex, facts: FactContent[]): UserProfile {
  const typedValues = getTypedValues(facts);
  const { currentJobTitle, educationLevel, interestScores } = typedValues;
  const currentJob = resolveCurrentJob(index, facts, currentJobTitle);
  const currentCareer = currentJob?.entry.career ?? null;
  const untypedFacts = facts.filter(
    (fact) => !fact.attribute && !(fact.isDislike && fact.careerId),
  );
  // A title that is no career can still name a field, as "nursing student" does.
  const titleFacts =
    currentJobTitle && !currentJob ? [createUntypedFactContent('experience', currentJobTitle)] : [];
  const textFacts = readTextFacts(index, [...untypedFacts, ...titleFacts]);
  const { interests, traits, skills, studies } = textFacts;
  const jobs = currentJob ? [currentJob, ...textFacts.jobs] : textFacts.jobs;
  const interestVector = interestScores && createInterestVector(interestScores);
  // A spread would give profiles changing hidden classes, which deoptimizes every ranking function.
  return {
    ageBand: typedValues.ageBand,
    region: typedValues.region,
    minSalary: typedValues.minSalary,
    maxTrainingMonths: typedValues.maxTrainingMonths,
    educationLevel,
    currentJobTitle,
    interestScores,
    dislikes: textFacts.dislikes,
    weaknesses: textFacts.weaknesses,
    interests,
    traits,
    skills,
    studies,
    jobs,
    currentCareer,
    assumedEducationLevel: educationLevel ?? assumeEducationLevel(jobs),
    basis: getBasis([...interests, ...traits, ...jobs, ...studies, ...skills], interestVector),
    interestVector,
    interestMatch: combineTopics(interests, index.entries.length),
    skillMatch: combineTopics([...skills, ...studies], index.entries.length),
    namedEntries: interests.flatMap(({ namedEntry }) => namedEntry ?? []),
    rejectedBlsCodes: findRejectedBlsCodes(index, facts),
  };
}
