import { normalizeForComparison } from '../../text/text.ts';
import { ACTIVITY_LEXICON } from './activities.ts';
import { FIELD_LEXICON } from './fields.ts';

const TOPICS = new Set(
  [...FIELD_LEXICON, ...ACTIVITY_LEXICON].flatMap(([phrases]) => phrases.split(/,\s+/)),
);

/** True when the whole of `text` is a field or an activity: "animals", "health care". */
export function isKnownTopic(text: string): boolean {
  return TOPICS.has(normalizeForComparison(text));
}
