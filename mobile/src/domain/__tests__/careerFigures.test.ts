import { buildCareerProfile, buildSalaryRange } from '../../../test/fixtures';
import {
  formatGrowth,
  formatMedianLabel,
  formatOpenings,
  formatSalaryCitation,
  formatSalaryDifference,
  formatSalaryRange,
  isDataStale,
  listSalaryNotes,
} from '../careerFigures';

test.each([
  ['2027-05-15T23:59:00', false],
  ['2027-05-16T00:00:00', true],
])('at %s, data of 2026-05-15 is stale: %s', (localTime, expected) => {
  expect(isDataStale('2026-05-15', new Date(localTime))).toBe(expected);
});

test.each([
  [41, '+41.0%'],
  [0, '0.0%'],
  [-3.4, '−3.4%'],
])('formats growth of %d as %s', (growthPercent, expected) => {
  expect(formatGrowth(growthPercent)).toBe(expected);
});

test.each([
  [180_800, '180,800'],
  [0, 'Under 50'],
])('formats %d openings as %s', (annualOpenings, expected) => {
  expect(formatOpenings(annualOpenings)).toBe(expected);
});

test.each([
  [34_750, 'year', '+$34,750'],
  [-17_300, 'year', '−$17,300'],
  [-2.5, 'hour', '−$2.50 an hour'],
])('formats a difference of %d per %s as %s', (difference, period, expected) => {
  expect(formatSalaryDifference(difference, period)).toBe(expected);
});

test.each([
  ['$69K–$137K', {}],
  ['$11.06–$31.50', { salaryLow: 11.06, salaryHigh: 31.5, salaryPeriod: 'hour' }],
  ['$69K–$239K+', { salaryHigh: 239_200, topCodedFigures: ['high'] }],
  ['$239K+', { salaryLow: 239_200, salaryHigh: 239_200, topCodedFigures: ['low', 'high'] }],
])('formats the range %s', (expected, fields) => {
  expect(formatSalaryRange(buildSalaryRange(fields))).toBe(expected);
});

test('cites the currency, release date and survey period', () => {
  expect(formatSalaryCitation(buildCareerProfile())).toBe(
    'USD · As of May 15, 2026 (May 2025 survey)',
  );
});

test('cites the national median beside the figures of a state', () => {
  const profile = buildCareerProfile({ region: 'US-OH', salaryMedian: 82_510 });

  expect(formatSalaryCitation(profile)).toContain('US median $97,550');
});

test('has no note for yearly figures of the requested region', () => {
  expect(listSalaryNotes(buildCareerProfile())).toEqual([]);
});

test.each([
  ['a state without figures', { requestedRegion: 'US-OH' }, 'no Ohio figures'],
  ['a user outside the US', { requestedRegion: 'GB' }, 'figures are for the US'],
  ['an hourly salary', { salaryPeriod: 'hour' }, 'Pay is hourly'],
  ['the figures of a group', { blsGroupTitle: 'Nurses' }, 'wider group “Nurses”'],
])('has a note for %s', (_, fields, expected) => {
  expect(listSalaryNotes(buildCareerProfile(fields))).toEqual([expect.stringContaining(expected)]);
});

test.each([
  ['US', null, 'median'],
  ['US-OH', 'US-OH', 'median (OH)'],
  ['US', 'US-OH', 'median (US)'],
  ['US', 'GB', 'median (US)'],
] as const)('labels a %s salary for a user in %s as %s', (salaryRegion, userRegion, expected) => {
  expect(formatMedianLabel(salaryRegion, userRegion)).toBe(expected);
});
