import type { FactContent } from '../../../schemas/memory.ts';
import { resolveJobTitle } from '../../search/resolveJobTitle.ts';
import { DURATION, parseMonths } from '../../statements/rules/duration.ts';
import { collapseWhitespace } from '../../text/text.ts';
import { getCarryOver } from '../carryOver.ts';
import { requireEntry, type CareerEntry, type MatchingIndex } from '../matchingIndex.ts';
import type { Topic } from './topics.ts';

/** A job that the user holds or held. `label` is its title; `strengths` is what carries over. */
export interface Job extends Topic {
  entry: CareerEntry;
  months: number | null;
}

/** Resolving a title can need a full-text search, so only the longest past jobs are resolved. */
const MAX_PAST_JOB_COUNT = 5;

const DURATION_PATTERN = new RegExp(`(?:for )?${DURATION}`, 'i');
const TITLE_PREFIX_PATTERN =
  /^(?:.*?\bas |(?:(?:i|i['’]m|is|am|was|(?:has |have )?been|currently|former|formerly|retired|ex)[ -])*)(?:an? )?/i;
const TITLE_SUFFIX_PATTERN = / ?[,(].*| (?:at|in|for|with|since) .*/i;
/** Text that starts with a verb or preposition describes work without giving a title. */
const DESCRIPTION_PATTERN =
  /^(?:in|at|of|has|have|works?|experience|led|ran|built|taught|(?!registered|licensed|certified|armed|skilled|advanced|embedded)\w{3,}ed)\b|\bexperience$/i;
const NOT_EMPLOYED_PATTERN = /\b(?:no|not|never|volunteer\w*|interned|shadow\w*|wants?)\b/i;
const NON_JOB_PATTERN =
  /\b(?:student|intern|volunteer|unemployed|mom|mother|dad|father|parent|homemaker|housewife)(?: of .*)?$/i;

function findMonths(text: string): number | null {
  return parseMonths(DURATION_PATTERN.exec(text)?.groups ?? {});
}

function parseTitle(text: string): string | null {
  if (NOT_EMPLOYED_PATTERN.test(text)) return null;
  const title = collapseWhitespace(text.replace(DURATION_PATTERN, ''))
    .replace(TITLE_PREFIX_PATTERN, '')
    .replace(TITLE_SUFFIX_PATTERN, '');
  return title === '' || DESCRIPTION_PATTERN.test(title) ? null : title;
}

export function resolveJob(index: MatchingIndex, fact: FactContent, title: string): Job | null {
  const career = NON_JOB_PATTERN.test(title) ? null : resolveJobTitle(index.searchIndex, title);
  if (!career) return null;
  const entry = requireEntry(index, career);
  const strengths = getCarryOver(index, entry);
  return {
    fact,
    // A field such as "warehouse" identifies the job but cannot follow "your work as a".
    label: career.fieldTerms.includes(title.toLowerCase()) ? career.title : title,
    strengths,
    namedEntry: entry,
    entry,
    months: findMonths(fact.text),
  };
}

/** Reads "store manager, 15 years" and "15 years as a store manager" alike. */
export function findPastJobs(index: MatchingIndex, facts: FactContent[]): Job[] {
  return facts
    .flatMap((fact) => {
      const title = parseTitle(fact.text);
      return title ? [{ fact, title, months: findMonths(fact.text) ?? 0 }] : [];
    })
    .sort((first, second) => second.months - first.months)
    .slice(0, MAX_PAST_JOB_COUNT)
    .flatMap(({ fact, title }) => resolveJob(index, fact, title) ?? []);
}
