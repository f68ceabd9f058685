import { describe, expect, it } from 'vitest';
import { NURSE_ID } from '../../../../test/catalogFixtures.ts';
import {
  addFact,
  createJobFact,
  HIKING_FACT,
  listFactTexts,
  MIN_SALARY_FACT,
  OHIO_FACT,
  sendWithFacts,
} from '../../../../test/memoryFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

async function addAndEditFact(fact, changes) {
  const user = await server.createUser();
  const { id } = await addFact(user, fact);
  const response = await user.patch(`/memory/${id}`, changes);
  const [storedFact] = await user.listItems('/memory');
  return { ...response, storedFact };
}

describe('PATCH /memory/:id', () => {
  it('makes a chat fact manual, so that it outlives its message', async () => {
    const user = await server.createUser();
    const { messageId, savedFacts } = await sendWithFacts(server, user, 'I love hiking', [
      HIKING_FACT,
    ]);

    await user.patch(`/memory/${savedFacts.facts[0].id}`, { text: 'loves long hikes' });
    await user.delete(`/messages/${messageId}`);

    expect(await user.listItems('/memory')).toMatchObject([
      { text: 'loves long hikes', source: 'manual', sourceMessageId: null },
    ]);
  });

  it('keeps the fields that the request omits', async () => {
    const { storedFact } = await addAndEditFact(
      { text: 'cold calls', isDislike: true },
      { category: 'personality' },
    );

    expect(storedFact).toMatchObject({
      category: 'personality',
      text: 'cold calls',
      isDislike: true,
    });
  });

  it('turns a dislike into an interest when the new text says so', async () => {
    const { storedFact } = await addAndEditFact({ text: 'hates sales' }, { text: 'enjoys sales' });

    expect(storedFact.isDislike).toBe(false);
  });

  it('leaves one fact when the new text repeats another fact', async () => {
    const user = await server.createUser();
    await addFact(user, { text: 'design' });
    const { id } = await addFact(user, { text: 'desing' });

    await user.patch(`/memory/${id}`, { text: 'Design' });

    expect(await listFactTexts(user)).toEqual(['Design']);
  });

  it('unlinks the career when the text changes', async () => {
    const { storedFact } = await addAndEditFact(
      { text: 'Registered nurse', isDislike: true, careerId: NURSE_ID },
      { text: 'night shifts' },
    );

    expect(storedFact.careerId).toBeNull();
  });

  it('rewrites the text of a typed fact from its new value', async () => {
    const { storedFact } = await addAndEditFact(MIN_SALARY_FACT, { value: '75k' });

    expect(storedFact).toMatchObject({ value: 75_000, text: 'earn at least $75,000 a year' });
  });

  it('rewrites the text when the new job title is a part of the old one', async () => {
    const { storedFact } = await addAndEditFact(createJobFact('Nurse practitioner'), {
      value: 'Nurse',
    });

    expect(storedFact).toMatchObject({ value: 'Nurse', text: 'Nurse' });
  });

  it('keeps the years when a job title is saved unchanged', async () => {
    const { storedFact } = await addAndEditFact(createJobFact('Baker', 'Baker, 6 years'), {
      value: 'Baker',
    });

    expect(storedFact.text).toBe('Baker, 6 years');
  });

  it('accepts new years for a job title', async () => {
    const { storedFact } = await addAndEditFact(createJobFact('Baker', 'Baker, 6 years'), {
      text: 'Baker, 7 years',
    });

    expect(storedFact).toMatchObject({ value: 'Baker', text: 'Baker, 7 years' });
  });

  it.each([
    ['lives in Ohio', OHIO_FACT],
    ['Baker, 6 years', createJobFact('Baker', 'Baker, 6 years')],
  ])('refuses a text that disagrees with the value of %j', async (expectedText, fact) => {
    const { status, body, storedFact } = await addAndEditFact(fact, { text: 'something else' });

    expect(status).toBe(400);
    expect(body.error.fieldErrors).toHaveProperty('text');
    expect(storedFact.text).toBe(expectedText);
  });

  it('refuses a value that does not fit the attribute', async () => {
    const { body, storedFact } = await addAndEditFact(OHIO_FACT, { value: 'Atlantis' });

    expect(body.error.fieldErrors).toEqual({ value: 'Choose a state or country.' });
    expect(storedFact.value).toBe('US-OH');
  });
});
