import { z } from 'zod';
import { REGION_NAMES } from '../domain/regions/regions.ts';

// Messages on fields that a person fills in are shown beside the field, so they use plain words.

export const uuidSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime();

export const idParamsSchema = z.object({ id: uuidSchema });

export const regionSchema = z.enum(Object.keys(REGION_NAMES), 'Choose a state or country.').meta({
  id: 'Region',
  description: 'A US state (`US-OH`) or a country (`US`, `GB`). `x-names` holds the display names.',
  'x-names': REGION_NAMES,
});

/** Rejects lone surrogates and NUL, which MySQL or the model service would alter or refuse. */
export function isStorableText(text: string): boolean {
  return text.isWellFormed() && !text.includes('\0');
}

export const UNSTORABLE_TEXT_MESSAGE = 'This has a character that can’t be saved.';

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'This can’t be empty.')
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`)
    .refine(isStorableText, UNSTORABLE_TEXT_MESSAGE);
}

/** `.nullable()` on a named schema would make its OpenAPI component nullable everywhere. */
export function allowNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodUnion<readonly [Schema, z.ZodNull]> {
  return z.union([schema, z.null()]);
}

export const pageLimitSchema = z.coerce.number().int().min(1).max(100).default(20);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
