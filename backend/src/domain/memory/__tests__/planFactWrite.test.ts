import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createJobFact,
  createMemoryFact,
  OHIO_FACT,
  TEXAS_FACT,
} from '../../../../test/memoryFixtures.ts';
import { parseFactRequest } from '../factContent.ts';
import { planFactWrite } from '../planFactWrite.ts';

const requestArbitrary = fc.oneof(
  fc.constantFrom(
    OHIO_FACT,
    TEXAS_FACT,
    createJobFact('Baker'),
    createJobFact('baker', 'baker, 6 years'),
    createJobFact('Cook'),
  ),
  fc.record({
    category: fc.constantFrom('interests', 'experience', 'demographics'),
    text: fc.constantFrom('sales', 'Sales', 'loves sales', 'hates sales', 'baker', 'lives in Ohio'),
    isDislike: fc.boolean(),
  }),
);
const candidateArbitrary = requestArbitrary.map((request) =>
  createMemoryFact(parseFactRequest(request)),
);

function applyWrite(facts, candidate) {
  const write = planFactWrite(facts, candidate);
  if (write.outcome !== 'inserted') return facts;
  return [...facts.filter((fact) => !write.replacedFacts.includes(fact)), write.fact];
}

const factsArbitrary = fc.array(candidateArbitrary).map((writes) => writes.reduce(applyWrite, []));

describe('planFactWrite', () => {
  it('never leaves two facts with one attribute', () => {
    fc.assert(
      fc.property(factsArbitrary, (facts) => {
        const attributes = facts.flatMap(({ attribute }) => attribute ?? []);

        expect(attributes).toEqual([...new Set(attributes)]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('never leaves two facts with the same category and text', () => {
    fc.assert(
      fc.property(factsArbitrary, (facts) => {
        const keys = facts.map(
          (fact) => `${fact.category} ${fact.isDislike} ${fact.text.toLowerCase()}`,
        );

        expect(keys).toEqual([...new Set(keys)]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('merges any fact that is written twice in a row', () => {
    fc.assert(
      fc.property(factsArbitrary, candidateArbitrary, (facts, candidate) => {
        expect(planFactWrite(applyWrite(facts, candidate), candidate).outcome).toBe('merged');
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
