import { describe, expect, it } from 'vitest';
import { ELECTRICIAN_ID, NURSE_ID } from '../../../../test/catalogFixtures.ts';
import { selectUserRows } from '../../../../test/tableRows.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

async function createUserWithSavedCareers(careerIds) {
  const user = await server.createUser();
  for (const careerId of careerIds) await user.put(`/saved-careers/${careerId}`);
  return user;
}

async function listSavedTitles(user) {
  return (await user.listItems('/saved-careers')).map(({ career }) => career.title);
}

describe('saved careers', () => {
  it('are listed newest first', async () => {
    const user = await createUserWithSavedCareers([NURSE_ID, ELECTRICIAN_ID]);

    expect(await listSavedTitles(user)).toEqual(['Electrician', 'Registered nurse']);
  });

  it('do not change when a career is saved again', async () => {
    const user = await createUserWithSavedCareers([NURSE_ID, ELECTRICIAN_ID]);
    const expectedItems = await user.listItems('/saved-careers');

    const { status } = await user.put(`/saved-careers/${NURSE_ID}`);

    expect(status).toBe(204);
    expect(await user.listItems('/saved-careers')).toEqual(expectedItems);
  });

  it('lose only the removed career of the one user', async () => {
    const user = await createUserWithSavedCareers([NURSE_ID, ELECTRICIAN_ID]);
    const otherUser = await createUserWithSavedCareers([NURSE_ID]);

    await user.delete(`/saved-careers/${NURSE_ID}`);

    expect(await listSavedTitles(user)).toEqual(['Electrician']);
    expect(await listSavedTitles(otherUser)).toEqual(['Registered nurse']);
  });

  it('accept the removal of a career that is not saved', async () => {
    const user = await server.createUser();

    expect((await user.delete(`/saved-careers/${NURSE_ID}`)).status).toBe(204);
  });

  it('cannot hold an id outside the catalog', async () => {
    const user = await server.createUser();

    expect((await user.put('/saved-careers/99-9999.00')).status).toBe(404);
    expect(await selectUserRows(server, 'saved_careers', user.id)).toEqual([]);
  });
});
