import { runAction } from '../../../test/actions';
import { createDeferred } from '../../../test/createDeferred';
import { readStoredText } from '../../../test/device';
import { buildConversation, buildFact, buildMessage, buildPage } from '../../../test/fixtures';
import { renderAppHook } from '../../../test/renderApp';
import { useSession } from '../../stores/sessionContext';
import { upsertCachedMessages } from '../cachedMessages';
import { useMemoryFacts } from '../memory';
import { useDeleteMessage } from '../messages';

const conversation = buildConversation();
const [message, otherMessage] = ['I live in Ohio', 'I love hiking'].map((text) =>
  buildMessage({ conversationId: conversation.id, text }),
);
const [fact, otherFact] = [message, otherMessage].map(({ id }) =>
  buildFact({ sourceMessageId: id }),
);

/** Later GET /memory requests stay pending, so `facts` shows only the mutation's own update. */
async function renderDeleteMessage() {
  const { api, result } = await renderAppHook(
    () => ({
      ...useSession(),
      facts: useMemoryFacts().data,
      deleteMessage: useDeleteMessage().mutate,
    }),
    { routes: { 'GET /memory': () => buildPage([fact, otherFact]) } },
  );
  api.setRoutes({
    'GET /memory': () => createDeferred().promise,
    'DELETE /messages/{id}': () => undefined,
  });
  return result;
}

test('removes only the facts of the deleted message', async () => {
  const result = await renderDeleteMessage();

  await runAction(() => result.current.deleteMessage(message));

  expect(result.current.facts).toEqual([otherFact]);
});

test('removes only the deleted message from the offline cache', async () => {
  const result = await renderDeleteMessage();
  upsertCachedMessages(result.current.queryClient, conversation.id, [message, otherMessage]);

  await runAction(() => result.current.deleteMessage(message));

  expect(await readStoredText()).toContain(otherMessage.text);
  expect(await readStoredText()).not.toContain(message.text);
});

test('removes only the deleted message from the outbox', async () => {
  const result = await renderDeleteMessage();
  for (const { id, text } of [message, otherMessage]) {
    result.current.stores.outboxStore.getState().putEntry({ conversation, request: { id, text } });
  }

  await runAction(() => result.current.deleteMessage(message));

  expect(await readStoredText()).toContain(otherMessage.text);
  expect(await readStoredText()).not.toContain(message.text);
});
