import type { CareerRecord } from '../../../schemas/catalog.ts';
import type { FactContent } from '../../../schemas/memory.ts';
import type { Message, MessageIntent } from '../../../schemas/messages.ts';
import { findCareers, type Catalog } from '../../careers/catalog.ts';
import { validateExtractedFact } from '../../memory/extractedFacts.ts';
import { findMentionedCareers, findNamedCareers } from '../../search/findMentionedCareers.ts';
import { resolveJobTitle } from '../../search/resolveJobTitle.ts';
import type { Statement } from '../../statements/statement.ts';
import { detectIntent } from './detectIntent.ts';
import { findReferencedCareerIds } from './findReferencedCareerIds.ts';
import { inferIntent } from './inferIntent.ts';
import { parseAnswerStatements } from './parseAnswerStatements.ts';
import { findAcceptedOffer, isQuestion, normalizeRequest } from './requestText.ts';

export interface Interpretation {
  intent: MessageIntent | null;
  /** What the message says about the user. It applies before extraction has stored it. */
  statedFacts: FactContent[];
  requestedCareers: CareerRecord[];
}

const MOVE_PATTERN = /\bfrom (?:being )?(?:an? )?(.{2,40}?) (?:in)?to (?:an? )?([^.,?!]{2,40})/i;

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
  const offer = findAcceptedOffer(message.text, previousReply?.text);
  const statedIntent = message.intent ?? detectIntent(offer ?? message.text);
  // Suggestions use no named career, and finding mentions is the costliest step for a long message.
  if (statedIntent === 'suggest_careers')
    return { intent: statedIntent, statedFacts, requestedCareers: [] };

  const requestText = offer ?? removeBackgroundStatements(message.text, statements);
  const selectedCareers = findCareers(catalog, message.careerIds);
  const referencedCareers = findCareers(
    catalog,
    findReferencedCareerIds(message.text, earlierReplies),
  );
  const namedCareers = findNamedCareers(catalog.searchIndex, requestText);
  const content = {
    text: normalizeRequest(message.text),
    hasStatements: statements.length > 0,
    careerCount: new Set([...selectedCareers, ...referencedCareers, ...namedCareers]).size,
  };
  const intent = statedIntent ?? inferIntent(content, earlierReplies);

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
