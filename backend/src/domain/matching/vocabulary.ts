import type { CareerRecord } from '../../schemas/catalog.ts';
import {
  addPostings,
  createPostingIndex,
  type FeatureWeights,
  type Posting,
  type PostingIndex,
} from './features.ts';
import { ACTIVITY_LEXICON } from './lexicon/activities.ts';
import { IGNORED_PHRASES } from './lexicon/ambiguousPhrases.ts';
import { FIELD_LEXICON } from './lexicon/fields.ts';
import { TRAIT_LEXICON } from './lexicon/traits.ts';
import { extractTopicTerms, getTopicKey } from './phrases.ts';

/** Comma-separated phrases with one meaning, and the features of the careers that they point to. */
export type LexiconEntry = [phrases: string, weights: FeatureWeights];

export interface Phrase {
  text: string;
  key: string;
  postings: Posting[];
}

/** What the words of a fact say about each career. Every map is keyed by `getTopicKey`. */
export interface Vocabulary {
  interests: Map<string, Phrase>;
  /** `interests` and the careers' skills, which would misread the goal "work-life balance". */
  skills: Map<string, Phrase>;
  traits: Map<string, Phrase>;
  /** Single words of longer phrases: "coffee" from "making coffee". */
  partialTerms: PostingIndex;
}

const TITLE_STRENGTH = 0.9;
const LEADING_TERM_STRENGTH = 0.88;
const LEADING_SKILL_STRENGTH = 0.65;
const TERM_RANK_DECAY = 0.05;
const PARTIAL_TERM_STRENGTH = 0.65;
/** A word of more careers than this, such as "making", names no topic. */
const MAX_PARTIAL_TERM_CAREER_COUNT = 8;

function rankPhrases(phrases: string[], leadingStrength: number): [string, number][] {
  return phrases.map((text, rank) => [getTopicKey(text), leadingStrength - rank * TERM_RANK_DECAY]);
}

function listInterestTexts({ title, hobbyTerms, fieldTerms }: CareerRecord): string[] {
  return [title, ...hobbyTerms, ...fieldTerms];
}

/** The skills of an imported career repeat its O*NET skills, which the lexicon covers. */
function listSkillTexts({ isBundled, skills }: CareerRecord): string[] {
  return isBundled ? skills : [];
}

function createTermIndex(careers: CareerRecord[]): PostingIndex {
  return createPostingIndex(careers, (career) => [
    [getTopicKey(career.title), TITLE_STRENGTH],
    ...rankPhrases(career.hobbyTerms, LEADING_TERM_STRENGTH),
    ...rankPhrases(career.fieldTerms, LEADING_TERM_STRENGTH),
    ...rankPhrases(listSkillTexts(career), LEADING_SKILL_STRENGTH),
  ]);
}

function createPartialTermIndex(careers: CareerRecord[]): PostingIndex {
  const index = createPostingIndex(careers, (career) =>
    extractTopicTerms(listInterestTexts(career).join(' ')).map((term) => [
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

/** Of two phrases with one key, the later wins. */
function indexPhrases(phrases: Phrase[]): Map<string, Phrase> {
  return new Map(phrases.map((phrase) => [phrase.key, phrase]));
}

export function createVocabulary(careers: CareerRecord[], features: PostingIndex): Vocabulary {
  const terms = createTermIndex(careers);

  function createCareerPhrase(text: string): Phrase {
    const key = getTopicKey(text);
    return { text, key, postings: terms.get(key) ?? [] };
  }

  function combineFeatures(weights: FeatureWeights): Posting[] {
    const strengths = new Float32Array(careers.length);
    for (const [feature, weight] of Object.entries(weights)) {
      const [kind, name = ''] = feature.split(':');
      const postings = kind === 'term' ? terms.get(getTopicKey(name)) : features.get(feature);
      addPostings(strengths, postings ?? [], weight);
    }
    return listPostings(strengths);
  }

  function createSynonyms([phrases, weights]: LexiconEntry): Phrase[] {
    const postings = combineFeatures(weights);
    return phrases.split(/,\s+/).map((text) => ({ text, key: getTopicKey(text), postings }));
  }

  /** A synonym that careers also list themselves, such as "hiking", favors those careers. */
  function createTopics([phrases, weights]: LexiconEntry): Phrase[] {
    return createSynonyms([phrases, weights]).map((synonym) => {
      const ownPostings = `term:${synonym.text}` in weights ? undefined : terms.get(synonym.key);
      return ownPostings
        ? { ...synonym, postings: [...synonym.postings, ...ownPostings] }
        : synonym;
    });
  }

  const ignoredPhrases = createSynonyms([IGNORED_PHRASES, {}]);
  const interestPhrases = [
    ...careers.flatMap(listInterestTexts).map(createCareerPhrase),
    ...[...FIELD_LEXICON, ...ACTIVITY_LEXICON].flatMap(createTopics),
    ...ignoredPhrases,
  ];
  return {
    interests: indexPhrases(interestPhrases),
    skills: indexPhrases([
      ...careers.flatMap(listSkillTexts).map(createCareerPhrase),
      ...interestPhrases,
    ]),
    traits: indexPhrases([...TRAIT_LEXICON.flatMap(createSynonyms), ...ignoredPhrases]),
    partialTerms: createPartialTermIndex(careers),
  };
}
