import type { Message, MessageIntent } from '../../../schemas/messages.ts';
import { isQuestion, normalizeRequest } from './requestText.ts';
import { detectSuggestionCriteria } from './suggestionCriteria.ts';

/** Intents that are answered again when the user replies with something new about themselves. */
const REFINABLE_INTENTS: MessageIntent[] = ['suggest_careers', 'assess_fit', 'advise_advancement'];

const OPEN_REQUEST_PATTERN =
  /\b(what (can|could|should|do) i do( now| next)?|now what|what now)\W*$/;
const SUBJECT_CHANGE_PATTERN = /^(ok |and )?(what|how) about\b|^(and|or) (as |for )?an? /;

/** True when the reply had to ask which career or job the user meant. */
function isAwaitingCareer({ intent, careerIds, suggestions, plan }: Message): boolean {
  if (intent === 'assess_fit') return suggestions === null;
  if (intent === 'create_plan') return plan === null;
  if (intent === 'compare_careers') return careerIds.length < 2;
  return intent === 'advise_advancement' && careerIds.length === 0;
}

/** The intent of a message that has one only because of what was said before or beside it. */
export function inferIntent(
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
