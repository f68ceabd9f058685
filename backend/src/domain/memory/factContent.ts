import { z } from 'zod';
import { AppError } from '../../errors.ts';
import {
  factTextSchema,
  typedValueSchema,
  type CreateFactRequest,
  type FactCategory,
  type FactContent,
  type UpdateFactRequest,
} from '../../schemas/memory.ts';
import { parseInput } from '../../schemas/parseInput.ts';
import { collapseWhitespace } from '../text/text.ts';
import { parseSentiment } from './sentiment.ts';
import { createTypedFactContent } from './typedFacts.ts';

const untypedRequestSchema = z.object({
  text: factTextSchema,
  value: z.null('must be null for a fact without an attribute').optional(),
});

/** A text such as "hates sales" decides `isDislike` itself. */
export function createUntypedFactContent(
  category: FactCategory,
  text: string,
  isDislike = false,
): FactContent {
  return {
    category,
    text: collapseWhitespace(text),
    isDislike: parseSentiment(text).isDislike ?? isDislike,
    attribute: null,
    value: null,
    careerId: null,
  };
}

/** Throws `validation_failed` when the value does not fit the attribute or the text is missing. */
export function parseFactRequest(request: CreateFactRequest): FactContent {
  if (request.attribute)
    return createTypedFactContent(parseInput(typedValueSchema, request), request.text);
  const { text } = parseInput(untypedRequestSchema, request);
  return {
    ...createUntypedFactContent(request.category, text, request.isDislike),
    careerId: request.careerId ?? null,
  };
}

/** Returns the content of `fact` after `changes`, with a typed fact's text and value in agreement. */
export function parseFactChanges(fact: FactContent, changes: UpdateFactRequest): FactContent {
  if (!fact.attribute) {
    const content = parseFactRequest({ ...fact, ...changes });
    // A new text may no longer be about the linked career.
    return content.text === fact.text ? content : { ...content, careerId: null };
  }

  const value = changes.value ?? fact.value;
  const text = changes.text ?? (value === fact.value ? fact.text : undefined);
  const content = parseFactRequest({ ...fact, ...changes, text });
  if (changes.value === undefined && changes.text && changes.text !== content.text) {
    throw new AppError('validation_failed', `text must agree with the value of ${fact.attribute}`, {
      fieldErrors: { text: 'Change the value instead of its description.' },
    });
  }
  return content;
}
