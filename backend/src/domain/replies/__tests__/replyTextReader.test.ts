import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createReplyTextReader } from '../replyTextReader.ts';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', ' ', '"', '\\', '\n', '{', '}', 'é', '語', '🥾'),
  maxLength: 30,
});
const fragmentLengthArbitrary = fc.integer({ min: 1, max: 8 });

function readInFragments(output: string, fragmentLength = 1): string {
  const reader = createReplyTextReader();
  let text = '';
  for (let index = 0; index < output.length; index += fragmentLength) {
    text += reader.readNewText(output.slice(0, index + fragmentLength));
  }
  return text;
}

function escapeNonAscii(json: string): string {
  return json.replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

describe('createReplyTextReader', () => {
  it.each([
    ['literal characters', (json: string) => json],
    ['Unicode escapes', escapeNonAscii],
  ])('returns text written with %s exactly, however it is split', (_description, encodeJson) => {
    fc.assert(
      fc.property(textArbitrary, fragmentLengthArbitrary, (text, fragmentLength) => {
        const output = encodeJson(JSON.stringify({ isCrisis: false, text }));

        expect(readInFragments(output, fragmentLength)).toBe(text);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never throws, whatever follows the start of an object', () => {
    const tokenArbitrary = fc.constantFrom(
      '{',
      '}',
      '[',
      ']',
      '"',
      '"text":',
      ':',
      ',',
      '\\',
      '\\u',
      'd83e',
      '-',
      '1e',
      'tru',
      '\ud83e',
      '\udd7e',
      '\n',
      '`',
    );

    fc.assert(
      fc.property(fc.array(tokenArbitrary), fragmentLengthArbitrary, (tokens, fragmentLength) => {
        expect(() => readInFragments(`{${tokens.join('')}`, fragmentLength)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns text before its string is closed', () => {
    expect(readInFragments('{"isCrisis":false,"text":"Try nurs')).toBe('Try nurs');
  });

  it('ignores the text of a plan step', () => {
    expect(readInFragments('{"plan":{"steps":[{"text":"Call"}]},"text":"Hi"}')).toBe('Hi');
  });

  it('returns no text once isCrisis is true', () => {
    expect(readInFragments('{"isCrisis":true,"text":"Try nursing"}')).toBe('');
  });
});
