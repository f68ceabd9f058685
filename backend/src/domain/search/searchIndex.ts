import MiniSearch from 'minisearch';
import type { CareerRecord } from '../../schemas/catalog.ts';
import { listCareerPhrases, PHRASE_SOURCES, type PhraseSource } from './careerPhrases.ts';
import { extractKeywords, getPhraseKey } from './words.ts';

export interface SearchIndex {
  careers: CareerRecord[];
  phrasesByKey: Map<string, { career: CareerRecord; source: PhraseSource }[]>;
  fullText: MiniSearch;
}

export function createSearchIndex(careers: CareerRecord[]): SearchIndex {
  const phrasesByKey: SearchIndex['phrasesByKey'] = new Map();
  const fullText = new MiniSearch({ fields: ['title', 'phrases'], tokenize: extractKeywords });
  for (const [id, career] of careers.entries()) {
    const phrases = listCareerPhrases(career);
    fullText.add({ id, title: career.title, phrases: Object.values(phrases).flat().join(' ') });
    for (const source of PHRASE_SOURCES.slice(0, 4)) {
      for (const key of phrases[source].map(getPhraseKey)) {
        phrasesByKey.set(key, [...(phrasesByKey.get(key) ?? []), { career, source }]);
      }
    }
  }
  for (const entries of phrasesByKey.values()) {
    entries.sort(
      (first, second) =>
        PHRASE_SOURCES.indexOf(first.source) - PHRASE_SOURCES.indexOf(second.source) ||
        second.career.figures.employmentCount - first.career.figures.employmentCount,
    );
  }
  return { careers, phrasesByKey, fullText };
}
