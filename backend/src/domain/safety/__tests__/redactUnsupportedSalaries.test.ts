import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { NURSE_ID } from '../../../../test/catalogFixtures.ts';
import { redactUnsupportedSalaries } from '../redactUnsupportedSalaries.ts';
import { REDACTED_TEXTS, SUPPORTED, UNCHANGED_TEXTS } from './salaryFixtures.ts';

const annualSalary = fc.integer({ min: 20_000, max: 400_000 });

function redactWithFigure(text: string, amount: number) {
  return redactUnsupportedSalaries(text, {
    careerFigures: [{ careerId: NURSE_ID, amount, period: 'year' }],
    userTexts: [],
  });
}

describe('redactUnsupportedSalaries', () => {
  it.each(UNCHANGED_TEXTS)('keeps %j', (text) => {
    expect(redactUnsupportedSalaries(text, SUPPORTED)).toBe(text);
  });

  it.each(REDACTED_TEXTS)('redacts %j', (text, expected) => {
    expect(redactUnsupportedSalaries(text, SUPPORTED)).toBe(expected);
  });

  it.each([
    ['60k', 'Ask for $70,000.'],
    ['I need 60000', 'Your minimum is $60K.'],
    ['i get 25 an hour', 'That is $52,000 a year, so ask for $30 an hour.'],
    ['I make $25', 'That is $52,000 a year.'],
    ['somewhere around 50-60k', 'You said $50,000.'],
    ['I earn £40k', 'You earn £40,000.'],
  ])('keeps a salary derived from the user text %j', (userText, text) => {
    expect(redactUnsupportedSalaries(text, { careerFigures: [], userTexts: [userText] })).toBe(
      text,
    );
  });

  it('does not read a small cost in a user text as an hourly salary', () => {
    const supported = { careerFigures: [], userTexts: ['The exam fee is $120'] };

    expect(redactUnsupportedSalaries('Earn $250,000.', supported)).toBe('Earn [no data].');
  });

  it('keeps any supplied figure that is exact, rounded to thousands or converted to hourly', () => {
    const property = fc.property(annualSalary, (amount) => {
      const text = `It pays $${amount.toLocaleString('en-US')}, about $${Math.round(amount / 1000)}K or $${Math.round(amount / 2080)} an hour.`;

      expect(redactWithFigure(text, amount)).toBe(text);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('redacts any salary that differs from the supplied figure by more than 3%', () => {
    const property = fc.property(
      annualSalary,
      fc.integer({ min: 2, max: 40 }),
      (amount, tenThousands) => {
        fc.pre(Math.abs(tenThousands * 10_000 - amount) > amount * 0.03);

        expect(redactWithFigure(`About $${tenThousands}0,000.`, amount)).toBe('About [no data].');
      },
    );

    fc.assert(property, { seed: 2, numRuns: 500 });
  });
});
