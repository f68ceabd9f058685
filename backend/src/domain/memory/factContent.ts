import { z } from 'zod';
import {
  factTextSchema,
  typedValueSchema,
  type CreateFactRequest,
  type FactCategory,
  type FactContent,
} from '../../schemas/memory.ts';
import { parseInput } from '../../schemas/parseInput.ts';
import { collapseWhitespace } from '../text/text.ts';
import { parseSentiment } from './sentiment.ts';
import { createTypedFactContent } from './typedFacts.ts';

const untypedRequestSchema = z.object({ text: factTextSchema });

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
