import type { MemoryFact } from '../generated/api';

/** About two lines of the toast. */
const MAX_FACT_LIST_LENGTH = 48;

/** "Remembered: loves hiking, lives in Ohio", or "… and 2 more" when the facts do not fit. */
export function formatSavedFacts(facts: MemoryFact[]): string {
  const texts = facts.map(({ text }) => text);
  const listedTexts = texts.filter(
    (_, index) =>
      index === 0 || texts.slice(0, index + 1).join(', ').length <= MAX_FACT_LIST_LENGTH,
  );
  const omittedCount = texts.length - listedTexts.length;
  const suffix = omittedCount > 0 ? ` and ${omittedCount} more` : '';
  return `Remembered: ${listedTexts.join(', ')}${suffix}`;
}

export function formatFitBasis(factCount: number): string {
  if (factCount === 0) return 'Based on career data alone · O*NET, BLS';
  return `Based on ${factCount} ${factCount === 1 ? 'thing' : 'things'} you told me · O*NET, BLS`;
}

export function formatRemainingMessages(count: number): string {
  return `${count || 'No'} ${count === 1 ? 'message' : 'messages'} left today`;
}
