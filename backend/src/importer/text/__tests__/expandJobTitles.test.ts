import { describe, expect, it } from 'vitest';
import { expandJobTitles } from '../expandJobTitles.ts';

describe('expandJobTitles', () => {
  it.each([
    ['Kite Line Technician (KLT)', ['Kite Line Technician', 'KLT']],
    ['High Altitude (HA) Rigger', ['High Altitude Rigger', 'HA Rigger']],
    ['Registered Kite Technician (KT (R))', ['Registered Kite Technician', 'KT R']],
  ])('splits %j into its two forms', (title, expectedTitles) => {
    expect(expandJobTitles([title])).toEqual(expectedTitles);
  });

  it('removes duplicates, ignoring case', () => {
    expect(expandJobTitles(['Kite Hand (KH)', 'KH', 'kite hand'])).toEqual(['Kite Hand', 'KH']);
  });

  it('omits excludedTitles', () => {
    expect(expandJobTitles(['Kite Hand', 'Bridler'], ['KITE HAND'])).toEqual(['Bridler']);
  });
});
