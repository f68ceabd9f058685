import type { Message, MessageIntent } from '../../../schemas/messages.ts';
import { isKnownTopic } from '../../matching/lexicon/isKnownTopic.ts';
import { isQuestion } from './requestText.ts';
import { detectSuggestionCriteria, isAlternativesRequest } from './suggestionCriteria.ts';

/** Intents that are answered again when the user replies with something new about themselves. */
const REFINABLE_INTENTS: MessageIntent[] = ['suggest_careers', 'assess_fit', 'advise_advancement'];

/** "What should I do now?", but not "What should I do about my boss?". */
const OPEN_REQUEST_PATTERN =
  /\b(what (can|could|should|do) i (do|study|major in|go into)\b(?! (about|if|when|to|first)\b)|(now what|what now|where do i (even )?start|any advice|whats next|whats out there)\W*$)/;
const SUBJECT_CHANGE_PATTERN = /^(ok |and )?(what|how) about\b|^(and|or) (as |for )?an? /;
const CHOICE_PATTERN = /^(\S+ ){1,3}or( \S+){1,3}$/;
const PREFERENCE_PATTERN =
  /\b(want|wanna|need|something|anything|looking for|too low|less than i|pay enough|broke)\b|^money\W*$/;
const NEGOTIATION_PATTERN = /\b(raise|negotiat\w+|boss|offer)\b/;

/** "I don't want grad school" asks for other careers; "Do they pay well?" asks about these. */
function isCriteriaRequest(text: string, previousReply: Message | undefined): boolean {
  const isPreference = previousReply?.intent === 'suggest_careers' || PREFERENCE_PATTERN.test(text);
  if (!isPreference || isQuestion(text) || NEGOTIATION_PATTERN.test(text)) return false;
  return Object.keys(detectSuggestionCriteria(text)).some((name) => name !== 'topic');
}

/** True when the reply had to ask which career or job the user meant. */
function isAwaitingCareer({ intent, careerIds, suggestions, plan }: Message): boolean {
  if (intent === 'assess_fit') return suggestions === null;
  if (intent === 'create_plan') return plan === null;
  if (intent === 'compare_careers') return careerIds.length < 2;
  return intent === 'advise_advancement' && careerIds.length === 0;
}

interface MessageContent {
  /** After `normalizeRequest`. */
  text: string;
  hasStatements: boolean;
  careerCount: number;
}

/** For a message that names no career. */
function isSuggestionRequest(
  { text, hasStatements }: MessageContent,
  earlierReplies: Message[],
): boolean {
  const isOpening = earlierReplies.every(({ careerIds }) => careerIds.length === 0);
  const openRequest = OPEN_REQUEST_PATTERN.exec(text);
  if (openRequest && hasStatements) return true;
  if (isOpening && (openRequest?.index === 0 || (!hasStatements && isKnownTopic(text))))
    return true;
  const previousReply = earlierReplies.at(-1);
  return (
    (previousReply !== undefined && isAlternativesRequest(text)) ||
    isCriteriaRequest(text, previousReply)
  );
}

/** The intent of `previousReply`, when the message answers or refines that reply. */
function findContinuedIntent(
  { text, hasStatements, careerCount }: MessageContent,
  previousReply: Message,
): MessageIntent | null {
  const intent = previousReply.intent ?? (previousReply.suggestions && 'suggest_careers');
  if (careerCount > 0) {
    const isNextFitCheck = intent === 'assess_fit' && SUBJECT_CHANGE_PATTERN.test(text);
    const isAnswer = isAwaitingCareer(previousReply) && !isQuestion(text.replaceAll('?', ''));
    return isNextFitCheck || isAnswer ? intent : null;
  }
  const isRefinement = hasStatements && !isQuestion(text);
  return isRefinement && intent && REFINABLE_INTENTS.includes(intent) ? intent : null;
}

/** The intent of a message that has one only because of what was said before or beside it. */
export function inferIntent(
  content: MessageContent,
  earlierReplies: Message[],
): MessageIntent | null {
  const { text, careerCount } = content;
  if (careerCount === 0 && isSuggestionRequest(content, earlierReplies)) return 'suggest_careers';
  const hasSuggested = earlierReplies.some(({ suggestions }) => suggestions !== null);
  if (hasSuggested && isAlternativesRequest(text)) return 'suggest_careers';
  if (careerCount > 1 && CHOICE_PATTERN.test(text)) return 'compare_careers';
  const previousReply = earlierReplies.at(-1);
  return previousReply ? findContinuedIntent(content, previousReply) : null;
}
