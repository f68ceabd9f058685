import type { ContextCareer } from '../../src/domain/replies/replyContext.ts';
import type { CareerLevel } from '../../src/schemas/catalog.ts';

const SENIOR_PATTERN = /^(senior|sr)\b/i;

/** Skips the entry level, and every level up to the one that the career or the user's title names. */
export function listHigherLevels({ career, userJobTitle }: ContextCareer): CareerLevel[] {
  const ownTitles = [career.title, userJobTitle ?? ''].map((title) => title.toLowerCase());
  const ownIndex = career.levels
    .slice(0, -1)
    .findLastIndex(({ title }) =>
      ownTitles.some(
        (ownTitle) =>
          ownTitle.endsWith(title.toLowerCase()) ||
          (SENIOR_PATTERN.test(ownTitle) && SENIOR_PATTERN.test(title)),
      ),
    );
  return career.levels.slice(Math.max(ownIndex, 0) + 1);
}
