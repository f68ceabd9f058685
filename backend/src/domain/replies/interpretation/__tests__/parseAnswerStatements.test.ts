import { describe, expect, it } from 'vitest';
import { parseAnswerStatements } from '../parseAnswerStatements.ts';

describe('parseAnswerStatements', () => {
  it.each([
    ['What do you enjoy?', 'Animals, I guess.', { category: 'interests', text: 'likes animals' }],
    [
      'What’s your current job?',
      'a line cook',
      { attribute: 'currentJobTitle', value: 'line cook' },
    ],
    ['What’s your highest level of education?', 'high school', { value: 'high_school' }],
    ['How would a friend describe you?', 'quiet', { category: 'personality' }],
    ['What’s the lowest salary you could accept?', 'ok 55k', { value: 55_000 }],
    ['How long could you train?', 'maybe two years', { value: 24 }],
  ])('reads the answer to "%s"', (question, answer, expectedStatement) => {
    expect(parseAnswerStatements(answer, question)).toMatchObject([
      { ...expectedStatement, sourceExcerpt: answer },
    ]);
  });

  it.each([
    'idk',
    'thanks',
    'tell me a joke',
    'the second one',
    'make a plan',
    'typical day',
    'Let’s check in on my plan.',
  ])('does not take "%s" for an interest', (text) => {
    expect(parseAnswerStatements(text, 'What do you enjoy?')).toEqual([]);
  });

  it.each([
    ['not nursing', ['not interested in nursing']],
    ['not really', []],
  ])('reads the refusal "%s" as %j', (text, expectedNotes) => {
    expect(parseAnswerStatements(text).map((statement) => statement.text)).toEqual(expectedNotes);
  });

  it('reads nothing into a phrase that answers no question', () => {
    expect(parseAnswerStatements('animals', 'Here are three careers.')).toEqual([]);
  });
});
