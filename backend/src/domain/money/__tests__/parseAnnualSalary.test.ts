import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAnnualSalary } from '../parseAnnualSalary.ts';

describe('parseAnnualSalary', () => {
  it.each([
    '60k',
    '$60,000',
    '60000',
    ' 60 000 ',
    '60\u202f000',
    '60.000',
    '60K a year',
    '5k a month',
    '$ 60 K',
    '60000$',
    '$60,000.00',
    'USD 60,000',
    'US$60k',
    '60k usd',
    '60k/yr',
    '60,000 dollars per year',
    '60 thousand',
    'sixty thousand',
    '60 grand',
    '60k+',
    'at least $60k',
    '６００００',
  ])('reads %j as 60,000', (input) => {
    expect(parseAnnualSalary(input)).toBe(60_000);
  });

  it.each([
    ['$25/hr', 52_000],
    ['25 an hour', 52_000],
    ['$22.50 per hour', 46_800],
    ['$1,000 weekly', 52_000],
    ['$200 a day', 52_000],
    ['64.1k', 64_100],
  ])('converts %j to %i a year', (input, expectedSalary) => {
    expect(parseAnnualSalary(input)).toBe(expectedSalary);
  });

  it.each([
    '',
    'abc',
    '60',
    '$25',
    '5000',
    '0',
    '-60000',
    '60.000,5',
    '60,00',
    '6e4',
    '50-60k',
    '50k or 60k',
    '60kk',
    '60 a year',
    '60k an hour',
    '60k a decade',
  ])('returns null for the ambiguous input %j', (input) => {
    expect(parseAnnualSalary(input)).toBeNull();
  });

  it.each(['£40k', '€40.000', '40000 euros', 'CA$60,000', '$60,000 CAD', '40k pounds'])(
    'returns null for the non-USD input %j',
    (input) => {
      expect(parseAnnualSalary(input)).toBeNull();
    },
  );

  it('gives the same value for every notation of an amount', () => {
    const property = fc.property(fc.integer({ min: 100, max: 4000 }), (hundreds) => {
      const salary = hundreds * 100;
      const notations = [`${salary}`, `$${salary.toLocaleString('en-US')}`, `${hundreds / 10}K`];

      expect(notations.map(parseAnnualSalary)).toEqual([salary, salary, salary]);
    });

    fc.assert(property, { seed: 1 });
  });
});
