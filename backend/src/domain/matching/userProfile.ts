import type { EducationLevel } from '../../schemas/careerEnums.ts';
import type { CareerRecord } from '../../schemas/catalog.ts';
import type { FactCategory, FactContent } from '../../schemas/memory.ts';
import { compareEducationLevels } from '../careers/education.ts';
import { getTypedValues, type TypedValues } from '../memory/typedFacts.ts';
import { splitClauses, type Clause } from './facts/clauses.ts';
import { findPastJobs, resolveJob, type Job } from './facts/jobs.ts';
import { findStudy, type Study } from './facts/studies.ts';
import { findTopic, findTraits, type Topic } from './facts/topics.ts';
import { createInterestVector } from './interestVector.ts';
import type { MatchingIndex } from './matchingIndex.ts';

/** The user's facts, read against the careers of one `MatchingIndex`. */
export interface UserProfile extends TypedValues {
  currentCareer: CareerRecord | null;
  /** The stated level, else the one that the current job implies, else high school. */
  assumedEducationLevel: EducationLevel;
  interestVector: number[] | null;
  /** From interests and goals. */
  interests: Topic[];
  dislikes: Topic[];
  traits: Topic[];
  jobs: Job[];
  studies: Study[];
  /** From skills, and from experience that names no job title. */
  skills: Topic[];
  weaknesses: Topic[];
  /** The BLS rows of the careers marked "Not for me". */
  rejectedBlsCodes: Set<string>;
}

function assumeEducationLevel(currentCareer: CareerRecord | null): EducationLevel {
  const impliedLevel = currentCareer?.figures.educationLevel ?? 'none';
  return compareEducationLevels(impliedLevel, 'high_school') > 0 ? impliedLevel : 'high_school';
}

function findRejectedBlsCodes(index: MatchingIndex, facts: FactContent[]): Set<string> {
  return new Set(
    facts.flatMap((fact) => {
      const entry = fact.isDislike && fact.careerId && index.entriesById.get(fact.careerId);
      return entry ? [entry.career.figures.blsCode] : [];
    }),
  );
}

/** Keeps one of "design" and "loves design", so that repeating a fact adds no weight. */
function removeDuplicates(topics: Topic[]): Topic[] {
  return [...new Map(topics.map((topic) => [topic.label.toLowerCase(), topic])).values()];
}

function findTopics(index: MatchingIndex, clauses: Clause[]): Topic[] {
  return removeDuplicates(clauses.flatMap((clause) => findTopic(index, clause) ?? []));
}

function selectClauses(
  clauses: Clause[],
  stance: Clause['stance'],
  categories: FactCategory[],
): Clause[] {
  return clauses.filter(
    (clause) => clause.stance === stance && categories.includes(clause.fact.category),
  );
}

function compareFacts(first: FactContent, second: FactContent): number {
  if (first.text === second.text) return first.category < second.category ? -1 : 1;
  return first.text < second.text ? -1 : 1;
}

export function buildUserProfile(index: MatchingIndex, facts: FactContent[]): UserProfile {
  const typedValues = getTypedValues(facts);
  const { currentJobTitle, educationLevel, interestScores } = typedValues;
  const currentJobFact = facts.findLast(({ attribute }) => attribute === 'currentJobTitle');
  const currentJob =
    currentJobFact && currentJobTitle ? resolveJob(index, currentJobFact, currentJobTitle) : null;
  const currentCareer = currentJob?.entry.career ?? null;

  // Sorted so that the order of `facts` changes no score and no evidence.
  const textFacts = facts
    .filter((fact) => (fact === currentJobFact ? !currentJob : !fact.attribute))
    .filter(({ isDislike, careerId }) => !(isDislike && careerId))
    .sort(compareFacts);
  const studies = textFacts
    .filter(
      ({ category, isDislike }) =>
        !isDislike && ['demographics', 'experience', 'skills'].includes(category),
    )
    .flatMap((fact) => findStudy(index, fact) ?? []);
  const workFacts = textFacts.filter(
    (fact) =>
      fact.category === 'experience' &&
      !fact.isDislike &&
      !studies.some((study) => study.fact === fact),
  );
  const pastJobs = findPastJobs(index, workFacts);
  const parsedFacts = new Set([...studies, ...pastJobs].map(({ fact }) => fact));
  const clauses = textFacts
    .filter((fact) => fact.category !== 'demographics' && !parsedFacts.has(fact))
    .flatMap(splitClauses);

  return {
    ...typedValues,
    currentCareer,
    assumedEducationLevel: educationLevel ?? assumeEducationLevel(currentCareer),
    interestVector: interestScores && createInterestVector(interestScores),
    interests: findTopics(index, selectClauses(clauses, 'positive', ['interests', 'goals'])),
    dislikes: findTopics(
      index,
      clauses.filter(({ stance }) => stance === 'dislike'),
    ),
    traits: removeDuplicates(
      selectClauses(clauses, 'positive', ['personality']).flatMap((clause) =>
        findTraits(index, clause),
      ),
    ),
    jobs: currentJob ? [currentJob, ...pastJobs] : pastJobs,
    studies,
    skills: findTopics(index, selectClauses(clauses, 'positive', ['skills', 'experience'])),
    weaknesses: findTopics(
      index,
      clauses.filter(({ stance }) => stance === 'weakness'),
    ),
    rejectedBlsCodes: findRejectedBlsCodes(index, facts),
  };
}
