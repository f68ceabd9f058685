import { z } from 'zod';
import { factTextSchema, typedValueSchema, type FactContent } from '../../schemas/memory.ts';
import { modelFactSchema, type ModelFact } from '../../schemas/modelOutput.ts';
import { findRegionCode } from '../regions/regions.ts';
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

/** Accepts the forms that models commonly give instead of the documented one: "Ohio", "12". */
function normalizeValue({ attribute, value }: ModelFact): ModelFact['value'] {
  if (typeof value !== 'string') return value;
  if (attribute === 'region') return findRegionCode(value) ?? value.toUpperCase();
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
  if (!excerpt || !normalizeForComparison(messageText).includes(excerpt)) return null;

  const { attribute, replacesFactId } = fact;
  if (!attribute)
    return {
      content: createUntypedFactContent(fact.category, text, fact.isDislike),
      replacesFactId,
    };
  const typedValue = typedValueSchema.safeParse({ attribute, value: normalizeValue(fact) }).data;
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
