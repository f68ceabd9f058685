import { describe, expect, it } from 'vitest';
import type { ApiClient } from '../../../../test/ApiClient.ts';
import { NURSE_ID } from '../../../../test/catalogFixtures.ts';
import { createModelSuggestion } from '../../../../test/modelOutputFixtures.ts';
import { startStalledReply } from '../../../../test/runningReplies.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

const EDUCATION_FACT = {
  category: 'demographics',
  attribute: 'educationLevel',
  value: 'high_school',
};

function setModelScore(fitScore: number) {
  server.model.setReply({ suggestions: [createModelSuggestion({ fitScore })] });
}

async function checkFit(user: ApiClient, modelScore: number) {
  setModelScore(modelScore);
  const { reply } = await user.sendInNewConversation('Check my fit', {
    intent: 'assess_fit',
    careerIds: [NURSE_ID],
  });
  return reply.suggestions[0];
}

async function getCareerDetailFit(user: ApiClient) {
  return (await user.get(`/careers/${NURSE_ID}`)).body.fit;
}

describe('the card of a fit check', () => {
  it('has four factors, with evidence for the known ones, and the main gap', async () => {
    const user = await server.createUser();
    await user.post('/memory', EDUCATION_FACT);

    const { breakdown } = await checkFit(user, 55);

    expect(breakdown).toEqual({
      factors: [
        { name: 'interests', score: null, evidence: null },
        { name: 'personality', score: null, evidence: null },
        { name: 'experience', score: null, evidence: null },
        { name: 'education', score: expect.any(Number), evidence: expect.any(String) },
      ],
      mainGap: expect.any(String),
      factCount: 1,
    });
  });

  it('is the only card with a breakdown', async () => {
    const user = await server.createUser();
    setModelScore(55);

    const { reply } = await user.sendInNewConversation('Tell me more', { careerIds: [NURSE_ID] });

    expect(reply.suggestions[0].breakdown).toBeNull();
  });

  it('is a first guess until a factor is known', async () => {
    const user = await server.createUser();

    const cardWithoutFacts = await checkFit(user, 55);
    await user.post('/memory', EDUCATION_FACT);
    const cardWithFact = await checkFit(user, 55);

    expect([cardWithoutFacts.isFirstGuess, cardWithFact.isFirstGuess]).toEqual([true, false]);
  });
});

describe('a fit score', () => {
  it('stays the same when the fit is checked again', async () => {
    const user = await server.createUser();
    await checkFit(user, 72);

    expect((await checkFit(user, 31)).fitScore).toBe(72);
  });

  it('shows on Career detail, for its user only', async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];

    await checkFit(user, 72);

    expect(await getCareerDetailFit(user)).toMatchObject({
      fitScore: 72,
      fitLabel: 'Strong',
      isOutdated: false,
    });
    expect(await getCareerDetailFit(otherUser)).toBeNull();
  });

  it('is the same in two replies that run at once', async () => {
    const user = await server.createUser();
    setModelScore(31);
    const { finishReply } = await startStalledReply(server.model, user);
    await checkFit(user, 72);

    const { reply } = await finishReply();

    expect(reply.suggestions[0].fitScore).toBe(72);
    expect((await getCareerDetailFit(user)).fitScore).toBe(72);
  });

  it('still shows, as outdated, after a factor changes', async () => {
    const user = await server.createUser();
    await checkFit(user, 72);

    await user.post('/memory', EDUCATION_FACT);

    expect(await getCareerDetailFit(user)).toMatchObject({ fitScore: 72, isOutdated: true });
  });

  it('is replaced by the next check after a factor changes', async () => {
    const user = await server.createUser();
    await checkFit(user, 72);
    await user.post('/memory', EDUCATION_FACT);

    const card = await checkFit(user, 48);

    expect(card.fitScore).toBe(48);
    expect(await getCareerDetailFit(user)).toMatchObject({ fitScore: 48, isOutdated: false });
  });

  it('stays current after the age band changes', async () => {
    const user = await server.createUser();
    await checkFit(user, 72);

    await user.post('/memory', { category: 'demographics', attribute: 'ageBand', value: '55+' });

    expect((await getCareerDetailFit(user)).isOutdated).toBe(false);
  });
});

describe('a score from suggestions in a requested field', () => {
  it('is current on Career detail', async () => {
    const user = await server.createUser();
    setModelScore(72);

    await user.sendInNewConversation('Suggest careers in healthcare');

    expect(await getCareerDetailFit(user)).toMatchObject({ fitScore: 72, isOutdated: false });
  });
});
