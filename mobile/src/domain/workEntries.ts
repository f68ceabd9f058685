import type { MemoryFact, WorkEntry } from '../generated/api';
import { limits } from '../generated/limits';

const YEARS_INPUT_PATTERN = /^(\d{1,2}(?:[.,]\d{1,2})?|[.,]\d{1,2})\+? ?(?:years?|yrs?)?$/i;
const YEARS_IN_FACT_PATTERN = /\b(\d{1,2}(?:\.\d{1,2})?)\+? (?:years?|yrs?)\b/i;

/** A work entry as typed. */
export interface WorkEntryValues {
  title: string;
  years: string;
  isCurrent: boolean;
}

/** Accepts a decimal comma, which is the only separator on some keypads. */
function parseYears(text: string): number | undefined {
  const digits = YEARS_INPUT_PATTERN.exec(text.trim())?.[1];
  return digits === undefined ? undefined : Number(digits.replace(',', '.'));
}

export function getYearsError(text: string): string | undefined {
  const { minimum, maximum } = limits.WorkEntry.years;
  const years = parseYears(text);
  const isValid = text.trim() === '' || (years !== undefined && years <= maximum);
  return isValid ? undefined : `Enter a number of years from ${minimum} to ${maximum}.`;
}

export function buildWorkEntry({ title, years, isCurrent }: WorkEntryValues): WorkEntry {
  return { title: title.trim(), years: parseYears(years), isCurrent };
}

export function getWorkEntryValues(entry: WorkEntry | undefined): WorkEntryValues {
  return {
    title: entry?.title ?? '',
    years: entry?.years?.toString() ?? '',
    isCurrent: entry?.isCurrent ?? false,
  };
}

/** A `currentJobTitle` fact has the title as its value, and the years only in its text. */
export function getCurrentJobValues(fact: MemoryFact | undefined): WorkEntryValues {
  return {
    title: String(fact?.value ?? ''),
    years: YEARS_IN_FACT_PATTERN.exec(fact?.text ?? '')?.[1] ?? '',
    isCurrent: true,
  };
}

/** "Baker, 6 years", or "Baker" without `years`. */
export function formatWorkEntry({ title, years }: WorkEntry): string {
  return years === undefined ? title : `${title}, ${years} ${years === 1 ? 'year' : 'years'}`;
}

/** Replaces the entry at `index`, or appends at `entries.length`. At most one entry stays current. */
export function upsertWorkEntry(
  entries: WorkEntry[],
  index: number,
  entry: WorkEntry,
): WorkEntry[] {
  const others = entry.isCurrent
    ? entries.map((other) => ({ ...other, isCurrent: false }))
    : entries;
  return [...others.slice(0, index), entry, ...others.slice(index + 1)];
}
