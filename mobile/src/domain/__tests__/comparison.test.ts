import { buildCareerProfile } from '../../../test/fixtures';
import { listComparisonMetrics, listComparisonNotes, parseComparedIds } from '../comparison';

test.each([
  ['', []],
  ['a, b,', ['a', 'b']],
  ['a,a,b', ['a', 'b']],
  ['a,b,c,d', ['a', 'b', 'c']],
])('parses the ids "%s" as %j', (parameter, expected) => {
  expect(parseComparedIds(parameter)).toEqual(expected);
});

test.each([
  ['License', { isLicenseRequired: true }, 'State license'],
  ['License', { isLicenseRequired: false }, 'Not required'],
  ['License', { isLicenseRequired: null }, 'Not known'],
  ['AI exposure', { aiExposure: null }, 'Not known'],
  ['Experience or extra training', { experienceLevel: 'under_five_years' }, 'Related experience'],
  ['Experience or extra training', { trainingLevel: 'short_term' }, 'None listed'],
])('formats %s of %j as "%s"', (label, fields, expected) => {
  const profile = buildCareerProfile(fields);

  const metric = listComparisonMetrics([profile]).find((candidate) => candidate.label === label);

  expect(metric.formatValue(profile)).toBe(expected);
});

test('names the career whose figures describe a wider group', () => {
  expect(listComparisonNotes([buildCareerProfile({ blsGroupTitle: 'Nurses' })])).toContain(
    'Figures for Registered nurse are for the wider group “Nurses”.',
  );
});
