import type { CareerRecord } from '../../schemas/catalog.ts';
import { findMentions } from './findMentions.ts';
import type { Phrase } from './phraseIndex.ts';
import type { SearchIndex } from './searchIndex.ts';

const MAX_CAREER_COUNT = 5;

function limitCareers(careers: CareerRecord[]): CareerRecord[] {
  return [...new Set(careers)].slice(0, MAX_CAREER_COUNT);
}

function listCandidates({ meanings }: Phrase): { career: CareerRecord; rank: number }[] {
  return meanings
    .filter(({ source }) => source !== 'topic')
    .map(({ career }, rank) => ({ career, rank }));
}

/** Returns the best career of each mention in a chat message: titles first, in order of mention. */
export function findNamedCareers(index: SearchIndex, text: string): CareerRecord[] {
  return limitCareers(findMentions(index, text).map(({ meanings }) => meanings[0].career));
}

/** Returns the careers of findNamedCareers, then each mention's second best, and so on. */
export function findMentionedCareers(index: SearchIndex, text: string): CareerRecord[] {
  const candidates = findMentions(index, text)
    .flatMap(listCandidates)
    .sort((first, second) => first.rank - second.rank);
  return limitCareers(candidates.map(({ career }) => career));
}
