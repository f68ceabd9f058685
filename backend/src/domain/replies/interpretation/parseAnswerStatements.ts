import { isKnownTopic } from '../../matching/lexicon/isKnownTopic.ts';
import { parseStatements } from '../../statements/parseStatements.ts';
import type { Statement } from '../../statements/statement.ts';
import { detectIntent } from './detectIntent.ts';
import { findLastQuestion, isQuestion, normalizeRequest } from './requestText.ts';

const FILLER_PATTERN =
  /\b(i guess|i think|um+|uh+|hm+|well|mostly|maybe|probably|just|lol)\b|[.!]/g;
/** A few words without a pronoun, a refusal, a greeting or a request. */
const PHRASE_PATTERN =
  /^(?!.*\b(i|im|me|you|u|lets|plan|it|one|no|nope|nah|not|none|nothing|dont|idk|dunno|yes|yeah|sure|ok|okay|cool|thanks|thx|hi|hey|hello|bye|help|tips|advice|more|else|others?|fit|money|pay|salary|outlook|typical|skills|duties|requirements|resume|interviews?)\b)[a-z][a-z ,&/-]{1,79}$/;

const REJECTION_PATTERN = /^(?:not|anything but|nothing (?:in|with)) (?:an? )?(.+)/;

/** The sentences that a short answer to a counselor's question can stand for. */
const SHORT_ANSWER_RULES: [question: RegExp, answer: RegExp, templates: string[]][] = [
  [/^/, /(?<=\b(lower|drop|raise|change) (it|that) to )\$?\d+(k|,000)/, ['I need at least _']],
  [/\b(lowest|minimum) salary\b/, /\$?\d[\d,]*k?( an hour)?/, ['I need at least _']],
  [/\bhow long could you (train|study)\b/, /\b\w+ (year|month)s?/, ['I can train for _']],
  [/\bwhat (\S+ ){0,3}do you (enjoy|like|love)\b/, PHRASE_PATTERN, ['I like _']],
  [/\bwhat(s| is) your (current|most recent) /, PHRASE_PATTERN, ['I work as a _']],
  [/\b(who|what) (would|are) you most (like|enjoy|curious)\b/, PHRASE_PATTERN, ['I like _']],
  [/\blevel of education\b/, PHRASE_PATTERN, ['I have a _', 'I have _', 'I finished _']],
  [/\bdescribe (you|yourself)\b/, PHRASE_PATTERN, ['I am _']],
];

/** Like `parseStatements`, but also reads "animals" as the answer to "What do you enjoy?". */
export function parseAnswerStatements(messageText: string, precedingReplyText = ''): Statement[] {
  const statements = parseStatements(messageText);
  if (statements.length > 0 || isQuestion(messageText) || detectIntent(messageText))
    return statements;
  const question = normalizeRequest(findLastQuestion(precedingReplyText) ?? '');
  const phrase = normalizeRequest(messageText)
    .replace(FILLER_PATTERN, '')
    .replace(/^[ ,]*(an? )?/, '')
    .trim();
  const sentences = SHORT_ANSWER_RULES.flatMap(([questionPattern, answerPattern, templates]) => {
    const answer = questionPattern.test(question) && answerPattern.exec(phrase)?.[0];
    return answer ? templates.map((template) => template.split('_').join(answer)) : [];
  });
  const rejectedTopic = REJECTION_PATTERN.exec(phrase)?.[1] ?? '';
  if (isKnownTopic(rejectedTopic)) sentences.unshift(`I am not interested in ${rejectedTopic}`);
  const answers =
    sentences.map((sentence) => parseStatements(sentence)).find(({ length }) => length > 0) ?? [];
  return answers.map((statement) => ({ ...statement, sourceExcerpt: messageText }));
}
