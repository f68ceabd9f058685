import { isRelatedCareer } from './carryOver.ts';
import type { Topic } from './facts/topics.ts';
import type { CareerEntry } from './matchingIndex.ts';

interface Candidate {
  entry: CareerEntry;
  rankScore: number;
  /** The interest that the career matches best. */
  leadingInterest: Topic | null;
}

interface QueueItem {
  candidate: Candidate;
  blsCode: string;
  /** The total for the first `comparedCount` selected careers. */
  penalty: number;
  comparedCount: number;
}

/** What a candidate loses for each selected career that it resembles in that way. */
const SAME_CATEGORY_PENALTY = 0.02;
const SAME_SOC_GROUP_PENALTY = 0.05;
const RELATED_CAREER_PENALTY = 0.03;
const SAME_EDUCATION_PENALTY = 0.007;
const SAME_INTEREST_PENALTY = 0.02;
/** Variety reorders close candidates; it never lifts a poor match over a good one. */
const MAX_REPETITION_PENALTY = 0.22;
/** The length of a SOC minor group's prefix, such as `25-2` for school teachers. */
const SOC_GROUP_LENGTH = 4;

function getRepetitionPenalty(candidate: Candidate, selected: Candidate): number {
  const first = candidate.entry.career;
  const second = selected.entry.career;
  const isSameInterest =
    candidate.leadingInterest !== null && candidate.leadingInterest === selected.leadingInterest;
  return (
    (first.category === second.category ? SAME_CATEGORY_PENALTY : 0) +
    (first.figures.educationLevel === second.figures.educationLevel ? SAME_EDUCATION_PENALTY : 0) +
    (first.id.startsWith(second.id.slice(0, SOC_GROUP_LENGTH)) ? SAME_SOC_GROUP_PENALTY : 0) +
    (isRelatedCareer(candidate.entry, selected.entry) ? RELATED_CAREER_PENALTY : 0) +
    (isSameInterest ? SAME_INTEREST_PENALTY : 0)
  );
}

/** `queue` must be sorted by `rankScore`, highest first. Updates the items that it visits. */
function findNextCandidate(
  queue: QueueItem[],
  selection: Candidate[],
  varietyWeight: number,
): Candidate | null {
  let bestCandidate: Candidate | null = null;
  let bestScore = -Infinity;
  for (const item of queue) {
    const { candidate } = item;
    if (candidate.rankScore <= bestScore) break;
    for (const selected of selection.slice(item.comparedCount)) {
      item.penalty += getRepetitionPenalty(candidate, selected);
    }
    item.comparedCount = selection.length;
    const score =
      candidate.rankScore - varietyWeight * Math.min(item.penalty, MAX_REPETITION_PENALTY);
    if (score > bestScore) {
      bestCandidate = candidate;
      bestScore = score;
    }
  }
  return bestCandidate;
}

/**
 * Selects greedily, one career per BLS row, lowering what resembles the careers already selected.
 * No step depends on `limit`, so a shorter list is a prefix of a longer one.
 */
export function selectVaried(
  candidates: Candidate[],
  limit: number,
  varietyWeight: number,
): CareerEntry[] {
  let queue = candidates
    .toSorted((first, second) => second.rankScore - first.rankScore)
    .map((candidate): QueueItem => ({
      candidate,
      blsCode: candidate.entry.career.figures.blsCode,
      penalty: 0,
      comparedCount: 0,
    }));
  const selection: Candidate[] = [];
  while (selection.length < limit) {
    const candidate = findNextCandidate(queue, selection, varietyWeight);
    if (!candidate) break;
    selection.push(candidate);
    const { blsCode } = candidate.entry.career.figures;
    queue = queue.filter((item) => item.blsCode !== blsCode);
  }
  return selection.map(({ entry }) => entry);
}
