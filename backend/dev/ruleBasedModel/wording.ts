import { formatSalary } from '../../src/domain/careers/salary.ts';
import { formatJobTitle, lowerCaseWords } from '../../src/domain/matching/wording.ts';
import type { ContextCareer } from '../../src/domain/replies/replyContext.ts';
import type { SalaryPeriod } from '../../src/schemas/careerEnums.ts';
import type { OptionalText } from './replyDraft.ts';

const listFormat = new Intl.ListFormat('en-GB');

export function joinSentences(...sentences: OptionalText[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function joinWithAnd(items: string[]): string {
  return listFormat.format(items);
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

/** "**$63,190** a year" */
export function formatBoldSalary(amount: number, period: SalaryPeriod): string {
  return formatSalary(amount, period).replace(/^\S+/, '**$&**');
}
