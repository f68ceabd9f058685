import { buildFact } from '../../../test/fixtures';
import { formatFitBasis, formatSavedFacts } from '../replyLabels';

test('counts the saved facts that do not fit in the toast', () => {
  const texts = ['loves hiking', 'lives in Ohio', 'wants to earn at least $60,000 a year', 'calm'];

  expect(formatSavedFacts(texts.map((text) => buildFact({ text })))).toBe(
    'Remembered: loves hiking, lives in Ohio and 2 more',
  );
});

test.each([
  [0, 'Based on career data alone · O*NET, BLS'],
  [1, 'Based on 1 thing you told me · O*NET, BLS'],
])('describes the basis of a fit with %i facts', (factCount, expected) => {
  expect(formatFitBasis(factCount)).toBe(expected);
});
