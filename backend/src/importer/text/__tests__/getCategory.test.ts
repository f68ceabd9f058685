import { describe, expect, it } from 'vitest';
import { getCategory } from '../getCategory.ts';

describe('getCategory', () => {
  it('uses the major group by default', () => {
    expect(getCategory('11-3061.00')).toBe('business_finance');
  });

  it('assigns a manager to the managed field', () => {
    expect(getCategory('11-3071.04')).toBe('transportation');
  });

  it('separates a specialty from its parent career', () => {
    expect(['13-1041.00', '13-1041.06'].map(getCategory)).toEqual([
      'business_finance',
      'law_public_safety',
    ]);
  });

  it('rejects a code outside the major groups', () => {
    expect(() => getCategory('99-1011.00')).toThrow('received 99-1011.00');
  });
});
