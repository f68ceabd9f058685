import { describe, expect, it } from 'vitest';
import { createMemoryFact, OHIO_FACT } from '../../../../test/memoryFixtures.ts';
import { selectContextFacts } from '../selectContextFacts.ts';

describe('selectContextFacts', () => {
  it('orders typed facts, goals, relevant facts, then recent facts', () => {
    const facts = [
      createMemoryFact({ text: 'recent', updatedAt: '2026-12-01T00:00:00.000Z' }),
      createMemoryFact({ ...OHIO_FACT, text: 'typed' }),
      createMemoryFact({ category: 'goals', text: 'goal' }),
      createMemoryFact({ text: 'loves animals' }),
      createMemoryFact({ text: 'old' }),
    ];

    const texts = selectContextFacts(facts, 'Any animal jobs?').map(({ text }) => text);

    expect(texts).toEqual(['typed', 'goal', 'loves animals', 'recent', 'old']);
  });

  it('keeps the 50 newest of equally relevant facts', () => {
    const facts = Array.from({ length: 60 }, () => createMemoryFact());

    expect(selectContextFacts(facts, 'Hello')).toEqual(facts.slice(10).reverse());
  });
});
