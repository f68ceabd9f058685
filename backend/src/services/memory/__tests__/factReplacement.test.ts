import { describe, expect, it } from 'vitest';
import {
  addFact,
  createJobFact,
  listFactTexts,
  OHIO_FACT,
  sendWithFacts,
  startExtraction,
  TEXAS_FACT,
} from '../../../../test/memoryFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

describe('an extracted fact', () => {
  it('leaves one region when "I moved to Texas" follows "I live in Ohio"', async () => {
    const user = await server.createUser();
    await sendWithFacts(server, user, 'I live in Ohio', [OHIO_FACT]);

    const { savedFacts } = await sendWithFacts(server, user, 'I moved to Texas', [TEXAS_FACT]);

    expect(await listFactTexts(user)).toEqual(['lives in Texas']);
    expect(savedFacts.replacedFacts).toMatchObject([OHIO_FACT]);
  });

  it.each(['interests', 'personality'])(
    'leaves the dislike when "I hate sales", filed under %s, follows "I love sales"',
    async (category) => {
      const user = await server.createUser();
      await sendWithFacts(server, user, 'I love sales', [{ text: 'loves sales' }]);

      await sendWithFacts(server, user, 'I hate sales', [{ category, text: 'hates sales' }]);

      expect(await user.listItems('/memory')).toMatchObject([
        { text: 'hates sales', isDislike: true },
      ]);
    },
  );

  it('keeps a skill when the user dislikes using it', async () => {
    const user = await server.createUser();
    await addFact(user, { category: 'skills', text: 'sales' });

    await sendWithFacts(server, user, 'I hate sales', [{ text: 'hates sales' }]);

    expect(await listFactTexts(user)).toEqual(['sales', 'hates sales']);
  });

  it('keeps the region when the user dislikes another one', async () => {
    const user = await server.createUser();
    await addFact(user, OHIO_FACT);

    await sendWithFacts(server, user, 'I would never move to Texas', [
      { ...TEXAS_FACT, text: 'would never move to Texas', isDislike: true },
    ]);

    expect(await listFactTexts(user)).toEqual(['lives in Ohio', 'would never move to Texas']);
  });

  it('keeps the years of the current job when the user names the job again', async () => {
    const user = await server.createUser();
    await addFact(user, createJobFact('Baker', 'Baker, 6 years'));

    await sendWithFacts(server, user, 'I am a baker', [createJobFact('baker', 'works as a baker')]);

    expect(await listFactTexts(user)).toEqual(['Baker, 6 years']);
  });

  it('adds years to the current job', async () => {
    const user = await server.createUser();
    await addFact(user, createJobFact('Baker'));

    await sendWithFacts(server, user, 'For 6 years', [createJobFact('baker', 'baker, 6 years')]);

    expect(await listFactTexts(user)).toEqual(['baker, 6 years']);
  });

  it('replaces the fact that replacesFactId names', async () => {
    const user = await server.createUser();
    const { id } = await addFact(user, { category: 'goals', text: 'wants an office job' });

    await sendWithFacts(server, user, 'Actually I want remote work', [
      { category: 'goals', text: 'wants remote work', replacesFactId: id },
    ]);

    expect(await listFactTexts(user)).toEqual(['wants remote work']);
  });

  it('ignores a replacesFactId that names a fact of another user', async () => {
    const user = await server.createUser();
    const otherUser = await server.createUser();
    const { id } = await addFact(otherUser, { text: 'design' });

    const { savedFacts } = await sendWithFacts(server, user, 'I love chess', [
      { text: 'loves chess', replacesFactId: id },
    ]);

    expect(savedFacts.replacedFacts).toEqual([]);
    expect(await listFactTexts(otherUser)).toEqual(['design']);
  });
});

describe('an extraction that finishes late', () => {
  it('does not replace a fact from a later message', async () => {
    const user = await server.createUser();
    const finishExtraction = await startExtraction(server, user, 'I live in Ohio', [OHIO_FACT]);
    await sendWithFacts(server, user, 'I moved to Texas', [TEXAS_FACT]);

    await finishExtraction();

    expect(await listFactTexts(user)).toEqual(['lives in Texas']);
  });

  it('does not replace a fact that the user edited meanwhile', async () => {
    const user = await server.createUser();
    const { id } = await addFact(user, OHIO_FACT);
    const finishExtraction = await startExtraction(server, user, 'I moved to Texas', [TEXAS_FACT]);
    await user.patch(`/memory/${id}`, { value: 'US-UT' });

    await finishExtraction();

    expect(await listFactTexts(user)).toEqual(['lives in Utah']);
  });

  it('does not replace a fact that a later message confirmed', async () => {
    const user = await server.createUser();
    await addFact(user, OHIO_FACT);
    const finishExtraction = await startExtraction(server, user, 'I live in Texas', [TEXAS_FACT]);
    await sendWithFacts(server, user, 'Sorry, I live in Ohio', [OHIO_FACT]);

    await finishExtraction();

    expect(await listFactTexts(user)).toEqual(['lives in Ohio']);
  });

  it('corrects an earlier message whose facts were stored meanwhile', async () => {
    const user = await server.createUser();
    await addFact(user, OHIO_FACT);
    const finishFirst = await startExtraction(server, user, 'I live in Texas', [TEXAS_FACT]);
    const finishSecond = await startExtraction(server, user, 'Sorry, I live in Ohio', [OHIO_FACT]);

    await finishFirst();
    await finishSecond();

    expect(await listFactTexts(user)).toEqual(['lives in Ohio']);
  });
});
