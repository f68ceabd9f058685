import { describe, expect, it } from 'vitest';
import { ACTOR_ID, ELECTRICIAN_ID, NURSE_ID } from '../../../../test/catalogFixtures.ts';
import { findQuotedCareerIds } from '../findQuotedCareerIds.ts';
import { SUPPORTED } from './salaryFixtures.ts';

describe('findQuotedCareerIds', () => {
  it('lists each quoted career once, in order of first quotation', () => {
    const text = 'Electricians earn $60,400, nurses $98K to $135K and actors $23 an hour.';

    expect(findQuotedCareerIds(text, SUPPORTED)).toEqual([ELECTRICIAN_ID, NURSE_ID, ACTOR_ID]);
  });

  it('picks the nearest figure when a rounded salary fits two careers', () => {
    const careerFigures = [
      { careerId: NURSE_ID, amount: 97_550, period: 'year' as const },
      { careerId: ELECTRICIAN_ID, amount: 99_800, period: 'year' as const },
    ];

    expect(findQuotedCareerIds('About $100K.', { careerFigures, userTexts: [] })).toEqual([
      ELECTRICIAN_ID,
    ]);
  });

  it.each([
    ['an invented salary', 'They earn $250,000.'],
    ['a difference between careers', 'They earn $37,150 more.'],
    ["the user's own amount", 'Your minimum is $60k.'],
    ['a cost', 'Tuition is about $98,000.'],
    ['a count', 'There are 97,550 openings.'],
  ])('lists no career for %s', (_, text) => {
    expect(findQuotedCareerIds(text, SUPPORTED)).toEqual([]);
  });
});
