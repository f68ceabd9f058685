import { describe, expect, it } from 'vitest';
import { ELECTRICIAN_ID } from '../../../../test/catalogFixtures.ts';
import {
  addFact,
  listFactTexts,
  OHIO_FACT,
  sendWithFacts,
  TEXAS_FACT,
} from '../../../../test/memoryFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

function undoFacts(user, facts) {
  return user.post('/memory/undo', { factIds: facts.map(({ id }) => id) });
}

describe('POST /memory/undo', () => {
  it('deletes only the new facts', async () => {
    const user = await server.createUser();
    await addFact(user, { text: 'design' });
    const { savedFacts } = await sendWithFacts(server, user, 'I love hiking and chess', [
      { text: 'loves hiking' },
      { text: 'loves chess' },
    ]);

    await undoFacts(user, savedFacts.facts);

    expect(await listFactTexts(user)).toEqual(['design']);
  });

  it.each([
    ['I moved to Texas', OHIO_FACT, TEXAS_FACT],
    ['I hate sales', { text: 'loves sales' }, { text: 'hates sales' }],
  ])('restores the fact that %j replaced, unchanged', async (text, oldFact, newFact) => {
    const user = await server.createUser();
    const first = await sendWithFacts(server, user, 'I live in Ohio and love sales', [oldFact]);
    const second = await sendWithFacts(server, user, text, [newFact]);

    await undoFacts(user, second.savedFacts.facts);

    expect(await user.listItems('/memory')).toEqual(first.savedFacts.facts);
  });

  it('restores the interest that "Not for me" replaced', async () => {
    const user = await server.createUser();
    const interest = await addFact(user, { text: 'electrician' });
    const dislike = await addFact(user, {
      text: 'not interested in Electrician',
      isDislike: true,
      careerId: ELECTRICIAN_ID,
    });

    await undoFacts(user, [dislike]);

    expect(await user.listItems('/memory')).toEqual([interest]);
  });

  it('does not restore a fact whose message was deleted', async () => {
    const user = await server.createUser();
    const { messageId } = await sendWithFacts(server, user, 'I live in Ohio', [OHIO_FACT]);
    const { savedFacts } = await sendWithFacts(server, user, 'I moved to Texas', [TEXAS_FACT]);
    await user.delete(`/messages/${messageId}`);

    await undoFacts(user, savedFacts.facts);

    expect(await listFactTexts(user)).toEqual([]);
  });

  it('does not restore a fact that the user has contradicted since', async () => {
    const user = await server.createUser();
    const { id } = await addFact(user, { text: 'loves sales' });
    const { savedFacts } = await sendWithFacts(server, user, 'I meant sails', [
      { text: 'loves sails', replacesFactId: id },
    ]);
    await addFact(user, { text: 'hates sales' });

    await undoFacts(user, savedFacts.facts);

    expect(await listFactTexts(user)).toEqual(['hates sales']);
  });

  it('deletes the remaining facts when one of them is already deleted', async () => {
    const user = await server.createUser();
    const facts = [await addFact(user, { text: 'chess' }), await addFact(user, { text: 'golf' })];
    await user.delete(`/memory/${facts[0].id}`);

    await undoFacts(user, facts);

    expect(await listFactTexts(user)).toEqual([]);
  });

  it('keeps the restored fact when the request is repeated', async () => {
    const user = await server.createUser();
    await addFact(user, OHIO_FACT);
    const { savedFacts } = await sendWithFacts(server, user, 'I moved to Texas', [TEXAS_FACT]);

    await undoFacts(user, savedFacts.facts);
    await undoFacts(user, savedFacts.facts);

    expect(await listFactTexts(user)).toEqual(['lives in Ohio']);
  });
});
