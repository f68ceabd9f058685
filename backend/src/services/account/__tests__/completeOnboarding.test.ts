import { describe, expect, it } from 'vitest';
import { insertNumberedFacts, listFactTexts } from '../../../../test/memoryFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

const ANSWERS = {
  interests: ['design'],
  personalityTraits: ['curious'],
  personalityText: 'Calm under pressure',
  ageBand: '25-34',
  region: 'US-OH',
  educationLevel: 'bachelor',
  workEntries: [
    { title: 'Baker', years: 6, isCurrent: true },
    { title: 'Cashier', years: 1 },
    { title: 'Volunteer coach' },
  ],
  minSalary: 60_000,
  maxTrainingMonths: 12,
};

describe('POST /onboarding', () => {
  it('finishes onboarding without facts when it is skipped', async () => {
    const user = await server.createUser();

    await user.post('/onboarding', {});

    expect((await user.get('/account')).body.onboardingDone).toBe(true);
    expect(await listFactTexts(user)).toEqual([]);
  });

  it('stores each answer as a fact with the source onboarding', async () => {
    const user = await server.createUser();

    await user.post('/onboarding', ANSWERS);

    expect(await user.listItems('/memory')).toMatchObject(
      [
        { category: 'interests', text: 'design' },
        { category: 'personality', text: 'curious' },
        { category: 'personality', text: 'Calm under pressure' },
        { category: 'experience', text: 'Baker, 6 years', attribute: 'currentJobTitle' },
        { category: 'experience', text: 'Cashier, 1 year', attribute: null },
        { category: 'experience', text: 'Volunteer coach' },
        { category: 'demographics', text: 'aged 25–34', value: '25-34' },
        { category: 'demographics', text: 'lives in Ohio', value: 'US-OH' },
        { category: 'demographics', text: 'has a bachelor’s degree', value: 'bachelor' },
        { category: 'goals', text: 'earn at least $60,000 a year', value: 60_000 },
        { category: 'goals', text: 'train for up to 1 year', value: 12 },
      ].map((fact) => ({ ...fact, source: 'onboarding' })),
    );
  });

  it.each(['60k', '60K ', '$60,000', '60000'])('reads the salary %j as 60,000', async (text) => {
    const user = await server.createUser();

    await user.post('/onboarding', { minSalary: text });

    expect(await user.listItems('/memory')).toMatchObject([{ value: 60_000 }]);
  });

  it('adds nothing when the same answers are sent again', async () => {
    const user = await server.createUser();
    await user.post('/onboarding', ANSWERS);
    const expectedTexts = await listFactTexts(user);

    await user.post('/onboarding', ANSWERS);

    expect(await listFactTexts(user)).toEqual(expectedTexts);
  });

  it('replaces a changed answer and keeps the others on a later visit', async () => {
    const user = await server.createUser();
    await user.post('/onboarding', { interests: ['design'], region: 'US-OH' });

    await user.post('/onboarding', { region: 'GB' });

    expect(await listFactTexts(user)).toEqual(['design', 'lives in the United Kingdom']);
  });

  it.each([
    ['minSalary', { minSalary: '60' }],
    ['minSalary', { minSalary: '£60,000' }],
    ['region', { region: 'US-ZZ' }],
    ['personalityTraits', { personalityTraits: ['a', 'b', 'c', 'd', 'e', 'f'] }],
    ['workEntries.1.years', { workEntries: [{ title: 'Baker' }, { title: 'Cook', years: -1 }] }],
    ['workEntries', { workEntries: Array(2).fill({ title: 'Baker', isCurrent: true }) }],
  ])('names %s and stores nothing for %j', async (fieldName, answers) => {
    const user = await server.createUser();

    const { body } = await user.post('/onboarding', { interests: ['design'], ...answers });

    expect(Object.keys(body.error.fieldErrors)).toEqual([fieldName]);
    expect(await listFactTexts(user)).toEqual([]);
  });

  it('rolls back every answer when one exceeds the fact limit', async () => {
    const user = await server.createUser();
    await insertNumberedFacts(server, user.id, 199);

    const { body } = await user.post('/onboarding', { interests: ['design', 'music'] });

    expect(body.error.code).toBe('fact_limit_reached');
    expect(await listFactTexts(user)).not.toContain('design');
    expect((await user.get('/account')).body.onboardingDone).toBe(false);
  });
});
