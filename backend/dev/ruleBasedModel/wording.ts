import type { Topic } from '../../src/domain/matching/facts/topics.ts';
import {
  capitalizeFirstLetter,
  formatJobTitle,
  lowerCaseWords,
} from '../../src/domain/matching/wording.ts';
import type { ContextCareer } from '../../src/domain/replies/replyContext.ts';
import type { OptionalText } from './replyDraft.ts';

// en-GB omits the comma before the last item, as the app's own text does.
const conjunctionFormat = new Intl.ListFormat('en-GB');
const disjunctionFormat = new Intl.ListFormat('en-GB', { type: 'disjunction' });

/** Text in sentence case, unlike a name such as "Certified Bookkeeper" or "Cisco CCNP". */
const COMMON_NOUN_PATTERN = /^[A-Z][a-z’,-]+(?: (?![A-Z][a-z])\S+)*(?<![A-Z+])$|^(?:A|\w+’s) /;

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

/** A skill or a requirement's title, as it is written inside a sentence. */
export function formatTerm(term: string): string {
  return COMMON_NOUN_PATTERN.test(term) ? lowerCaseFirstLetter(term) : term;
}

function getTitle({ career, userJobTitle }: ContextCareer): string {
  return userJobTitle ?? career.title;
}

/** "registered nurse" */
export function formatName(subject: ContextCareer): string {
  return lowerCaseWords(getTitle(subject));
}

/** "Registered nurse" */
export function formatTitle(subject: ContextCareer): string {
  return capitalizeFirstLetter(getTitle(subject));
}

/** "a registered nurse" */
export function formatRole(subject: ContextCareer): string {
  return formatJobTitle(getTitle(subject));
}

/** The topic's label, as it follows "interest in": "design", "being an electrician". */
export function formatTopic({ label, namedEntry }: Topic): string {
  const titles = namedEntry ? [namedEntry.career.title, ...namedEntry.career.alternateTitles] : [];
  return titles.some((title) => title.toLowerCase() === label.toLowerCase())
    ? `being ${formatJobTitle(label)}`
    : label;
}
