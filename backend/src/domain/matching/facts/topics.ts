import type { FactContent } from '../../../schemas/memory.ts';
import type { CareerRecord } from '../../../schemas/catalog.ts';
import { findNamedCareers } from '../../search/findMentionedCareers.ts';
import { addPostings, type Posting } from '../features.ts';
import type { CareerEntry, MatchingIndex } from '../matchingIndex.ts';
import { extractTopicTerms, findPhrases } from '../phrases.ts';
import type { Phrase } from '../vocabulary.ts';
import type { Clause } from './clauses.ts';

/** Something that the user said, with how strongly each career involves it. */
export interface Topic {
  fact: FactContent;
  /** A few of the user's words, for evidence and reasons. */
  label: string;
  /** From 0 to 1, by `CareerEntry.careerIndex`. */
  strengths: Float32Array;
}

/** The least strength at which a topic is named as evidence for a career. */
export const MIN_MATCH_STRENGTH = 0.35;

const FIRST_TOPIC_WEIGHT = 0.78;
const SECOND_TOPIC_WEIGHT = 0.2;
const THIRD_TOPIC_WEIGHT = 0.07;

const MAX_LABEL_LENGTH = 32;
const ROLE_PATTERN = /\b(?:be|being|become|becoming|as) an? |^become /i;
/** Next to a career that the user names, other matches of the same words count this much. */
const UNNAMED_CAREER_WEIGHT = 0.65;
const RELATED_CAREER_STRENGTH = 0.45;

export function getStrength(topic: Topic, entry: CareerEntry): number {
  return topic.strengths[entry.careerIndex] ?? 0;
}

/** The topics that the career involves, strongest first. */
export function listMatchingTopics(topics: Topic[], entry: CareerEntry): Topic[] {
  return topics
    .filter((topic) => getStrength(topic, entry) >= MIN_MATCH_STRENGTH)
    .sort((first, second) => getStrength(second, entry) - getStrength(first, entry));
}

export function getMaxStrength(topics: Topic[], entry: CareerEntry): number {
  let maxStrength = 0;
  for (const topic of topics) maxStrength = Math.max(maxStrength, getStrength(topic, entry));
  return maxStrength;
}

export function findStrongestTopic(topics: Topic[], entry: CareerEntry): Topic | null {
  const maxStrength = getMaxStrength(topics, entry);
  if (maxStrength < MIN_MATCH_STRENGTH) return null;
  return topics.find((topic) => getStrength(topic, entry) === maxStrength) ?? null;
}

/** Weighs the three strongest topics only, so a user with many interests does not fit everything. */
export function combineStrengths(topics: Topic[], entry: CareerEntry): number {
  let first = 0;
  let second = 0;
  let third = 0;
  for (const topic of topics) {
    const strength = getStrength(topic, entry);
    if (strength <= third) continue;
    third = Math.min(second, strength);
    second = Math.max(second, Math.min(first, strength));
    first = Math.max(first, strength);
  }
  return Math.min(
    1,
    FIRST_TOPIC_WEIGHT * first + SECOND_TOPIC_WEIGHT * second + THIRD_TOPIC_WEIGHT * third,
  );
}

function createTopic(index: MatchingIndex, clause: Clause, phrases: Phrase[]): Topic | null {
  const leadingPhrase = phrases.find(({ postings }) => postings.length > 0);
  if (!leadingPhrase) return null;
  const strengths = new Float32Array(index.entries.length);
  for (const { postings } of phrases) addPostings(strengths, postings);
  const label = clause.subject.length <= MAX_LABEL_LENGTH ? clause.subject : leadingPhrase.text;
  return { fact: clause.fact, label, strengths };
}

function createCareerPhrase(index: MatchingIndex, career: CareerRecord, clause: Clause): Phrase {
  const relatedIds = clause.stance === 'positive' ? career.figures.relatedCareerIds : [];
  const postings = [career.id, ...relatedIds].flatMap((careerId): Posting[] => {
    const entry = index.entriesById.get(careerId);
    const strength = careerId === career.id ? 1 : RELATED_CAREER_STRENGTH;
    return entry ? [{ careerIndex: entry.careerIndex, strength }] : [];
  });
  return { text: career.title, postings };
}

function findTopicPhrases({ vocabulary }: MatchingIndex, subject: string): Phrase[] {
  const terms = extractTopicTerms(subject);
  const phrases = findPhrases(vocabulary.topics, terms);
  const postings = phrases.length === 0 && vocabulary.partialTerms.get(terms.join(' '));
  return postings ? [{ text: subject, postings }] : phrases;
}

function weakenPhrase({ text, postings }: Phrase): Phrase {
  return {
    text,
    postings: postings.map(({ careerIndex, strength }) => ({
      careerIndex,
      strength: strength * UNNAMED_CAREER_WEIGHT,
    })),
  };
}

/** Null when the clause says nothing about any career. */
export function findTopic(index: MatchingIndex, clause: Clause): Topic | null {
  const phrases = findTopicPhrases(index, clause.subject);
  const canNameCareer = phrases.length === 0 || ROLE_PATTERN.test(clause.subject);
  const namedCareers = canNameCareer ? findNamedCareers(index.searchIndex, clause.subject) : [];
  if (namedCareers.length === 0) return createTopic(index, clause, phrases);
  return createTopic(index, clause, [
    ...namedCareers.map((career) => createCareerPhrase(index, career, clause)),
    ...phrases.map(weakenPhrase),
  ]);
}

export function findTraits(index: MatchingIndex, clause: Clause): Topic[] {
  return findPhrases(index.vocabulary.traits, extractTopicTerms(clause.subject)).flatMap(
    (phrase) => createTopic(index, { ...clause, subject: phrase.text }, [phrase]) ?? [],
  );
}
