import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSalaryRedactor } from '../createSalaryRedactor.ts';
import { redactUnsupportedSalaries } from '../redactUnsupportedSalaries.ts';
import { REDACTED_TEXTS, SUPPORTED, UNCHANGED_TEXTS } from './salaryFixtures.ts';

function redactChunks(chunks: string[]) {
  const redactor = createSalaryRedactor(SUPPORTED);
  return [...chunks.map((chunk) => redactor.push(chunk)), redactor.flush()];
}

function splitText(text: string, offsets: number[]) {
  const indexes = offsets.map((offset) => offset % (text.length + 1)).sort((a, b) => a - b);
  return [0, ...indexes].map((start, index) => text.slice(start, indexes[index]));
}

describe('createSalaryRedactor', () => {
  it.each(['Nursing', 'For', 'One', 'A', '**Great'])('emits the first word %j at once', (word) => {
    expect(redactChunks([word])).toEqual([word, '']);
  });

  it('emits ordinary chunks at once', () => {
    const chunks = ['Nur', 'sing is', ' a good ', 'match.'];

    expect(redactChunks(chunks)).toEqual([...chunks, '']);
  });

  it('emits no part of an invented salary that is split across chunks', () => {
    expect(redactChunks(['They earn $2', '50,', '000', '. Nice'])).toEqual([
      'They earn ',
      '',
      '',
      '[no data]. Nice',
      '',
    ]);
  });

  it('emits an amount once five words have followed it', () => {
    const [output] = redactChunks(['About $98K is what most nurses are paid']);

    expect(output).toBe('About $98K is what most nurses are paid');
  });

  it('redacts a salary that ends the text when flushed', () => {
    expect(redactChunks(['Up to $250', 'K'])).toEqual(['Up to ', '', '[no data]']);
  });

  it('redacts the rest of a spelled salary that begins with the first word', () => {
    expect(redactChunks(['Ninety', ' thousand dollars'])).toEqual(['Ninety', ' ', '[no data]']);
  });

  it('gives the whole-text result for every split', () => {
    const fragment = fc.oneof(
      fc.constantFrom(...UNCHANGED_TEXTS, ...REDACTED_TEXTS.map(([text]) => text)),
      fc.constantFrom(' ', '\n', '$', '250', ',000', 'k', '–', '**', ' a year', ' fee', ' two'),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    );
    const property = fc.property(
      fc.array(fragment),
      fc.array(fc.nat(), { maxLength: 200, size: 'max' }),
      (fragments, offsets) => {
        const text = fragments.join('');

        expect(redactChunks(splitText(text, offsets)).join('')).toBe(
          redactUnsupportedSalaries(text, SUPPORTED),
        );
      },
    );

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('redacts each line of a long reply independently of the other lines', () => {
    const line = fc.constantFrom(...REDACTED_TEXTS, ...UNCHANGED_TEXTS.map((text) => [text, text]));
    const property = fc.property(fc.array(line), (lines) => {
      const reply = lines.map(([text]) => text).join('\n');

      expect(redactChunks([...reply]).join('')).toBe(
        lines.map(([, expected]) => expected).join('\n'),
      );
    });

    fc.assert(property, { seed: 2, numRuns: 500 });
  });
});
