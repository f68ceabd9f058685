import { describe, expect, it } from 'vitest';
import { findMoneyAmounts } from '../findMoneyAmounts.ts';

describe('findMoneyAmounts', () => {
  it.each([
    ['It is $250,000.', 250_000, 'USD', null],
    ['about 250k', 250_000, null, null],
    ['$1.2 million annually', 1_200_000, 'USD', 'year'],
    ['**$47** an hour', 47, 'USD', 'hour'],
    ['**250,000** dollars', 250_000, 'USD', null],
    ['a $90,000-a-year job', 90_000, 'USD', 'year'],
    ['$500 more a month', 500, 'USD', 'month'],
    ['₹2,50,000', 250_000, 'other', null],
    ['two hundred and fifty thousand dollars', 250_000, 'USD', null],
    ['ninety-seven thousand five hundred fifty', 97_550, null, null],
    ['a million bucks', 1_000_000, 'USD', null],
    ['180,800 openings a year', 180_800, null, null],
    ['12 months', 12, null, null],
    ['lift 50 pounds', 50, null, null],
  ])('reads the value, currency and period of %j', (text, value, currency, period) => {
    expect(findMoneyAmounts(text)).toMatchObject([{ value, currency, period }]);
  });

  it.each([
    '$80–120K a year',
    '$80K-$120K/yr',
    '80 to 120 thousand dollars a year',
    'between $80 and $120K a year',
    '**$80,000** – **$120,000** per year',
  ])('gives both bounds of %j the same units', (text) => {
    expect(findMoneyAmounts(text)).toMatchObject([
      { value: 80_000, currency: 'USD', period: 'year' },
      { value: 120_000, currency: 'USD', period: 'year' },
    ]);
  });

  it.each([
    ['Step 2 - $60K', [2, 60_000]],
    ['$20 and $60K', [20, 60_000]],
    ['$500 to $2K', [500, 2000]],
    ['in 2024 $60K', [2024, 60_000]],
    ['30 K-12 schools', [30, 12]],
  ])('does not scale the first number of %j', (text, expectedValues) => {
    expect(findMoneyAmounts(text).map(({ value }) => value)).toEqual(expectedValues);
  });

  it('returns the spans of the amount and of its phrase', () => {
    expect(findMoneyAmounts('At $47 an hour.')).toMatchObject([
      { start: 3, end: 6, phraseStart: 3, phraseEnd: 14 },
    ]);
  });

  it.each(['a 401k match', 'a 403b', 'B2B sales', 'someone often listens'])(
    'finds no amount in %j',
    (text) => {
      expect(findMoneyAmounts(text)).toEqual([]);
    },
  );
});
