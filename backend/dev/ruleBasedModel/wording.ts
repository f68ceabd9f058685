import type { Topic } from '../../src/domain/matching/facts/topics.ts';
import { formatJobTitle, lowerCaseWords } from '../../src/domain/matching/wording.ts';
import type { ContextCareer } from '../../src/domain/replies/replyContext.ts';
import type { OptionalText } from './replyDraft.ts';

// en-GB omits the comma before the last item, as the app's own text does.
const conjunctionFormat = new Intl.ListFormat('en-GB');
const disjunctionFormat = new Intl.ListFormat('en-GB', { type: 'disjunction' });

export function joinSentences(...sentences: OptionalText[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function joinWithAnd(items: string[]): string {
  return conjunctionFormat.format(items);
}

export function joinWithOr(items: string[]): string {
  return disjunctionFormat.format(items);
}

export function formatBullets(items: string[]): string {
  return items.map((item) => `- ${item}`).join('\n');
}

/** Keeps an abbreviation such as "CPR" in capitals. */
export function lowerCaseFirstLetter(text: string): string {
  return text.replace(/^[A-Z](?![A-Z&])/, (letter) => letter.toLowerCase());
}

/** "registered nurse" */
export function formatName({ career }: ContextCareer): string {
  return lowerCaseWords(career.title);
}

/** "a registered nurse" */
export function formatRole({ career }: ContextCareer): string {
  return formatJobTitle(career.title);
}

/** The topic's label, as it follows "interest in": "design", "being an electrician". */
export function formatTopic({ label, namedEntry }: Topic): string {
  const titles = namedEntry ? [namedEntry.career.title, ...namedEntry.career.alternateTitles] : [];
  return titles.some((title) => title.toLowerCase() === label.toLowerCase())
    ? `being ${formatJobTitle(label)}`
    : label;
}
