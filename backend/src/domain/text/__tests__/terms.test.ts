import { describe, expect, it } from 'vitest';
import { extractTerms } from '../terms.ts';

describe('extractTerms', () => {
  it('gives the forms of a word one term', () => {
    expect(extractTerms('Nurse NURSES nursing')).toEqual(['nurs', 'nurs', 'nurs']);
  });

  it('removes stop words', () => {
    expect(extractTerms('What is it about the dogs?')).toEqual(['dog']);
  });

  it('removes accents', () => {
    expect(extractTerms('Café')).toEqual(['cafe']);
  });

  it.each(["I'm a chef's son", 'I’m a chef’s son', 'im a chefs son'])(
    'ignores the apostrophes of "%s"',
    (text) => {
      expect(extractTerms(text)).toEqual(['chef', 'son']);
    },
  );

  it('keeps "c++" and "c#" whole', () => {
    expect(extractTerms('C++, C# and math+art')).toEqual(['c++', 'c#', 'math', 'art']);
  });

  it('returns no terms for text without words', () => {
    expect(extractTerms(' %?! 🙂')).toEqual([]);
  });
});
