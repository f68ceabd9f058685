import { ageBandSchema } from '../../../schemas/memory.ts';
import { anyOf } from '../../text/anyOf.ts';
import { parseNumber, SPELLED_BELOW_HUNDRED } from '../../money/numbers.ts';
import { findRegionCode, REGION_NAMES } from '../../regions/regions.ts';
import type { StatementContent } from '../statement.ts';
import { createRule, createTypedContent } from './statementRule.ts';

const AGE = `(?<age>\\d\\d|${SPELLED_BELOW_HUNDRED})`;
const YEARS_OLD = '[ -]?(?:(?:years?|yrs?)[ -]old|y/?o)\\b';

/** Any age in the band of the high school years before the last. */
const HIGH_SCHOOL_AGE = 16;

const LIVE_IN = anyOf(
  '(?:lives?|reside|(?:am )?(?:living|based|located)|have (?:lived|been living)) (?:in|near)',
  'am (?:an? [\\w -]{1,40}? |\\d\\d (?:years old )?)?(?<!interested )in', // "am in", "am a nurse in"
  '(?:have )?(?:moved|relocated) (?:back )?(?:from [\\w ]{1,30}? )?to',
);

/** "I'm from Ohio" gives the region only when the message names no other residence. */
const RESIDENCE_PATTERN = /\b(?:live|living|moved|based|now in|originally)\b/i;

/** Names that contain another region's name or code. */
const MISLEADING_NAME_PATTERN =
  /^(?:new england|new south wales|\w+ america|jersey|kansas city|la)\b/i;
const MAX_REGION_WORD_COUNT = 4;

export const DEMOGRAPHIC_RULES = [
  createRule(
    `(?:am|(?:have )?turned|aged?) (?:only )?${AGE}(?: ?[mf]| (?:living |based )?in .*| from .*)?`,
    describeAge,
  ),
  createRule(`(?:am )?(?:an? )?${AGE}${YEARS_OLD}.*`, describeAge),
  createRule('(?<age>\\d\\d)[mf]\\b.*', describeAge),
  createRule('am (?:in (?:9|10|11)th grade|an? (?:freshman|sophomore|junior) in high school)', () =>
    describeAge({ age: String(HIGH_SCHOOL_AGE) }),
  ),
  // "Columbus, Ohio" is read as a list of two places, of which the second is a region.
  createRule(
    `${LIVE_IN} (?!not )(?<item>.+?)(?: (?:with|for|since|last|this|in|from|near|to) .*)?`,
    describeRegion,
  ),
  createRule('am (?:an? [\\w -]{1,40}? |\\d\\d )?from (?<item>.+)', (groups, message) =>
    RESIDENCE_PATTERN.test(message) ? null : describeRegion(groups),
  ),
];

function describeAge({ age = '' }: { age?: string }): StatementContent | null {
  const ageBand = ageBandSchema.options.findLast((band) => parseInt(band) <= parseNumber(age));
  return ageBand ? createTypedContent({ attribute: 'ageBand', value: ageBand }) : null;
}

function describeRegion({ item = '' }: { item?: string }): StatementContent | null {
  const regionCode = findRegionInLocation(item.replaceAll('.', ''));
  return regionCode ? createTypedContent({ attribute: 'region', value: regionCode }) : null;
}

/** Finds the region that ends "rural Ohio" or "Austin TX", or that begins "New York City". */
function findRegionInLocation(location: string): string | null {
  if (MISLEADING_NAME_PATTERN.test(location)) return null;
  const words = location.split(' ');
  for (let wordCount = MAX_REGION_WORD_COUNT; wordCount > 0; wordCount--) {
    const suffix = words.length <= MAX_REGION_WORD_COUNT ? words.slice(-wordCount) : [];
    const regionCode =
      findRegionCode(suffix.join(' ')) ?? findRegionCode(words.slice(0, wordCount).join(' '));
    if (regionCode) return regionCode;
  }
  const stateCode = `US-${words.at(-1)}`;
  return stateCode in REGION_NAMES ? stateCode : null;
}
