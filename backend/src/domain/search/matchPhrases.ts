import type { Phrase } from './phraseIndex.ts';
import type { QueryTerm } from './queryTerms.ts';
import type { SearchIndex } from './searchIndex.ts';

export interface WeightedTerm extends QueryTerm {
  /** The term's share of the query. The weights of a query add up to 1. */
  weight: number;
}

interface PhraseMatch {
  /** The share of the query that the phrase contains. */
  queryCoverage: number;
  /** The share of the phrase that the query contains. */
  phraseCoverage: number;
}

/** A word that matches no career weighs as much as a word that matches this many. */
const UNKNOWN_WORD_CAREER_COUNT = 30;

/** Weighs rare words more, by the square root of their inverse document frequency. */
export function weighTerms(index: SearchIndex, terms: QueryTerm[]): WeightedTerm[] {
  function getRarity({ documentScores }: QueryTerm): number {
    const careerCount = documentScores.size || UNKNOWN_WORD_CAREER_COUNT;
    return Math.sqrt(Math.log1p(index.careers.length / careerCount));
  }
  const totalRarity = terms.reduce((sum, term) => sum + getRarity(term), 0);
  return terms.map((term) => ({ weight: getRarity(term) / totalRarity, ...term }));
}

function findSimilarPhrases(index: SearchIndex, term: QueryTerm): Map<Phrase, number> {
  const similarities = new Map<Phrase, number>();
  for (const [keyword, similarity] of term.similarities) {
    for (const phrase of index.phrasesByKeyword.get(keyword) ?? []) {
      similarities.set(phrase, Math.max(similarity, similarities.get(phrase) ?? 0));
    }
  }
  return similarities;
}

/** Returns every phrase that contains at least one of the terms. */
export function matchPhrases(index: SearchIndex, terms: WeightedTerm[]): Map<Phrase, PhraseMatch> {
  const matches = new Map<Phrase, PhraseMatch>();
  for (const term of terms) {
    for (const [phrase, similarity] of findSimilarPhrases(index, term)) {
      const match = matches.get(phrase) ?? { queryCoverage: 0, phraseCoverage: 0 };
      match.queryCoverage += similarity * term.weight;
      match.phraseCoverage = Math.min(
        1,
        match.phraseCoverage + similarity / phrase.keywords.length,
      );
      matches.set(phrase, match);
    }
  }
  return matches;
}
