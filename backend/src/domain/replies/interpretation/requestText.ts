import { normalizeForComparison } from '../../text/text.ts';

const QUESTION_PATTERN =
  /\?|\b(whats?|hows?|which|why|tell me)\b|^(and |but |so )?(is|are|do|does|can|could|will|would|should)\b/;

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
