import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { readStorage } from '../../../../test/device';
import {
  buildCareerProfile,
  buildFact,
  buildPage,
  buildSavedCareer,
} from '../../../../test/fixtures';
import { createUserStorage } from '../../../services/userStorage';
import { flattenPages } from '../../pagination';
import { queryKeys } from '../../queryKeys';
import { GROUP_LIMITS } from '../cachePolicy';
import { startOfflineCache } from '../offlineCache';

async function openCache(userId = 'first-user') {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await startOfflineCache(queryClient, createUserStorage(userId, new AbortController().signal));
  return queryClient;
}

async function restoreData(queryKey, userId) {
  return (await openCache(userId)).getQueryData(queryKey);
}

/** One page per item. */
function buildPagedData(items) {
  return { pages: items.map((item) => buildPage([item])), pageParams: items.map(() => 'cursor') };
}

function browseCareers(queryClient, careerCount) {
  for (let index = 1; index <= careerCount; index += 1) {
    queryClient.setQueryData(queryKeys.career(`id-${index}`), buildCareerProfile(), {
      updatedAt: index,
    });
  }
}

test('restores a setQueryData change', async () => {
  const facts = [buildFact()];

  (await openCache()).setQueryData(queryKeys.memory, facts);

  expect(await restoreData(queryKeys.memory)).toEqual(facts);
});

test('does not restore the data of another user', async () => {
  (await openCache()).setQueryData(queryKeys.memory, [buildFact()]);

  expect(await restoreData(queryKeys.memory, 'second-user')).toBeUndefined();
});

test('does not store a search', async () => {
  (await openCache()).setQueryData(
    queryKeys.careerList({ query: 'nurse' }),
    buildPagedData(['career']),
  );

  expect(await readStorage()).toEqual({});
});

test('removes the entry of a removed query', async () => {
  const queryClient = await openCache();
  queryClient.setQueryData(queryKeys.messages('deleted'), buildPagedData(['text']));
  queryClient.setQueryData(queryKeys.messages('remaining'), buildPagedData(['text']));

  queryClient.removeQueries({ queryKey: queryKeys.messages('deleted') });

  expect(Object.keys(await readStorage())).toEqual([expect.stringContaining('remaining')]);
});

test.each([
  [10, 3],
  [200_000, 1],
  [400_000, 0],
])('with pages of %i characters, stores the first %i', async (pageLength, expectedPageCount) => {
  const items = ['a', 'b', 'c', 'd'].map((letter) => letter.repeat(pageLength));

  (await openCache()).setQueryData(queryKeys.messages('id'), buildPagedData(items));

  expect(flattenPages(await restoreData(queryKeys.messages('id')))).toEqual(
    items.slice(0, expectedPageCount),
  );
});

test.each([
  ['truncated', (value) => value.slice(0, -5)],
  ['null', () => 'null'],
  ['from another version', (value) => JSON.stringify({ ...JSON.parse(value), version: 0 })],
])('discards an entry that is %s and keeps the others', async (_, corruptValue) => {
  const queryClient = await openCache();
  queryClient.setQueryData(queryKeys.memory, [buildFact()]);
  const [[key, value]] = Object.entries(await readStorage());
  queryClient.setQueryData(queryKeys.plans, []);

  await AsyncStorage.setItem(key, corruptValue(value));

  expect(await restoreData(queryKeys.memory)).toBeUndefined();
  expect(await restoreData(queryKeys.plans)).toEqual([]);
});

test('evicts the oldest career beyond the entry limit', async () => {
  browseCareers(await openCache(), GROUP_LIMITS.careers.maxEntryCount + 1);

  expect(await restoreData(queryKeys.career('id-1'))).toBeUndefined();
  expect(await restoreData(queryKeys.career('id-2'))).toBeDefined();
});

test.each([
  ['a saved career', queryKeys.career(buildSavedCareer().careerId)],
  ['messages', queryKeys.messages('id')],
  ['the conversation list', queryKeys.conversationList('active')],
])('keeps %s while the user browses careers', async (_, queryKey) => {
  const queryClient = await openCache();
  queryClient.setQueryData(queryKeys.savedCareers, [buildSavedCareer()]);
  queryClient.setQueryData(queryKey, {}, { updatedAt: 0 });

  browseCareers(queryClient, GROUP_LIMITS.careers.maxEntryCount * 2);

  expect(await restoreData(queryKey)).toEqual({});
});

test('bounds the total length of stored messages', async () => {
  const queryClient = await openCache();

  for (let index = 0; index < 10; index += 1) {
    queryClient.setQueryData(
      queryKeys.messages(`id-${index}`),
      buildPagedData(['x'.repeat(280_000)]),
    );
  }

  expect(Object.keys(await readStorage())).toHaveLength(5);
});
