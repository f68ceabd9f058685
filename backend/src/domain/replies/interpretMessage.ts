import type { CareerRecord } from '../../schemas/catalog.ts';
import type { FactContent } from '../../schemas/memory.ts';
import type { Message, MessageIntent } from '../../schemas/messages.ts';
import { findCareers, type Catalog } from '../careers/catalog.ts';
import { validateExtractedFact } from '../memory/extractedFacts.ts';
import { findMentionedCareers, findNamedCareers } from '../search/findMentionedCareers.ts';
import { parseStatements } from '../statements/parseStatements.ts';
import type { Statement } from '../statements/statement.ts';
import { detectIntent, detectRequestedTopic } from './detectIntent.ts';

/** Intents that are answered again when the user replies with something new about themselves. */
const REFINABLE_INTENTS: MessageIntent[] = ['suggest_careers', 'assess_fit', 'advise_advancement'];

export interface Interpretation {
  intent: MessageIntent | null;
  /** What the message says about the user. It applies before extraction has stored it. */
  statedFacts: FactContent[];
  requestedCareers: CareerRecord[];
  /** The field that a request for suggestions names. */
  topic: string | null;
}

/** A job that the user has, had or dislikes is not one that they are asking about. */
function removeBackgroundStatements(text: string, statements: Statement[]): string {
  return statements
    .filter(({ category, isDislike }) => isDislike || !['interests', 'goals'].includes(category))
    .reduce((remainingText, { sourceExcerpt }) => remainingText.replace(sourceExcerpt, '.'), text);
}

function findContinuedIntent(
  previousReply: Message | undefined,
  hasStatements: boolean,
  hasCareers: boolean,
): MessageIntent | null {
  if (!previousReply?.intent) return null;
  const { intent, careerIds } = previousReply;
  // A reply without careers had to ask which career the user meant.
  if (hasCareers) return careerIds.length === 0 && intent !== 'suggest_careers' ? intent : null;
  return hasStatements && REFINABLE_INTENTS.includes(intent) ? intent : null;
}

export function interpretMessage(
  catalog: Catalog,
  message: Message,
  previousReply: Message | undefined,
): Interpretation {
  const statements = parseStatements(message.text);
  const requestText = removeBackgroundStatements(message.text, statements);
  const hasCareerIds = message.careerIds.length > 0;
  const namedCareers = hasCareerIds
    ? findCareers(catalog, message.careerIds)
    : findNamedCareers(catalog.searchIndex, requestText);
  const intent =
    message.intent ??
    detectIntent(message.text) ??
    findContinuedIntent(previousReply, statements.length > 0, namedCareers.length > 0);
  // An open question gets every candidate of a mention; a fit check or comparison gets the best.
  const isOpenQuestion = intent === null && !hasCareerIds;
  return {
    intent,
    statedFacts: statements.flatMap(
      (statement) => validateExtractedFact(statement, message.text)?.content ?? [],
    ),
    requestedCareers: isOpenQuestion
      ? findMentionedCareers(catalog.searchIndex, requestText)
      : namedCareers,
    topic: intent === 'suggest_careers' ? detectRequestedTopic(requestText) : null,
  };
}
