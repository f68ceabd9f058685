import MiniSearch from 'minisearch';
import type { CareerRecord } from '../../schemas/catalog.ts';
import { listCareerPhrases } from './careerPhrases.ts';
import { indexPhrasesByKey, indexPhrasesByKeyword, type Phrase } from './phraseIndex.ts';
import { extractKeywords, getPhraseKey } from './words.ts';

const DESCRIPTION_BOOST = 0.3;
/** High, because a word that recurs in many of a career's titles is strong evidence. */
const BM25_SATURATION = 6;
const BM25_LENGTH_NORMALIZATION = 0.4;
const BM25_LOWER_BOUND = 0.2;

interface CareerDocument {
  /** The index of the career in SearchIndex.careers. */
  id: number;
  phrases: string;
  description: string;
}

export interface SearchIndex {
  careers: CareerRecord[];
  /** One document per career. Finds a word's completions and typos, and scores it with BM25. */
  documents: MiniSearch<CareerDocument>;
  phrasesByKey: Map<string, Phrase>;
  phrasesByKeyword: Map<string, Phrase[]>;
}

function buildDocument(career: CareerRecord, id: number): CareerDocument {
  return {
    id,
    phrases: Object.values(listCareerPhrases(career)).flat().join(' '),
    description: [career.summary, ...career.responsibilities, ...career.dailyTasks].join(' '),
  };
}

export function createSearchIndex(careers: CareerRecord[]): SearchIndex {
  const documents = new MiniSearch<CareerDocument>({
    fields: ['phrases', 'description'],
    tokenize: extractKeywords,
    searchOptions: {
      // Every search is for one keyword that is already normalized.
      tokenize: (keyword) => [keyword],
      boost: { description: DESCRIPTION_BOOST },
      weights: { prefix: 1, fuzzy: 1 },
      bm25: { k: BM25_SATURATION, b: BM25_LENGTH_NORMALIZATION, d: BM25_LOWER_BOUND },
    },
  });
  documents.addAll(careers.map(buildDocument));
  const phrasesByKey = indexPhrasesByKey(careers);
  const phrasesByKeyword = indexPhrasesByKeyword(phrasesByKey.values());
  return { careers, documents, phrasesByKey, phrasesByKeyword };
}

export function findPhrase(index: SearchIndex, text: string): Phrase | undefined {
  return index.phrasesByKey.get(getPhraseKey(text));
}
