import { buildCareerSummary } from '../../../test/fixtures';
import { filterCareers, parseSearchQuery } from '../careerSearch';

const nurse = buildCareerSummary();
const electrician = buildCareerSummary({
  title: 'Electrician',
  category: 'skilled_trades',
  salaryMedian: 63_190,
  educationLevel: 'high_school',
  growthOutlook: 'fast_growing',
});

test.each([
  [' n ', undefined],
  ['🙂', undefined],
  [' nu ', 'nu'],
])('parses the text "%s" as the query %s', (text, expected) => {
  expect(parseSearchQuery(text)).toBe(expected);
});

test('truncates a long query without splitting a surrogate pair', () => {
  expect(parseSearchQuery(`a${'🙂'.repeat(200)}`)).toBe(`a${'🙂'.repeat(99)}`);
});

test('sorts offline results by title', () => {
  expect(filterCareers([nurse, electrician], '', {})).toEqual([electrician, nurse]);
});

test.each([
  [{ category: 'healthcare' }, nurse],
  [{ minSalary: 97_550 }, nurse],
  [{ maxEducationLevel: 'high_school' }, electrician],
  [{ growthOutlook: 'fast_growing' }, electrician],
])('applies the filter %j offline', (filters, expected) => {
  expect(filterCareers([nurse, electrician], '', filters)).toEqual([expected]);
});
