import type { FactCategory, FactContent } from '../../../schemas/memory.ts';
import type { MatchingIndex } from '../matchingIndex.ts';
import { splitFact, type Clause } from './clauses.ts';
import { findTopics, findTraits } from './findTopics.ts';
import { findPastJobs, type Job } from './jobs.ts';
import { findStudies, type Study } from './studies.ts';
import type { Topic } from './topics.ts';

export interface TextFacts {
  /** From interests and goals. */
  interests: Topic[];
  dislikes: Topic[];
  traits: Topic[];
  /** In a `UserProfile`, the current job comes first. */
  jobs: Job[];
  studies: Study[];
  /** From skills, and from experience that names no job title. */
  skills: Topic[];
  weaknesses: Topic[];
}

const STUDY_CATEGORIES: FactCategory[] = ['demographics', 'experience', 'skills'];
const PREFERENCE_PATTERN = /\b(?:like|love|enjoy|prefer)s?\b/i;

/** Keeps one of "design" and "loves design", so that repeating a fact adds no weight. */
function removeDuplicates(topics: Topic[]): Topic[] {
  return [...new Map(topics.map((topic) => [topic.label.toLowerCase(), topic])).values()];
}

function compareFacts(first: FactContent, second: FactContent): number {
  if (first.text === second.text) return first.category < second.category ? -1 : 1;
  return first.text < second.text ? -1 : 1;
}

function readClauses(index: MatchingIndex, clauses: Clause[]): Omit<TextFacts, 'jobs' | 'studies'> {
  function selectPositive(...categories: FactCategory[]): Clause[] {
    return clauses.filter(
      ({ stance, fact }) => stance === 'positive' && categories.includes(fact.category),
    );
  }

  function readTopics(selectedClauses: Clause[]): Topic[] {
    return removeDuplicates(selectedClauses.flatMap((clause) => findTopics(index, clause)));
  }

  const personalityClauses = selectPositive('personality');
  // "Prefers working outdoors" is an interest, although it is filed under personality.
  const preferenceClauses = personalityClauses.filter(
    (clause) => PREFERENCE_PATTERN.test(clause.fact.text) && findTraits(index, clause).length === 0,
  );
  return {
    interests: readTopics([...preferenceClauses, ...selectPositive('interests', 'goals')]),
    dislikes: readTopics(clauses.filter(({ stance }) => stance === 'dislike')),
    traits: removeDuplicates(personalityClauses.flatMap((clause) => findTraits(index, clause))),
    skills: readTopics(selectPositive('skills', 'experience')),
    weaknesses: readTopics(clauses.filter(({ stance }) => stance === 'weakness')),
  };
}

/** Of a demographic fact, only a field of study is read. */
export function readTextFacts(index: MatchingIndex, facts: FactContent[]): TextFacts {
  // Sorted so that the order of `facts` changes no score and no evidence.
  const unreadFacts = new Set(facts.toSorted(compareFacts));
  const studies = [...unreadFacts]
    .filter(({ category, isDislike }) => !isDislike && STUDY_CATEGORIES.includes(category))
    .flatMap((fact) => findStudies(index, fact));
  for (const { fact } of studies) unreadFacts.delete(fact);
  const jobs = findPastJobs(
    index,
    [...unreadFacts].filter(({ category, isDislike }) => !isDislike && category === 'experience'),
  );
  for (const { fact } of jobs) unreadFacts.delete(fact);
  const clauses = [...unreadFacts]
    .filter(({ category }) => category !== 'demographics')
    .flatMap(splitFact);
  return { jobs, studies, ...readClauses(index, clauses) };
}
