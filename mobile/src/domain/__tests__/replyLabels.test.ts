import { buildCareerSummary, buildFact } from '../../../test/fixtures';
import { formatFitBasis, formatMedianSalary, formatSavedFacts } from '../replyLabels';

test('counts the saved facts that do not fit in the toast', () => {
  const texts = ['loves hiking', 'lives in Ohio', 'wants to earn at least $60,000 a year', 'calm'];

  expect(formatSavedFacts(texts.map((text) => buildFact({ text })))).toBe(
    'Remembered: loves hiking, lives in Ohio and 2 more',
  );
});

test.each([
  ['US', null, '$98K median'],
  ['US-OH', 'US-OH', '$98K median (OH)'],
  ['US', 'US-OH', '$98K median (US)'],
  ['US', 'GB', '$98K median (US)'],
] as const)('labels a %s salary for a user in %s as %s', (region, userRegion, expected) => {
  expect(formatMedianSalary(buildCareerSummary({ region }), userRegion)).toBe(expected);
});

test.each([
  [0, 'Based on career data alone · O*NET, BLS'],
  [1, 'Based on 1 thing you told me · O*NET, BLS'],
])('describes the basis of a fit with %i facts', (factCount, expected) => {
  expect(formatFitBasis(factCount)).toBe(expected);
});
