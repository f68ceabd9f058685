import { z } from 'zod';
import { factTextSchema, typedValueSchema, type FactContent } from '../../schemas/memory.ts';
import { modelFactSchema, type ModelFact } from '../../schemas/modelOutput.ts';
import { findRegionCode, REGION_NAMES } from '../regions/regions.ts';
import { parseModelJson } from '../replies/parseModelJson.ts';
import { normalizeForComparison } from '../text/text.ts';
import { createUntypedFactContent } from './factContent.ts';
import { isConflictingFact } from './planFactWrite.ts';
import { createTypedFactContent } from './typedFacts.ts';

const MAX_EXTRACTED_FACT_COUNT = 30;

const envelopeSchema = z.object({ facts: z.array(z.unknown()) });

export interface FactCandidate {
  content: FactContent;
  replacesFactId?: string | null;
}

/** "OH" can only be Ohio. "CA" is Canada unless `excerpt` names California. */
function normalizeRegion(value: string, excerpt: string): string {
  const code = findRegionCode(value) ?? value.toUpperCase();
  const stateName = REGION_NAMES[`US-${code}`]?.toLowerCase();
  return stateName && (!REGION_NAMES[code] || excerpt.includes(stateName)) ? `US-${code}` : code;
}

/** Accepts the forms that models commonly give instead of the documented one: "Ohio", "12". */
function normalizeValue({ attribute, value }: ModelFact, excerpt: string): ModelFact['value'] {
  if (typeof value !== 'string') return value;
  if (attribute === 'region') return normalizeRegion(value, excerpt);
  return attribute === 'maxTrainingMonths' && /^\d+$/.test(value) ? Number(value) : value;
}

/** Returns null unless `candidate` is a valid fact whose excerpt is in the user's message. */
export function validateExtractedFact(
  candidate: unknown,
  messageText: string,
): FactCandidate | null {
  const fact = modelFactSchema.safeParse(candidate).data;
  const text = factTextSchema.safeParse(fact?.text).data;
  if (!fact || !text) return null;

  const excerpt = normalizeForComparison(fact.sourceExcerpt);
  // Most excerpts are verbatim, which spares normalizing a long message once for each fact.
  const isInMessage =
    messageText.includes(fact.sourceExcerpt) ||
    normalizeForComparison(messageText).includes(excerpt);
  if (!excerpt || !isInMessage) return null;

  const { category, isDislike, attribute, replacesFactId } = fact;
  // A dislike is never typed: "would never move to Texas" must not set the region.
  if (!attribute || isDislike)
    return { content: createUntypedFactContent(category, text, isDislike), replacesFactId };
  const value = normalizeValue(fact, excerpt);
  const typedValue = typedValueSchema.safeParse({ attribute, value }).data;
  return typedValue ? { content: createTypedFactContent(typedValue, text), replacesFactId } : null;
}

/** Throws when `output` is not a `memory_facts` object. An invalid fact is dropped alone. */
export function parseExtractedFacts(output: string, messageText: string): FactCandidate[] {
  const candidates = parseModelJson(output, envelopeSchema)
    .facts.slice(0, MAX_EXTRACTED_FACT_COUNT)
    .flatMap((candidate) => validateExtractedFact(candidate, messageText) ?? []);
  // Of two conflicting facts in one message, the later one is the correction.
  return candidates.filter(
    ({ content }, index) =>
      !candidates.slice(index + 1).some((later) => isConflictingFact(content, later.content)),
  );
}
