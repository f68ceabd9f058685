import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, runAction, typeText } from '../../../../test/actions';
import { createDeferred } from '../../../../test/createDeferred';
import { buildConversation, buildPage } from '../../../../test/fixtures';
import {
  openRowMenu,
  queryRow,
  renderConversationList,
  runAccessibilityAction,
} from './renderConversationList';

const conversations = ['Portfolio', 'Welding'].map((title) => buildConversation({ title }));

async function runMenuAction(title: string, actionLabel: string) {
  await openRowMenu(title);
  await pressButton(actionLabel);
}

async function runSwipeAction(title: string, actionLabel: string) {
  await runAction(() => fireEvent(queryRow(title), 'swipeableOpenStartDrag'));
  await pressButton(actionLabel);
}

describe.each([
  ['long-press menu', runMenuAction],
  ['swipe buttons', runSwipeAction],
  ['accessibility actions', runAccessibilityAction],
])('from the %s', (_, runRowAction) => {
  test('renames a conversation', async () => {
    await renderConversationList(conversations);

    await runRowAction('Welding', 'Rename');
    await typeText('Title', 'Trades');
    await pressButton('Save');

    expect(queryRow('Trades')).toBeOnTheScreen();
    expect(queryRow('Welding')).toBeNull();
  });

  test('archives only the selected conversation', async () => {
    await renderConversationList(conversations);

    await runRowAction('Welding', 'Archive');

    expect(queryRow('Welding')).toBeNull();
    expect(queryRow('Portfolio')).toBeOnTheScreen();
  });

  test('deletes only the selected conversation', async () => {
    await renderConversationList(conversations);

    await runRowAction('Welding', 'Delete');
    await pressButton('Delete chat');

    expect(queryRow('Welding')).toBeNull();
    expect(queryRow('Portfolio')).toBeOnTheScreen();
  });
});

test('warns that facts are deleted too before it deletes a conversation', async () => {
  const { api } = await renderConversationList(conversations);

  await runMenuAction('Welding', 'Delete');

  expect(screen.getByText(/along with anything Metier remembered from it/)).toBeOnTheScreen();
  expect(api.getRequests('DELETE /conversations/{id}')).toEqual([]);
});

test('removes a conversation that another device already deleted', async () => {
  const { api } = await renderConversationList(conversations);
  api.setRoutes({
    'DELETE /conversations/{id}': () => createErrorResponse(404, 'not_found'),
    'GET /conversations': () => buildPage([conversations[0]]),
  });

  await runMenuAction('Welding', 'Delete');
  await pressButton('Delete chat');

  expect(screen.getByRole('alert')).toHaveTextContent('Chat deleted');
  expect(queryRow('Welding')).toBeNull();
});

test('restores an archived conversation on Undo', async () => {
  await renderConversationList(conversations);
  await runMenuAction('Welding', 'Archive');

  await pressButton('Undo');

  expect(queryRow('Welding')).toBeOnTheScreen();
});

test('hides an archived conversation before the server responds', async () => {
  const { api } = await renderConversationList(conversations);
  api.setRoutes({ 'PATCH /conversations/{id}': () => createDeferred().promise });

  await runAccessibilityAction('Welding', 'Archive');

  expect(queryRow('Welding')).toBeNull();
});

test('keeps the conversation and shows the error when archiving fails', async () => {
  const { api } = await renderConversationList(conversations);
  api.setRoutes({ 'PATCH /conversations/{id}': () => createErrorResponse(500, 'internal_error') });

  await runAccessibilityAction('Welding', 'Archive');

  expect(queryRow('Welding')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
});

test.each(['Rename', 'Archive', 'Delete'])('disables %s in the menu offline', async (name) => {
  const { setOnline } = await renderConversationList(conversations);
  await setOnline(false);

  await openRowMenu('Welding');

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('opens the help line from the menu offline', async () => {
  const { setOnline } = await renderConversationList(conversations);
  await setOnline(false);

  await runMenuAction('Welding', 'Get help now');

  expect(screen.getByRole('button', { name: 'Call 988' })).toBeEnabled();
});
