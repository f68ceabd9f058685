import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { flushUpdates } from '../../../../test/device';
import { buildPage } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import type { Conversation } from '../../../generated/api';

/** Renders the app with conversation routes that keep their changes. */
export function renderConversationList(conversations: Conversation[], url = '/') {
  const conversationsById = new Map(conversations.map((entry) => [entry.id, entry]));
  return renderApp({
    url,
    routes: {
      'GET /conversations': ({ query }) =>
        buildPage([...conversationsById.values()].filter(({ status }) => status === query.status)),
      'GET /conversations/{id}': ({ params }) => conversationsById.get(params.id),
      'GET /conversations/{id}/messages': () => buildPage([]),
      'PATCH /conversations/{id}': ({ params: { id }, body }) =>
        conversationsById.set(id, { ...conversationsById.get(id), ...body }).get(id),
      'DELETE /conversations/{id}': ({ params }) => void conversationsById.delete(params.id),
    },
  });
}

export function queryRow(title: string) {
  return screen.queryByRole('button', { name: new RegExp(`^${title},`) });
}

export async function openRowMenu(title: string) {
  await userEvent.longPress(queryRow(title));
  await flushUpdates();
}

export async function runAccessibilityAction(title: string, actionLabel: string) {
  const row = queryRow(title);
  const { name } = row.props.accessibilityActions.find(({ label }) => label === actionLabel);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await flushUpdates();
}
