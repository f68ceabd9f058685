import { describe, expect, it } from 'vitest';
import { detectSuggestionCriteria, isAlternativesRequest } from '../suggestionCriteria.ts';

describe('detectSuggestionCriteria', () => {
  it.each([
    'Suggest careers for me',
    'What should I do with my life?',
    'i dont want to work with kids anymore',
    'How do I make the most of an internship?',
  ])('finds none in "%s"', (text) => {
    expect(detectSuggestionCriteria(text)).toStrictEqual({});
  });

  it.each([
    ['Suggest careers in healthcare', { topic: 'healthcare' }],
    ['what can i do with a psychology degree', { topic: 'psychology' }],
    ['any jobs where u travel a lot', { topic: 'travel' }],
    [
      'Which healthcare careers take two years or less?',
      { topic: 'healthcare', maxTrainingMonths: 24 },
    ],
    ['jobs with no degree', { maxEducationLevel: 'certificate' }],
    [
      'How can I help people without a master’s degree?',
      { topic: 'helping people', maxEducationLevel: 'bachelor' },
    ],
    ['what jobs pay well with short training', { salaryPreference: 'high', maxTrainingMonths: 12 }],
    ['something that pays more', { salaryPreference: 'higher' }],
    ['highest paying jobs', { salaryPreference: 'highest' }],
    ['what jobs are safe from AI', { prefersLowAiExposure: true }],
  ])('reads "%s"', (text, expectedCriteria) => {
    expect(detectSuggestionCriteria(text)).toStrictEqual(expectedCriteria);
  });
});

describe('isAlternativesRequest', () => {
  it.each([
    ['anything else?', true],
    ['other', true],
    ['tell me more', false],
  ])('reads "%s" as %s', (text, expectedResult) => {
    expect(isAlternativesRequest(text)).toBe(expectedResult);
  });
});
