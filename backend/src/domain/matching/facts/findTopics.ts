import { memoizePerIndex } from '../../memoizePerIndex.ts';
import { findNamedCareers } from '../../search/findMentionedCareers.ts';
import { addPostings } from '../features.ts';
import { GENERIC_WORDS, STANDALONE_WORDS } from '../lexicon/ambiguousPhrases.ts';
import { requireEntry, type CareerEntry, type MatchingIndex } from '../matchingIndex.ts';
import { extractTopicTerms, findPhrases } from '../phrases.ts';
import type { Phrase, Vocabulary } from '../vocabulary.ts';
import { convertToSecondPerson, lowerCaseWords } from '../wording.ts';
import type { Clause } from './clauses.ts';
import type { Topic } from './topics.ts';

const MAX_LABEL_LENGTH = 32;
const ROLE_PATTERN = /\b(?:be|being|become|becoming|as) an? |^become /i;
/** Beside a career that the user names, other matches of the same words count this much. */
const UNNAMED_CAREER_WEIGHT = 0.8;
const RELATED_CAREER_STRENGTH = 0.45;
const CACHED_PHRASE_COUNT = 1_000;

const GENERIC_TERMS = new Set(extractTopicTerms(GENERIC_WORDS));
const STANDALONE_TERMS = new Set(extractTopicTerms(STANDALONE_WORDS));

function findTopicPhrases(vocabulary: Vocabulary, { fact, subject, stance }: Clause): Phrase[] {
  const isSkill = fact.category === 'skills' || fact.category === 'experience';
  const terms = extractTopicTerms(subject);
  const phrases = findPhrases(isSkill ? vocabulary.skills : vocabulary.interests, terms);
  const [key = '', ...otherTerms] = terms.filter(
    (term) => !GENERIC_TERMS.has(term) && !/^\d+$/.test(term),
  );
  if (otherTerms.length > 0) return phrases.filter((phrase) => !STANDALONE_TERMS.has(phrase.key));
  // Partial terms are too loose for other facts: "career change" would match "climate change".
  const isLike = fact.category === 'interests' && stance === 'positive';
  const postings = isLike && phrases.length === 0 && vocabulary.partialTerms.get(key);
  return postings ? [{ text: subject, key, postings }] : phrases;
}

function computeStrengths(index: MatchingIndex, phrases: Phrase[], weight = 1): Float32Array {
  const strengths = new Float32Array(index.entries.length);
  for (const { postings } of phrases) addPostings(strengths, postings, weight);
  return strengths;
}

/** Most topics have one phrase. Sharing its array keeps the profiles of running replies small. */
const getPhraseStrengths = memoizePerIndex(
  CACHED_PHRASE_COUNT,
  (index: MatchingIndex, phrase: Phrase) => computeStrengths(index, [phrase]),
);

function createTopic(
  index: MatchingIndex,
  { fact }: Clause,
  label: string,
  phrases: Phrase[],
): Topic {
  const [phrase] = phrases;
  const strengths =
    phrase && phrases.length === 1
      ? getPhraseStrengths(index, phrase)
      : computeStrengths(index, phrases);
  return { fact, label: convertToSecondPerson(label), strengths, namedEntry: null };
}

/** One topic in the user's words where they make a short label, else one for each phrase. */
function createPhraseTopics(index: MatchingIndex, clause: Clause, foundPhrases: Phrase[]): Topic[] {
  const phrases = foundPhrases.filter(({ postings }) => postings.length > 0);
  if (phrases.length === 0) return [];
  return clause.subject.length <= MAX_LABEL_LENGTH && clause.fact.category !== 'experience'
    ? [createTopic(index, clause, clause.subject, phrases)]
    : phrases.map((phrase) => createTopic(index, clause, lowerCaseWords(phrase.text), [phrase]));
}

function createCareerTopic(
  index: MatchingIndex,
  clause: Clause,
  phrases: Phrase[],
  namedEntry: CareerEntry,
): Topic {
  const label =
    clause.subject.length <= MAX_LABEL_LENGTH
      ? clause.subject
      : lowerCaseWords(namedEntry.career.title);
  const isPositive = clause.stance === 'positive';
  const strengths = computeStrengths(index, phrases, isPositive ? UNNAMED_CAREER_WEIGHT : 1);
  const relatedIndexes = isPositive
    ? [...namedEntry.relatedIndexes, ...namedEntry.previousRoleIndexes]
    : [];
  for (const careerIndex of relatedIndexes) {
    strengths[careerIndex] = Math.max(strengths[careerIndex] ?? 0, RELATED_CAREER_STRENGTH);
  }
  strengths[namedEntry.careerIndex] = 1;
  return { fact: clause.fact, label, strengths, namedEntry };
}

/** Empty when the clause says nothing about any career. */
export function findTopics(index: MatchingIndex, clause: Clause): Topic[] {
  const phrases = findTopicPhrases(index.vocabulary, clause);
  const canBeTitle = phrases.length === 0 && clause.subject.length <= MAX_LABEL_LENGTH;
  const canNameCareer =
    clause.fact.category !== 'experience' && (canBeTitle || ROLE_PATTERN.test(clause.subject));
  const [namedCareer] = canNameCareer ? findNamedCareers(index.searchIndex, clause.subject) : [];
  return namedCareer
    ? [createCareerTopic(index, clause, phrases, requireEntry(index, namedCareer))]
    : createPhraseTopics(index, clause, phrases);
}

export function findTraits(index: MatchingIndex, clause: Clause): Topic[] {
  const subject = clause.subject.toLowerCase();
  const phrases = findPhrases(index.vocabulary.traits, extractTopicTerms(subject));
  return createPhraseTopics(index, { ...clause, subject }, phrases);
}
