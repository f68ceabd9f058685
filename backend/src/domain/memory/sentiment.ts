import { normalizeForComparison } from '../text/text.ts';

const LIKE_PATTERN = /^(?:i )?(?:really )?(?:loves?|likes?|enjoys?|(?:is |am )?interested in) /;
const DISLIKE_PATTERN =
  /^(?:i )?(?:really )?(?:hates?|dislikes?|can'?t stand|(?:is |am )?not interested in|(?:doesn'?t|does not|don'?t|do not|no longer) (?:likes?|enjoys?)) /;

interface Sentiment {
  /** What is liked or disliked, normalized: "sales" for both "Loves sales" and "hates sales". */
  subject: string;
  /** Null when the text has no verb of liking or disliking. */
  isDislike: boolean | null;
}

export function parseSentiment(factText: string): Sentiment {
  const text = normalizeForComparison(factText).replace(/[.!]$/, '');
  if (DISLIKE_PATTERN.test(text))
    return { subject: text.replace(DISLIKE_PATTERN, ''), isDislike: true };
  if (LIKE_PATTERN.test(text)) return { subject: text.replace(LIKE_PATTERN, ''), isDislike: false };
  return { subject: text, isDislike: null };
}
