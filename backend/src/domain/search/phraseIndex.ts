import type { CareerRecord } from '../../schemas/catalog.ts';
import { listCareerPhrases, PHRASE_SOURCES, type PhraseSource } from './careerPhrases.ts';
import { extractKeywords, getPhraseKey } from './words.ts';

/** An imported specialty is assumed to hold this share of its BLS group's employment. */
const SPECIALTY_EMPLOYMENT_SHARE = 0.02;
/** A bundled career lists its most typical titles and field terms first. */
const LIST_POSITION_PENALTY = 1.2;

export interface PhraseMeaning {
  career: CareerRecord;
  source: PhraseSource;
  /** The index of the phrase in the career's list for this source. */
  listIndex: number;
}

export interface Phrase {
  keywords: string[];
  /** One per career, the most likely first. */
  meanings: [PhraseMeaning, ...PhraseMeaning[]];
}

/** The base-10 logarithm of the career's estimated employment. */
export function getPopularity({ id, figures, isBundled }: CareerRecord): number {
  const isSpecialty = !isBundled && !id.endsWith('.00');
  return Math.log10(figures.employmentCount * (isSpecialty ? SPECIALTY_EMPLOYMENT_SHARE : 1));
}

function getTypicality({ career, source, listIndex }: PhraseMeaning): number {
  const isOrderedList = source === 'alternateTitle' || source === 'fieldTerm';
  const penalty = isOrderedList ? LIST_POSITION_PENALTY * Math.log2(listIndex + 1) : 0;
  return getPopularity(career) - penalty;
}

function compareMeanings(first: PhraseMeaning, second: PhraseMeaning): number {
  return (
    PHRASE_SOURCES.indexOf(first.source) - PHRASE_SOURCES.indexOf(second.source) ||
    getTypicality(second) - getTypicality(first)
  );
}

export function indexPhrasesByKey(careers: CareerRecord[]): Map<string, Phrase> {
  const phrasesByKey = new Map<string, Phrase>();

  function addMeaning(text: string, meaning: PhraseMeaning): void {
    const key = getPhraseKey(text);
    const phrase = phrasesByKey.get(key);
    if (!phrase) phrasesByKey.set(key, { keywords: extractKeywords(text), meanings: [meaning] });
    else if (phrase.meanings.at(-1)?.career !== meaning.career) phrase.meanings.push(meaning);
  }

  for (const career of careers) {
    const textsBySource = listCareerPhrases(career);
    for (const source of PHRASE_SOURCES) {
      textsBySource[source].forEach((text, listIndex) =>
        addMeaning(text, { career, source, listIndex }),
      );
    }
  }
  for (const { meanings } of phrasesByKey.values()) meanings.sort(compareMeanings);
  return phrasesByKey;
}

export function indexPhrasesByKeyword(phrases: Iterable<Phrase>): Map<string, Phrase[]> {
  const phrasesByKeyword = new Map<string, Phrase[]>();
  for (const phrase of phrases) {
    for (const keyword of phrase.keywords) {
      const keywordPhrases = phrasesByKeyword.get(keyword);
      if (keywordPhrases) keywordPhrases.push(phrase);
      else phrasesByKeyword.set(keyword, [phrase]);
    }
  }
  return phrasesByKeyword;
}
