import { describe, expect, it } from 'vitest';
import { parseSentiment } from '../sentiment.ts';

describe('parseSentiment', () => {
  it.each(['Loves sales', 'I really enjoy sales', 'is interested in sales.'])(
    'reads %j as an interest in sales',
    (text) => {
      expect(parseSentiment(text)).toEqual({ subject: 'sales', isDislike: false });
    },
  );

  it.each(['hates sales', 'I don’t like sales', 'i dont like sales', 'not interested in sales'])(
    'reads %j as a dislike of sales',
    (text) => {
      expect(parseSentiment(text)).toEqual({ subject: 'sales', isDislike: true });
    },
  );

  it('leaves the sentiment unknown for a text without a verb of liking', () => {
    expect(parseSentiment('Likeable')).toEqual({ subject: 'likeable', isDislike: null });
  });
});
