import type { CareerRecord } from '../../schemas/catalog.ts';
import {
  addPostings,
  createPostingIndex,
  type FeatureWeights,
  type Posting,
  type PostingIndex,
} from './features.ts';
import { ACTIVITY_LEXICON } from './lexicon/activities.ts';
import { FIELD_LEXICON } from './lexicon/fields.ts';
import { IGNORED_PHRASES } from './lexicon/ignoredPhrases.ts';
import { TRAIT_LEXICON } from './lexicon/traits.ts';
import { extractTopicTerms, getPhraseKey } from './phrases.ts';

/** Comma-separated phrases with one meaning, and the features of the careers that they point to. */
export type LexiconEntry = [phrases: string, weights: FeatureWeights];

export interface Phrase {
  text: string;
  postings: Posting[];
}

/** What the words of a fact say about each career. Every map is keyed by `getPhraseKey`. */
export interface Vocabulary {
  topics: Map<string, Phrase>;
  traits: Map<string, Phrase>;
  /** Single words of longer phrases: "coffee" from "making coffee". */
  partialTerms: PostingIndex;
}

const TITLE_STRENGTH = 0.9;
const TITLE_NOUN_STRENGTH = 0.7;
const LEADING_TERM_STRENGTH = 0.88;
const LEADING_SKILL_STRENGTH = 0.65;
const TERM_RANK_DECAY = 0.05;
const PARTIAL_TERM_STRENGTH = 0.55;
/** A word of more careers than this, such as "making", names no topic. */
const MAX_PARTIAL_TERM_CAREER_COUNT = 8;

function rankPhrases(phrases: string[], leadingStrength: number): [string, number][] {
  return phrases.map((phrase, rank) => [phrase, leadingStrength - rank * TERM_RANK_DECAY]);
}

function listCareerPhrases(career: CareerRecord): [string, number][] {
  return [
    [career.title, TITLE_STRENGTH],
    [career.title.slice(career.title.lastIndexOf(' ') + 1), TITLE_NOUN_STRENGTH],
    ...rankPhrases(career.hobbyTerms, LEADING_TERM_STRENGTH),
    ...rankPhrases(career.fieldTerms, LEADING_TERM_STRENGTH),
    // The skills of an imported career repeat its O*NET skills, which the lexicon covers.
    ...rankPhrases(career.isBundled ? career.skills : [], LEADING_SKILL_STRENGTH),
  ];
}

function createPartialTermIndex(careers: CareerRecord[]): PostingIndex {
  const index = createPostingIndex(careers, ({ title, hobbyTerms, fieldTerms }) =>
    extractTopicTerms([title, ...hobbyTerms, ...fieldTerms].join(' ')).map((term) => [
      term,
      PARTIAL_TERM_STRENGTH,
    ]),
  );
  return new Map([...index].filter(([, { length }]) => length <= MAX_PARTIAL_TERM_CAREER_COUNT));
}

function listPostings(strengths: Float32Array): Posting[] {
  const postings: Posting[] = [];
  strengths.forEach((strength, careerIndex) => {
    if (strength > 0) postings.push({ careerIndex, strength });
  });
  return postings;
}

function splitPhrases(phrases: string): string[] {
  return phrases.split(',').map((phrase) => phrase.trim());
}

function indexPhrases(phrases: Phrase[]): Map<string, Phrase> {
  return new Map(phrases.map((phrase) => [getPhraseKey(phrase.text), phrase]));
}

export function createVocabulary(careers: CareerRecord[], features: PostingIndex): Vocabulary {
  const careerPhrases = new Set(careers.flatMap(listCareerPhrases).map(([text]) => text));
  const postingsByKey = createPostingIndex(careers, (career) =>
    listCareerPhrases(career).map(([text, strength]) => [getPhraseKey(text), strength]),
  );

  function getPostings(feature: string): Posting[] {
    const [kind, name = ''] = feature.split(':');
    return (kind === 'term' ? postingsByKey.get(getPhraseKey(name)) : features.get(feature)) ?? [];
  }

  function createPhrase(text: string, weights: FeatureWeights): Phrase {
    const strengths = new Float32Array(careers.length);
    for (const [feature, weight] of Object.entries(weights)) {
      addPostings(strengths, getPostings(feature), weight);
    }
    return { text, postings: listPostings(strengths) };
  }

  function createSynonyms([phrases, weights]: LexiconEntry): Phrase[] {
    const { postings } = createPhrase(phrases, weights);
    return splitPhrases(phrases).map((text) => ({ text, postings }));
  }

  /** A synonym that careers also list themselves, such as "hiking", favors those careers. */
  function createTopics(entry: LexiconEntry): Phrase[] {
    return createSynonyms(entry).map((synonym) =>
      postingsByKey.has(getPhraseKey(synonym.text))
        ? createPhrase(synonym.text, { [`term:${synonym.text}`]: 1, ...entry[1] })
        : synonym,
    );
  }

  return {
    // Of two phrases with one key, the later wins.
    topics: indexPhrases([
      ...[...careerPhrases].map((text) => ({ text, postings: getPostings(`term:${text}`) })),
      ...[...FIELD_LEXICON, ...ACTIVITY_LEXICON].flatMap(createTopics),
      ...createSynonyms([IGNORED_PHRASES, {}]),
    ]),
    traits: indexPhrases(TRAIT_LEXICON.flatMap(createSynonyms)),
    partialTerms: createPartialTermIndex(careers),
  };
}
