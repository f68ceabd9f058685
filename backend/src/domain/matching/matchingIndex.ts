import type { CareerRecord } from '../../schemas/catalog.ts';
import type { SearchIndex } from '../search/searchIndex.ts';
import { getProgram, isPhysician, isSupervisory, type Program } from './entryRequirements.ts';
import { createPostingIndex, listRatedFeatures, type PostingIndex } from './features.ts';
import { computeInterestBaseline, createInterestVector } from './interestVector.ts';
import { scoreMarket } from './market.ts';
import { createVocabulary, type Vocabulary } from './vocabulary.ts';

/** A career with everything about it that depends on no fact. */
export interface CareerEntry {
  career: CareerRecord;
  /** The career's index in `MatchingIndex.entries` and in every array of strengths. */
  careerIndex: number;
  relatedIndexes: number[];
  /** The careers that list this one as a next role. */
  previousRoleIndexes: number[];
  interestVector: number[] | null;
  marketScore: number;
  program: Program | null;
  isPhysician: boolean;
  isSupervisory: boolean;
}

export interface MatchingIndex {
  entries: CareerEntry[];
  entriesById: Map<string, CareerEntry>;
  features: PostingIndex;
  vocabulary: Vocabulary;
  searchIndex: SearchIndex;
}

export function createMatchingIndex(
  careers: CareerRecord[],
  searchIndex: SearchIndex,
): MatchingIndex {
  // Ties in a ranking go to the earlier entry, so the order must not depend on the caller.
  const sortedCareers = careers.toSorted((first, second) => (first.id < second.id ? -1 : 1));
  const indexesById = new Map(sortedCareers.map(({ id }, careerIndex) => [id, careerIndex]));
  const interestBaseline = computeInterestBaseline(sortedCareers);
  const entries = sortedCareers.map((career, careerIndex): CareerEntry => ({
    career,
    careerIndex,
    relatedIndexes: career.figures.relatedCareerIds.flatMap((id) => indexesById.get(id) ?? []),
    previousRoleIndexes: [],
    interestVector: createInterestVector(career.figures.interestScores, interestBaseline),
    marketScore: scoreMarket(career),
    program: getProgram(career),
    isPhysician: isPhysician(career),
    isSupervisory: isSupervisory(career),
  }));
  const entriesById = new Map(entries.map((entry) => [entry.career.id, entry]));
  for (const { career, careerIndex } of entries) {
    for (const id of career.nextCareerIds)
      entriesById.get(id)?.previousRoleIndexes.push(careerIndex);
  }
  const features = createPostingIndex(sortedCareers, listRatedFeatures);
  return {
    entries,
    entriesById,
    features,
    vocabulary: createVocabulary(sortedCareers, features),
    searchIndex,
  };
}

export function requireEntry(index: MatchingIndex, career: CareerRecord): CareerEntry {
  const entry = index.entriesById.get(career.id);
  if (!entry) throw new Error(`career.id must be in the matching index; received ${career.id}`);
  return entry;
}
