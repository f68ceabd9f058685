import { describe, expect, it } from 'vitest';
import { ACTOR_ID, NURSE_ID } from '../../../../test/catalogFixtures.ts';
import { addFact } from '../../../../test/memoryFixtures.ts';
import { createModelSuggestion } from '../../../../test/modelOutputFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

const PARK_RANGER_ID = '19-1031.03';
const FUNDRAISER_ID = '13-1131.00';

async function getCareer(careerId, answers = {}) {
  const user = await server.createUser();
  await user.post('/onboarding', answers);
  return (await user.get(`/careers/${careerId}`)).body;
}

describe('GET /careers/:id', () => {
  it('returns the figures, their date and the specialist', async () => {
    expect(await getCareer(NURSE_ID)).toMatchObject({
      title: 'Registered nurse',
      salaryMedian: 97_550,
      currency: 'USD',
      salaryPeriod: 'year',
      region: 'US',
      growthOutlook: 'growing',
      growthNote: expect.stringContaining('grow 5.6% from 2025 to 2035'),
      qualifications: expect.arrayContaining(['State RN license: Pass the NCLEX-RN exam']),
      dataAsOf: '2026-05-15',
      salarySurveyPeriod: 'May 2025',
      counselorId: 'healthcare',
    });
  });

  it('credits BLS and O*NET', async () => {
    const { sources } = await getCareer(NURSE_ID);

    expect(sources.join(' ')).toMatch(/Bureau of Labor Statistics.*May 2025.*O\*NET/);
  });

  it('returns an hourly salary for an hourly-only career', async () => {
    expect(await getCareer(ACTOR_ID)).toMatchObject({ salaryPeriod: 'hour', salaryMedian: 29.05 });
  });

  it('names the wider group that the figures describe', async () => {
    expect((await getCareer(PARK_RANGER_ID)).blsGroupTitle).toBe('Conservation scientists');
  });

  it('leads a nurse to nurse practitioner and health services manager, not nursing assistant', async () => {
    const titles = (await getCareer(NURSE_ID)).nextRoles.map(({ career }) => career.title);

    expect(titles).toEqual(
      expect.arrayContaining(['Nurse practitioner', 'Health services manager']),
    );
    expect(titles).not.toContain('Nursing assistant');
  });

  it('gives a next role its salary difference and additional requirement', async () => {
    const [nextRole] = (await getCareer(NURSE_ID)).nextRoles;

    expect(nextRole).toMatchObject({
      salaryDifference: 34_750,
      additionalRequirement: 'Needs a master’s degree and its own license',
    });
  });

  it('gives a lower-paid next role a negative salary difference', async () => {
    const { nextRoles } = await getCareer(NURSE_ID);

    const instructor = nextRoles.find(({ career }) => career.title === 'Nursing instructor');

    expect(instructor.salaryDifference).toBeLessThan(0);
  });

  it('gives no difference between an hourly and a yearly salary', async () => {
    const [nextRole] = (await getCareer(ACTOR_ID)).nextRoles;

    expect(nextRole).toMatchObject({ career: { salaryPeriod: 'year' }, salaryDifference: null });
  });

  it('returns not_found for an id outside the catalog', async () => {
    expect((await getCareer('99-9999.00')).error.code).toBe('not_found');
  });
});

describe('isEducationMet', () => {
  const BACHELOR = { educationLevel: 'bachelor' };

  it.each([
    [null, 'unknown education', FUNDRAISER_ID, {}],
    [false, 'a lower level', FUNDRAISER_ID, { educationLevel: 'associate' }],
    [true, 'the same level', FUNDRAISER_ID, BACHELOR],
    [
      false,
      'a licensed career and a degree in another field',
      NURSE_ID,
      { ...BACHELOR, workEntries: [{ title: 'Baker' }] },
    ],
    [
      true,
      'a licensed career that the user has held',
      NURSE_ID,
      { ...BACHELOR, workEntries: [{ title: 'RN' }] },
    ],
  ])('is %s for %s', async (expectedValue, _description, careerId, answers) => {
    expect((await getCareer(careerId, answers)).isEducationMet).toBe(expectedValue);
  });
});

describe('the fit of a career', () => {
  it('is the score of the fit check', async () => {
    const user = await server.createUser();
    await addFact(user, { text: 'helping people' });
    server.model.setReply({ suggestions: [createModelSuggestion({ fitScore: 72 })] });

    await user.sendInNewConversation('Check my fit', {
      intent: 'assess_fit',
      careerIds: [NURSE_ID],
    });

    expect((await user.get(`/careers/${NURSE_ID}`)).body.fit).toEqual({
      fitScore: 72,
      fitLabel: 'Strong',
      isFirstGuess: false,
      isOutdated: false,
    });
  });
});
