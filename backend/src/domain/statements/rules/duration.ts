import { anyOf } from '../../text/anyOf.ts';
import { parseNumber, SPELLED_BELOW_HUNDRED } from '../../money/numbers.ts';
import type { Groups } from './statementRule.ts';

const MONTHS_PER_UNIT: Record<string, number> = { y: 12, m: 1, w: 12 / 52 };
const INFORMAL_COUNTS: Record<string, number> = {
  'half a': 0.5,
  'a couple': 2,
  'a couple of': 2,
  'a few': 3,
};

const COUNT = anyOf(
  '\\d{1,3}(?:\\.\\d)?',
  SPELLED_BELOW_HUNDRED,
  ...Object.keys(INFORMAL_COUNTS),
  'a',
);
const APPROXIMATION = '(?:(?:about|around|almost|nearly|over|like|the (?:last|past)) )?';

/** "15 years", "about six months", "1-2 years" (read as its upper bound), "a year and a half". */
export const DURATION =
  `${APPROXIMATION}\\b(?:\\d{1,2}(?:[-–]| to ))?(?<count>${COUNT})\\+?[ -]?` +
  '(?<unit>years?|yrs?|months?|mos?|weeks?)\\b(?<half> and a half)?';

/** Returns the months in the groups of a DURATION match, or null if it did not take part. */
export function parseMonths({ count, unit, half }: Groups): number | null {
  const monthsPerUnit = MONTHS_PER_UNIT[unit?.charAt(0).toLowerCase() ?? ''];
  if (!count || !monthsPerUnit) return null;
  const unitCount = INFORMAL_COUNTS[count.toLowerCase()] ?? parseNumber(count);
  return Math.round((unitCount + (half ? 0.5 : 0)) * monthsPerUnit);
}
