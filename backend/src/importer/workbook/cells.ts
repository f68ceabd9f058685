import { z } from 'zod';

// Schemas for the cells of a row. Each receives the cell as trimmed text, '' when it is empty.

/** US notation only: a comma that does not separate thousands, as in "5,6", is ambiguous. */
const NUMBER_PATTERN = /^[-+]?\$?(\d+|[1-9]\d{0,2}([, ]\d{3})+)(\.\d+)?%?$/;

/** What BLS prints in place of a figure that it does not publish. */
const MISSING_VALUE_MARKERS = ['*', '**', '—', '–', '-', ''];

/** Reduces a header or category label to its lower-case letters and digits. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export const optionalTextCell = z.string();

export const textCell = z.string().min(1, 'must not be empty');

export const blsCodeCell = z.string().regex(/^\d{2}-\d{4}$/, 'must be a BLS code such as 29-1141');

export const numberCell = z
  .string()
  .overwrite((text) => text.replace('−', '-'))
  .regex(NUMBER_PATTERN, 'must be a number')
  .transform((text) => Number(text.replace(/[$, %]/g, '')));

export const missingValueCell = z.enum(MISSING_VALUE_MARKERS).transform(() => null);

/** Maps each label of a category column to a value, ignoring case and punctuation. */
export function createLabelCell<const Value>(
  valuesByLabel: Record<string, Value>,
): z.ZodType<Value> {
  const entries = Object.entries(valuesByLabel);
  const values = new Map(entries.map(([label, value]) => [normalizeLabel(label), value]));
  const message = `must be one of ${entries.map(([label]) => `"${label}"`).join(', ')}`;
  return z.string().transform((text, context) => {
    const value = values.get(normalizeLabel(text));
    if (value !== undefined) return value;
    context.addIssue(message);
    return z.NEVER;
  });
}

export const booleanCell = createLabelCell({
  TRUE: true,
  Y: true,
  1: true,
  FALSE: false,
  N: false,
  0: false,
  'n/a': false,
  '': false,
});
