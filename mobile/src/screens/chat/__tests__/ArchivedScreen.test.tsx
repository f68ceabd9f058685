import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { buildConversation } from '../../../../test/fixtures';
import { queryRow, renderConversationList, runAccessibilityAction } from './renderConversationList';

const archived = buildConversation({ title: 'Welding', status: 'archived' });

test('opens from the Chat tab when every conversation is archived', async () => {
  await renderConversationList([archived]);

  await pressButton('Archived chats');

  expect(queryRow('Welding')).toBeOnTheScreen();
});

test('shows the empty state when every conversation is active', async () => {
  await renderConversationList([buildConversation()], '/archived');

  expect(screen.getByRole('heading', { name: 'No archived chats' })).toBeOnTheScreen();
});

test('moves an unarchived conversation to the Chat tab', async () => {
  await renderConversationList([archived]);
  await pressButton('Archived chats');

  await runAccessibilityAction('Welding', 'Unarchive');
  await pressButton('Back to chats');

  expect(queryRow('Welding')).toBeOnTheScreen();
});
