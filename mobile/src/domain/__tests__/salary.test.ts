import { buildSalaryRange } from '../../../test/fixtures';
import { formatSalary } from '../salary';

test('formats the median in full by default', () => {
  expect(formatSalary(buildSalaryRange({ salaryMedian: 82_510 }))).toBe('$82,510');
});

test('rounds a compact salary to thousands', () => {
  expect(formatSalary(buildSalaryRange({ salaryMedian: 97_550 }), { isCompact: true })).toBe(
    '$98K',
  );
});

test('keeps the cents and the period of a compact hourly salary', () => {
  const range = buildSalaryRange({ salaryMedian: 23.5, salaryPeriod: 'hour' });

  expect(formatSalary(range, { isCompact: true })).toBe('$23.50 an hour');
});

test('appends "or more" only to a top-coded figure', () => {
  const range = buildSalaryRange({
    salaryLow: 90_000,
    salaryHigh: 239_200,
    topCodedFigures: ['high'],
  });

  expect(formatSalary(range, { figure: 'high' })).toBe('$239,200 or more');
  expect(formatSalary(range, { figure: 'low' })).toBe('$90,000');
});
