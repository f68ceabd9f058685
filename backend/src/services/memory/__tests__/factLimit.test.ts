import { describe, expect, it } from 'vitest';
import {
  addFact,
  getLastReplyPrompt,
  HIKING_FACT,
  insertNumberedFacts,
  listFactTexts,
  MIN_SALARY_FACT,
  OHIO_FACT,
  sendWithFacts,
  TEXAS_FACT,
} from '../../../../test/memoryFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

describe('with 200 facts', () => {
  it('an extracted fact replaces the oldest untyped chat fact', async () => {
    const user = await server.createUser();
    await addFact(user, { text: 'design' });
    await sendWithFacts(server, user, 'I need at least $60k', [MIN_SALARY_FACT]);
    await insertNumberedFacts(server, user.id, 198, { source: 'chat' });

    const { savedFacts } = await sendWithFacts(server, user, 'I love hiking', [HIKING_FACT]);

    const texts = await listFactTexts(user);
    expect(savedFacts.replacedFacts).toMatchObject([{ text: 'fact 0' }]);
    expect(texts.slice(0, 3)).toEqual(['design', 'earn at least $60,000 a year', 'fact 1']);
    expect(texts).toHaveLength(200);
  });

  it('a manual fact replaces the oldest chat fact', async () => {
    const user = await server.createUser();
    await sendWithFacts(server, user, 'I love hiking', [HIKING_FACT]);
    await insertNumberedFacts(server, user.id, 199);

    await addFact(user, { text: 'design' });

    const texts = await listFactTexts(user);
    expect(texts).toContain('design');
    expect(texts).not.toContain('loves hiking');
  });

  it('an extracted fact is dropped when no chat fact is left', async () => {
    const user = await server.createUser();
    await insertNumberedFacts(server, user.id, 200);

    const { events } = await sendWithFacts(server, user, 'I love hiking', [HIKING_FACT]);

    expect(events.at(-1).type).toBe('completed');
    expect(await listFactTexts(user)).not.toContain('loves hiking');
  });

  it('an extracted fact does not replace a fact from its own message', async () => {
    const user = await server.createUser();
    await insertNumberedFacts(server, user.id, 199);

    const { savedFacts } = await sendWithFacts(server, user, 'I love hiking and chess', [
      HIKING_FACT,
      { text: 'loves chess' },
    ]);

    expect(savedFacts).toMatchObject({ facts: [HIKING_FACT], replacedFacts: [] });
  });

  it('concurrent manual facts beyond the limit get fact_limit_reached', async () => {
    const user = await server.createUser();
    await insertNumberedFacts(server, user.id, 198);

    const responses = await Promise.all(
      ['chess', 'golf', 'music', 'design'].map((text) => addFact(user, { text })),
    );

    const errorCodes = responses.flatMap(({ error }) => error?.code ?? []);
    expect(errorCodes).toEqual(['fact_limit_reached', 'fact_limit_reached']);
    expect(await listFactTexts(user)).toHaveLength(200);
  });

  it('a typed fact can still get a new value', async () => {
    const user = await server.createUser();
    await addFact(user, OHIO_FACT);
    await insertNumberedFacts(server, user.id, 199);

    expect(await addFact(user, TEXAS_FACT)).toMatchObject(TEXAS_FACT);
  });

  it('the minimum salary is among the 50 facts of the model request', async () => {
    const user = await server.createUser();
    await addFact(user, MIN_SALARY_FACT);
    await insertNumberedFacts(server, user.id, 199, { category: 'goals' });

    await user.sendInNewConversation('Suggest careers for me');

    expect(server.model.replyContexts.at(-1).facts).toHaveLength(50);
    expect(getLastReplyPrompt(server)).toContain('earn at least $60,000 a year');
  });
});
