import type { CareerRecord } from '../../schemas/catalog.ts';
import { isOnetSource, type PhraseSource } from './careerPhrases.ts';
import { matchPhrases, weighTerms, type WeightedTerm } from './matchPhrases.ts';
import { getPopularity } from './phraseIndex.ts';
import { isPrefixQuery, parseQuery } from './queryTerms.ts';
import { findPhrase, type SearchIndex } from './searchIndex.ts';
import { removeQualifiers } from './words.ts';

const SOURCE_WEIGHTS: Record<PhraseSource, number> = {
  title: 1,
  titleVariant: 1,
  alternateTitle: 0.95,
  fieldTerm: 0.85,
  reportedTitle: 0.9,
  jobTitle: 0.85,
  topic: 0.6,
};
/** Added when the whole query is the phrase. No other signal outweighs a career's own title. */
const EXACT_MATCH_BONUSES: Record<PhraseSource, number> = {
  title: 4,
  titleVariant: 2,
  alternateTitle: 0.3,
  fieldTerm: 0.2,
  reportedTitle: 0.3,
  jobTitle: 0.3,
  topic: 0.15,
};
/** Added for the career that a bundled title or field term means first: "coder", "nursing". */
const PRIMARY_MEANING_BONUS = 0.3;
/** Applies to every career of a phrase except its most likely one. */
const SECONDARY_MEANING_WEIGHT = 0.9;
/** The share of a phrase's score that depends on the query containing all of the phrase. */
const PHRASE_COVERAGE_WEIGHT = 0.5;
/** A few letters say little about a title's length, and start hundreds of rare O*NET titles. */
const PREFIX_PHRASE_COVERAGE_WEIGHT = 0.08;
const PREFIX_ONET_WEIGHT = 0.5;
const OWN_TITLE_WEIGHT = 0.25;
const TERM_PRESENCE_WEIGHT = 0.25;
const BM25_WEIGHT = 0.5;
/** Added for each tenfold of employment. */
const POPULARITY_WEIGHT = 0.1;

type CareerScores = Map<CareerRecord, number>;

interface RankedCareer {
  career: CareerRecord;
  /** How well the career's closest phrase matches the query, from 0 to 1. */
  phraseScore: number;
  /** How well all of the career's text matches the query. */
  relevance: number;
  isExactMatch: boolean;
  /** Relevance plus the bonuses for an exact match and for popularity. */
  score: number;
}

function scorePhrases(
  index: SearchIndex,
  terms: WeightedTerm[],
  isPrefix: boolean,
): { phraseScores: CareerScores; ownTitleScores: CareerScores } {
  const phraseScores: CareerScores = new Map();
  const ownTitleScores: CareerScores = new Map();
  const coverageWeight = isPrefix ? PREFIX_PHRASE_COVERAGE_WEIGHT : PHRASE_COVERAGE_WEIGHT;
  for (const [{ meanings }, { queryCoverage, phraseCoverage }] of matchPhrases(index, terms)) {
    const similarity = queryCoverage * (1 - coverageWeight * (1 - phraseCoverage));
    for (const { career, source } of meanings) {
      const score =
        similarity *
        SOURCE_WEIGHTS[source] *
        (career === meanings[0].career ? 1 : SECONDARY_MEANING_WEIGHT) *
        (isPrefix && isOnetSource(source) ? PREFIX_ONET_WEIGHT : 1);
      if (score > (phraseScores.get(career) ?? 0)) phraseScores.set(career, score);
      if (source === 'title') ownTitleScores.set(career, OWN_TITLE_WEIGHT * queryCoverage);
    }
  }
  return { phraseScores, ownTitleScores };
}

function scoreDocuments(terms: WeightedTerm[]): Map<number, number> {
  const scores = new Map<number, number>();
  for (const { documentScores, weight } of terms) {
    const maxBm25Score = Math.max(...documentScores.values());
    for (const [id, bm25Score] of documentScores) {
      const termScore = TERM_PRESENCE_WEIGHT + (BM25_WEIGHT * bm25Score) / maxBm25Score;
      scores.set(id, (scores.get(id) ?? 0) + weight * termScore);
    }
  }
  return scores;
}

function scoreExactMatches(index: SearchIndex, query: string): CareerScores {
  return new Map(
    findPhrase(index, query)?.meanings.map(({ career, source }, meaningIndex) => {
      const isPrimary =
        meaningIndex === 0 && (source === 'alternateTitle' || source === 'fieldTerm');
      return [career, EXACT_MATCH_BONUSES[source] + (isPrimary ? PRIMARY_MEANING_BONUS : 0)];
    }),
  );
}

/** Returns every career that matches any word of the query, best first. */
export function rankCareers(index: SearchIndex, typedQuery: string): RankedCareer[] {
  const query = findPhrase(index, typedQuery) ? typedQuery : removeQualifiers(typedQuery);
  const isPrefix = isPrefixQuery(index, query);
  const terms = weighTerms(index, parseQuery(index, query));
  const { phraseScores, ownTitleScores } = scorePhrases(index, terms, isPrefix);
  // For a prefix, BM25 would favor the rarest completion: "engraver" for "eng".
  const documentScores = scoreDocuments(isPrefix ? [] : terms);
  const exactMatchScores = scoreExactMatches(index, query);

  return index.careers
    .flatMap((career, id) => {
      const phraseScore = phraseScores.get(career) ?? 0;
      const relevance =
        phraseScore + (ownTitleScores.get(career) ?? 0) + (documentScores.get(id) ?? 0);
      const exactMatchScore = exactMatchScores.get(career) ?? 0;
      if (relevance + exactMatchScore === 0) return [];
      const score = relevance + exactMatchScore + POPULARITY_WEIGHT * getPopularity(career);
      return { career, phraseScore, relevance, isExactMatch: exactMatchScore > 0, score };
    })
    .sort((first, second) => second.score - first.score);
}
