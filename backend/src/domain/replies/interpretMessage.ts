import type { CareerRecord } from '../../schemas/catalog.ts';
import type { FactContent } from '../../schemas/memory.ts';
import type { Message, MessageIntent } from '../../schemas/messages.ts';
import { findCareers, type Catalog } from '../careers/catalog.ts';
import { validateExtractedFact } from '../memory/extractedFacts.ts';
import { findMentionedCareers, findNamedCareers } from '../search/findMentionedCareers.ts';
import { resolveJobTitle } from '../search/resolveJobTitle.ts';
import { parseStatements } from '../statements/parseStatements.ts';
import type { Statement } from '../statements/statement.ts';
import { detectIntent, detectSuggestionCriteria, normalizeRequest } from './detectIntent.ts';

export interface Interpretation {
  intent: MessageIntent | null;
  /** What the message says about the user. It applies before extraction has stored it. */
  statedFacts: FactContent[];
  requestedCareers: CareerRecord[];
}

/** Intents that are answered again when the user replies with something new about themselves. */
const REFINABLE_INTENTS: MessageIntent[] = ['suggest_careers', 'assess_fit', 'advise_advancement'];

const QUESTION_PATTERN =
  /\?|\b(whats?|hows?|which|why|tell me)\b|^(and |but |so )?(is|are|do|does|can|could|will|would|should)\b/;
const AFFIRMATION_PATTERN =
  /^((yes|yeah|yea|ya|yep|yup|sure|ok|okay|please|pls|go ahead|(lets )?do (it|that)|sounds good)[ ,.!]*){1,3}$/;
const OPEN_REQUEST_PATTERN =
  /\b(what (can|could|should|do) i do( now| next)?|now what|what now)\W*$/;
const SUBJECT_CHANGE_PATTERN = /^(ok |and )?(what|how) about\b|^(and|or) (as |for )?an? /;
const MOVE_PATTERN = /\bfrom (?:being )?(?:an? )?(.{2,40}?) (?:in)?to (?:an? )?([^.,?!]{2,40})/i;

/** "the second one", "the first and third", but not "the first step" or "a second career". */
const ORDINAL_PATTERN =
  /(?<=^|\b(?:the|and|or|vs) )(first|1st|top|second|2nd|third|3rd|fourth|4th|last)(?: (two)\b(?! years)|(?= (?:one|option|card|and|or|vs)\b|[.?!]*$))/g;
const ORDINAL_INDEXES: Record<string, number> = {
  first: 0,
  '1st': 0,
  top: 0,
  second: 1,
  '2nd': 1,
  third: 2,
  '3rd': 2,
  fourth: 3,
  '4th': 3,
  last: -1,
};

const FILLER_PATTERN =
  /\b(i guess|i think|um+|uh+|hm+|well|mostly|maybe|probably|just|lol)\b|[.!]/g;
/** A few words without a pronoun, a refusal, a greeting or a request. */
const PHRASE_PATTERN =
  /^(?!.*\b(i|im|me|you|u|lets|plan|it|one|no|nope|nah|not|none|nothing|dont|idk|dunno|yes|yeah|sure|ok|okay|cool|thanks|thx|hi|hey|hello|bye|help|tips|advice|more|else|pay|salary|outlook|typical|skills|duties|requirements|resume|interviews?)\b)[a-z][a-z ,&/-]{1,79}$/;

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

function findLastQuestion(replyText: string): string | undefined {
  return replyText.split(/(?<=[.!?])\s|\n/).findLast((sentence) => sentence.endsWith('?'));
}

export function isQuestion(messageText: string): boolean {
  return QUESTION_PATTERN.test(normalizeRequest(messageText));
}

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
  const answers =
    sentences.map((sentence) => parseStatements(sentence)).find(({ length }) => length > 0) ?? [];
  return answers.map((statement) => ({ ...statement, sourceExcerpt: messageText }));
}

/** A goal can name the career in question, and so can an interest beside a question. */
function removeBackgroundStatements(text: string, statements: Statement[]): string {
  const subjectCategories = isQuestion(text) ? ['goals', 'interests'] : ['goals'];
  return (
    statements
      .filter(({ category, isDislike }) => isDislike || !subjectCategories.includes(category))
      .map(({ sourceExcerpt }) => sourceExcerpt)
      // The excerpt of a list item contains the excerpts of the items before it.
      .sort((first, second) => second.length - first.length)
      .reduce((remainingText, excerpt) => remainingText.replace(excerpt, '.'), text)
  );
}

/** Resolves "the second one" against the latest reply that listed several careers. */
function findReferencedCareerIds(text: string, earlierReplies: Message[]): string[] {
  const listedIds =
    earlierReplies
      .map(
        ({ intent, careerIds, suggestions }) =>
          suggestions?.map(({ careerId }) => careerId) ??
          (intent === 'compare_careers' ? careerIds : []),
      )
      .findLast(({ length }) => length > 1) ?? [];
  return [...normalizeRequest(text).matchAll(ORDINAL_PATTERN)]
    .flatMap(([, ordinal = '', pairWord]) => {
      const index = ORDINAL_INDEXES[ordinal] ?? 0;
      if (!pairWord) return [index];
      return index < 0 ? [-2, -1] : [index, index + 1];
    })
    .flatMap((index) => listedIds.at(index) ?? []);
}

/** "a civil or a mechanical engineer" becomes "a civil engineer or a mechanical engineer". */
function expandSharedNoun(text: string): string {
  return text.replace(/ (?:or|and|vs\.?) (?:an? )?\w+ (\w+)/i, ' $1$&');
}

/** Both careers of "from server to chef", in that order. Empty unless both are known. */
function findMoveCareers({ searchIndex }: Catalog, text: string): CareerRecord[] {
  const careers = (MOVE_PATTERN.exec(text)?.slice(1) ?? []).flatMap(
    (title) =>
      resolveJobTitle(searchIndex, title) ?? findNamedCareers(searchIndex, title).slice(0, 1),
  );
  return careers.length === 2 ? careers : [];
}

/** True when the reply had to ask which career or job the user meant. */
function isAwaitingCareer({ intent, careerIds, suggestions, plan }: Message): boolean {
  if (intent === 'assess_fit') return suggestions === null;
  if (intent === 'create_plan') return plan === null;
  if (intent === 'compare_careers') return careerIds.length < 2;
  return intent === 'advise_advancement' && careerIds.length === 0;
}

/** The intent of a message that has one only because of what was said before or beside it. */
function inferIntent(
  messageText: string,
  earlierReplies: Message[],
  hasStatements: boolean,
  hasCareers: boolean,
): MessageIntent | null {
  const text = normalizeRequest(messageText);
  const previousReply = earlierReplies.at(-1);
  const openRequest = OPEN_REQUEST_PATTERN.exec(text);
  const isOpeningRequest =
    openRequest?.index === 0 && earlierReplies.every(({ careerIds }) => careerIds.length === 0);
  if (openRequest && !hasCareers && (hasStatements || isOpeningRequest)) return 'suggest_careers';

  const hasSuggested = earlierReplies.some(({ suggestions }) => suggestions !== null);
  if (hasSuggested && detectSuggestionCriteria(text).excludesEarlierCareers)
    return 'suggest_careers';

  if (!previousReply) return null;
  const { intent } = previousReply;
  if (hasCareers) {
    const isNextFitCheck = intent === 'assess_fit' && SUBJECT_CHANGE_PATTERN.test(text);
    const isAnswer = isAwaitingCareer(previousReply) && !isQuestion(text.replaceAll('?', ''));
    return isNextFitCheck || isAnswer ? intent : null;
  }

  const isRefinement = hasStatements && !isQuestion(text);
  return isRefinement && intent && REFINABLE_INTENTS.includes(intent) ? intent : null;
}

/** `earlierReplies` is ordered oldest first. The app shows `greeting` above the first message. */
export function interpretMessage(
  catalog: Catalog,
  message: Message,
  earlierReplies: Message[],
  greeting: string,
): Interpretation {
  const previousReply = earlierReplies.at(-1);
  const statements = parseAnswerStatements(message.text, previousReply?.text ?? greeting);
  const statedFacts = statements.flatMap(
    (statement) => validateExtractedFact(statement, message.text)?.content ?? [],
  );
  // "Yes" requests what the previous reply offered, as in "Want me to make a plan?".
  const isAffirmation = AFFIRMATION_PATTERN.test(normalizeRequest(message.text));
  const offer = isAffirmation ? findLastQuestion(previousReply?.text ?? '') : undefined;
  const requestText = offer ?? removeBackgroundStatements(message.text, statements);

  const selectedCareers = findCareers(catalog, message.careerIds);
  const referencedCareers = findCareers(
    catalog,
    findReferencedCareerIds(message.text, earlierReplies),
  );
  const namedCareers = findNamedCareers(catalog.searchIndex, requestText);
  const hasCareers = [...selectedCareers, ...referencedCareers, ...namedCareers].length > 0;
  const intent =
    message.intent ??
    detectIntent(offer ?? message.text) ??
    inferIntent(message.text, earlierReplies, statements.length > 0, hasCareers);

  function listRequestedCareers(): CareerRecord[] {
    if (selectedCareers.length > 0) return selectedCareers;
    if (referencedCareers.length > 0) return [...referencedCareers, ...namedCareers];
    // An open question gets every candidate of a mention; any other request gets the best.
    if (intent === null) return findMentionedCareers(catalog.searchIndex, requestText);
    const moveCareers =
      intent === 'advise_advancement' ? findMoveCareers(catalog, requestText) : [];
    if (moveCareers.length > 0) return moveCareers;
    return intent === 'compare_careers' && namedCareers.length === 1
      ? findNamedCareers(catalog.searchIndex, expandSharedNoun(requestText))
      : namedCareers;
  }
  return { intent, statedFacts, requestedCareers: listRequestedCareers() };
}
