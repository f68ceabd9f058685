import { beforeAll, describe, expect, it } from 'vitest';
import {
  createImportedCatalog,
  ELECTRICIAN_ID,
  NURSE_ID,
  OHIO_NURSE_SALARY,
} from '../../../../test/catalogFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { saveImportedCatalog } from '../../catalog/saveCatalog.ts';

const server = useTestServer();

const OHIO_FIGURES = { region: 'US-OH', salaryMedian: OHIO_NURSE_SALARY.median };
const NATIONAL_FIGURES = { region: 'US', salaryMedian: 97_550 };

beforeAll(async () => {
  await saveImportedCatalog(server.pool, await createImportedCatalog());
  await server.dependencies.refreshCatalog();
});

async function createUserInRegion(region) {
  const user = await server.createUser();
  await user.post('/onboarding', { region });
  return user;
}

describe('the detail of a career with state salaries', () => {
  it('shows the state of the user beside the national figures', async () => {
    const user = await createUserInRegion('US-OH');

    const { body } = await user.get(`/careers/${NURSE_ID}`);

    expect(body).toMatchObject({ ...OHIO_FIGURES, nationalSalary: NATIONAL_FIGURES });
    expect(body.availableRegions.toSorted()).toEqual(['US-CA', 'US-OH']);
  });

  it.each([OHIO_FIGURES, NATIONAL_FIGURES])('shows $region on request', async (expectedFigures) => {
    const user = await createUserInRegion('US-CA');

    const { body } = await user.get(`/careers/${NURSE_ID}?region=${expectedFigures.region}`);

    expect(body).toMatchObject(expectedFigures);
  });

  it.each(['US-TX', 'GB'])('falls back to national figures for %s', async (requestedRegion) => {
    const user = await createUserInRegion(requestedRegion);

    const { body } = await user.get(`/careers/${NURSE_ID}`);

    expect(body).toMatchObject({ ...NATIONAL_FIGURES, requestedRegion });
  });

  it('marks a top-coded figure', async () => {
    const user = await createUserInRegion('US-CA');

    expect((await user.get(`/careers/${NURSE_ID}`)).body.topCodedFigures).toEqual(['high']);
  });
});

describe('lists for a user in a state', () => {
  it('show the state salary in search results', async () => {
    const user = await createUserInRegion('US-OH');

    const [career] = await user.listItems('/careers?query=registered+nurse');

    expect(career).toMatchObject(OHIO_FIGURES);
  });

  it.each([
    ['US-OH', false],
    ['US-TX', true],
  ])('apply minSalary to the salary shown in %s', async (region, isNurseExpected) => {
    const user = await createUserInRegion(region);

    const careers = await user.listItems('/careers?query=nurse&minSalary=90000');

    expect(careers.some(({ id }) => id === NURSE_ID)).toBe(isNurseExpected);
  });

  it('label the region of each saved career', async () => {
    const user = await createUserInRegion('US-OH');
    await user.put(`/saved-careers/${ELECTRICIAN_ID}`);
    await user.put(`/saved-careers/${NURSE_ID}`);

    expect(await user.listItems('/saved-careers')).toMatchObject([
      { career: OHIO_FIGURES },
      { career: { region: 'US', salaryMedian: 63_190 } },
    ]);
  });

  it('show the state salary in recommendations', async () => {
    const user = await createUserInRegion('US-OH');
    await user.post('/memory', { category: 'goals', text: 'become a registered nurse' });

    const recommendations = await user.listItems('/recommendations');

    const { career } = recommendations.find(({ career }) => career.id === NURSE_ID);
    expect(career).toMatchObject(OHIO_FIGURES);
  });
});
