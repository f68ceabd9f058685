import { buildFact } from '../../../test/fixtures';
import { buildWorkEntry, getCurrentJobValues, getYearsError } from '../workEntries';

test.each([
  ['0', 0],
  [' 6 ', 6],
  ['2,5', 2.5],
  ['.5', 0.5],
  ['15+ Years', 15],
  ['', undefined],
])('reads "%s" as %s years', (years, expectedYears) => {
  expect(getYearsError(years)).toBeUndefined();
  expect(buildWorkEntry({ title: 'Baker', years, isCurrent: false }).years).toBe(expectedYears);
});

test.each(['71', '-1', '2019', '6 months', '1,000'])('rejects "%s" as years', (years) => {
  expect(getYearsError(years)).toBe('Enter a number of years from 0 to 70.');
});

test.each([
  ['911 dispatcher, 2.5 years', '2.5'],
  ['has been a baker for 1 year', '1'],
  ['Tier 2 technician', ''],
])('reads the years of the fact "%s"', (text, expectedYears) => {
  expect(getCurrentJobValues(buildFact({ text })).years).toBe(expectedYears);
});
