import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, runAction, typeText } from '../../../../test/actions';
import { createDeferred } from '../../../../test/createDeferred';
import { buildConversation, buildPage } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { queryRow, renderConversationList } from './renderConversationList';

const DAY_MS = 86_400_000;
const conversation = buildConversation({ title: 'Portfolio', snippet: 'Three projects.' });

test('shows the empty state without conversations', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Start your first conversation.' })).toBeOnTheScreen();
});

test('shows a skeleton instead of the empty state while loading', async () => {
  await renderApp({ routes: { 'GET /conversations': () => createDeferred().promise } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('Start your first conversation.')).toBeNull();
});

test('shows the counselor, title and snippet of a conversation', async () => {
  await renderConversationList([conversation]);

  expect(queryRow('Portfolio')).toHaveTextContent(/^General counselor.+PortfolioThree projects\.$/);
});

test('opens a conversation', async () => {
  const { getPathname } = await renderConversationList([conversation]);

  await pressButton(/^Portfolio,/);

  expect(getPathname()).toBe(`/conversation/${conversation.id}`);
});

test('loads the list on Retry after a failure', async () => {
  const { api } = await renderApp({
    routes: { 'GET /conversations': () => createErrorResponse(500, 'internal_error') },
  });
  api.setRoutes({ 'GET /conversations': () => buildPage([conversation]) });

  await pressButton('Retry');

  expect(queryRow('Portfolio')).toBeOnTheScreen();
});

test('loads new conversations on pull to refresh', async () => {
  const { api } = await renderApp();
  api.setRoutes({ 'GET /conversations': () => buildPage([conversation]) });

  await runAction(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

  expect(queryRow('Portfolio')).toBeOnTheScreen();
});

test('appends the next page on Retry after it fails', async () => {
  const getNextPage = jest
    .fn(() => buildPage([buildConversation({ title: 'Older' })]))
    .mockReturnValueOnce(createErrorResponse(500, 'internal_error'));
  await renderApp({
    routes: {
      'GET /conversations': ({ query }) =>
        query.cursor ? getNextPage() : buildPage([conversation], 'next'),
    },
  });

  await pressButton('Retry');

  expect(queryRow('Portfolio')).toBeOnTheScreen();
  expect(queryRow('Older')).toBeOnTheScreen();
});

test('lists cached conversations after a cold start offline', async () => {
  const { setOnline, restartApp } = await renderConversationList([conversation]);
  await setOnline(false);

  await restartApp();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(queryRow('Portfolio')).toBeOnTheScreen();
});

test('disables New chat offline', async () => {
  const { setOnline } = await renderApp();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'New chat' })).toBeDisabled();
});

test('lists a conversation that holds only a draft', async () => {
  const created = buildConversation({ title: 'New chat', snippet: '' });
  await renderApp({ routes: { 'POST /conversations': () => created } });
  await pressButton('New chat');
  await pressButton('Start chat');
  await typeText('Message', 'Is welding for me');

  await pressButton('Back');

  expect(queryRow('New chat')).toHaveTextContent(/Draft: Is welding for me/);
});

test('regroups conversations when the app returns on a later day', async () => {
  const lastMessageEpochMs = Date.parse(conversation.lastMessageAt);
  await renderConversationList([conversation]);
  await runAction(() => focusManager.setFocused(false));
  jest.setSystemTime(lastMessageEpochMs + DAY_MS);

  await runAction(() => focusManager.setFocused(true));

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});
