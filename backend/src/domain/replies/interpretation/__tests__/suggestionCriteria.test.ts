import { describe, expect, it } from 'vitest';
import { detectSuggestionCriteria } from '../suggestionCriteria.ts';

describe('detectSuggestionCriteria', () => {
  it('finds none in a plain request', () => {
    expect(
      Object.values(detectSuggestionCriteria('Suggest careers for me')).filter(Boolean),
    ).toEqual([]);
  });

  it.each([
    ['Suggest careers in healthcare', { topic: 'healthcare' }],
    ['what can i do with a psychology degree', { topic: 'psychology' }],
    ['What should I do with my life?', { topic: null }],
    [
      'Which healthcare careers take two years or less?',
      { topic: 'healthcare', maxTrainingMonths: 24 },
    ],
    ['jobs with no degree', { topic: null, maxEducationLevel: 'certificate' }],
    [
      'How can I help people without a master’s degree?',
      { topic: 'helping people', maxEducationLevel: 'bachelor' },
    ],
    ['what jobs pay well', { prefersHighSalary: true }],
    ['anything else?', { excludesEarlierCareers: true }],
    ['tell me more', { excludesEarlierCareers: false }],
  ])('reads "%s"', (text, expectedCriteria) => {
    expect(detectSuggestionCriteria(text)).toMatchObject(expectedCriteria);
  });
});
