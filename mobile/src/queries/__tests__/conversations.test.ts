import { runAction } from '../../../test/actions';
import { createDeferred } from '../../../test/createDeferred';
import { readStoredText } from '../../../test/device';
import { buildConversation, buildMessage, buildPage } from '../../../test/fixtures';
import { renderAppHook } from '../../../test/renderApp';
import { useSession } from '../../stores/sessionContext';
import {
  useConversation,
  useConversations,
  useDeleteConversation,
  useUpdateConversation,
} from '../conversations';
import { loadNextPage } from '../pagination';
import { queryKeys } from '../queryKeys';

const [first, second, third] = ['First', 'Second', 'Third'].map((title) =>
  buildConversation({ title }),
);

function renderConversations() {
  return renderAppHook(
    () => ({
      list: { ...useConversations('active') },
      conversation: useConversation(first.id).data,
      updateConversation: useUpdateConversation().mutate,
      deleteConversation: useDeleteConversation().mutate,
      queryClient: useSession().queryClient,
    }),
    {
      routes: {
        'GET /conversations': ({ query }) =>
          query.cursor ? buildPage([third]) : buildPage([first, second], 'next'),
        'GET /conversations/{id}': () => first,
        'PATCH /conversations/{id}': ({ body }) => ({ ...first, ...body }),
        'DELETE /conversations/{id}': () => undefined,
      },
    },
  );
}

test('appends the next page', async () => {
  const { result } = await renderConversations();

  await runAction(() => loadNextPage(result.current.list));

  expect(result.current.list.data).toEqual([first, second, third]);
});

test('refetches a restored list from its first page', async () => {
  const { api, restartApp } = await renderConversations();

  await restartApp();

  expect(api.getRequests('GET /conversations')[1].query).toEqual({ status: 'active' });
});

test('reads a conversation from the cached list while offline', async () => {
  const { result, setOnline, restartApp } = await renderConversations();
  await setOnline(false);

  await restartApp();

  expect(result.current.conversation).toEqual(first);
});

test.each([
  [{ title: 'Renamed' }, ['Renamed', 'Second']],
  [{ status: 'archived' }, ['Second']],
])('applies %j to the list before it is refetched', async (changes, expectedTitles) => {
  const { api, result } = await renderConversations();
  api.setRoutes({ 'GET /conversations': () => createDeferred().promise });

  await runAction(() => result.current.updateConversation({ id: first.id, ...changes }));

  expect(result.current.list.data.map(({ title }) => title)).toEqual(expectedTitles);
});

test('removes the messages of a deleted conversation from the device', async () => {
  const { result } = await renderConversations();
  const message = buildMessage();
  result.current.queryClient.setQueryData(queryKeys.messages(first.id), {
    pages: [buildPage([message])],
    pageParams: [undefined],
  });
  expect(await readStoredText()).toContain(message.text);

  await runAction(() => result.current.deleteConversation(first));

  expect(await readStoredText()).not.toContain(message.text);
});

test('refetches memory after a conversation is deleted', async () => {
  const { api, result } = await renderConversations();

  await runAction(() => result.current.deleteConversation(first));

  expect(api.getRequests('GET /memory')).toHaveLength(2);
});
