import { buildInterestScores } from '../../../test/fixtures';
import { QUIZ_ACTIVITIES } from '../../components/quiz/quizActivities';
import { computeInterestScores, formatTopTypes, INTEREST_TYPES } from '../interestScores';

test.each(INTEREST_TYPES)('the quiz has five %s activities', (type) => {
  expect(QUIZ_ACTIVITIES.filter((activity) => activity.type === type)).toHaveLength(5);
});

test('consecutive activities differ in type', () => {
  const repeats = QUIZ_ACTIVITIES.filter(
    ({ type }, index) => type === QUIZ_ACTIVITIES[index - 1]?.type,
  );

  expect(repeats).toEqual([]);
});

test('scores each type from its own activities', () => {
  const ratingsByType = { realistic: 4, investigative: 3, artistic: 2, social: 1 };
  const ratings = QUIZ_ACTIVITIES.map(({ type }) => ratingsByType[type] ?? 0);

  expect(computeInterestScores(QUIZ_ACTIVITIES, ratings)).toEqual({
    realistic: 100,
    investigative: 75,
    artistic: 50,
    social: 25,
    enterprising: 0,
    conventional: 0,
  });
});

test('names the two highest types, highest first', () => {
  expect(formatTopTypes(buildInterestScores({ conventional: 95 }))).toBe('Organizing and Creative');
});

test('names no type when all scores are equal', () => {
  const scores = computeInterestScores(QUIZ_ACTIVITIES, Array(30).fill(2));

  expect(formatTopTypes(scores)).toBe('No clear favorite');
});
