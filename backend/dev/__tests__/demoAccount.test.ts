import { beforeAll, describe, expect, it } from 'vitest';
import { ApiClient } from '../../test/ApiClient.ts';
import { useTestServer } from '../../test/useTestServer.ts';
import { DEMO_CREDENTIALS, seedDemoAccount } from '../demoAccount.ts';

const server = useTestServer();

describe('seedDemoAccount', () => {
  let user;

  beforeAll(async () => {
    // Seeding throws if it calls the configured model.
    server.model.failReplies();
    await seedDemoAccount(server.dependencies);
    const { body } = await server.anonymousClient.post('/auth/signin', DEMO_CREDENTIALS);
    user = new ApiClient(server.url, body.token);
  });

  it('creates a registered nurse in Ohio without a display name', async () => {
    expect((await user.get('/account')).body).toMatchObject({
      displayName: null,
      onboardingDone: true,
      region: 'US-OH',
      currentCareer: { title: 'Registered nurse' },
    });
  });

  it('stores facts from every source', async () => {
    const sources = (await user.listItems('/memory')).map(({ source }) => source);

    expect(new Set(sources)).toEqual(new Set(['onboarding', 'chat', 'manual']));
  });

  it('spreads conversations with five counselors over today and earlier days', async () => {
    const conversations = await user.listItems('/conversations');

    expect(
      conversations.map(
        ({ counselorId, lastMessageAt }) => `${lastMessageAt.slice(0, 10)} ${counselorId}`,
      ),
    ).toEqual([
      '2027-01-08 healthcare',
      '2027-01-08 general',
      '2027-01-07 business',
      '2027-01-05 technology',
      '2026-12-30 education',
    ]);
  });

  it('saves three careers', async () => {
    expect(await user.listItems('/saved-careers')).toHaveLength(3);
  });

  it('saves a plan with two steps done', async () => {
    const [plan] = await user.listItems('/plans');

    expect(plan.title).toBe('Become a nurse practitioner');
    expect(plan.steps.filter(({ isDone }) => isDone)).toHaveLength(2);
  });

  it('adds nothing on a second run', async () => {
    await seedDemoAccount(server.dependencies);

    const [rows] = await server.pool.query('SELECT id FROM conversations');
    expect(rows).toHaveLength(5);
  });
});
