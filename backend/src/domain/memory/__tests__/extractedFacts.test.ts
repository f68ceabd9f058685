import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseExtractedFacts } from '../extractedFacts.ts';

const MESSAGE_TEXT = 'I’m 34 and  love Hiking';
const VALID_FACT = { category: 'interests', text: 'loves hiking', sourceExcerpt: 'love Hiking' };

function parseContents(facts, messageText = MESSAGE_TEXT) {
  return parseExtractedFacts(JSON.stringify({ facts }), messageText).map(({ content }) => content);
}

function parseTypedValues(messageText, attribute, value) {
  const fact = { ...VALID_FACT, sourceExcerpt: messageText, attribute, value };
  return parseContents([fact], messageText).map((content) => content.value);
}

describe('parseExtractedFacts', () => {
  it('matches an excerpt ignoring letter case, spacing and apostrophe style', () => {
    const fact = { ...VALID_FACT, sourceExcerpt: "i'm 34 and love hiking " };

    expect(parseContents([fact])).toHaveLength(1);
  });

  it('reads JSON inside a code fence', () => {
    const output = `\`\`\`json\n${JSON.stringify({ facts: [VALID_FACT] })}\n\`\`\``;

    expect(parseExtractedFacts(output, MESSAGE_TEXT)).toHaveLength(1);
  });

  it.each([
    ['an empty excerpt', { sourceExcerpt: ' ' }],
    ['an unknown category', { category: 'hobbies' }],
    ['an empty text', { text: '' }],
    ['a text of 201 characters', { text: 'x'.repeat(201) }],
    ['a lone surrogate', { text: 'loves \ud83e' }],
    ['an unknown attribute', { attribute: 'gender', value: 'female' }],
    ['a value that does not fit its attribute', { attribute: 'region', value: 'Atlantis' }],
  ])('drops only the fact with %s', (_description, overrides) => {
    const invalidFact = { ...VALID_FACT, text: 'another fact', ...overrides };

    expect(parseContents([invalidFact, VALID_FACT])).toMatchObject([{ text: 'loves hiking' }]);
  });

  it('keeps a valid fact beside any JSON values', () => {
    fc.assert(
      fc.property(fc.array(fc.jsonValue(), { maxLength: 10 }), (values) => {
        expect(parseContents([...values, VALID_FACT])).toMatchObject([{ text: 'loves hiking' }]);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['I live in Ohio', 'region', 'Ohio', 'US-OH'],
    ['I live in Ohio', 'region', 'us-oh', 'US-OH'],
    ['I live in Dayton', 'region', 'OH', 'US-OH'],
    ['I live in california', 'region', 'CA', 'US-CA'],
    ['I live in Toronto', 'region', 'CA', 'CA'],
    ['I need 60k', 'minSalary', '60k', 60_000],
    ['I can train for a year', 'maxTrainingMonths', '12', 12],
  ])('reads %j with the %s %j as %j', (messageText, attribute, value, expectedValue) => {
    expect(parseTypedValues(messageText, attribute, value)).toEqual([expectedValue]);
  });

  it('keeps the later of two values for one attribute', () => {
    const facts = ['US-OH', 'US-TX'].map((value) => ({
      ...VALID_FACT,
      attribute: 'region',
      value,
    }));

    expect(parseContents(facts)).toMatchObject([{ value: 'US-TX' }]);
  });

  it('returns at most 30 facts', () => {
    const facts = Array.from({ length: 500 }, (_, index) => ({ ...VALID_FACT, text: `${index}` }));

    expect(parseContents(facts)).toHaveLength(30);
  });
});
