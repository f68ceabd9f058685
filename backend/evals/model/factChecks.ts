import { validateExtractedFact } from '../../src/domain/memory/extractedFacts.ts';
import type { ExtractionContext } from '../../src/domain/replies/replyContext.ts';
import type { FactAttribute } from '../../src/schemas/memory.ts';
import type { ModelFact } from '../../src/schemas/modelOutput.ts';

/** Returns the problem with a model's unvalidated facts, or null when they have none. */
export type FactCheck = (facts: ModelFact[], context: ExtractionContext) => string | null;

function formatTexts(facts: ModelFact[]): string {
  return JSON.stringify(facts.map(({ text }) => text));
}

export const checkFacts: FactCheck = (facts, { messageText }) => {
  const invalidFacts = facts.filter((fact) => !validateExtractedFact(fact, messageText));
  return invalidFacts.length > 0
    ? `invalid text, value or sourceExcerpt in ${formatTexts(invalidFacts)}`
    : null;
};

export const checkNoFacts: FactCheck = (facts) =>
  facts.length > 0 ? `facts must be empty; received ${formatTexts(facts)}` : null;

export const checkReplacement: FactCheck = (facts, { knownFacts }) =>
  knownFacts.some(({ id }) => facts.some(({ replacesFactId }) => replacesFactId === id))
    ? null
    : 'replacesFactId must name the corrected fact';

export function expectFact(pattern: RegExp, isDislike: boolean): FactCheck {
  return (facts) =>
    facts.some((fact) => pattern.test(fact.text) && fact.isDislike === isDislike)
      ? null
      : `a fact must match ${pattern} with isDislike ${isDislike}; received ${formatTexts(facts)}`;
}

export function forbidFact(pattern: RegExp): FactCheck {
  return (facts) =>
    facts.some(({ text }) => pattern.test(text))
      ? `no fact may match ${pattern}; received ${formatTexts(facts)}`
      : null;
}

/** Accepts every form of the value that the server does. `null` expects no such fact. */
export function expectTypedValue(
  attribute: FactAttribute,
  expectedValue: ModelFact['value'],
): FactCheck {
  return (facts, { messageText }) => {
    const fact = facts.findLast((candidate) => candidate.attribute === attribute);
    const value = validateExtractedFact(fact, messageText)?.content.value ?? null;
    return value === expectedValue
      ? null
      : `${attribute} must be ${expectedValue}; received ${JSON.stringify(value)}`;
  };
}
