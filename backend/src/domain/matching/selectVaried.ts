import type { Topic } from './facts/topics.ts';
import type { CareerEntry } from './matchingIndex.ts';

export interface Candidate {
  entry: CareerEntry;
  rankScore: number;
  /** The interest that the career matches best. */
  leadingInterest: Topic | null;
}

/** What a candidate loses for each selected career that it resembles in that way. */
const SAME_CATEGORY_PENALTY = 0.02;
const SAME_EDUCATION_PENALTY = 0.01;
const SAME_INTEREST_PENALTY = 0.02;
/** Variety reorders close candidates; it never lifts a poor match over a good one. */
const MAX_REPETITION_PENALTY = 0.15;

function getRepetitionPenalty(candidate: Candidate, selected: Candidate): number {
  const first = candidate.entry.career;
  const second = selected.entry.career;
  const isSameInterest =
    candidate.leadingInterest !== null && candidate.leadingInterest === selected.leadingInterest;
  return (
    (first.category === second.category ? SAME_CATEGORY_PENALTY : 0) +
    (first.figures.educationLevel === second.figures.educationLevel ? SAME_EDUCATION_PENALTY : 0) +
    (isSameInterest ? SAME_INTEREST_PENALTY : 0)
  );
}

/**
 * Selects greedily, lowering what resembles each selected career and dropping the rest of its BLS
 * row. No step depends on `limit`, so a shorter list is a prefix of a longer one.
 */
export function selectVaried(
  candidates: Candidate[],
  limit: number,
  varietyWeight: number,
): CareerEntry[] {
  const selectedEntries: CareerEntry[] = [];
  let remaining = candidates.map(({ entry, rankScore, leadingInterest }) => ({
    entry,
    rankScore,
    leadingInterest,
    minRankScore: rankScore - varietyWeight * MAX_REPETITION_PENALTY,
  }));
  while (selectedEntries.length < limit && remaining.length > 0) {
    const selected = remaining.reduce((best, candidate) =>
      candidate.rankScore > best.rankScore ? candidate : best,
    );
    const { blsCode } = selected.entry.career.figures;
    selectedEntries.push(selected.entry);
    remaining = remaining.filter(({ entry }) => entry.career.figures.blsCode !== blsCode);
    for (const candidate of remaining) {
      const penalty = varietyWeight * getRepetitionPenalty(candidate, selected);
      candidate.rankScore = Math.max(candidate.minRankScore, candidate.rankScore - penalty);
    }
  }
  return selectedEntries;
}
