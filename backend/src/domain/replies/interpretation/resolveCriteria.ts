import type { Message } from '../../../schemas/messages.ts';
import { detectIntent } from './detectIntent.ts';
import { findAcceptedOffer } from './requestText.ts';
import {
  detectSuggestionCriteria,
  isAlternativesRequest,
  type SuggestionCriteria,
} from './suggestionCriteria.ts';

/** The most requests that are read back, which bounds the cost of a long conversation. */
const MAX_EARLIER_REQUEST_COUNT = 4;

function isFollowUp({ intent }: Message, requestText: string): boolean {
  return isAlternativesRequest(requestText) || !(intent ?? detectIntent(requestText));
}

/**
 * The criteria of `message`, over those of the request that it follows up: "pays well" still holds
 * after "I like animals" or "anything else?". A new request starts without any.
 */
export function resolveCriteria(message: Message, earlierMessages: Message[]): SuggestionCriteria {
  const [previousRequest, previousReply] = [earlierMessages.at(-2), earlierMessages.at(-1)];
  const requestText = findAcceptedOffer(message.text, previousReply?.text) ?? message.text;
  const criteria = detectSuggestionCriteria(requestText);
  if (
    !previousRequest ||
    previousReply?.role !== 'assistant' ||
    previousReply.intent !== 'suggest_careers' ||
    !isFollowUp(message, requestText)
  )
    return criteria;
  const earlierCriteria = resolveCriteria(
    previousRequest,
    earlierMessages.slice(-2 * MAX_EARLIER_REQUEST_COUNT, -2),
  );
  // A new fact can point to another field, so only a request for alternatives keeps the topic.
  if (!isAlternativesRequest(requestText)) delete earlierCriteria.topic;
  return { ...earlierCriteria, ...criteria };
}
