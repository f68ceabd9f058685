import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, runAction, typeText } from '../../../../test/actions';
import { readStoredText } from '../../../../test/device';
import { buildAccount, buildConversation, buildFact, buildPage } from '../../../../test/fixtures';
import { TEST_PASSWORD } from '../../../../test/renderApp';
import {
  LIST_ROUTE,
  renderConversation,
  renderStreamingReply,
  SEND_ROUTE,
  sendText,
} from '../../../../test/renderConversation';
import { Button } from '../../../components/ui';
import { useAuth } from '../../../queries/auth';
import { useDeleteAllConversations } from '../../../queries/conversations';

function AccountActions() {
  const { signOut } = useAuth();
  const deleteAllConversations = useDeleteAllConversations();
  return (
    <>
      <Button label="Sign out" onPress={signOut} />
      <Button label="Delete all chats" onPress={deleteAllConversations.mutate} />
    </>
  );
}

/** Leaves the unsent message "I love hiking" and the draft "And painting". */
async function renderUnsentMessage(options = {}) {
  const app = await renderConversation({
    ...options,
    routes: {
      [SEND_ROUTE]: () => createErrorResponse(503, 'server_busy'),
      'DELETE /conversations/{id}': () => undefined,
      'DELETE /conversations': () => undefined,
    },
  });
  await sendText('I love hiking');
  await typeText('Message', 'And painting');
  return app;
}

test('reopens a draft from the chat list after an offline restart', async () => {
  const { restartApp, setOnline } = await renderConversation();
  await typeText('Message', 'I was thinking');

  await setOnline(false);
  await restartApp('/');
  await pressButton(/Draft: I was thinking/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('I was thinking');
});

test('retries an unsent message with the same id after a restart', async () => {
  const { restartApp, getSentBodies } = await renderUnsentMessage();

  await restartApp('/');
  await pressButton(/Not sent: I love hiking/);
  await pressButton('Retry');

  const [firstBody, secondBody] = getSentBodies();
  expect(secondBody).toEqual(firstBody);
});

test('moves unsent text to a new conversation after the server purged its own', async () => {
  const { api, restartApp } = await renderUnsentMessage();
  const newConversation = buildConversation();
  api.setRoutes({
    'POST /conversations': () => newConversation,
    'GET /conversations/{id}': ({ params }) =>
      params.id === newConversation.id ? newConversation : createErrorResponse(404, 'not_found'),
  });

  await restartApp('/');
  await pressButton(/Not sent: I love hiking/);
  await pressButton('Continue in a new chat');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('I love hiking\n\nAnd painting');
});

test('drops the draft and the unsent message with their conversation', async () => {
  const { getPathname } = await renderUnsentMessage();

  await pressButton('Chat options');
  await pressButton('Delete');
  await pressButton('Delete chat');

  expect(getPathname()).toBe('/');
  expect(await readStoredText()).not.toMatch(/hiking|painting/);
});

test('drops the draft and the unsent message with all chats', async () => {
  await renderUnsentMessage({ element: <AccountActions /> });
  await pressButton('Back');

  await pressButton('Delete all chats');

  expect(await readStoredText()).not.toMatch(/hiking|painting/);
});

test('stores nothing from a stream whose conversation was deleted', async () => {
  const { turn } = await renderStreamingReply({
    element: <AccountActions />,
    routes: { 'DELETE /conversations': () => undefined },
  });
  await pressButton('Back');

  await pressButton('Delete all chats');
  await turn.emitCompleted('Park rangers work outside.');

  expect(await readStoredText()).not.toMatch(/hiking|rangers/);
});

test('shows the next account nothing after a sign-out mid-reply', async () => {
  const { api, turn, url } = await renderStreamingReply({ element: <AccountActions /> });
  await typeText('Message', 'And painting');
  await pressButton('Back');
  await pressButton('Sign out');
  api.addAccount(buildAccount({ email: 'next@example.com' }), TEST_PASSWORD);
  api.setRoutes({ [LIST_ROUTE]: () => buildPage([]) });

  await typeText('Email', 'next@example.com');
  await typeText('Password', TEST_PASSWORD);
  await pressButton('Sign in');
  await runAction(() => router.push(url));
  await turn.emitCompleted('Park rangers work outside.');
  await turn.emitFacts(buildFact({ text: 'loves hiking' }));

  expect(api.getRequests(SEND_ROUTE)[0].signal.aborted).toBe(true);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(screen.queryByText(/hiking|rangers/, { includeHiddenElements: true })).toBeNull();
  expect(await readStoredText()).not.toMatch(/hiking|rangers|painting/);
});
