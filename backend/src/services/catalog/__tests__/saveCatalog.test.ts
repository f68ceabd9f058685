import { beforeEach, describe, expect, it } from 'vitest';
import {
  createImportedCatalog,
  IMPORTED_CAREER_ID,
  NURSE_ID,
} from '../../../../test/catalogFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { requireCatalogState, selectCatalogRecords } from '../../../repositories/catalog.ts';
import { saveImportedCatalog, seedCatalog } from '../saveCatalog.ts';

const server = useTestServer();
const importedCatalog = await createImportedCatalog();

beforeEach(async () => {
  await server.pool.query('DELETE FROM careers');
  await server.pool.query('UPDATE catalog_state SET is_imported = FALSE');
  await seedCatalog(server.pool);
});

function importCareers(careers = importedCatalog.careers) {
  return saveImportedCatalog(server.pool, { ...importedCatalog, careers });
}

async function selectStoredCatalog() {
  const { isImported, release } = await requireCatalogState(server.pool);
  return {
    isImported,
    release,
    careers: await selectCatalogRecords(server.pool, 'careers'),
    counselors: await selectCatalogRecords(server.pool, 'counselors'),
  };
}

describe('seedCatalog', () => {
  it('changes nothing when it is repeated', async () => {
    const expectedCatalog = await selectStoredCatalog();

    const counts = await seedCatalog(server.pool);

    expect(counts).toEqual({ careerCount: 300, counselorCount: 13 });
    expect(await selectStoredCatalog()).toEqual(expectedCatalog);
  });

  it('does not undo an import', async () => {
    await importCareers();
    const expectedCatalog = await selectStoredCatalog();

    await seedCatalog(server.pool);

    expect(await selectStoredCatalog()).toEqual(expectedCatalog);
  });

  it('updates the text of bundled careers after an import', async () => {
    await importCareers(importedCatalog.careers.map((career) => ({ ...career, summary: 'Old' })));

    await seedCatalog(server.pool);

    const { careers } = await selectStoredCatalog();
    expect(careers.filter(({ summary }) => summary === 'Old')).toMatchObject([
      { id: IMPORTED_CAREER_ID },
    ]);
  });
});

describe('saveImportedCatalog', () => {
  it('counts added, changed and unchanged careers', async () => {
    expect(await importCareers()).toEqual({
      addedCount: 1,
      changedCount: 1,
      unchangedCount: 299,
      retainedCount: 0,
    });
  });

  it('changes nothing when it is repeated', async () => {
    await importCareers();

    expect(await importCareers()).toMatchObject({
      addedCount: 0,
      changedCount: 0,
      unchangedCount: 301,
    });
  });

  it('stores nothing when its last career cannot be stored', async () => {
    const expectedCatalog = await selectStoredCatalog();
    const changedCareers = importedCatalog.careers.map((career) => ({ ...career, summary: 'New' }));
    const invalidCareer = { ...changedCareers[0], id: 'longer than the id column' };

    await expect(importCareers([...changedCareers, invalidCareer])).rejects.toThrow('too long');

    expect(await selectStoredCatalog()).toEqual(expectedCatalog);
  });

  it('reaches a running server at its next refresh', async () => {
    const user = await server.createUser();

    await importCareers();
    await server.dependencies.refreshCatalog();

    expect((await user.get(`/careers/${NURSE_ID}`)).body).toMatchObject({
      growthPercent: 9.9,
      salarySurveyPeriod: 'May 2030',
    });
  });

  it('keeps saved careers, also one that a later import lacks', async () => {
    const user = await server.createUser();
    await user.put(`/saved-careers/${NURSE_ID}`);
    await importCareers();
    await server.dependencies.refreshCatalog();
    await user.put(`/saved-careers/${IMPORTED_CAREER_ID}`);

    const counts = await importCareers(
      importedCatalog.careers.filter(({ isBundled }) => isBundled),
    );
    await server.dependencies.refreshCatalog();

    expect(counts.retainedCount).toBe(1);
    expect(await user.listItems('/saved-careers')).toMatchObject([
      { careerId: IMPORTED_CAREER_ID },
      { careerId: NURSE_ID },
    ]);
  });
});
