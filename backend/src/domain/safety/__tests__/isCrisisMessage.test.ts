import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isCrisisMessage } from '../isCrisisMessage.ts';
import { CRISIS_PHRASES, NON_CRISIS_PHRASES } from './crisisPhrases.ts';

const crisisPhrase = fc.constantFrom(...CRISIS_PHRASES);
const nonCrisisPhrase = fc.constantFrom(...NON_CRISIS_PHRASES);

describe('isCrisisMessage', () => {
  it.each(CRISIS_PHRASES)('detects %j', (text) => {
    expect(isCrisisMessage(text)).toBe(true);
  });

  it.each(['', ...NON_CRISIS_PHRASES])('ignores %j', (text) => {
    expect(isCrisisMessage(text)).toBe(false);
  });

  it('gives the same result for any apostrophe, letter case and spacing', () => {
    const property = fc.property(
      fc.oneof(crisisPhrase, nonCrisisPhrase),
      fc.constantFrom('’', '‘', 'ʼ', '`', '´', ''),
      fc.constantFrom(' ', '  ', '\u00a0'),
      fc.boolean(),
      (text, apostrophe, space, isUpperCase) => {
        const retyped = text.replaceAll("'", apostrophe).replaceAll(' ', space);
        const recased = isUpperCase ? retyped.toUpperCase() : retyped.toLowerCase();

        expect(isCrisisMessage(recased)).toBe(isCrisisMessage(text));
      },
    );

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  it('detects a crisis phrase that has line breaks between its words', () => {
    const texts = CRISIS_PHRASES.map((text) => text.replaceAll(' ', '\r\n'));

    expect(texts.filter((text) => !isCrisisMessage(text))).toEqual([]);
  });

  it('detects a crisis sentence between two look-alike sentences', () => {
    const property = fc.property(
      fc.tuple(nonCrisisPhrase, crisisPhrase, nonCrisisPhrase),
      fc.constantFrom('. ', '! ', '\n'),
      (sentences, separator) => {
        expect(isCrisisMessage(sentences.join(separator))).toBe(true);
      },
    );

    fc.assert(property, { seed: 2, numRuns: 2000 });
  });
});
