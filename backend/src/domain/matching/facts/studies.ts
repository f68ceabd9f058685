import type { FactContent } from '../../../schemas/memory.ts';
import type { CareerEntry, MatchingIndex } from '../matchingIndex.ts';
import { getTopicKey } from '../phrases.ts';
import { findTopics } from './findTopics.ts';
import type { Topic } from './topics.ts';

/** A field that the user studies or studied. `label` is the field. */
export interface Study extends Topic {
  fieldKey: string;
  isCompleted: boolean;
}

const FIELD_PATTERNS = [
  /\b(?:studied|studies|studying|(?:major(?:ed|ing|s)?|degree|diploma|certificate|(?:associate|bachelor|master)['’]?s|doctorate|phd|b\.?[as]\.?|m\.?[as]\.?) in) (.+)/i,
  /^(?:(?:i|i['’]m|is|am|was|has|have|an?) )*(.+?) (?:major|degree|graduate|student)\b/i,
];
const FIELD_SUFFIX_PATTERN = /[,.(].*| (?:at|in|for|from|but) .*/i;
const NO_STUDY_PATTERN = /\b(?:no|never|wants?|plans?|hopes?)\b/i;
const INCOMPLETE_PATTERN =
  /\b(?:studying|majoring|student|pursuing|working|dropped|not)\b|^studies|n['’]t\b/i;

/** Reads "studied biology", "bachelor's in history" and "nursing student". */
export function findStudies(index: MatchingIndex, fact: FactContent): Study[] {
  const field = FIELD_PATTERNS.map((pattern) => pattern.exec(fact.text)?.[1]).find(Boolean);
  if (!field || NO_STUDY_PATTERN.test(fact.text)) return [];
  const subject = field.replace(FIELD_SUFFIX_PATTERN, '').trim();
  return findTopics(index, { fact, subject, stance: 'positive' }).map((topic) => ({
    fieldKey: getTopicKey(subject),
    isCompleted: !INCOMPLETE_PATTERN.test(fact.text),
    ...topic,
  }));
}

/** True for "studied nursing" and a nurse, but not for "studied biology". */
export function isOwnProgram(study: Study, { program }: CareerEntry): boolean {
  return study.isCompleted && program !== null && program.fieldKeys.includes(study.fieldKey);
}
