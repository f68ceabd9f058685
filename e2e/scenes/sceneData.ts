export { ACTOR_ID, ELECTRICIAN_ID, NURSE_ID } from '../../backend/test/catalogFixtures.ts';

export const NURSE_PRACTITIONER_ID = '29-1171.00';
export const HEALTH_SERVICES_MANAGER_ID = '11-9111.00';
export const UNKNOWN_UUID = '00000000-0000-4000-8000-000000000000';

export const CAREER_API_PATHS = ['/careers', '/recommendations', '/saved-careers'];

/** As long as the longest titles of an imported catalog. */
export const LONG_CAREER_TITLE =
  'Grinding, lapping, polishing, and buffing machine tool setter, operator, and tender, metal and plastic';

const FILLER_SENTENCE =
  'I have worked in telecommunications for eleven years and would like something more meaningful. ';
const STATE_SALARY_RATIO = 0.9;

export function createLongText(length: number, prefix = '') {
  return `${prefix.padEnd(length - 1, FILLER_SENTENCE)}.`;
}

/** For `patchResponses`. Gives a career Ohio salaries, which only an imported catalog has. */
export function getStateSalaryChanges({ salaryLow, salaryMedian, salaryHigh, title }) {
  return (
    Boolean(salaryMedian && title) && {
      region: 'US-OH',
      requestedRegion: 'US-OH',
      availableRegions: ['US-CA', 'US-DC', 'US-NY', 'US-OH', 'US-TX'],
      salaryLow: salaryLow * STATE_SALARY_RATIO,
      salaryMedian: salaryMedian * STATE_SALARY_RATIO,
      salaryHigh: salaryHigh * STATE_SALARY_RATIO,
    }
  );
}

/** For `patchResponses`. Gives the electrician the longest form of every label and every caveat. */
export function getExtremeCareerChanges({ title }) {
  return (
    title === 'Electrician' && {
      title: LONG_CAREER_TITLE,
      region: 'US-DC',
      requestedRegion: 'US-DC',
      availableRegions: ['US-DC'],
      salaryLow: 139_200,
      salaryMedian: 239_200,
      salaryHigh: 239_200,
      topCodedFigures: ['median', 'high'],
      blsGroupTitle: 'Machine tool setters, operators, and tenders',
      annualOpenings: 0,
      dataAsOf: '2024-04-02',
      fit: { fitScore: 100, fitLabel: 'Strong', isFirstGuess: true, isOutdated: true },
    }
  );
}
