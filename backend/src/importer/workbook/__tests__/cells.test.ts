import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createLabelCell, numberCell } from '../cells.ts';

describe('numberCell', () => {
  it.each([
    ['63440', 63_440],
    ['63,440', 63_440],
    ['63 440', 63_440],
    ['$1,063,440.50', 1_063_440.5],
    ['−1.5', -1.5],
    ['4.2%', 4.2],
  ])('parses %s', (text, expectedNumber) => {
    expect(numberCell.parse(text)).toBe(expectedNumber);
  });

  it.each(['', '4,2', '0,125', '63.440,50', '0x10', '63k'])('rejects %j', (text) => {
    expect(() => numberCell.parse(text)).toThrow('must be a number');
  });

  it('parses any amount formatted in US notation', () => {
    const property = fc.property(fc.integer(), (cents) => {
      expect(numberCell.parse((cents / 100).toLocaleString('en-US'))).toBe(cents / 100);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('createLabelCell', () => {
  const degreeCell = createLabelCell({ "Master's degree": 'master', None: 'none' });

  it('ignores case and punctuation', () => {
    expect(degreeCell.parse('MASTER’S DEGREE')).toBe('master');
  });

  it('does not read a label in another script as a dash', () => {
    expect(createLabelCell({ '—': null }).safeParse('Нет').success).toBe(false);
  });

  it('lists the known labels for an unknown one', () => {
    const { error } = degreeCell.safeParse('Diploma');

    expect(error.issues[0].message).toBe(`must be one of "Master's degree", "None"`);
  });
});
