import { describe, expect, it } from 'vitest';
import {
  addFact,
  listFactTexts,
  MIN_SALARY_FACT,
  OHIO_FACT,
  TEXAS_FACT,
} from '../../../../test/memoryFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

const INTEREST_SCORES = {
  realistic: 80,
  investigative: 20,
  artistic: 95,
  social: 40,
  enterprising: 10,
  conventional: 0,
};

describe('POST /memory', () => {
  it('stores and returns a manual fact', async () => {
    const user = await server.createUser();

    const { status, body } = await user.post('/memory', { category: 'skills', text: ' Excel ' });

    expect(status).toBe(201);
    expect(body).toMatchObject({ category: 'skills', text: 'Excel', source: 'manual' });
    expect(await user.listItems('/memory')).toEqual([body]);
  });

  it.each([
    ['Design', 'design '],
    ['graphic design', 'Graphic \n design'],
    ['r\u00e9sum\u00e9', 're\u0301sume\u0301'],
    ['children’s books', "children's books"],
    ['design', 'Interested in design.'],
  ])('merges %j and %j into the first fact', async (firstText, secondText) => {
    const user = await server.createUser();
    const firstFact = await addFact(user, { text: firstText });

    const secondFact = await addFact(user, { text: secondText });

    expect(secondFact.id).toBe(firstFact.id);
    expect(await listFactTexts(user)).toEqual([firstText]);
  });

  it.each([
    ['résumé', 'resume'],
    ['🎨', '🥾'],
    ['C++', 'C#'],
  ])('keeps %j and %j as two facts', async (firstText, secondText) => {
    const user = await server.createUser();

    await addFact(user, { text: firstText });
    await addFact(user, { text: secondText });

    expect(await listFactTexts(user)).toEqual([firstText, secondText]);
  });

  it('keeps the same text in two categories', async () => {
    const user = await server.createUser();

    await addFact(user, { category: 'interests', text: 'writing' });
    await addFact(user, { category: 'skills', text: 'writing' });

    expect(await listFactTexts(user)).toEqual(['writing', 'writing']);
  });

  it('stores one fact from concurrent duplicates', async () => {
    const user = await server.createUser();

    await Promise.all(Array.from({ length: 8 }, () => addFact(user, { text: 'design' })));

    expect(await listFactTexts(user)).toEqual(['design']);
  });

  it('keeps one fact per attribute', async () => {
    const user = await server.createUser();
    await addFact(user, OHIO_FACT);

    await addFact(user, TEXAS_FACT);

    expect(await listFactTexts(user)).toEqual(['lives in Texas']);
  });

  it('derives the category and text of a typed fact from its value', async () => {
    const user = await server.createUser();

    const fact = await addFact(user, { ...OHIO_FACT, category: 'skills', text: 'lives in Texas' });

    expect(fact).toMatchObject({ category: 'demographics', text: 'lives in Ohio' });
  });

  it.each(['60k', '$60,000', '60000', 60_000])('reads the salary %j as 60,000', async (value) => {
    const user = await server.createUser();

    expect((await addFact(user, { ...MIN_SALARY_FACT, value })).value).toBe(60_000);
  });

  it('stores quiz scores as one fact that names the two leading interests', async () => {
    const user = await server.createUser();

    await addFact(user, { attribute: 'interestScores', value: INTEREST_SCORES });

    expect(await user.listItems('/memory')).toMatchObject([
      { text: 'interest quiz: creative and hands-on work', value: INTEREST_SCORES },
    ]);
  });

  it.each([
    ['text', {}],
    ['text', { text: '   ' }],
    ['text', { text: 'x'.repeat(201) }],
    ['category', { category: 'hobbies', text: 'design' }],
    ['value', { text: 'earn more', value: 60_000 }],
    ['value', { attribute: 'region' }],
    ['value', { attribute: 'minSalary', value: 'a lot' }],
    ['value', { attribute: 'maxTrainingMonths', value: 1.5 }],
    ['careerId', { text: 'not for me', isDislike: true, careerId: '99-9999.00' }],
  ])('names %s and stores nothing for invalid fact %#', async (fieldName, fields) => {
    const user = await server.createUser();

    const { status, body } = await user.post('/memory', { category: 'interests', ...fields });

    expect(status).toBe(400);
    expect(Object.keys(body.error.fieldErrors)).toEqual([fieldName]);
    expect(await listFactTexts(user)).toEqual([]);
  });
});
