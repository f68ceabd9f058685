import { normalizeForComparison } from '../../text/text.ts';

const QUESTION_PATTERN =
  /\?|\b(whats?|hows?|which|why|tell me|wondering|(worried|afraid|scared) (that |about )?ai)\b|^(and |but |so )?(is|are|do|does|can|could|will|would|should)\b/;
const AFFIRMATION_PATTERN =
  /^((yes|yeah|yea|ya|yep|yup|sure|ok|okay|please|pls|go ahead|(lets )?do (it|that)|sounds good)[ ,.!]*){1,3}$/i;

/** Lower case without apostrophes, so that "Don’t", "don't" and "dont" are equal. */
export function normalizeRequest(messageText: string): string {
  return normalizeForComparison(messageText).replaceAll("'", '');
}

export function isQuestion(messageText: string): boolean {
  return QUESTION_PATTERN.test(normalizeRequest(messageText));
}

export function findLastQuestion(replyText: string): string | undefined {
  return replyText.split(/(?<=[.!?])\s|\n/).findLast((sentence) => sentence.endsWith('?'));
}

/** "Yes" requests what the previous reply offered, as in "Want me to make a plan?". */
export function findAcceptedOffer(messageText: string, previousReplyText = ''): string | undefined {
  return AFFIRMATION_PATTERN.test(messageText.trim())
    ? findLastQuestion(previousReplyText)
    : undefined;
}
