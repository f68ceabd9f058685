import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ellipsizeText, formatDuration, normalizeForComparison, truncateText } from '../text.ts';

describe.each([
  ['truncateText', truncateText],
  ['ellipsizeText', ellipsizeText],
])('%s', (_name, shortenText) => {
  it('returns well-formed text of at most maxLength code points', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom('a', ' ', '🥾', '👩‍⚕️', '\u0301') });

    fc.assert(
      fc.property(textArbitrary, fc.integer({ min: 2, max: 10 }), (text, maxLength) => {
        const result = shortenText(text, maxLength);

        expect([...result].length).toBeLessThanOrEqual(maxLength);
        expect(result.isWellFormed()).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('keeps text of exactly maxLength code points', () => {
    expect(shortenText('a 🥾🥾', 4)).toBe('a 🥾🥾');
  });
});

describe('ellipsizeText', () => {
  it.each([
    ['after the last whole word', 'pays $97,550 a year', 'pays…'],
    ['inside text without spaces', 'abcdefghijk', 'abcdefgh…'],
  ])('puts the ellipsis %s', (_description, text, expectedText) => {
    expect(ellipsizeText(text, 9)).toBe(expectedText);
  });
});

describe('normalizeForComparison', () => {
  it('unifies letter case, spacing, apostrophes and accent encoding', () => {
    expect(normalizeForComparison(' I’M at a\n Cafe\u0301 ')).toBe("i'm at a café");
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0 months'],
    [1, '1 month'],
    [18, '18 months'],
    [24, '2 years'],
  ])('formats %i months as "%s"', (months, expectedText) => {
    expect(formatDuration(months)).toBe(expectedText);
  });
});
