import { describe, expect, it } from 'vitest';
import { findMatches } from '../findMatches.ts';

describe('findMatches', () => {
  it.each([/\d+/g, /,|$/g, /x/g])('equals matchAll on repeated calls with %s', (pattern) => {
    const text = '10, 20 and 30';
    const expectedMatches = [...text.matchAll(pattern)];

    expect([findMatches(text, pattern), findMatches(text, pattern)]).toEqual([
      expectedMatches,
      expectedMatches,
    ]);
  });

  it('rejects a pattern that is not global', () => {
    expect(() => findMatches('10', /\d/i)).toThrow('pattern.flags must include g; received i');
  });
});
