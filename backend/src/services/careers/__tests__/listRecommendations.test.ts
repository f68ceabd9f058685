import { describe, expect, it } from 'vitest';
import { addFact } from '../../../../test/memoryFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

async function createOnboardedUser(answers) {
  const user = await server.createUser();
  await user.post('/onboarding', answers);
  return user;
}

async function listRecommendedCareers(user, limit = 100) {
  return (await user.listItems(`/recommendations?limit=${limit}`)).map(({ career }) => career);
}

function rejectCareer(user, { id, title }) {
  return addFact(user, { text: `not interested in ${title}`, isDislike: true, careerId: id });
}

describe('GET /recommendations', () => {
  it('is not personalized when nothing is known', async () => {
    const { body } = await (await server.createUser()).get('/recommendations?limit=5');

    expect(body.isPersonalized).toBe(false);
    expect(body.items).toHaveLength(5);
  });

  it('gives reasons that trace to the facts of the user', async () => {
    const user = await createOnboardedUser({ interests: ['design', 'outdoors'] });

    const { body } = await user.get('/recommendations?limit=5');

    const { reasons } = body.items.find(({ career }) => career.title === 'Landscape architect');
    expect(body.isPersonalized).toBe(true);
    expect(reasons.join(' ')).toMatch(/design/i);
  });

  it('calls no model and uses no daily message', async () => {
    const user = await createOnboardedUser({ interests: ['design'] });

    await listRecommendedCareers(user);

    expect(server.model.replyContexts).toEqual([]);
    expect((await user.get('/account')).body.remainingMessageCount).toBe(60);
  });

  it('lists no career below the minimum salary', async () => {
    const user = await createOnboardedUser({ interests: ['cooking'], minSalary: '60k' });

    const careers = await listRecommendedCareers(user, 20);

    expect(careers.filter(({ salaryMedian }) => salaryMedian >= 60_000)).toHaveLength(20);
  });

  it('names the limit to relax when no career qualifies', async () => {
    const user = await createOnboardedUser({ minSalary: 999_000 });

    const { body } = await user.get('/recommendations');

    expect(body).toMatchObject({ items: [], blockingLimits: ['minSalary'] });
  });
});

describe('"Not for me"', () => {
  it('removes that career and keeps similar ones', async () => {
    const user = await createOnboardedUser({ interests: ['animals'] });
    const [rejectedCareer, similarCareer] = await listRecommendedCareers(user);

    await rejectCareer(user, rejectedCareer);

    expect(await listRecommendedCareers(user)).not.toContainEqual(rejectedCareer);
    expect(await listRecommendedCareers(user, 5)).toContainEqual(similarCareer);
  });

  it('keeps that career out of the suggestions given to the model', async () => {
    const user = await createOnboardedUser({ interests: ['animals'] });
    await user.sendInNewConversation('Suggest careers for me');
    const [{ career: rejectedCareer }] = server.model.replyContexts[0].careers;

    await rejectCareer(user, rejectedCareer);
    await user.sendInNewConversation('Suggest careers for me');

    const careerIds = server.model.replyContexts[1].careers.map(({ career }) => career.id);
    expect(careerIds).not.toContain(rejectedCareer.id);
  });

  it('is reversed by Undo', async () => {
    const user = await createOnboardedUser({ interests: ['animals'] });
    const expectedCareers = await listRecommendedCareers(user);
    const dislike = await rejectCareer(user, expectedCareers[0]);

    await user.post('/memory/undo', { factIds: [dislike.id] });

    expect(await listRecommendedCareers(user)).toEqual(expectedCareers);
  });
});
